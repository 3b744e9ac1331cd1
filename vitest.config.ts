import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

const sourceDirectories = '{contract,server,app,dev,bench}/src';
const timeouts = {
  testTimeout: 60_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 20_000, interval: 20 } },
};

/** These mostly wait for leases or child processes, so they start first and the other files fill the CPU meanwhile. */
const LONG_RUNNING_FILE_PATTERN = /(stress|restart|startup-errors|drain|worker-process)\.test\.ts$/;

class LongRunningFirstSequencer extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const getRank = ({ moduleId }: TestSpecification): number =>
      LONG_RUNNING_FILE_PATTERN.test(moduleId) ? 0 : 1;
    return (await super.sort(files)).sort((first, second) => getRank(first) - getRank(second));
  }
}

export default defineConfig({
  test: {
    // Tests spend much of their time waiting, so three workers also suit two cores. More could exhaust PostgreSQL's
    // default of 100 connections.
    maxWorkers: 3,
    sequence: { sequencer: LongRunningFirstSequencer },
    projects: [
      {
        test: {
          name: 'default',
          include: [`${sourceDirectories}/**/*.test.ts`],
          exclude: ['**/*.services.test.ts'],
          // Files share a worker's loaded modules, which saves loading the server for each. Each has its own database.
          isolate: false,
          setupFiles: ['dev/src/testing/seed-property-tests.ts'],
          ...timeouts,
        },
      },
      {
        test: {
          name: 'services',
          include: [`${sourceDirectories}/**/*.services.test.ts`, 'server/src/several-servers.test.ts'],
          provide: { hasServices: true },
          ...timeouts,
        },
      },
    ],
  },
});
