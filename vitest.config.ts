import { defineConfig } from 'vitest/config';

const sourceDirectories = '{contract,server,app,dev,bench}/src';
const timeouts = {
  testTimeout: 60_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 20_000, interval: 20 } },
};

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'default',
          include: [`${sourceDirectories}/**/*.test.ts`],
          exclude: ['**/*.services.test.ts'],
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
