import type { Address } from '@lca/contract/checkout-setup';
import type { Transaction } from '../../platform/database/database';
import { publishOrderChange } from './orders';
import { findOrCreateParcel, lockBuyerAddress } from './parcel-assignment';

/** Moves the prizes that wait for an address into the buyer's parcel for `address`, one parcel per show. */
export async function fillMissingParcelAddresses(
  tx: Transaction,
  buyerId: string,
  address: Address,
): Promise<void> {
  await lockBuyerAddress(tx, buyerId);
  const waitingParcels = await tx
    .selectFrom('parcels')
    .innerJoin('orders', 'orders.parcelId', 'parcels.id')
    .select(['parcels.id', 'parcels.showId', 'parcels.sellerId'])
    .distinct()
    .where('parcels.buyerId', '=', buyerId)
    .where('parcels.address', 'is', null)
    .where('orders.status', '=', 'paid')
    .execute();

  for (const { id, showId, sellerId } of waitingParcels) {
    const parcelId = await findOrCreateParcel(tx, { buyerId, showId, address }, sellerId);
    const orders = await tx
      .updateTable('orders')
      .set({ parcelId })
      .where('parcelId', '=', id)
      .returningAll()
      .execute();
    await tx.deleteFrom('parcels').where('id', '=', id).execute();
    for (const order of orders) publishOrderChange(tx, order);
  }
}
