import { bidOnLot, signUpBuyer } from '@lca/dev/api-actions';
import { createTemporaryDatabase } from '@lca/dev/databases';
import { startEnvironment } from '@lca/dev/environment';
import { createStandInPool } from '@lca/dev/stand-ins/storage';
import { openLiveLot } from '@lca/dev/testing/live-lot';
import { startServerProcess } from '@lca/dev/testing/server-process';
import { afterEach, beforeEach, expect, test } from 'vitest';

let database, pool, serverProcess, restartedServer;

beforeEach(async () => {
  database = await createTemporaryDatabase();
  pool = createStandInPool(database.url);
  serverProcess = await startServerProcess(database.url);
  const { lot } = await openLiveLot(serverProcess);
  await bidOnLot(await signUpBuyer(serverProcess.url), lot.id, 2500);
});

afterEach(async () => {
  await serverProcess.kill();
  await restartedServer?.close();
  await pool.end();
  await database.drop();
});

const queryRows = async (statement) => (await pool.query(statement)).rows;
const endOpenAuction = () => pool.query(`update auctions set ends_at = now() where status = 'open'`);
const listCharges = () => queryRows('select amount_cents from dev.gateway_payments');

async function expectOneChargeAndOneOrder() {
  await expect
    .poll(() => queryRows('select status, total_cents from orders'), { timeout: 40_000 })
    .toEqual([{ status: 'paid', total_cents: 2500 }]);
  expect(await listCharges()).toEqual([{ amount_cents: 2500 }]);
}

test('a lot whose end passes while the server is down is sold after the restart', async () => {
  await serverProcess.kill();
  await endOpenAuction();
  restartedServer = await startEnvironment({ databaseUrl: database.url });
  await expectOneChargeAndOneOrder();
});

test('a server killed in the middle of a charge gives one charge and one order', async () => {
  // The table lock holds the gateway's write until the server is dead, so the charge succeeds unobserved.
  const lockHolder = await pool.connect();
  await lockHolder.query('begin; lock table dev.gateway_payments in share mode');
  await endOpenAuction();
  await expect
    .poll(() =>
      queryRows(
        `select 1 from pg_stat_activity where datname = current_database() and wait_event = 'relation'`,
      ),
    )
    .toHaveLength(1);
  await serverProcess.kill();
  await lockHolder.query('commit');
  lockHolder.release();
  await expect.poll(listCharges).toHaveLength(1);
  expect(await queryRows('select status from payment_attempts')).toEqual([{ status: 'pending' }]);

  restartedServer = await startEnvironment({ databaseUrl: database.url });
  await expectOneChargeAndOneOrder();
});
