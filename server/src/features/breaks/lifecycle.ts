import { randomBytes } from 'node:crypto';
import { isUnopened, sortTeamsForDeal, type BreakEvent, type BreakInput } from '@lca/contract/breaks';
import { drawOrder, hashText } from '@lca/contract/draws';
import { NOW, type Transaction } from '../../platform/database/database';
import { createConflictError, createFieldError } from '../../platform/http/errors';
import { moveSpotOrder, updateSpotOrder } from '../orders';
import { lockHostedShow } from '../shows';
import { changeBreak } from './changes';
import { getBreak, listDrawEntries } from './queries';
import { withdrawSpotLots } from './spot-lots';
import { assertSelling, formatSpotTitle, getHostedBreak, type LockedBreak } from './spots';

const MAX_BREAKS_PER_SHOW = 100;

/** Call after adding a break to a locked show. */
async function assertWithinBreakLimit(tx: Transaction, showId: string): Promise<void> {
  const breaks = await tx.selectFrom('breaks').select('id').where('showId', '=', showId).execute();
  if (breaks.length > MAX_BREAKS_PER_SHOW)
    throw createConflictError('too_many_breaks', `A show holds at most ${MAX_BREAKS_PER_SHOW} breaks.`);
}

export async function createBreak(
  tx: Transaction,
  showId: string,
  hostId: string,
  { id, title, format, priceCents, spots }: BreakInput,
): Promise<void> {
  await lockHostedShow(tx, showId, hostId);
  const isRandom = format === 'random';
  if (isRandom && spots.some((spot) => spot.priceCents !== null))
    throw createFieldError(
      'spots',
      'Teams have no prices of their own in a random break. Set one price per spot.',
    );

  const seed = randomBytes(32).toString('hex');
  const teams = isRandom ? spots.map((spot) => spot.name) : [];
  const inserted = await tx
    .insertInto('breaks')
    .values({ id, showId, hostId, title, format, teams, seed, seedHash: hashText(seed) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) {
    await getHostedBreak(tx, id, hostId);
    return;
  }

  await assertWithinBreakLimit(tx, showId);
  const spotRows = spots.map((spot, index) => ({
    breakId: id,
    position: index + 1,
    name: isRandom ? null : spot.name,
    priceCents: spot.priceCents ?? priceCents,
  }));
  await tx.insertInto('breakSpots').values(spotRows).execute();
  await changeBreak(tx, id);
}

function assertLive({ show }: LockedBreak): void {
  if (show.status !== 'live')
    throw createConflictError('show_not_live', 'Do this in a live show, where your buyers can watch.');
}

function assertNoPaymentPending({ spots }: LockedBreak): void {
  if (spots.some((spot) => spot.reservedSaleId !== null))
    throw createConflictError('reserved', 'A payment for a spot is being confirmed. Try again in a moment.');
}

export async function dealTeams(tx: Transaction, locked: LockedBreak): Promise<void> {
  if (locked.dealtAt) return;
  if (locked.format !== 'random')
    throw createConflictError('not_random', 'Buyers pick their teams in this break.');
  assertSelling(locked);
  assertLive(locked);

  const teams = sortTeamsForDeal(locked.teams);
  const spotIds = drawOrder(locked.seed, await listDrawEntries(tx, locked.id));
  const teamsBySpotId = new Map(spotIds.map((spotId, index) => [spotId, teams[index]]));
  for (const spot of locked.spots) {
    const name = teamsBySpotId.get(spot.id);
    if (spot.orderId === null || name === undefined)
      throw createConflictError('break_not_full', 'Teams are dealt once every spot is paid for.');
    await tx.updateTable('breakSpots').set({ name }).where('id', '=', spot.id).execute();
    await updateSpotOrder(tx, spot.orderId, {
      breakStatus: 'dealt',
      title: formatSpotTitle({ ...spot, name }, locked),
    });
  }
  await changeBreak(tx, locked.id, { values: { status: 'dealt', dealtAt: NOW }, spotIds });
}

/** The unsold spots of a pick break stay with the host. */
export async function openBreak(tx: Transaction, locked: LockedBreak): Promise<void> {
  if (locked.status === 'opened') return;
  if (locked.status !== 'dealt') assertSelling(locked);
  if (locked.format === 'random' && !locked.dealtAt)
    throw createConflictError('not_dealt', 'Deal the teams before you open this break.');
  assertLive(locked);
  assertNoPaymentPending(locked);

  await withdrawSpotLots(tx, locked.id, locked.spots);
  for (const { orderId } of locked.spots) {
    if (orderId) await updateSpotOrder(tx, orderId, { breakStatus: 'opened' });
  }
  await changeBreak(tx, locked.id, { values: { status: 'opened' } });
}

export async function carryBreak(tx: Transaction, locked: LockedBreak, showId: string): Promise<void> {
  if (locked.showId === showId) return;
  if (!isUnopened(locked))
    throw createConflictError('break_closed', 'Only an unopened break can be carried.');
  await lockHostedShow(tx, showId, locked.hostId);
  assertNoPaymentPending(locked);

  await withdrawSpotLots(tx, locked.id, locked.spots);
  for (const { orderId } of locked.spots) {
    if (orderId) await moveSpotOrder(tx, orderId, showId);
  }
  await changeBreak(tx, locked.id, { values: { showId } });
  await assertWithinBreakLimit(tx, showId);
  const event: BreakEvent = { type: 'break_synced', break: await getBreak(tx, locked.id) };
  tx.publish(`show:${locked.showId}`, event);
}
