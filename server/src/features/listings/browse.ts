import { idSchema, type Page } from '@lca/contract/common';
import type { ListingQuery, ListingSummary } from '@lca/contract/listings';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import * as z from 'zod';
import type { Database, Queryable } from '../../platform/database/database';
import { buildPage, decodeCursor } from '../../platform/database/pagination';
import type { DB } from '../../platform/database/schema.generated';
import { searchRows } from '../../platform/search/search';
import { fetchSortedMatches } from '../../platform/search/sorted-matches';
import { attachListings } from './listing-queries';
import { IS_VISIBLE, LISTING_SEARCH_SCOPE } from './listing-state';

type SortKey = Date | number;

interface Sort {
  key: RawBuilder<SortKey>;
  direction: 'asc' | 'desc';
  /** Parses the key as a cursor holds it. */
  keySchema: z.ZodType<SortKey>;
}

/** Fixed-price listings sort after every auction. The indexes use the same constant. */
const NO_END_TIME = sql.lit('9000-01-01Z');
const timeKeySchema = z
  .int()
  .min(0)
  .max(Date.UTC(9999, 0))
  .transform((timeMs) => new Date(timeMs));

const SORTS: Record<ListingQuery['sort'], Sort> = {
  newest: { key: sql`created_at`, direction: 'desc', keySchema: timeKeySchema },
  price: { key: sql`price_cents`, direction: 'asc', keySchema: z.int32() },
  price_desc: { key: sql`price_cents`, direction: 'desc', keySchema: z.int32() },
  ending_soon: { key: sql`coalesce(ends_at, ${NO_END_TIME})`, direction: 'asc', keySchema: timeKeySchema },
};

/** The listings that pass the filters and follow the cursor, unordered. */
function selectCandidates(
  db: Queryable,
  query: ListingQuery,
): SelectQueryBuilder<DB, 'listings', { id: string; sortKey: SortKey }> {
  const { sort, cursor, category, format, sellerId, cardId, exclusive, minPrice, maxPrice } = query;
  const { key, direction, keySchema } = SORTS[sort];
  let candidates = db
    .selectFrom('listings')
    .select(['id', key.as('sortKey')])
    .where(IS_VISIBLE)
    .where((eb) => eb.and({ status: 'active', category, format, sellerId, cardId }));
  if (exclusive) candidates = candidates.where('exclusive', '=', true);
  if (minPrice !== undefined) candidates = candidates.where('priceCents', '>=', minPrice);
  if (maxPrice !== undefined) candidates = candidates.where('priceCents', '<=', maxPrice);
  if (format && sort === 'ending_soon') {
    // Each format is one range of this index. The bound keeps the scan out of the other range.
    candidates = candidates.where(key, format === 'fixed' ? '>=' : '<', sql<Date>`${NO_END_TIME}`);
  }
  if (cursor) {
    const [lastKey, lastId] = decodeCursor(cursor, z.tuple([keySchema, idSchema]));
    const operator = sql.raw(direction === 'asc' ? '>' : '<');
    candidates = candidates.where(sql<SqlBool>`(${key}, id) ${operator} (${lastKey}, ${lastId})`);
  }
  return candidates;
}

/** Keyset pagination, so that listings that arrive between two pages cause no repeat and no gap. */
export async function browseListings(db: Database, query: ListingQuery): Promise<Page<ListingSummary>> {
  const { direction } = SORTS[query.sort];
  const candidates = selectCandidates(db, query);
  const limit = query.limit + 1;
  const rows = query.q
    ? await searchRows(db, { scope: LISTING_SEARCH_SCOPE, text: query.q }, (matchSearch) =>
        fetchSortedMatches(db, {
          candidates: candidates.select('searchVector'),
          direction,
          matchSearch,
          limit,
        }),
      )
    : await candidates.orderBy('sortKey', direction).orderBy('id', direction).limit(limit).execute();
  return attachListings(
    db,
    buildPage(rows, query.limit, (row) => [Number(row.sortKey), row.id]),
  );
}
