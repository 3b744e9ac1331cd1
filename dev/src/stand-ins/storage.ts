import { randomBytes } from 'node:crypto';
import pg from 'pg';

/** The stand-ins keep their records in the `dev` schema, so that they survive a restart and serve several servers. */
export function createStandInPool(databaseUrl: string): pg.Pool {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 4, connectionTimeoutMillis: 10_000 });
  // A lost connection fails its query; without listeners it would also terminate the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

export async function createStandInTables(pool: pg.Pool, statements: string): Promise<void> {
  await pool.query(
    `select pg_advisory_xact_lock(hashtext('dev')); create schema if not exists dev; ${statements}`,
  );
}

/** Returns the stored secret called `name`. Of the servers that create it at once, the first one's value wins. */
export async function loadSecret(
  pool: pg.Pool,
  name: string,
  createValue: () => string | Promise<string>,
): Promise<string> {
  await createStandInTables(
    pool,
    'create table if not exists dev.secrets (name text primary key, value text not null)',
  );
  const newValue = await createValue();
  const { rows } = await pool.query<{ value: string }>(
    'insert into dev.secrets values ($1, $2) on conflict (name) do update set name = $1 returning value',
    [name, newValue],
  );
  return rows[0]?.value ?? newValue;
}

/** Random for each database, and stable across restarts, so that a restart signs nobody out. */
export function loadJwtSecret(pool: pg.Pool): Promise<string> {
  return loadSecret(pool, 'jwt', () => randomBytes(32).toString('hex'));
}
