import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Queryable } from '../../platform/database/database';

/**
 * Reads the ids as one JSON value, because mapping 100,000 rows would block the event loop.
 * They are sorted, so that each batch of them touches adjacent index pages.
 */
export async function fetchUserIds(db: Queryable, query: Expression<{ userId: string }>): Promise<string[]> {
  const { rows } = await sql<{ userIds: string[] | null }>`
    select json_agg(user_id order by user_id) as user_ids from ${query} as audience
  `.execute(db);
  return rows[0]?.userIds ?? [];
}

/**
 * The right side of `column = …` for a batch of ids. The subquery hides the batch's size from the planner, which
 * would otherwise scan the whole table once per batch.
 */
export function matchAnyId(ids: string[]): RawBuilder<string> {
  return sql`any(array(select unnest(${ids}::uuid[])))`;
}
