import type { Page, PageQuery } from '@lca/contract/common';
import type { DrawRecord } from '@lca/contract/draws';
import type { Giveaway } from '@lca/contract/giveaways';
import { sql, type Selectable } from 'kysely';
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

export async function getGiveaway(db: Queryable, giveawayId: string): Promise<Giveaway> {
  const row = await db
    .selectFrom('giveaways')
    .selectAll()
    .select(WINNER_HANDLE)
    .where('id', '=', giveawayId)
    .executeTakeFirstOrThrow(() => createNotFoundError('giveaway'));
  return toGiveaway(row);
}

export async function listGiveaways(
  db: Queryable,
  showId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Giveaway>> {
  let query = db
    .selectFrom('giveaways')
    .selectAll()
    .select(WINNER_HANDLE)
    .where('showId', '=', showId)
    .orderBy('position', 'desc')
    .limit(limit + 1);
  if (cursor) query = query.where('position', '<', decodeCursor(cursor, z.int32()));
  const page = buildPage(await query.execute(), limit, (row) => row.position);
  return { ...page, items: page.items.map(toGiveaway) };
}

export interface EntryKey {
  giveawayId: string;
  userId: string;
}

/** Whether an entry exists for each of `keys`, in order. */
export async function checkEntries(db: Queryable, keys: EntryKey[]): Promise<boolean[]> {
  const { rows } = await sql<{ hasEntered: boolean }>`
    select entry.id is not null as has_entered
    from unnest(${keys.map((key) => key.giveawayId)}::uuid[], ${keys.map((key) => key.userId)}::uuid[])
      with ordinality as requested (giveaway_id, user_id, position)
    left join giveaway_entries entry using (giveaway_id, user_id)
    order by requested.position
  `.execute(db);
  return rows.map((row) => row.hasEntered);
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
