import type { Transaction } from '../../platform/database/database';
import { lockOrder, publishOrderChange, type OrderRow } from './orders';
import { findOrCreateParcel } from './parcel-assignment';

export async function updateSpotOrder(
  tx: Transaction,
  orderId: string,
  changes: Partial<Pick<OrderRow, 'breakStatus' | 'title' | 'showId' | 'parcelId'>>,
): Promise<void> {
  const order = await tx
    .updateTable('orders')
    .set(changes)
    .where('id', '=', orderId)
    .returningAll()
    .executeTakeFirstOrThrow();
  publishOrderChange(tx, order);
}

/** Moves a spot's order into its buyer's parcel of `showId`, so that the parcel it leaves can ship. */
export async function moveSpotOrder(tx: Transaction, orderId: string, showId: string): Promise<void> {
  const { buyerId, sellerId, parcelId: previousParcelId } = await lockOrder(tx, orderId);
  const { address } = await tx
    .selectFrom('parcels')
    .select('address')
    .where('id', '=', previousParcelId)
    .executeTakeFirstOrThrow();
  const parcelId = await findOrCreateParcel(tx, { buyerId, showId, address }, sellerId);
  await updateSpotOrder(tx, orderId, { showId, parcelId });
  await tx.updateTable('sales').set({ showId }).where('id', '=', orderId).execute();
}
