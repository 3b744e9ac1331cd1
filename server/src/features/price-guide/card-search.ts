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
import { parseSearchTerms } from './search-terms';
import { estimateValues } from './valuation';

const ROOKIE_PATTERN = /\b(?:rookie(?: card)?|rc)\b/gi;
const cursorSchema = z.tuple([z.int32(), cardIdSchema.refine(isStorableText)]);

type SearchQuery = PageQuery & { q: string; category?: Category };

/** Up to `limit + 1` matches, most traded first. */
async function findMatches(
  db: Queryable,
  text: string,
  { category, cursor, limit }: SearchQuery,
): Promise<{ id: string; sortKey: number }[]> {
  let candidates = db
    .selectFrom('cards')
    .select(['id', sql<number>`-sale_count`.as('sortKey'), 'searchVector']);
  if (category) candidates = candidates.where('category', '=', category);
  if (cursor) {
    const [sortKey, id] = decodeCursor(cursor, cursorSchema);
    candidates = candidates.where(sql<SqlBool>`(-sale_count, id) > (${sortKey}, ${id})`);
  }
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
  const { text, setSize, grade } = parseSearchTerms(query.q);
  let rows = await findMatches(db, text, query);
  // "Rookie" is in the names of some sets, but catalogues do not mark a player's rookie card.
  const textWithoutRookie = text.replace(ROOKIE_PATTERN, '').trim();
  if (rows.length === 0 && textWithoutRookie !== text) rows = await findMatches(db, textWithoutRookie, query);

  const { items: matches, nextCursor } = buildPage(rows, query.limit, (match) => [match.sortKey, match.id]);
  const cards = await loadResults(
    db,
    matches.map((match) => match.id),
    setSize,
  );
  const estimates = await estimateValues(
    db,
    cards.map((card) => ({ cardId: card.id, grade: grade ?? card.topGradeKey })),
  );
  const items = cards.map(({ topGradeKey, ...card }, index) => ({
    ...card,
    gradeKey: estimates[index]?.isAllGrades ? ALL_GRADES_KEY : (grade ?? topGradeKey ?? ALL_GRADES_KEY),
    estimate: estimates[index] ?? null,
  }));
  return { items, nextCursor };
}
