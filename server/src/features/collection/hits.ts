import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../platform/database/database';
import { createNotFoundError } from '../../platform/http/errors';
import { assertWithinItemLimit, publishCollectionChange } from './edits';

/** The item gets no cost: what was paid for a spot is not the price of one card. */
export async function addHit(tx: Transaction, userId: string, hitId: string): Promise<void> {
  const { cardId, title } = await tx
    .selectFrom('breakHits')
    .innerJoin('orders', 'orders.id', 'breakHits.orderId')
    .select(['breakHits.cardId', 'breakHits.title'])
    .where('breakHits.id', '=', hitId)
    .where('orders.buyerId', '=', userId)
    .where('orders.status', 'not in', ['cancelled', 'refunded'])
    .forKeyShare('breakHits')
    .executeTakeFirstOrThrow(() => createNotFoundError('hit'));

  const id = randomUUID();
  await tx
    .insertInto('collectionItems')
    .values({ id, userId, hitId, quantity: 1, ...(cardId ? { cardId } : { customTitle: title }) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await assertWithinItemLimit(tx, userId);
  publishCollectionChange(tx, userId, id);
}
