import type { Category } from '@lca/contract/categories';
import type { Page, PageQuery } from '@lca/contract/common';
import { ALL_GRADES_KEY, cardIdSchema, type Card, type ValuedCard } from '@lca/contract/price-guide';
import { sql, type SqlBool } from 'kysely';
import * as z from 'zod';
import type { Queryable } from '../../platform/database/database';
import { buildPage, decodeCursor } from '../../platform/database/pagination';
import { isStorableText } from '../../platform/http/storable-input';
import { searchRows } from '../../platform/search/search';
import { fetchSortedMatches } from '../../platform/search/sorted-matches';
import { CARD_COLUMNS, CARD_SEARCH_SCOPE } from './cards';
import { estimateValues } from './valuation';

/** The "/102" of "4/102" is the size of the set, which catalogues leave out of a card's number. */
const SET_SIZE_PATTERN = /(?<=\d) ?\/ ?[a-z]{0,3}(\d{1,4})\b/i;
const cursorSchema = z.tuple([z.int32(), cardIdSchema.refine(isStorableText)]);

type SearchQuery = PageQuery & { q: string; category?: Category };

/** Up to `limit + 1` matches, most traded first. */
async function findMatches(
  db: Queryable,
  { q, category, cursor, limit }: SearchQuery,
): Promise<{ id: string; sortKey: number }[]> {
  let candidates = db
    .selectFrom('cards')
    .select(['id', sql<number>`-sale_count`.as('sortKey'), 'searchVector']);
  if (category) candidates = candidates.where('category', '=', category);
  if (cursor) {
    const [sortKey, id] = decodeCursor(cursor, cursorSchema);
    candidates = candidates.where(sql<SqlBool>`(-sale_count, id) > (${sortKey}, ${id})`);
  }
  const text = q.replace(SET_SIZE_PATTERN, '').trim();
  if (text === '')
    return candidates
      .orderBy('sortKey')
      .orderBy('id')
      .limit(limit + 1)
      .execute();
  return searchRows(db, { scope: CARD_SEARCH_SCOPE, text }, (matchSearch) =>
    fetchSortedMatches<number>(db, { candidates, direction: 'asc', matchSearch, limit: limit + 1 }),
  );
}

function loadResults(
  db: Queryable,
  cardIds: string[],
  setSize: string | undefined,
): Promise<(Card & { topGradeKey: string | null })[]> {
  const setSizeDifference = sql`(
    select abs(count(distinct number) - ${setSize}::int) from cards siblings
    where siblings.set = cards.set and siblings.year = cards.year
  )`;
  return db
    .selectFrom('cards')
    .select([...CARD_COLUMNS, 'topGradeKey'])
    .where('id', '=', sql<string>`any(${cardIds})`)
    .$if(setSize !== undefined, (query) => query.orderBy(setSizeDifference))
    .orderBy('saleCount', 'desc')
    .orderBy('id')
    .execute();
}

export async function searchCards(db: Queryable, query: SearchQuery): Promise<Page<ValuedCard>> {
  const { items: matches, nextCursor } = buildPage(await findMatches(db, query), query.limit, (match) => [
    match.sortKey,
    match.id,
  ]);
  const cards = await loadResults(
    db,
    matches.map((match) => match.id),
    SET_SIZE_PATTERN.exec(query.q)?.[1],
  );
  const estimates = await estimateValues(
    db,
    cards.map((card) => ({ cardId: card.id, grade: card.topGradeKey })),
  );
  const items = cards.map(({ topGradeKey, ...card }, index) => ({
    ...card,
    gradeKey: topGradeKey ?? ALL_GRADES_KEY,
    estimate: estimates[index] ?? null,
  }));
  return { items, nextCursor };
}
