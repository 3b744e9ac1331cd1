import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addSecondsToNow } from '@lca/server/platform/database/database';
import { sql } from 'kysely';
import { createTemporaryDatabase } from '../databases';
import { startEnvironment, type Environment, type EnvironmentOptions } from '../environment';

/** An environment with its own database and photo directory, which `close` deletes. */
export async function startTestEnvironment(
  options: Omit<EnvironmentOptions, 'databaseUrl'> = {},
): Promise<Environment> {
  const database = await createTemporaryDatabase();
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'lca-photos-'));
  const environment = await startEnvironment({
    ...options,
    databaseUrl: database.url,
    settings: {
      PASSWORD_HASH_COST: 4,
      DATABASE_POOL_SIZE: 8,
      PHOTO_DIR: photoDirectory,
      ...options.settings,
    },
  });
  return {
    ...environment,
    async close() {
      await environment.close();
      await database.drop();
      await rm(photoDirectory, { recursive: true });
    },
  };
}

/** Empties the tables of the server and the stand-ins, and the inbox. */
export async function deleteAllData({ server, inbox }: Environment): Promise<void> {
  const { rows: tables } = await sql<{ schemaName: string; tableName: string }>`
    select schemaname as schema_name, tablename as table_name from pg_tables
    where schemaname in ('public', 'dev') and tablename <> 'secrets' and tablename not like 'kysely_migration%'
  `.execute(server.db);
  const tableIds = tables.map(({ schemaName, tableName }) => sql.id(schemaName, tableName));
  // Foreign keys are checked at the end of a statement, so within one the order of the tables does not matter.
  const deletions = tableIds.map(
    (tableId, index) => sql`${sql.id(`deletion${index}`)} as (delete from ${tableId})`,
  );
  await server.db.transact(async (tx) => {
    await sql`lock table ${sql.join(tableIds)} in exclusive mode`.execute(tx);
    await sql`with ${sql.join(deletions)} select`.execute(tx);
  });
  await server.jobs.drain();
  inbox.mails.length = 0;
}

/** Moves an auction's end, so that a test need not wait for it. The server then closes it as usual. */
export async function setAuctionTimeLeft(
  { server }: Environment,
  auctionId: string,
  timeLeftSec: number,
): Promise<void> {
  await server.db
    .updateTable('auctions')
    .set((eb) => ({ endsAt: addSecondsToNow(timeLeftSec), version: eb('version', '+', 1) }))
    .where('id', '=', auctionId)
    .execute();
  await server.scheduler.runSweep('schedule-auction-closes');
}

/** How many of the environment's queries are waiting for a lock. */
export async function countBlockedQueries({ server }: Pick<Environment, 'server'>): Promise<number> {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(server.db);
  return rows.length;
}
