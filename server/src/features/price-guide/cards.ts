import type { Card } from '@lca/contract/price-guide';
import { sql } from 'kysely';
import type { Queryable } from '../../platform/database/database';

export const CARD_COLUMNS = [
  'cards.id',
  'cards.category',
  'cards.sport',
  'cards.name',
  'cards.set',
  'cards.year',
  'cards.number',
  'cards.variant',
  'cards.imageUrl',
] as const;

/** The catalogue's cards by id. An unknown id has no entry. */
export async function findCards(db: Queryable, cardIds: readonly string[]): Promise<Map<string, Card>> {
  const cards = await db
    .selectFrom('cards')
    .select(CARD_COLUMNS)
    .where('id', '=', sql<string>`any(${cardIds})`)
    .execute();
  return new Map(cards.map((card) => [card.id, card]));
}
