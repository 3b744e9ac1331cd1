import type { Transaction } from '../../platform/database/database';
import type { OnOrderStatusChanged } from '../orders';
import { updateSpot } from './spots';

/** A bid's id is a random UUID from the bidder's device, so it serves as the winner's part in the draw. */
async function getLatestBidId(tx: Transaction, auctionId: string, bidderId: string): Promise<string> {
  const bid = await tx
    .selectFrom('bids')
    .select('id')
    .where((eb) => eb.and({ auctionId, bidderId }))
    .where('kind', '<>', 'automatic')
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
  return bid.id;
}

/** Gives a spot to the buyer who has paid for it, by either route, and releases it at a refund. */
export const syncSpotWithOrder: OnOrderStatusChanged = async (tx, order) => {
  if (order.sourceType !== 'spot') return;

  if (order.status === 'paid') {
    const spot = await tx
      .selectFrom('breakSpots')
      .select(['id', 'lotId', 'randomValue'])
      .where((eb) => eb.or({ id: order.sourceId, lotId: order.sourceId }))
      .executeTakeFirstOrThrow();
    const randomValue = spot.lotId ? await getLatestBidId(tx, spot.lotId, order.buyerId) : spot.randomValue;
    await updateSpot(tx, spot.id, { orderId: order.id, reservedSaleId: null, lotId: null, randomValue });
  }

  if (order.status === 'refunded' || order.status === 'cancelled') {
    const spot = await tx
      .selectFrom('breakSpots')
      .select('id')
      .where('orderId', '=', order.id)
      .executeTakeFirst();
    // `randomValue` stays, as the record of a finished draw needs it.
    if (spot) await updateSpot(tx, spot.id, { orderId: null });
  }
};
