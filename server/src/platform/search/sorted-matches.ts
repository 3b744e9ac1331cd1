import { sql, type Expression } from 'kysely';
import type { Queryable } from '../database/database';
import type { MatchSearch } from './search';

/** About the square root of (page size × 1,000,000 rows), where both plans read equally many rows. */
const SCAN_ROW_COUNT = 5000;

interface SortedMatch<SortKey> {
  id: string;
  sortKey: SortKey;
}

interface SortedMatchOptions<SortKey> {
  /** A filtered query without order or limit. It needs a B-tree index on (sortKey, id) and GIN on searchVector. */
  candidates: Expression<SortedMatch<SortKey> & { searchVector: string }>;
  direction: 'asc' | 'desc';
  matchSearch: MatchSearch;
  limit: number;
}

/**
 * The first `limit` matches by (sortKey, id). The planner misjudges words that occur together, so the plan is chosen
 * by trial: a common search fills its page from a short scan in sort order, and a rare one has few matches to sort.
 */
export async function fetchSortedMatches<SortKey>(
  db: Queryable,
  { candidates, direction, matchSearch, limit }: SortedMatchOptions<SortKey>,
): Promise<SortedMatch<SortKey>[]> {
  const orderBy = sql`order by sort_key ${sql.raw(direction)}, id ${sql.raw(direction)}`;
  const isMatch = matchSearch('searchVector');

  const scanned = await sql<SortedMatch<SortKey>>`
    select id, sort_key
    from (select * from ${candidates} as candidates ${orderBy} limit ${SCAN_ROW_COUNT}) as first_candidates
    where ${isMatch} ${orderBy} limit ${limit}
  `.execute(db);
  if (scanned.rows.length === limit) return scanned.rows;

  const sorted = await sql<SortedMatch<SortKey>>`
    with matches as materialized (select id, sort_key from ${candidates} as candidates where ${isMatch})
    select id, sort_key from matches ${orderBy} limit ${limit}
  `.execute(db);
  return sorted.rows;
}
