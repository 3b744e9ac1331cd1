import type { Transaction } from '../../platform/database/database';
import type { OrderParty, OrderRow } from './orders';
import { applyOrderAction, type OrderHooks } from './transitions';

export async function rateOrder(
  tx: Transaction,
  hooks: OrderHooks,
  order: OrderRow,
  { actor, rating }: { actor: OrderParty; rating: number },
): Promise<void> {
  await applyOrderAction(tx, hooks, order, { action: 'rate', actor });
  await tx.updateTable('orders').set({ rating }).where('id', '=', order.id).execute();
  await tx
    .insertInto('sellerRatings')
    .values({ userId: order.sellerId, ratingSum: rating, ratingCount: 1 })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet((eb) => ({
        ratingSum: eb('sellerRatings.ratingSum', '+', rating),
        ratingCount: eb('sellerRatings.ratingCount', '+', 1),
      })),
    )
    .execute();
}
