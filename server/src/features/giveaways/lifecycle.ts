import { randomBytes, randomUUID } from 'node:crypto';
import { drawOrder, hashText, type DrawEntry } from '@lca/contract/draws';
import type { Giveaway, GiveawayEvent, GiveawayInput } from '@lca/contract/giveaways';
import { NOW, type Transaction } from '../../platform/database/database';
import { createConflictError, createForbiddenError } from '../../platform/http/errors';
import { findAddress } from '../accounts';
import { isRemovedFromShow } from '../moderation';
import { createOrder, type OnOrderStatusChanged, type OrderRow } from '../orders';
import { lockHostedShow } from '../shows';
import { lockGiveaway, toGiveaway, WINNER_HANDLE, type GiveawayRow } from './giveaway-queries';

export async function openGiveaway(
  tx: Transaction,
  showId: string,
  hostId: string,
  input: GiveawayInput,
): Promise<Giveaway> {
  const show = await lockHostedShow(tx, showId, hostId);
  if (show.status !== 'live') throw createConflictError('show_not_live', 'Go live to start a giveaway.');
  const previous = await tx
    .selectFrom('giveaways')
    .select(['position', 'status'])
    .where('showId', '=', showId)
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (previous?.status === 'open')
    throw createConflictError('giveaway_open', 'Draw the open giveaway before you start another.');

  const seed = randomBytes(32).toString('hex');
  const position = (previous?.position ?? 0) + 1;
  const row = await tx
    .insertInto('giveaways')
    .values({ ...input, showId, hostId, position, seed, seedHash: hashText(seed) })
    .returningAll()
    .returning(WINNER_HANDLE)
    .executeTakeFirstOrThrow();
  const event: GiveawayEvent = { type: 'giveaway_open', giveaway: toGiveaway(row) };
  tx.publish(`show:${showId}`, event);
  return event.giveaway;
}

/** Returns the final list. Suspended and deleted accounts, and viewers removed from the show, are left off it. */
async function freezeEntries(
  tx: Transaction,
  { id: giveawayId, showId }: GiveawayRow,
): Promise<(DrawEntry & { userId: string })[]> {
  await tx
    .deleteFrom('giveawayEntries')
    .using('users')
    .whereRef('users.id', '=', 'giveawayEntries.userId')
    .where('giveawayId', '=', giveawayId)
    .where((eb) =>
      eb('suspendedAt', 'is not', null)
        .or('deletedAt', 'is not', null)
        .or(isRemovedFromShow(showId, 'users.id')),
    )
    .execute();
  return tx
    .selectFrom('giveawayEntries')
    .select(['id', 'randomValue', 'userId'])
    .where('giveawayId', '=', giveawayId)
    .execute();
}

async function createPrizeOrder(tx: Transaction, giveaway: GiveawayRow, winnerId: string): Promise<OrderRow> {
  return createOrder(tx, {
    id: randomUUID(),
    sourceType: 'prize',
    sourceId: giveaway.id,
    showId: giveaway.showId,
    buyerId: winnerId,
    sellerId: giveaway.hostId,
    title: giveaway.prize,
    itemCents: 0,
    shippingCents: 0,
    taxCents: 0,
    address: await findAddress(tx, winnerId),
  });
}

/** Draws the winner, or closes a giveaway that has no entries. Does nothing if it has already ended. */
export async function drawGiveaway(
  tx: Transaction,
  onOrderStatusChanged: OnOrderStatusChanged,
  giveawayId: string,
  userId: string,
): Promise<void> {
  const giveaway = await lockGiveaway(tx, giveawayId);
  if (giveaway.hostId !== userId) throw createForbiddenError('Only the host can draw the winner.');
  if (giveaway.status !== 'open') return;

  const entries = await freezeEntries(tx, giveaway);
  const [winningEntryId] = drawOrder(giveaway.seed, entries);
  const winnerId = entries.find(({ id }) => id === winningEntryId)?.userId;
  const row = await tx
    .updateTable('giveaways')
    .set({
      status: winnerId ? 'drawn' : 'closed',
      version: giveaway.version + 1,
      entryCount: entries.length,
      winnerId,
      winningEntryId,
      endedAt: NOW,
    })
    .where('id', '=', giveawayId)
    .returningAll()
    .returning(WINNER_HANDLE)
    .executeTakeFirstOrThrow();
  if (winnerId) await onOrderStatusChanged(tx, await createPrizeOrder(tx, giveaway, winnerId));

  const event: GiveawayEvent = {
    type: winnerId ? 'giveaway_drawn' : 'giveaway_updated',
    giveaway: toGiveaway(row),
  };
  tx.publish(`show:${giveaway.showId}`, event);
}

/** Runs when `show` ends, so that a host cannot withhold a prize by leaving. */
export async function drawOpenGiveaway(
  tx: Transaction,
  onOrderStatusChanged: OnOrderStatusChanged,
  show: { id: string; hostId: string },
): Promise<void> {
  const giveaway = await tx
    .selectFrom('giveaways')
    .select('id')
    .where('showId', '=', show.id)
    .where('status', '=', 'open')
    .executeTakeFirst();
  if (giveaway) await drawGiveaway(tx, onOrderStatusChanged, giveaway.id, show.hostId);
}
