import type { ShowEvent, ShowState } from '@lca/contract/shows';
import { sql, type Selectable, type UpdateObject } from 'kysely';
import type { Queryable, Transaction } from '../../platform/database/database';
import type { DB, Shows } from '../../platform/database/schema.generated';
import { createConflictError, createForbiddenError, createNotFoundError } from '../../platform/http/errors';

export type ShowRow = Selectable<Shows>;

/** Selected next to a `shows` row to complete its `ShowState`. */
export const LOT_SUMMARY_COLUMNS = [
  sql<number>`(select coalesce(max(position), 0) from lots where show_id = shows.id)`.as('lotCount'),
  sql<string | null>`(
    select photo_url from lots where show_id = shows.id and photo_url is not null order by position limit 1
  )`.as('firstLotPhotoUrl'),
] as const;

export function toShowState(row: ShowRow & { lotCount: number; firstLotPhotoUrl: string | null }): ShowState {
  return {
    id: row.id,
    version: row.version,
    hostId: row.hostId,
    title: row.title,
    category: row.category,
    status: row.status,
    scheduledAt: row.scheduledAt.toISOString(),
    thumbnailUrl: row.thumbnailUrl ?? row.firstLotPhotoUrl,
    firstItemShippingCents: row.firstItemShippingCents,
    furtherItemShippingCents: row.furtherItemShippingCents,
    pinnedMessage: row.pinnedMessage,
    lotCount: row.lotCount,
    isEnding: row.isEnding,
    isStreaming: row.isStreaming,
    whepUrl: row.whepUrl,
    playbackUrl: row.playbackUrl,
  };
}

export function getShowRow(db: Queryable, showId: string): Promise<ShowRow> {
  return db
    .selectFrom('shows')
    .selectAll()
    .where('id', '=', showId)
    .executeTakeFirstOrThrow(() => createNotFoundError('show'));
}

/** Every change to a show or its lot queue takes this lock first. */
export function lockShow(tx: Transaction, showId: string): Promise<ShowRow> {
  return tx
    .selectFrom('shows')
    .selectAll()
    .where('id', '=', showId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('show'));
}

export function assertHost({ hostId }: { hostId: string }, userId: string): void {
  if (hostId !== userId) throw createForbiddenError('Only the host can do that.');
}

/** Locks a show that `userId` hosts and has not ended. */
export async function lockHostedShow(tx: Transaction, showId: string, userId: string): Promise<ShowRow> {
  const show = await lockShow(tx, showId);
  assertHost(show, userId);
  if (show.status === 'ended' || show.isEnding)
    throw createConflictError('show_ended', 'This show has ended.');
  return show;
}

/** Applies `changes`, increments the version, and publishes `show_updated`. */
export async function updateShow(
  tx: Transaction,
  showId: string,
  changes: UpdateObject<DB, 'shows'> = {},
): Promise<ShowRow> {
  const row = await tx
    .updateTable('shows')
    .set((eb) => ({ ...changes, version: eb('version', '+', 1) }))
    .where('id', '=', showId)
    .returningAll()
    .returning(LOT_SUMMARY_COLUMNS)
    .executeTakeFirstOrThrow();
  const event: ShowEvent = { type: 'show_updated', show: toShowState(row) };
  tx.publish(`show:${showId}`, event);
  return row;
}
