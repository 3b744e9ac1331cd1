import { randomUUID } from 'node:crypto';
import { UNGRADED_KEY, type Card } from '@lca/contract/price-guide';
import { rebuildCardStats, saveCards } from '@lca/server/features/price-guide/index';
import { addSecondsToNow } from '@lca/server/platform/database/database';
import type { Environment } from '../environment';

const DAY_SEC = 86_400;

interface TestSale {
  priceCents: number;
  /** In standard spelling. Ungraded by default. */
  grade?: string;
  daysAgo?: number;
  isSample?: boolean;
}

/** Adds a card and its outside sales to the price guide. */
export async function addCatalogCard(
  { server }: Environment,
  fields: Partial<Card>,
  sales: TestSale[] = [],
): Promise<Card> {
  const card: Card = {
    id: randomUUID(),
    category: 'sports_cards',
    sport: null,
    name: 'Ken Griffey Jr.',
    set: 'Upper Deck',
    year: 1989,
    number: '1',
    variant: null,
    imageUrl: null,
    ...fields,
  };
  const saleRows = sales.map(({ priceCents, grade = UNGRADED_KEY, daysAgo = 0, isSample = false }) => ({
    cardId: card.id,
    gradeKey: grade,
    priceCents,
    isSample,
    soldAt: addSecondsToNow(-daysAgo * DAY_SEC),
  }));
  await server.db.transact(async (tx) => {
    await saveCards(tx, [card]);
    if (saleRows.length > 0) await tx.insertInto('cardSales').values(saleRows).execute();
    await rebuildCardStats(tx, [card.id]);
  });
  return card;
}
