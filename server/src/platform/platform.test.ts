import { showEndpoints } from '@lca/contract/shows';
import { signUp } from '@lca/dev/api-actions';
import { runOnMaintenanceDatabase } from '@lca/dev/databases';
import { findFreePort } from '@lca/dev/testing/service-process';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { afterAll, expect, test } from 'vitest';

const metricsPort = await findFreePort();
const { url, server, close } = await startTestEnvironment({
  settings: { METRICS_PORT: metricsPort, DATABASE_POOL_SIZE: 4, LOG_LEVEL: 'silent' },
});
afterAll(close);
const account = await signUp(url);
const databaseName = new URL(server.settings.DATABASE_URL).pathname.slice(1);

const fetchStatus = async (path) => (await fetch(url + path)).status;

test('metrics are served on their own port only', async () => {
  expect(await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text()).toContain(
    'route="/api/auth/sign-up"',
  );
  expect(await fetchStatus('/metrics')).toBe(404);
});

test('pages carry a content security policy', async () => {
  expect((await fetch(`${url}/marketplace`)).headers.get('content-security-policy')).toContain(
    "script-src 'self'",
  );
});

test('API responses may not be cached', async () => {
  expect((await fetch(`${url}/api/shows`)).headers.get('cache-control')).toBe('no-store');
});

test('with the pool exhausted a request gets 503, and the next one succeeds once connections are free', async () => {
  const transactions = await Promise.all([1, 2, 3, 4].map(() => server.db.startTransaction().execute()));
  await expect(account.call(showEndpoints.listShows)).rejects.toMatchObject({ status: 503 });
  await Promise.all(transactions.map((transaction) => transaction.rollback().execute()));
  await expect(account.call(showEndpoints.listShows)).resolves.toHaveProperty('items');
});

test('with the database down the server is alive but not ready, and recovers without a restart', async () => {
  await runOnMaintenanceDatabase(async (client) => {
    await client.query(`alter database ${databaseName} allow_connections false`);
    await client.query('select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1', [
      databaseName,
    ]);
  });
  const statuses = await Promise.all(['/api/health', '/api/ready', '/api/shows'].map(fetchStatus));
  await runOnMaintenanceDatabase((client) =>
    client.query(`alter database ${databaseName} allow_connections true`),
  );

  expect(statuses).toEqual([200, 503, 503]);
  await expect.poll(() => fetchStatus('/api/ready')).toBe(200);
});
