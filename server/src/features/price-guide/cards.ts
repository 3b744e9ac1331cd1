import { formatCardTitle, type Card } from '@lca/contract/price-guide';
import { sql } from 'kysely';
import type { Queryable, Transaction } from '../../platform/database/database';
import { createFieldError, createNotFoundError } from '../../platform/http/errors';
import { addSearchWords, buildSearchVector } from '../../platform/search/indexing';

export const CARD_SEARCH_SCOPE = 'cards';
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

export async function findCard(db: Queryable, cardId: string): Promise<Card | undefined> {
  return (await findCards(db, [cardId])).get(cardId);
}

export async function getCard(db: Queryable, cardId: string): Promise<Card> {
  const card = await findCard(db, cardId);
  if (!card) throw createNotFoundError('card');
  return card;
}

/** The cards that a request's `cardId` fields name. Nulls are ignored, and an unknown id is refused with 400. */
export async function getLinkedCards(db: Queryable, cardIds: (string | null)[]): Promise<Card[]> {
  const distinctIds = [...new Set(cardIds)].filter((cardId) => cardId !== null);
  if (distinctIds.length === 0) return [];
  const cardsById = await findCards(db, distinctIds);
  if (cardsById.size < distinctIds.length)
    throw createFieldError('cardId', "That card isn't in the price guide.");
  return [...cardsById.values()];
}

function buildSearchText(card: Card): string {
  return `${formatCardTitle(card)} ${card.sport ?? ''}`;
}

/** Adds or updates `cards`, whose ids must be distinct. Returns how many were new or different. */
export async function saveCards(tx: Transaction, cards: Card[]): Promise<number> {
  const records = cards.map((card) => ({
    ...card,
    image_url: card.imageUrl,
    search_vector: buildSearchVector(buildSearchText(card)),
  }));
  const { numAffectedRows } = await sql`
    insert into cards (id, category, sport, name, set, year, number, variant, image_url, search_vector)
    select id, category, sport, name, set, year, number, variant, image_url, search_vector
    from json_populate_recordset(null::cards, ${JSON.stringify(records)})
    except
    select id, category, sport, name, set, year, number, variant, image_url, search_vector
    from cards where id = any(${cards.map((card) => card.id)})
    order by id
    on conflict (id) do update set
      category = excluded.category, sport = excluded.sport, name = excluded.name, set = excluded.set,
      year = excluded.year, number = excluded.number, variant = excluded.variant,
      image_url = excluded.image_url, search_vector = excluded.search_vector
  `.execute(tx);
  await addSearchWords(tx, CARD_SEARCH_SCOPE, cards.map(buildSearchText));
  return Number(numAffectedRows);
}
