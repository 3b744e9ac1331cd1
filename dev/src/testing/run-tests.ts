import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { runEntryPoint } from '@lca/server/platform/startup-error';
import * as z from 'zod';
import { createTemporaryDatabase } from '../databases';
import { REPOSITORY_ROOT } from '../expo';
import { findChromium } from './chromium';
import { buildWebApp } from './web-build';

const RESULT_DIRECTORY = path.join(REPOSITORY_ROOT, '.cache/test-results');
const REPORT_PATH = path.join(RESULT_DIRECTORY, 'report.json');

type Project = 'default' | 'services';

interface Counts {
  passedCount: number;
  failedCount: number;
}

interface Suite {
  /** Writes its JSON report to `REPORT_PATH`. */
  command: string[];
  reportSchema: z.ZodType<Counts>;
}

const jestReportSchema = z
  .object({ numPassedTests: z.int(), numFailedTests: z.int() })
  .transform((report) => ({ passedCount: report.numPassedTests, failedCount: report.numFailedTests }));

const playwrightReportSchema = z
  .object({ stats: z.object({ expected: z.int(), unexpected: z.int() }) })
  .transform(({ stats }) => ({ passedCount: stats.expected, failedCount: stats.unexpected }));

const PHONE_SUITE: Suite = {
  command: ['tsx', 'dev/src/testing/run-phone-tests.ts', '--json', `--outputFile=${REPORT_PATH}`],
  reportSchema: jestReportSchema,
};

function createVitestSuite(project: Project): Suite {
  const reporters = ['--reporter=default', '--reporter=json', `--outputFile.json=${REPORT_PATH}`];
  return { command: ['vitest', 'run', `--project=${project}`, ...reporters], reportSchema: jestReportSchema };
}

function createBrowserSuite(project: Project): Suite {
  return {
    command: ['playwright', 'test', `--project=${project}`, '--reporter=list,json'],
    reportSchema: playwrightReportSchema,
  };
}

async function runSuite({ command, reportSchema }: Suite): Promise<Counts> {
  rmSync(REPORT_PATH, { force: true });
  const runner = spawn('npx', command, {
    stdio: 'inherit',
    env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT_PATH, SKIP_APP_BUILD: '1' },
  });
  await once(runner, 'exit');
  if (!existsSync(REPORT_PATH)) return { passedCount: 0, failedCount: 1 };
  const { passedCount, failedCount } = reportSchema.parse(JSON.parse(readFileSync(REPORT_PATH, 'utf8')));
  // A runner can fail outside any test, for example on an import error.
  return { passedCount, failedCount: Math.max(failedCount, runner.exitCode === 0 ? 0 : 1) };
}

await runEntryPoint(async () => {
  const { values: flags } = parseArgs({ options: { services: { type: 'boolean' } } });
  const project = flags.services ? 'services' : 'default';
  // A missing prerequisite is reported once, here, rather than by every test.
  findChromium();
  await (await createTemporaryDatabase()).drop();

  mkdirSync(RESULT_DIRECTORY, { recursive: true });
  const results = [await runSuite(createVitestSuite(project))];
  // The build leaves a core idle for much of its time, and the phone tests use it.
  const [phoneCounts] = await Promise.all([project === 'default' && runSuite(PHONE_SUITE), buildWebApp()]);
  if (phoneCounts) results.push(phoneCounts);
  results.push(await runSuite(createBrowserSuite(project)));

  const passedCount = results.reduce((sum, counts) => sum + counts.passedCount, 0);
  const failedCount = results.reduce((sum, counts) => sum + counts.failedCount, 0);
  writeFileSync(path.join(RESULT_DIRECTORY, `${project}.txt`), `${passedCount} ${failedCount}\n`);
  console.log(`\nAll suites together: ${passedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount === 0 ? 0 : 1;
});
