import { idSchema } from '@lca/contract/common';
import type { TargetType } from '@lca/contract/moderation';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { buildSubstringPattern } from '../../platform/search/substring';

/** The first group of a UUID, which is also an order's number. */
const ID_PREFIX_PATTERN = /^[0-9a-f]{8}$/i;
const UUID_DIGIT_COUNT = 32;

function matchIdPrefix(prefix: string): RawBuilder<SqlBool> {
  return sql`targets.id between ${prefix.padEnd(UUID_DIGIT_COUNT, '0')} and ${prefix.padEnd(UUID_DIGIT_COUNT, 'f')}`;
}

function matchHandle(type: TargetType, handle: string): RawBuilder<SqlBool> {
  const userId = sql`(select id from users where lower(handle) = ${handle.toLowerCase()})`;
  // Unlike `in`, an array lets PostgreSQL combine the indexes of conditions that are joined by `or`.
  return type === 'order'
    ? sql`(targets.user_id = ${userId} or targets.id = any(array(select id from orders where buyer_id = ${userId})))`
    : sql`targets.user_id = ${userId}`;
}

/** An order's `detail` names its buyer, whom `matchHandle` finds. */
function matchText(type: TargetType, text: string): RawBuilder<SqlBool> {
  const pattern = buildSubstringPattern(text);
  return type === 'order'
    ? sql`title ilike ${pattern}`
    : sql`(title ilike ${pattern} or detail ilike ${pattern})`;
}

/**
 * A condition on `targets`. An id, `@handle` or `#order-number` is an index lookup for every type. Any other word
 * also matches text, which is indexed for all but shows and payments.
 */
export function matchSearchWord(type: TargetType, word: string): RawBuilder<SqlBool> {
  const text = word.replace(/^[#@]/, '');
  const isIdPrefix = ID_PREFIX_PATTERN.test(text);
  if (idSchema.safeParse(text).success) return sql`targets.id = ${text}`;
  if (word.startsWith('@')) return matchHandle(type, text);
  if (word.startsWith('#') && isIdPrefix && type === 'order') return matchIdPrefix(text);
  return sql`(${matchText(type, text)} or ${matchHandle(type, text)} or ${isIdPrefix && matchIdPrefix(text)})`;
}
