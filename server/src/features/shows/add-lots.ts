import { randomUUID } from 'node:crypto';
import { copyLot } from '@lca/contract/show-results';
import type { AddLotsInput, Lot, LotInput } from '@lca/contract/shows';
import type { Transaction } from '../../platform/database/database';
import { createConflictError } from '../../platform/http/errors';
import type { BidHooks } from '../auctions';
import { appendLots, assertNotSpot, moveLot, openNextLot } from './lot-queue';
import { getLot } from './lots';
import { lockHostedShow, type ShowRow } from './show-state';
import { lockUnsoldLots } from './unsold-lots';

export type OnCardsOffered = (
  tx: Transaction,
  offer: { showId: string; hostId: string; cardIds: string[] },
) => Promise<void>;

/** Appends a host's lots to their locked show, once per `requestId`. Returns the lots' ids. */
export async function addLots(
  tx: Transaction,
  onCardsOffered: OnCardsOffered,
  show: ShowRow,
  { lots, requestId }: AddLotsInput,
): Promise<string[]> {
  const { id: showId, hostId } = show;
  if (requestId) {
    const addedLots = await tx
      .selectFrom('lots')
      .select('id')
      .where((eb) => eb.and({ showId, requestId }))
      .orderBy('position')
      .execute();
    if (addedLots.length > 0) return addedLots.map((lot) => lot.id);
  }
  await lockUnsoldLots(
    tx,
    hostId,
    lots.flatMap((lot) => lot.sourceLotId ?? []),
  );
  const lotIds = await appendLots(
    tx,
    show,
    lots.map((lot) => ({ ...lot, requestId })),
  );
  await onCardsOffered(tx, { showId, hostId, cardIds: lots.flatMap((lot) => lot.cardId ?? []) });
  return lotIds;
}

/** Opens a queued lot of a locked show now. Before the show, or while another lot runs, it becomes the next. */
async function prioritizeLot(
  tx: Transaction,
  bidHooks: BidHooks,
  show: ShowRow,
  lotId: string,
): Promise<Lot> {
  const lot = await getLot(tx, lotId);
  if (lot.status !== 'queued') return lot;
  await moveLot(tx, lotId, show.hostId, 0);
  const isLotRunning = show.currentLotId !== null && (await getLot(tx, show.currentLotId)).status === 'open';
  if (show.status !== 'live' || isLotRunning) return getLot(tx, lotId);
  return openNextLot(tx, bidHooks, show.id, show.hostId);
}

export async function addQuickLot(
  tx: Transaction,
  { bidHooks, onCardsOffered }: { bidHooks: BidHooks; onCardsOffered: OnCardsOffered },
  show: ShowRow,
  { requestId, ...lot }: LotInput & Pick<AddLotsInput, 'requestId'>,
): Promise<Lot> {
  const [lotId] = await addLots(tx, onCardsOffered, show, { requestId, lots: [lot] });
  if (!lotId) throw new Error('addLots returned no id for one lot');
  return prioritizeLot(tx, bidHooks, show, lotId);
}

/** A lot has at most one copy, so a repeated request returns the first one's. */
export async function runLotAgain(
  tx: Transaction,
  bidHooks: BidHooks,
  lotId: string,
  userId: string,
): Promise<Lot> {
  const lot = await getLot(tx, lotId);
  const show = await lockHostedShow(tx, lot.showId, userId);
  assertNotSpot(lot);
  if (lot.status === 'queued') throw createConflictError('lot_queued', "That lot hasn't run yet.");

  // Excludes a concurrent carry to another show, which holds that show's lock instead of this one's.
  await tx.selectFrom('lots').select('id').where('id', '=', lotId).forUpdate().execute();
  const copy = await tx
    .selectFrom('lots')
    .select(['id', 'showId'])
    .where('sourceLotId', '=', lotId)
    .executeTakeFirst();
  if (copy && copy.showId !== show.id)
    throw createConflictError('lot_carried', 'That lot has been carried to another show.');
  const copyId = copy?.id ?? randomUUID();
  if (!copy) await appendLots(tx, show, [{ ...copyLot(lot), id: copyId }]);
  return prioritizeLot(tx, bidHooks, show, copyId);
}
