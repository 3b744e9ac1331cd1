import { sql } from 'kysely';
import type { Transaction } from './database';

/** Serializes the transactions that pass the same `key`, where there is no row to lock. Held until `tx` ends. */
export async function takeAdvisoryLock(tx: Transaction, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(tx);
}
