import type { Address } from '@lca/contract/checkout-setup';
import type { Queryable } from '../../platform/database/database';

export async function findAddress(db: Queryable, userId: string): Promise<Address | null> {
  const address = await db
    .selectFrom('addresses')
    .select(['name', 'line1', 'line2', 'city', 'region', 'postal', 'country'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  return address ?? null;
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
