import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { buildSubstringPattern } from '../../platform/search/substring';

/** Lower case, without accents or apostrophes. */
function foldText(text: RawBuilder<string>): RawBuilder<string> {
  return sql`lower(regexp_replace(normalize(${text}, nfd), ${"[\u0300-\u036f'’]"}, '', 'g'))`;
}

/** Notes are private, so they must not decide what another user's search finds. */
const ITEM_TEXT = sql<string>`concat_ws(
  ' ', custom_title, set, year, '#' || number, finish, grade,
  (select concat_ws(' ', name, cards.set, cards.year, '#' || cards.number, variant) from cards where cards.id = card_id)
)`;

/** A condition on `collection_items`: the item's description contains every word of `searchText`. */
export function matchSearchText(searchText: string): RawBuilder<SqlBool> {
  const patterns = searchText.split(/\s+/).map(buildSubstringPattern);
  return sql`${foldText(ITEM_TEXT)} like all (string_to_array(${foldText(sql.val(patterns.join(' ')))}, ' '))`;
}
