import { sql, type RawBuilder } from 'kysely';

/** An SQL expression for the text of `column` with "[deleted]" for each of `terms`, as whole words in any letter case. */
export function redactTerms(column: string, terms: string[]): RawBuilder<string> {
  const escapedTerms = terms.map((term) => term.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
  const pattern = `(?<![[:alnum:]])(${escapedTerms.join('|')})(?![[:alnum:]])`;
  return sql`regexp_replace(${sql.ref(column)}, ${pattern}, '[deleted]', 'gi')`;
}
