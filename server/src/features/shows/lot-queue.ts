import { randomUUID } from 'node:crypto';
import {
  MAX_LOTS_PER_SHOW,
  TOO_MANY_LOTS_MESSAGE,
  type Lot,
  type LotInput,
  type NewLot,
  type ShowEvent,
} from '@lca/contract/shows';
import { sql } from 'kysely';
import { NOW, type Transaction } from '../../platform/database/database';
import { createConflictError } from '../../platform/http/errors';
import {
  createQueuedAuctions,
  deleteAuction,
  lockAuctionWithoutBids,
  openAuction,
  updateAuctionTerms,
  type BidHooks,
} from '../auctions';
import { assertPhotosOwned } from '../photos';
import { getLinkedCards } from '../price-guide';
import { getLot } from './lots';
import { lockHostedShow, updateShow, type ShowRow } from './show-state';

// Positions run from 1 without gaps, and opened lots always precede queued ones.

async function countLots(
  tx: Transaction,
  showId: string,
): Promise<{ lotCount: number; openedCount: number }> {
  return tx
    .selectFrom('auctions')
    .select(({ fn }) => [fn.countAll<number>().as('lotCount'), fn.count<number>('endsAt').as('openedCount')])
    .where('showId', '=', showId)
    .executeTakeFirstOrThrow();
}

async function assertReferencesValid(tx: Transaction, hostId: string, inputs: LotInput[]): Promise<void> {
  await assertPhotosOwned(
    tx,
    hostId,
    inputs.map((input) => input.photoUrl),
  );
  await getLinkedCards(
    tx,
    inputs.map((input) => input.cardId),
  );
}

type AppendedLot = NewLot & { id?: string; isSpot?: boolean; requestId?: string };

/** Appends lots to a locked show, and returns their ids. */
export async function appendLots(tx: Transaction, show: ShowRow, inputs: AppendedLot[]): Promise<string[]> {
  if (inputs.length === 0) return [];
  const { lotCount } = await countLots(tx, show.id);
  if (lotCount + inputs.length > MAX_LOTS_PER_SHOW)
    throw createConflictError('too_many_lots', TOO_MANY_LOTS_MESSAGE);
  await assertReferencesValid(tx, show.hostId, inputs);

  const lots = inputs.map((input, index) => ({
    ...input,
    id: input.id ?? randomUUID(),
    showId: show.id,
    position: lotCount + index + 1,
  }));
  await createQueuedAuctions(
    tx,
    lots.map(({ id, showId, startCents, suddenDeath }) => ({
      id,
      kind: 'lot',
      sellerId: show.hostId,
      showId,
      startCents,
      hasAntiSnipe: !suddenDeath,
    })),
  );
  await tx
    .insertInto('lots')
    .values(lots.map(({ startCents, suddenDeath, ...lot }) => lot))
    .execute();
  await updateShow(tx, show.id);
  return lots.map((lot) => lot.id);
}

async function lockQueuedLot(tx: Transaction, lotId: string, userId: string): Promise<Lot> {
  await lockHostedShow(tx, (await getLot(tx, lotId)).showId, userId);
  // Read again: the lot may have moved or opened during the wait for the lock.
  const lot = await getLot(tx, lotId);
  if (lot.status !== 'queued') throw createConflictError('lot_not_queued', 'That lot has already opened.');
  return lot;
}

export function assertNotSpot(lot: Lot): void {
  if (lot.isSpot) throw createConflictError('lot_is_spot', 'That lot is a spot. Manage it from its break.');
}

/** Returns the id of the lot's show. */
export async function updateLot(
  tx: Transaction,
  lotId: string,
  userId: string,
  input: LotInput,
): Promise<string> {
  const lot = await lockQueuedLot(tx, lotId, userId);
  assertNotSpot(lot);
  await assertReferencesValid(tx, userId, [input]);
  const { startCents, suddenDeath, ...details } = input;
  await updateAuctionTerms(tx, await lockAuctionWithoutBids(tx, lotId), {
    startCents,
    hasAntiSnipe: !suddenDeath,
  });
  await tx.updateTable('lots').set(details).where('id', '=', lotId).execute();
  await updateShow(tx, lot.showId);
  return lot.showId;
}

