import { ALL_GRADES_KEY } from '@lca/contract/price-guide';
import { sql } from 'kysely';
import type { Queryable } from '../../platform/database/database';
import { appendSales, type PriceHistory } from './price-history';
import { rebuildTrends } from './trends';

// card_stats.daily_totals packs one big-endian record per day with sales, newest first:
// epoch day (int4), sale count (int4), last price (int4), sum of prices (float8).
// A large collection then costs one row per item, and no stored figure depends on today's date.
const RECORD_BYTES = 20;

export interface StatsKey {
  cardId: string | null;
  gradeKey: string;
}

export interface StoredHistory {
  history: PriceHistory;
  isAllGrades: boolean;
  isSample: boolean;
}

function decodeHistory(dailyTotals: Buffer): PriceHistory {
  const history: PriceHistory = [];
  for (let offset = dailyTotals.length - RECORD_BYTES; offset >= 0; offset -= RECORD_BYTES) {
    appendSales(history, {
      epochDay: dailyTotals.readInt32BE(offset),
      saleCount: dailyTotals.readInt32BE(offset + 4),
      lastSaleCents: dailyTotals.readInt32BE(offset + 8),
      totalCents: dailyTotals.readDoubleBE(offset + 12),
    });
  }
  return history;
}

/**
 * Loads the latest `maxDayCount` days with sales for each of `keys`, in the same order. A grade with no sale
 * gets the history of all grades; a card with no sale gets null.
 */
export async function loadHistories(
  db: Queryable,
  keys: readonly StatsKey[],
  maxDayCount: number,
): Promise<(StoredHistory | null)[]> {
  const { rows } = await sql<{
    position: number;
    isAllGrades: boolean;
    isSample: boolean;
    dailyTotals: Buffer;
  }>`
    select requested.position::int, own.card_id is null as is_all_grades,
      coalesce(own.is_sample, fallback.is_sample) as is_sample,
      substring(coalesce(own.daily_totals, fallback.daily_totals) for ${maxDayCount * RECORD_BYTES}::int) as daily_totals
    from unnest(${keys.map((key) => key.cardId)}::text[], ${keys.map((key) => key.gradeKey)}::text[])
      with ordinality as requested (card_id, grade_key, position)
    left join lateral (
      select * from card_stats where card_id = requested.card_id and grade_key = requested.grade_key limit 1
    ) own on true
    left join lateral (
      select * from card_stats
      where own.card_id is null and card_id = requested.card_id and grade_key = ${ALL_GRADES_KEY} limit 1
    ) fallback on true
    where coalesce(own.card_id, fallback.card_id) is not null
  `.execute(db);
  const histories = keys.map((): StoredHistory | null => null);
  for (const { position, dailyTotals, isAllGrades, isSample } of rows) {
    histories[position - 1] = { history: decodeHistory(dailyTotals), isAllGrades, isSample };
  }
  return histories;
}

/** Serializes rebuilds of the same card. The lock mode still lets a sale reference the card meanwhile. */
export async function lockCards(tx: Queryable, cardIds: string[]): Promise<void> {
  await sql`select from cards where id = any(${cardIds}) order by id for no key update`.execute(tx);
}

/** Derives the statistics, popularity and trends of `cardIds` from their sales. `tx` must be a transaction. */
export async function rebuildCardStats(tx: Queryable, cardIds: string[]): Promise<void> {
  await lockCards(tx, cardIds);
  await sql`delete from card_stats where card_id = any(${cardIds})`.execute(tx);
  await sql`
    insert into card_stats (card_id, grade_key, sale_count, is_sample, daily_totals)
    select card_id, coalesce(grade_key, ${ALL_GRADES_KEY}), sum(sale_count), bool_or(is_sample),
      string_agg(
        int4send(epoch_day) || int4send(sale_count) || int4send(last_sale_cents) || float8send(total_cents),
        '' order by epoch_day desc
      )
    from (
      select card_id, grade_key, sold_at::date - date '1970-01-01' as epoch_day, count(*)::int as sale_count,
        sum(price_cents) as total_cents, bool_or(is_sample) as is_sample,
        (array_agg(price_cents order by sold_at desc, id desc))[1] as last_sale_cents
      from card_sales
      where card_id = any(${cardIds})
      group by card_id, epoch_day, rollup (grade_key)
    ) days
    group by card_id, days.grade_key
  `.execute(tx);
  await sql`
    update cards set (sale_count, top_grade_key) = (
      select coalesce(sum(sale_count), 0), (array_agg(grade_key order by sale_count desc, grade_key))[1]
      from card_stats where card_id = cards.id and grade_key <> ${ALL_GRADES_KEY}
    )
    where id = any(${cardIds})
  `.execute(tx);
  await rebuildTrends(tx, cardIds);
}
