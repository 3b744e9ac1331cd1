import type { Transaction } from '../../platform/database/database';

/** For account deletion: removes follows and blocks, in both directions. */
export async function removeRelations(tx: Transaction, userId: string): Promise<void> {
  await tx
    .deleteFrom('follows')
    .where((eb) => eb.or({ followerId: userId, followeeId: userId }))
    .execute();
  await tx
    .deleteFrom('blocks')
    .where((eb) => eb.or({ blockerId: userId, blockedId: userId }))
    .execute();
}