/** Moves `lot` to `position`, and shifts the lots in between by one. */
async function repositionLot(tx: Transaction, lot: Lot, position: number): Promise<void> {
  await tx
    .updateTable('lots')
    .set({
      position: sql`case when id = ${lot.id} then ${position} else position + ${Math.sign(lot.order - position)} end`,
    })
    .where('showId', '=', lot.showId)
    .where((eb) => eb.betweenSymmetric('position', lot.order, position))
    .execute();
}

export async function moveLot(
  tx: Transaction,
  lotId: string,
  userId: string,
  queueIndex: number,
): Promise<void> {
  const lot = await lockQueuedLot(tx, lotId, userId);
  const { lotCount, openedCount } = await countLots(tx, lot.showId);
  await repositionLot(tx, lot, Math.min(openedCount + queueIndex + 1, lotCount));
  await updateShow(tx, lot.showId);
}

/** Moves the last `movedCount` lots of a locked show to the front of its queue, in their order. */
export async function moveLastLotsToFront(
  tx: Transaction,
  showId: string,
  movedCount: number,
): Promise<void> {
  const { lotCount, openedCount } = await countLots(tx, showId);
  const overtakenCount = lotCount - openedCount - movedCount;
  await tx
    .updateTable('lots')
    .set({
      position: sql`case when position > ${lotCount - movedCount} then position - ${overtakenCount} else position + ${movedCount} end`,
    })
    .where('showId', '=', showId)
    .where('position', '>', openedCount)
    .execute();
  await updateShow(tx, showId);
}

export async function removeLot(tx: Transaction, lotId: string, userId: string): Promise<void> {
  assertNotSpot(await lockQueuedLot(tx, lotId, userId));
  await deleteQueuedLot(tx, lotId);
}

/** Deletes a queued lot of a locked show. Refuses a lot that has pre-bids. */
export async function deleteQueuedLot(tx: Transaction, lotId: string): Promise<void> {
  const lot = await getLot(tx, lotId);
  const auction = await lockAuctionWithoutBids(tx, lotId);
  await repositionLot(tx, lot, (await countLots(tx, lot.showId)).lotCount);
  await tx.deleteFrom('lots').where('id', '=', lotId).execute();
  await deleteAuction(tx, auction);
  await updateShow(tx, lot.showId);
}

export async function clearQueue(tx: Transaction, showId: string, userId: string): Promise<void> {
  await lockHostedShow(tx, showId, userId);
  const auctions = await tx
    .selectFrom('auctions')
    .innerJoin('lots', 'lots.id', 'auctions.id')
    .selectAll('auctions')
    .where((eb) => eb.and({ 'lots.showId': showId, status: 'queued', bidCount: 0, isSpot: false }))
    .forUpdate('auctions')
    .execute();
  const lotIds = auctions.map((auction) => auction.id);
  await tx
    .deleteFrom('lots')
    .where('id', '=', sql<string>`any(${lotIds})`)
    .execute();
  for (const auction of auctions) await deleteAuction(tx, auction);
  await sql`
    update lots set position = renumbered.position
    from (select id, row_number() over (order by position) as position from lots where show_id = ${showId}) renumbered
    where lots.id = renumbered.id and lots.position <> renumbered.position
  `.execute(tx);
  await updateShow(tx, showId);
}

export async function openNextLot(
  tx: Transaction,
  bidHooks: BidHooks,
  showId: string,
  userId: string,
): Promise<Lot> {
  const show = await lockHostedShow(tx, showId, userId);
  if (show.status !== 'live') throw createConflictError('show_not_live', 'Go live before you open a lot.');
  const previousLot = show.currentLotId ? await getLot(tx, show.currentLotId) : null;
  if (previousLot?.status === 'open')
    throw createConflictError('lot_running', 'The current lot is still running.');

  const { id, durationSec } = await tx
    .selectFrom('lots')
    .select(['id', 'durationSec'])
    .where((eb) => eb.and({ showId, position: (previousLot?.order ?? 0) + 1 }))
    .executeTakeFirstOrThrow(() =>
      createConflictError('queue_empty', 'There are no lots left. Add one first.'),
    );
  await openAuction(tx, bidHooks, id, durationSec);

  const lot = await getLot(tx, id);
  const event: ShowEvent = { type: 'lot_open', lotId: id, endsAt: lot.endsAt, lot };
  tx.publish(`show:${showId}`, event);
  await updateShow(tx, showId, { currentLotId: id, hostSeenAt: NOW });
  return lot;
}
