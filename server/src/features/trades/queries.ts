import type { DescribedItem } from '@lca/contract/collection';
import type { Page } from '@lca/contract/common';
import type { Trade, TradeDetail, TradeQuery } from '@lca/contract/trades';
import { sql, type RawBuilder, type Selectable, type SqlBool } from 'kysely';
import type { Queryable } from '../../platform/database/database';
import { fetchNewestFirstPage } from '../../platform/database/pagination';
import type { TradeOffers } from '../../platform/database/schema.generated';
import { createNotFoundError } from '../../platform/http/errors';
import { findAddress, loadPublicUsers } from '../accounts';
import { DESCRIPTION_COLUMNS } from '../collection';
import { estimateValues, findCards } from '../price-guide';

export type TradeRow = Selectable<TradeOffers>;
type TradeItem = DescribedItem & { tradeId: string; ownerId: string };

export const OPEN_STATUSES = ['pending', 'accepted'] as const;

/** A condition on `trade_offers`: `userId` is the sender or the recipient. */
export function matchParticipant(userId: string): RawBuilder<SqlBool> {
  return sql`(from_id = ${userId} or to_id = ${userId})`;
}

export function getViewer(trade: TradeRow, userId: string): Trade['viewer'] {
  return trade.fromId === userId ? 'sender' : 'recipient';
}

export function getPartnerId(trade: TradeRow, userId: string): string {
  return trade.fromId === userId ? trade.toId : trade.fromId;
}

async function listTradeItems(db: Queryable, tradeIds: string[]): Promise<TradeItem[]> {
  const rows = await db
    .selectFrom('tradeItems')
    .select(['itemId as id', 'tradeId', 'ownerId', ...DESCRIPTION_COLUMNS])
    .where('tradeId', '=', sql<string>`any(${tradeIds})`)
    .orderBy('sortIndex')
    .execute();
  const cardIds = rows.flatMap((row) => row.cardId ?? []);
  const cardsById = await findCards(db, cardIds);
  const estimates = await estimateValues(db, rows);
  return rows.map((row, index) => ({
    ...row,
    card: cardsById.get(row.cardId ?? '') ?? null,
    estimate: estimates[index] ?? null,
  }));
}

/** Loads the items and partners of `rows`, and returns a function that builds each trade as `userId` sees it. */
async function loadTradeBuilder(
  db: Queryable,
  userId: string,
  rows: TradeRow[],
): Promise<(row: TradeRow) => Trade> {
  const tradeIds = rows.map((row) => row.id);
  const partnerIds = rows.map((row) => getPartnerId(row, userId));
  const allItems = await listTradeItems(db, tradeIds);
  const getUser = await loadPublicUsers(db, partnerIds);

  return (row) => {
    const items = allItems.filter((item) => item.tradeId === row.id);
    const offeredItems = items.filter((item) => item.ownerId === row.fromId);
    const requestedItems = items.filter((item) => item.ownerId === row.toId);
    return {
      ...row,
      offeredItems,
      requestedItems,
      offeredItemIds: offeredItems.map((item) => item.id),
      requestedItemIds: requestedItems.map((item) => item.id),
      viewer: getViewer(row, userId),
      partner: getUser(getPartnerId(row, userId)),
      completesAt: row.completesAt?.toISOString() ?? null,
      createdAt: row.createdAt.toISOString(),
    };
  };
}

export async function listTrades(
  db: Queryable,
  userId: string,
  { stage, ...pageQuery }: TradeQuery,
): Promise<Page<Trade>> {
  let query = db.selectFrom('tradeOffers').selectAll().where(matchParticipant(userId));
  if (stage) query = query.where('status', stage === 'open' ? 'in' : 'not in', OPEN_STATUSES);
  const page = await fetchNewestFirstPage(query, 'tradeOffers', pageQuery);
  const buildTrade = await loadTradeBuilder(db, userId, page.items);
  return { ...page, items: page.items.map(buildTrade) };
}

export async function getTrade(db: Queryable, userId: string, tradeId: string): Promise<TradeDetail> {
  const row = await db
    .selectFrom('tradeOffers')
    .selectAll()
    .where('id', '=', tradeId)
    .where(matchParticipant(userId))
    .executeTakeFirstOrThrow(() => createNotFoundError('trade'));
  const buildTrade = await loadTradeBuilder(db, userId, [row]);
  const partnerAddress = row.status === 'accepted' ? await findAddress(db, getPartnerId(row, userId)) : null;
  return { ...buildTrade(row), partnerAddress };
}
