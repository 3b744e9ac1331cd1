import type { Address } from '@lca/contract/checkout-setup';
import { sql } from 'kysely';
import type { Queryable } from '../../platform/database/database';

/** By user id. */
export async function loadAddresses(db: Queryable, userIds: string[]): Promise<Map<string, Address>> {
  const rows = await db
    .selectFrom('addresses')
    .select(['userId', 'name', 'line1', 'line2', 'city', 'region', 'postal', 'country'])
    .where('userId', '=', sql<string>`any(${userIds})`)
    .execute();
  return new Map(rows.map(({ userId, ...address }) => [userId, address]));
}

export async function findAddress(db: Queryable, userId: string): Promise<Address | null> {
  return (await loadAddresses(db, [userId])).get(userId) ?? null;
}

export async function saveAddress(db: Queryable, userId: string, address: Address): Promise<void> {
  await db
    .insertInto('addresses')
    .values({ userId, ...address })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(address))
    .execute();
}

export async function removeAddress(db: Queryable, userId: string): Promise<void> {
  await db.deleteFrom('addresses').where('userId', '=', userId).execute();
}
