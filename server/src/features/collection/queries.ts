import {
  calculateGainCents,
  calculateTotals,
  type CollectionItem,
  type CollectionSummary,
  type ItemQuery,
} from '@lca/contract/collection';
import type { Page } from '@lca/contract/common';
import type { ChartRange } from '@lca/contract/price-guide';
import type { ItemSearchQuery } from '@lca/contract/sharing';
import type { Queryable } from '../../platform/database/database';
import { fetchNewestFirstPage } from '../../platform/database/pagination';
import { createNotFoundError } from '../../platform/http/errors';
import { estimateValues, findCards, valueHoldings } from '../price-guide';
import { assertRangeAllowed, isVip } from '../vip';
import { matchSearchText } from './item-search';

export async function listItems(
  db: Queryable,
  userId: string,
  { cursor, limit, q: searchText = '', ...filter }: ItemQuery & Partial<ItemSearchQuery>,
): Promise<Page<CollectionItem>> {
  const query = db
    .selectFrom('collectionItems')
    .select(['id', 'cardId', 'customTitle', 'set', 'year', 'number', 'finish', 'condition', 'language'])
    .select(['notes', 'quantity', 'reservedQuantity', 'grade', 'costCents', 'createdAt'])
    .where((eb) => eb.and({ ...filter, userId }))
    .$if(searchText !== '', (items) => items.where(matchSearchText(searchText)));
  const { items: rows, nextCursor } = await fetchNewestFirstPage(query, 'collectionItems', { cursor, limit });
  const cardsById = await findCards(
    db,
    rows.flatMap((row) => row.cardId ?? []),
  );
  const estimates = await estimateValues(db, rows);
  const showsGain = await isVip(db, userId);

  const items = rows.map(({ createdAt, ...row }, index) => {
    const estimate = estimates[index] ?? null;
    return {
      ...row,
      addedAt: createdAt.toISOString(),
      card: cardsById.get(row.cardId ?? '') ?? null,
      estimate,
      gainCents: showsGain ? calculateGainCents({ ...row, estimate }) : null,
    };
  });
  return { items, nextCursor };
}

export async function getItem(
  db: Queryable,
  userId: string,
  filter: { id: string } | { orderId: string },
): Promise<CollectionItem> {
  const [item] = (await listItems(db, userId, { ...filter, limit: 1 })).items;
  if (!item) throw createNotFoundError('item');
  return item;
}

export async function getSummary(
  db: Queryable,
  userId: string,
  range: ChartRange,
): Promise<CollectionSummary> {
  await assertRangeAllowed(db, userId, range);
  const holdings = await db
    .selectFrom('collectionItems')
    .select((eb) => ['cardId', 'grade', eb.fn.sum<number>('quantity').as('quantity')])
    .where('userId', '=', userId)
    .groupBy(['cardId', 'grade'])
    .execute();
  const { estimates, points } = await valueHoldings(db, holdings, range);
  const valuedHoldings = holdings.map(({ quantity }, index) => ({
    quantity,
    estimate: estimates[index] ?? null,
  }));
  return { ...calculateTotals(valuedHoldings), points };
}
