import type { Card } from '@lca/contract/price-guide';
import { sql, type RawBuilder } from 'kysely';
import type { Queryable } from '../../../platform/database/database';
import { findCards } from '../../price-guide';
import { NO_CARD_ID } from './columns';
import type { ParsedRow } from './parse-row';

const IGNORED_CHARACTERS = " \u00A0.,:-'’";

type Item = ParsedRow['item'];
type Candidate = Pick<Card, 'id' | 'variant'>;

export interface MatchedRow extends ParsedRow {
  /** Null for a manual item. */
  card: Card | null;
}

/** Ignores letter case, spaces, common punctuation and common accents. */
function buildTextKey(text: RawBuilder<unknown>): RawBuilder<string> {
  return sql`translate(lower(${text}), 'áéíóúñ' || ${IGNORED_CHARACTERS}, 'aeioun')`;
}

/** "#004", "4" and "4/102" are the same number. */
function buildNumberKey(number: RawBuilder<unknown>): RawBuilder<string> {
  return sql`ltrim(lower(split_part(${number}, '/', 1)), '#0')`;
}

/** The cards that agree with every part that an item states, by the item's index. */
async function findCandidates(db: Queryable, items: Item[]): Promise<Map<number, Candidate[]>> {
  const { rows } = await sql<{ index: number; candidates: Candidate[] }>`
    with requested as materialized (
      select position, year, ${buildTextKey(sql`name`)} as name_key, ${buildTextKey(sql`set`)} as set_key,
        ${buildNumberKey(sql`number`)} as number_key
      from unnest(
        ${items.map((item) => item.customTitle)}::text[], ${items.map((item) => item.set)}::text[],
        ${items.map((item) => item.number)}::text[], ${items.map((item) => item.year?.slice(0, 4))}::text[]
      ) with ordinality as item (name, set, number, year, position)
      where set is not null or number is not null
    ), catalogue as materialized (
      select id, variant, year::text, ${buildTextKey(sql`name`)} as name_key, ${buildTextKey(sql`set`)} as set_key,
        ${buildNumberKey(sql`number`)} as number_key
      from cards
      where ${buildTextKey(sql`name`)} in (select name_key from requested)
    )
    select position::int - 1 as index, json_agg(json_build_object('id', id, 'variant', variant)) as candidates
    from requested join catalogue using (name_key)
    where (requested.number_key is null or requested.number_key = catalogue.number_key)
      and (requested.year is null or requested.year = catalogue.year)
      and (requested.set_key is null or requested.set_key in (catalogue.set_key, catalogue.year || catalogue.set_key))
    group by position
  `.execute(db);
  return new Map(rows.map((row) => [row.index, row.candidates]));
}

/** "" for a plain card. */
function normalizeFinish(finish: string | null): string {
  return (finish ?? '')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace('holofoil', 'holo')
    .replace(/^(normal|regular|standard|base|nonfoil|nonholo)$/, '');
}

function filterByFinish(candidates: Candidate[], finish: string | null): Candidate[] {
  return candidates.filter(({ variant }) => {
    if (normalizeFinish(variant) === normalizeFinish(finish)) return true;
    // A card printed only as a holo is often listed without a finish, in a file or in the catalogue.
    const isUnstated = finish === null || variant === null;
    return candidates.length === 1 && isUnstated && normalizeFinish(finish ?? variant) === 'holo';
  });
}

/** The catalogue prices English cards. */
function isMatchable({ cardId, language }: Item): boolean {
  return cardId !== NO_CARD_ID && /^(en|eng|english)$/i.test(language ?? 'en');
}

/** An exported row keeps the text that its owner changed. */
function linkExportedItem(item: Item, card: Card): Item {
  return {
    ...item,
    customTitle: item.customTitle === card.name ? null : item.customTitle,
    set: item.set === card.set ? null : item.set,
    year: item.year === String(card.year) ? null : item.year,
    number: item.number === card.number ? null : item.number,
    finish: item.finish === card.variant ? null : item.finish,
  };
}

function linkMatchedItem(item: Item, card: Card): Item {
  const finish = card.variant === null ? item.finish : null;
  return { ...item, cardId: card.id, customTitle: null, set: null, year: null, number: null, finish };
}

/** Links each row that holds a catalogue id, or that matches exactly one card. The others become manual items. */
export async function matchCards(db: Queryable, rows: ParsedRow[]): Promise<MatchedRow[]> {
  const items = rows.map((row) => row.item);
  const candidatesByIndex = await findCandidates(db, items);
  const matchesByIndex = items.map((item, index) =>
    isMatchable(item) ? filterByFinish(candidatesByIndex.get(index) ?? [], item.finish) : [],
  );
  const cardsById = await findCards(db, [
    ...items.flatMap((item) => item.cardId ?? []),
    ...matchesByIndex.flatMap((matches) => matches[0]?.id ?? []),
  ]);

  return rows.map((row, index) => {
    const exportedCard = cardsById.get(row.item.cardId ?? '');
    if (exportedCard) return { ...row, card: exportedCard, item: linkExportedItem(row.item, exportedCard) };

    const matches = matchesByIndex[index] ?? [];
    const card = matches.length === 1 ? cardsById.get(matches[0]?.id ?? '') : undefined;
    if (card) return { ...row, card, item: linkMatchedItem(row.item, card) };

    const warnings =
      matches.length > 1
        ? [
            ...row.warnings,
            `It matches ${matches.length} cards in the price guide, so it isn't linked to any.`,
          ]
        : row.warnings;
    return { ...row, warnings, card: null, item: { ...row.item, cardId: null } };
  });
}
