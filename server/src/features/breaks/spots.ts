import { formatSpotName } from '@lca/contract/breaks';
import { sql, type Selectable } from 'kysely';
import type { Queryable, Transaction } from '../../platform/database/database';
import type { BreakSpots } from '../../platform/database/schema.generated';
import { createConflictError, createNotFoundError } from '../../platform/http/errors';
import type { NewSale } from '../orders';
import { assertHost, getShowRow, lockShow, type ShowRow } from '../shows';
import { changeBreak } from './changes';
import { getBreakRow, type BreakRow } from './queries';

// Lock order: show, auctions, spots, and the break's row last. A sale locks one spot; a host's action locks them all.

export type SpotRow = Selectable<BreakSpots>;
export type LockedBreak = BreakRow & { show: ShowRow; spots: SpotRow[] };
type SpotValues = Partial<Omit<SpotRow, 'id' | 'breakId' | 'position'>>;

export function getSpotRow(db: Queryable, spotId: string): Promise<SpotRow> {
  return db
    .selectFrom('breakSpots')
    .selectAll()
    .where('id', '=', spotId)
    .executeTakeFirstOrThrow(() => createNotFoundError('spot'));
}

export function lockSpot(tx: Transaction, spotId: string): Promise<SpotRow> {
  return tx
    .selectFrom('breakSpots')
    .selectAll()
    .where('id', '=', spotId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('spot'));
}

/** No spot of the break is reserved, bid on, sold or released until the transaction ends. */
export async function lockBreak(tx: Transaction, breakId: string): Promise<LockedBreak> {
  const { showId } = await getBreakRow(tx, breakId);
  const show = await lockShow(tx, showId);
  const row = await getBreakRow(tx, breakId);
  const wasCarriedMeanwhile = row.showId !== showId;
  if (wasCarriedMeanwhile) return lockBreak(tx, breakId);

  const spotQuery = tx.selectFrom('breakSpots').where('breakId', '=', breakId);
  await tx
    .selectFrom('auctions')
    .select('id')
    .where('id', 'in', spotQuery.select('lotId'))
    .forNoKeyUpdate()
    .execute();
  return { ...row, show, spots: await spotQuery.selectAll().orderBy('position').forUpdate().execute() };
}

export async function getHostedBreak(db: Queryable, breakId: string, userId: string): Promise<BreakRow> {
  const row = await getBreakRow(db, breakId);
  assertHost(row, userId);
  return row;
}

export async function lockHostedBreak(
  tx: Transaction,
  breakId: string,
  userId: string,
): Promise<LockedBreak> {
  await getHostedBreak(tx, breakId, userId);
  return lockBreak(tx, breakId);
}

export async function updateSpots(
  tx: Transaction,
  breakId: string,
  spotIds: string[],
  values: SpotValues,
): Promise<void> {
  if (spotIds.length === 0) return;
  await tx
    .updateTable('breakSpots')
    .set(values)
    .where('id', '=', sql<string>`any(${spotIds})`)
    .execute();
  await changeBreak(tx, breakId, { spotIds });
}

export async function updateSpot(tx: Transaction, spotId: string, values: SpotValues): Promise<void> {
  await updateSpots(tx, (await getSpotRow(tx, spotId)).breakId, [spotId], values);
}

export function isAvailable({ reservedSaleId, lotId, orderId }: SpotRow): boolean {
  return reservedSaleId === null && lotId === null && orderId === null;
}

export function assertSelling({ status }: BreakRow): void {
  if (status === 'called_off') throw createConflictError('break_called_off', 'This break was called off.');
  if (status !== 'selling')
    throw createConflictError('break_closed', "This break's spots are no longer for sale.");
}

/** The title of a spot's lot and order. */
export function formatSpotTitle(spot: SpotRow, { title }: BreakRow): string {
  return `${formatSpotName(spot)} · ${title}`;
}

export async function setSpotPrice(
  tx: Transaction,
  spotId: string,
  userId: string,
  priceCents: number | null,
): Promise<void> {
  const spot = await lockSpot(tx, spotId);
  assertSelling(await getHostedBreak(tx, spot.breakId, userId));
  if (!isAvailable(spot)) throw createConflictError('spot_taken', 'That spot is sold or being sold.');
  await updateSpot(tx, spotId, { priceCents });
}

/** The terms of a fixed-price sale of the spot. Throws when it cannot be bought that way. */
export async function getSpotOffer(db: Queryable, spotId: string): Promise<Omit<NewSale, 'id' | 'buyerId'>> {
  const spot = await getSpotRow(db, spotId);
  const row = await getBreakRow(db, spot.breakId);
  const show = await getShowRow(db, row.showId);
  assertSelling(row);
  if (spot.orderId) throw createConflictError('sold', 'Sorry, this spot is sold.');
  if (show.status === 'ended') throw createConflictError('show_ended', 'This show has ended.');
  if (spot.lotId !== null || spot.priceCents === null)
    throw createConflictError('auction_only', 'This spot is sold by auction, in the show.');
  return {
    kind: 'spot',
    sourceType: 'spot',
    sourceId: spotId,
    sellerId: row.hostId,
    showId: show.id,
    title: formatSpotTitle(spot, row),
    photoUrl: null,
    itemCents: spot.priceCents,
    firstItemShippingCents: show.firstItemShippingCents,
    furtherItemShippingCents: show.furtherItemShippingCents,
  };
}
