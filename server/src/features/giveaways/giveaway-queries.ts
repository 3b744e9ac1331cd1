import type { Page, PageQuery } from '@lca/contract/common';
import type { DrawRecord } from '@lca/contract/draws';
import type { Giveaway, ViewerGiveaway } from '@lca/contract/giveaways';
import { sql, type AliasedRawBuilder, type Selectable } from 'kysely';
import * as z from 'zod';
import type { Queryable, Transaction } from '../../platform/database/database';
import { buildPage, decodeCursor } from '../../platform/database/pagination';
import type { Giveaways } from '../../platform/database/schema.generated';
import { createConflictError, createNotFoundError } from '../../platform/http/errors';

export type GiveawayRow = Selectable<Giveaways>;

/** Selected next to a `giveaways` row to complete its `Giveaway`. */
export const WINNER_HANDLE = sql<string | null>`(
  select handle from users where id = giveaways.winner_id
)`.as('winnerHandle');

/** Events are not stripped to a schema, so this lists the public fields: `seed` must stay out. */
export function toGiveaway(row: GiveawayRow & Pick<Giveaway, 'winnerHandle'>): Giveaway {
  return {
    id: row.id,
    showId: row.showId,
    hostId: row.hostId,
    position: row.position,
    version: row.version,
    prize: row.prize,
    eligibility: row.eligibility,
    status: row.status,
    entryCount: row.entryCount,
    seedHash: row.seedHash,
    winnerId: row.winnerId,
    winnerHandle: row.winnerHandle,
    winningEntryId: row.winningEntryId,
    endedAt: row.endedAt?.toISOString() ?? null,
  };
}

/** Each batch of entries and the draw take this lock, so no entry is added after the list is frozen. */
export function lockGiveaway(tx: Transaction, giveawayId: string): Promise<GiveawayRow> {
  return tx
    .selectFrom('giveaways')
    .selectAll()
    .where('id', '=', giveawayId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('giveaway'));
}

function selectHasEntered(viewerId: string | undefined): AliasedRawBuilder<boolean, 'hasEntered'> {
  return sql<boolean>`exists (
    select from giveaway_entries where giveaway_id = giveaways.id and user_id = ${viewerId ?? null}
  )`.as('hasEntered');
}

export async function getGiveaway(
  db: Queryable,
  giveawayId: string,
  viewerId: string | undefined,
): Promise<ViewerGiveaway> {
  const row = await db
    .selectFrom('giveaways')
    .selectAll()
    .select([WINNER_HANDLE, selectHasEntered(viewerId)])
    .where('id', '=', giveawayId)
    .executeTakeFirstOrThrow(() => createNotFoundError('giveaway'));
  return { ...toGiveaway(row), hasEntered: row.hasEntered };
}

export async function listGiveaways(
  db: Queryable,
  showId: string,
  viewerId: string | undefined,
  { cursor, limit }: PageQuery,
): Promise<Page<ViewerGiveaway>> {
  let query = db
    .selectFrom('giveaways')
    .selectAll()
    .select([WINNER_HANDLE, selectHasEntered(viewerId)])
    .where('showId', '=', showId)
    .orderBy('position', 'desc')
    .limit(limit + 1);
  if (cursor) query = query.where('position', '<', decodeCursor(cursor, z.int32()));
  const page = buildPage(await query.execute(), limit, (row) => row.position);
  return { ...page, items: page.items.map((row) => ({ ...toGiveaway(row), hasEntered: row.hasEntered })) };
}

export async function getDrawRecord(db: Queryable, giveawayId: string): Promise<DrawRecord> {
  const { status, seed, seedHash } = await db
    .selectFrom('giveaways')
    .select(['status', 'seed', 'seedHash'])
    .where('id', '=', giveawayId)
    .executeTakeFirstOrThrow(() => createNotFoundError('giveaway'));
  if (status !== 'drawn') throw createConflictError('not_drawn', "This giveaway hasn't been drawn.");
  const entries = await db
    .selectFrom('giveawayEntries')
    .select(['id', 'randomValue'])
    .where('giveawayId', '=', giveawayId)
    .orderBy('id')
    .execute();
  return { seed, seedHash, entries };
}
