import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import getFreePort from 'get-port';
import { afterAll, expect, test } from 'vitest';
import { startTestEnvironment } from './testing/test-environment';

const { url, server, close } = await startTestEnvironment();
afterAll(close);

async function readFailure(script, variables) {
  const env = { ...process.env, DATABASE_URL: server.settings.DATABASE_URL, ...variables };
  const failure = await promisify(execFile)(process.execPath, ['--import', 'tsx', script], { env }).catch(
    (error) => error,
  );
  expect(failure.code).toBe(1);
  return failure.stderr.trim();
}

const changeDatabaseUrl = (changes) => Object.assign(new URL(server.settings.DATABASE_URL), changes).href;

test('a stopped PostgreSQL is reported in one sentence', async () => {
  const DATABASE_URL = changeDatabaseUrl({
    hostname: '127.0.0.1',
    port: await getFreePort({ host: '127.0.0.1' }),
  });
  expect(await readFailure('dev/src/main.ts', { DATABASE_URL })).toMatch(
    /^PostgreSQL is not accepting connections.*\.$/,
  );
});

test('wrong database credentials are reported in one sentence, without the password', async () => {
  const message = await readFailure('dev/src/testing/run-tests.ts', {
    DATABASE_URL: changeDatabaseUrl({ username: 'unknown_user', password: 'hunter2' }),
  });
  expect(message).toMatch(/^PostgreSQL at .* refused the user or password.*\.$/);
  expect(message).not.toContain('hunter2');
});

test('a port in use is reported in one sentence', async () => {
  expect(await readFailure('dev/src/main.ts', { PORT: new URL(url).port })).toMatch(
    /^Port \d+ is in use.*\.$/,
  );
});

test('a missing Chromium is reported in one sentence', async () => {
  expect(await readFailure('dev/src/testing/run-tests.ts', { CHROMIUM_PATH: 'no-such-browser' })).toMatch(
    /^Chromium was not found.*\.$/,
  );
});

test('the production server lists every missing or weak setting', async () => {
  const message = await readFailure('server/src/main.ts', { JWT_SECRET: 'secret' });
  for (const name of ['JWT_SECRET', 'ADAPTERS_MODULE', 'SMTP_URL', 'MEDIAMTX_WEBRTC_URL'])
    expect(message).toContain(name);
});
