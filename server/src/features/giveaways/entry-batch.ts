import type { DrawEntry } from '@lca/contract/draws';
import type { ApiError } from '@lca/contract/errors';
import { sql } from 'kysely';
import type { Queryable, Transaction } from '../../platform/database/database';
import { createConflictError } from '../../platform/http/errors';
import { loadEntrantCheck } from './eligibility';
import { lockGiveaway, type GiveawayRow } from './giveaway-queries';

/** Bounds the list that a phone downloads and hashes to check the draw. */
const MAX_ENTRY_COUNT = 50_000;
const GIVEAWAY_FULL = createConflictError('giveaway_full', 'This giveaway has reached its 50,000 entries.');
const ENTRY_ID_TAKEN = createConflictError('entry_id_taken', 'That entry belongs to someone else.');

export type EntryRequest = DrawEntry & { userId: string };

/** Skips a request whose user or id already has an entry. */
async function insertEntries(
  tx: Transaction,
  giveaway: GiveawayRow,
  requests: EntryRequest[],
): Promise<void> {
  const { numAffectedRows } = await sql`
    insert into giveaway_entries (giveaway_id, user_id, id, random_value)
    select ${giveaway.id}, "userId", id, "randomValue"
    from json_to_recordset(${JSON.stringify(requests)}) as request ("userId" uuid, id uuid, "randomValue" uuid)
    on conflict do nothing
  `.execute(tx);
  const entryCount = giveaway.entryCount + Number(numAffectedRows);
  if (entryCount > giveaway.entryCount) {
    await tx
      .updateTable('giveaways')
      .set({ entryCount, version: giveaway.version + 1 })
      .where('id', '=', giveaway.id)
      .execute();
  }
}

async function loadEntriesByUserId(
  db: Queryable,
  giveawayId: string,
  userIds: string[],
): Promise<Map<string, DrawEntry>> {
  const rows = await db
    .selectFrom('giveawayEntries')
    .select(['userId', 'id', 'randomValue'])
    .where('giveawayId', '=', giveawayId)
    .where('userId', '=', sql<string>`any(${userIds})`)
    .execute();
  return new Map(rows.map(({ userId, ...entry }) => [userId, entry]));
}

/** Answers each request, in order, with its user's stored entry or with a refusal. */
export async function saveEntryBatch(
  tx: Transaction,
  giveawayId: string,
  requests: EntryRequest[],
): Promise<(DrawEntry | ApiError)[]> {
  const giveaway = await lockGiveaway(tx, giveawayId);
  const userIds = requests.map(({ userId }) => userId);
  const findRefusal = await loadEntrantCheck(tx, giveaway, userIds);
  const admittedRequests = requests
    .filter(({ userId }) => findRefusal(userId) === null)
    .slice(0, MAX_ENTRY_COUNT - giveaway.entryCount);
  await insertEntries(tx, giveaway, admittedRequests);

  const entriesByUserId = await loadEntriesByUserId(tx, giveawayId, userIds);
  const admittedUserIds = new Set(admittedRequests.map(({ userId }) => userId));
  return userIds.map(
    (userId) =>
      entriesByUserId.get(userId) ??
      findRefusal(userId) ??
      (admittedUserIds.has(userId) ? ENTRY_ID_TAKEN : GIVEAWAY_FULL),
  );
}
