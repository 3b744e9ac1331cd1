import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Queryable } from '../database/database';
import { formatInitialLexeme, listSingleEdits, splitWords, stripLeadingZeros } from './words';

/** GIN skips through the posting lists of whole words, but reads all of them for a `:*` prefix. */
const MAX_COMPLETION_COUNT = 24;
const CORRECTABLE_WORD = /^\p{L}{3,20}$/u;

/** Builds the condition that the tsvector in `column` matches the search. */
export type MatchSearch = (column: string) => RawBuilder<SqlBool>;

interface Term {
  word: string;
  /** tsquery operands, of which a row must match one. Empty when the vocabulary has none. */
  operands: string[];
}

/** A short number is not a prefix (4 must not find 40), but two digits may abbreviate a year. */
function expandShortNumber(word: string): string[] {
  // "10" is far more often a score out of ten than the year 2010.
  const years = word.length === 2 && word !== '10' ? [`19${word}`, `20${word}`] : [];
  return [stripLeadingZeros(word), ...years];
}

async function expandWord(db: Queryable, scope: string, word: string): Promise<Term> {
  const prefix = stripLeadingZeros(word);
  if (/^\d{1,2}$/.test(prefix)) return { word, operands: expandShortNumber(word) };
  if (/^\p{L}$/u.test(word)) return { word, operands: [formatInitialLexeme(word)] };
  const rows = await db
    .selectFrom('searchWords')
    .select('word')
    .where('scope', '=', scope)
    .where('word', 'like', `${prefix}%`)
    .limit(MAX_COMPLETION_COUNT + 1)
    .execute();
  return {
    word,
    operands: rows.length > MAX_COMPLETION_COUNT ? [`${prefix}:*`] : rows.map((row) => row.word),
  };
}

async function addCorrections(db: Queryable, scope: string, term: Term): Promise<Term> {
  if (!CORRECTABLE_WORD.test(term.word)) return term;
  const rows = await db
    .selectFrom('searchWords')
    .select('word')
    .where('scope', '=', scope)
    .where(sql<SqlBool>`word = any(${listSingleEdits(term.word)})`)
    .execute();
  return { ...term, operands: [...new Set([...term.operands, ...rows.map((row) => row.word)])] };
}

function isUnknown(term: Term): boolean {
  return term.operands.length === 0;
}

function formatTsquery(terms: Term[]): string {
  return terms.map(({ operands }) => `(${operands.join('|')})`).join('&');
}

/**
 * Finds the rows that hold every word of `text`, whole or as a prefix. If there are none, tries again allowing one
 * typo per word. `fetchRows` runs the caller's query, at most twice. The caller bounds the length of `text`.
 */
export async function searchRows<Row>(
  db: Queryable,
  { scope, text }: { scope: string; text: string },
  fetchRows: (matchSearch: MatchSearch) => Promise<Row[]>,
): Promise<Row[]> {
  async function fetchMatches(terms: Term[]): Promise<Row[]> {
    if (terms.length === 0 || terms.some(isUnknown)) return [];
    return fetchRows((column) => sql`${sql.ref(column)} @@ ${formatTsquery(terms)}::tsquery`);
  }

  const terms: Term[] = [];
  for (const word of splitWords(text)) terms.push(await expandWord(db, scope, word));
  const exactRows = await fetchMatches(terms);
  if (exactRows.length > 0) return exactRows;

  // An unknown word is the likely typo. If every word is known, any of them may be it.
  const suspectTerms = terms.some(isUnknown) ? terms.filter(isUnknown) : terms;
  const correctedTerms: Term[] = [];
  for (const term of terms) {
    correctedTerms.push(suspectTerms.includes(term) ? await addCorrections(db, scope, term) : term);
  }
  return formatTsquery(correctedTerms) === formatTsquery(terms) ? [] : fetchMatches(correctedTerms);
}
