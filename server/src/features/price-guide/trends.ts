import type { Category } from '@lca/contract/categories';
import type { MarketTrends, Trend } from '@lca/contract/price-guide';
import { sql } from 'kysely';
import type { Queryable } from '../../platform/database/database';
import { CARD_COLUMNS } from './cards';

const TREND_LIST_LENGTH = 20;
const MIN_SALES_TO_LIST = 2;
/** Required in each of the two periods. With medians, this keeps one outlier from moving a card. */
const MIN_SALES_TO_COMPARE = 5;

/** Compares each grade's median price of the last 30 days with that of the 30 days before. */
export async function rebuildTrends(tx: Queryable, cardIds: string[]): Promise<void> {
  await sql`delete from card_trends where card_id = any(${cardIds})`.execute(tx);
  await sql`
    insert into card_trends (card_id, grade_key, sale_count, median_cents, change_ratio, is_sample)
    select card_id, grade_key, sale_count, median_cents,
      case when least(sale_count, previous_count) >= ${MIN_SALES_TO_COMPARE}
        then (median_cents - previous_median_cents) / previous_median_cents end,
      is_sample
    from (
      select card_id, grade_key, bool_or(is_sample) as is_sample,
        count(*) filter (where is_recent) as sale_count,
        count(*) filter (where not is_recent) as previous_count,
        percentile_cont(0.5) within group (order by price_cents) filter (where is_recent) as median_cents,
        percentile_cont(0.5) within group (order by price_cents) filter (where not is_recent) as previous_median_cents
      from card_sales, lateral (select sold_at >= current_date - 29 as is_recent) period
      where card_id = any(${cardIds}) and sold_at >= current_date - 59
      group by card_id, grade_key
    ) periods
    where sale_count >= ${MIN_SALES_TO_LIST}
  `.execute(tx);
}

async function listTrends(
  db: Queryable,
  list: keyof MarketTrends,
  category: Category | undefined,
): Promise<Trend[]> {
  let query = db
    .selectFrom('cardTrends')
    .innerJoin('cards', 'cards.id', 'cardTrends.cardId')
    .select([...CARD_COLUMNS, 'gradeKey', 'medianCents', 'changeRatio', 'cardTrends.saleCount', 'isSample'])
    .limit(TREND_LIST_LENGTH);
  if (category) query = query.where('cards.category', '=', category);
  const queries = {
    risers: query.where('changeRatio', '>', 0).orderBy('changeRatio', 'desc'),
    fallers: query.where('changeRatio', '<', 0).orderBy('changeRatio'),
    mostTraded: query.orderBy('cardTrends.saleCount', 'desc'),
  };
  const rows = await queries[list].orderBy('cardId').orderBy('gradeKey').execute();
  return rows.map(({ gradeKey, medianCents, changeRatio, saleCount, isSample, ...card }) => ({
    card,
    gradeKey,
    medianCents,
    changeRatio,
    saleCount,
    isSample,
  }));
}

export async function getMarketTrends(db: Queryable, category: Category | undefined): Promise<MarketTrends> {
  return {
    risers: await listTrends(db, 'risers', category),
    fallers: await listTrends(db, 'fallers', category),
    mostTraded: await listTrends(db, 'mostTraded', category),
  };
}
