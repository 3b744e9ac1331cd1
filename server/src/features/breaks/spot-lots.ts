import { randomUUID } from 'node:crypto';
import type { LotInput } from '@lca/contract/shows';
import { sql } from 'kysely';
import type { Transaction } from '../../platform/database/database';
import { createConflictError } from '../../platform/http/errors';
import { lockAuction, markAuctionUnsold, withdrawBidder, type Auction } from '../auctions';
import type { SaleItem } from '../orders';
import {
  appendLots,
  deleteQueuedLot,
  describeLotForSale,
  lockHostedShow,
  moveLastLotsToFront,
} from '../shows';
import { changeBreak } from './changes';
import {
  assertSelling,
  formatSpotTitle,
  isAvailable,
  updateSpot,
  updateSpots,
  type LockedBreak,
  type SpotRow,
} from './spots';

type SpotLotsInput = Pick<LotInput, 'startCents' | 'durationSec' | 'suddenDeath'> & {
  spotIds: string[];
  runNext: boolean;
};

export async function queueSpotLots(
  tx: Transaction,
  locked: LockedBreak,
  { spotIds, runNext, ...terms }: SpotLotsInput,
): Promise<void> {
  const show = await lockHostedShow(tx, locked.showId, locked.hostId);
  assertSelling(locked);
  const requestedIds = new Set(spotIds);
  const spots = locked.spots
    .filter((spot) => requestedIds.has(spot.id) && isAvailable(spot))
    .map((spot) => ({ ...spot, lotId: randomUUID() }));
  if (spots.length === 0) throw createConflictError('spot_taken', 'Those spots are sold or being sold.');

  const sharedFields = { ...terms, isSpot: true, photoUrl: null, cardId: null, grade: null };
  await appendLots(
    tx,
    show,
    spots.map((spot) => ({ ...sharedFields, id: spot.lotId, title: formatSpotTitle(spot, locked) })),
  );
  if (runNext) await moveLastLotsToFront(tx, show.id, spots.length);
  for (const { id, lotId } of spots)
    await tx.updateTable('breakSpots').set({ lotId }).where('id', '=', id).execute();
  await changeBreak(tx, locked.id, { spotIds: spots.map((spot) => spot.id) });
}

/** Makes the spots that are in auction available again, and returns their locked auctions. */
async function detachLots(tx: Transaction, breakId: string, spots: SpotRow[]): Promise<Auction[]> {
  const auctions: Auction[] = [];
  for (const { lotId } of spots) {
    const auction = lotId === null ? undefined : await lockAuction(tx, lotId);
    if (auction) auctions.push(auction);
  }
  const spotIds = spots.filter((spot) => spot.lotId !== null).map((spot) => spot.id);
  await updateSpots(tx, breakId, spotIds, { lotId: null });
  return auctions;
}

/** Removes the lots of `spots` from the queue. Refuses if one has opened or has pre-bids. */
export async function withdrawSpotLots(tx: Transaction, breakId: string, spots: SpotRow[]): Promise<void> {
  for (const auction of await detachLots(tx, breakId, spots)) {
    if (auction.status !== 'queued' || auction.bidCount > 0)
      throw createConflictError(
        'spot_in_auction',
        "A spot's lot is running or has bids. Finish that lot first.",
      );
    await deleteQueuedLot(tx, auction.id);
  }
}

async function deletePreBidLot(tx: Transaction, queued: Auction): Promise<void> {
  const bidders = await tx
    .selectFrom('bids')
    .select('bidderId')
    .distinct()
    .where('auctionId', '=', queued.id)
    .execute();
  let auction = queued;
  for (const { bidderId } of bidders) auction = await withdrawBidder(tx, auction, bidderId);
  await deleteQueuedLot(tx, auction.id);
}

/** Ends every lot of the break and voids its bids. The settlement refunds a charge that is in flight. */
export async function cancelSpotLots(tx: Transaction, { id, spots }: LockedBreak): Promise<void> {
  for (const auction of await detachLots(tx, id, spots)) {
    if (auction.status === 'queued') await deletePreBidLot(tx, auction);
    else await markAuctionUnsold(tx, auction);
  }
}

async function findSpotId(tx: Transaction, lotId: string): Promise<string | undefined> {
  return (await tx.selectFrom('breakSpots').select('id').where('lotId', '=', lotId).executeTakeFirst())?.id;
}

export async function describeLotOrSpotForSale(tx: Transaction, lotId: string): Promise<SaleItem> {
  const [item, spotId] = await Promise.all([describeLotForSale(tx, lotId), findSpotId(tx, lotId)]);
  return spotId ? { ...item, sourceType: 'spot' } : item;
}

export async function releaseUnsoldSpot(tx: Transaction, auction: Auction): Promise<void> {
  const spotId = auction.status === 'unsold' ? await findSpotId(tx, auction.id) : undefined;
  if (spotId) await updateSpot(tx, spotId, { lotId: null });
}

/** Releases the spots whose lots were left unsold by the end of `show`. */
export async function releaseUnsoldLots(tx: Transaction, show: { id: string }): Promise<void> {
  const groups = await tx
    .selectFrom('breakSpots')
    .innerJoin('auctions', 'auctions.id', 'breakSpots.lotId')
    .select(['breakId', sql<string[]>`array_agg(break_spots.id)`.as('spotIds')])
    .where((eb) => eb.and({ showId: show.id, status: 'unsold' }))
    .groupBy('breakId')
    .execute();
  for (const { breakId, spotIds } of groups) await updateSpots(tx, breakId, spotIds, { lotId: null });
}
