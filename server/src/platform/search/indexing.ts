import { sql } from 'kysely';
import type { Queryable } from '../database/database';
import { formatInitialLexeme, listIndexWords } from './words';

/** The value of a row's `search_vector tsvector` column. It needs no escaping, also in COPY. */
export function buildSearchVector(text: string): string {
  const words = listIndexWords(text);
  const initials = words.flatMap((word) => /^\p{L}/u.exec(word) ?? []);
  return [...words, ...initials.map(formatInitialLexeme)].join(' ');
}

/** Adds the words of `texts` to the vocabulary of `scope`. A search finds only words that were added. */
export async function addSearchWords(db: Queryable, scope: string, texts: string[]): Promise<void> {
  // Sorted, so that concurrent transactions take their locks in the same order.
  const words = [...new Set(texts.flatMap(listIndexWords))].sort();
  await sql`
    insert into search_words (scope, word) select ${scope}, unnest(${words}::text[]) on conflict do nothing
  `.execute(db);
}
