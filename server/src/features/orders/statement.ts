import type { Statement, StatementGrouping, StatementRow, StatementTotals } from '@lca/contract/statement';
import { sql } from 'kysely';
import type { Queryable } from '../../platform/database/database';

export type SellerTotals = StatementTotals & { sellerId: string; handle: string; email: string | null };

/**
 * One entry per charge and one per refund. A refund belongs to the month in which it was ordered, and is held until
 * the processor makes it, so that the amount owed for a past month does not change after it was paid out.
 *
 * `limit 1` forces one lookup per refunded order. Given a plain join, the planner may read every seller's orders.
 */
const LEDGER = sql<{ sellerId: string; showId: string | null; month: string }>`(
  select seller_id, show_id, to_char(created_at, 'YYYY-MM') as month, 1 as order_count,
    item_cents, shipping_cents, tax_cents, total_cents, tax_cents as withheld_tax_cents,
    0 as refund_cents, 0 as held_refund_cents
  from orders where charge_id is not null
  union all
  select seller_id, show_id, to_char(refunds.created_at, 'YYYY-MM'), 0,
    0, 0, 0, 0, -tax_cents,
    case when refunds.status = 'succeeded' then refunds.amount_cents else 0 end,
    case when refunds.status = 'succeeded' then 0 else refunds.amount_cents end
  from orders, lateral (select * from payment_attempts where refunded_charge_id = orders.charge_id limit 1) refunds
  where orders.status in ('cancelled', 'refunded')
)`.as('ledger');

const TOTALS = [
  sql<number>`sum(order_count)`.as('orderCount'),
  sql<number>`sum(item_cents)`.as('itemCents'),
  sql<number>`sum(shipping_cents)`.as('shippingCents'),
  sql<number>`sum(tax_cents)`.as('taxCents'),
  sql<number>`sum(refund_cents)`.as('refundCents'),
  sql<number>`sum(total_cents - refund_cents)`.as('netCents'),
  sql<number>`sum(withheld_tax_cents)`.as('withheldTaxCents'),
  sql<number>`sum(held_refund_cents)`.as('heldRefundCents'),
  sql<number>`sum(total_cents - refund_cents - withheld_tax_cents - held_refund_cents)`.as('owedCents'),
] as const;

async function listRowsByMonth(db: Queryable, sellerId: string): Promise<StatementRow[]> {
  const rows = await db
    .selectFrom(LEDGER)
    .select(['month as id', sql<string>`to_char(to_date(month, 'YYYY-MM'), 'FMMonth YYYY')`.as('label')])
    .select(TOTALS)
    .where('sellerId', '=', sellerId)
    .groupBy('month')
    .orderBy('month', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, showStartedAt: null }));
}

async function listRowsByShow(db: Queryable, sellerId: string): Promise<StatementRow[]> {
  const rows = await db
    .selectFrom(LEDGER)
    .leftJoin('shows', 'shows.id', 'ledger.showId')
    .select(['shows.id', 'shows.title', 'shows.startedAt'])
    .select(TOTALS)
    .where('ledger.sellerId', '=', sellerId)
    .groupBy('shows.id')
    .orderBy('shows.startedAt', 'desc')
    .execute();
  return rows.map(({ id, title, startedAt, ...totals }) => ({
    ...totals,
    id: id ?? 'marketplace',
    label: title ?? 'Marketplace',
    showStartedAt: startedAt?.toISOString() ?? null,
  }));
}

function sumRows(rows: StatementRow[]): StatementTotals {
  const sumField = (field: keyof StatementTotals): number => rows.reduce((sum, row) => sum + row[field], 0);
  return {
    orderCount: sumField('orderCount'),
    itemCents: sumField('itemCents'),
    shippingCents: sumField('shippingCents'),
    taxCents: sumField('taxCents'),
    refundCents: sumField('refundCents'),
    netCents: sumField('netCents'),
    withheldTaxCents: sumField('withheldTaxCents'),
    heldRefundCents: sumField('heldRefundCents'),
    owedCents: sumField('owedCents'),
  };
}

export async function getStatement(
  db: Queryable,
  sellerId: string,
  groupBy: StatementGrouping,
): Promise<Statement> {
  const rows = await (groupBy === 'month' ? listRowsByMonth(db, sellerId) : listRowsByShow(db, sellerId));
  return { total: sumRows(rows), rows };
}

/** Every seller's totals for `month` (YYYY-MM), or for all time. */
export function listSellerTotals(db: Queryable, month?: string): Promise<SellerTotals[]> {
  const query = db
    .selectFrom(LEDGER)
    .innerJoin('users', 'users.id', 'ledger.sellerId')
    .select(['users.id as sellerId', 'users.handle', 'users.email'])
    .select(TOTALS)
    .groupBy('users.id')
    .orderBy('users.handle');
  return (month ? query.where('month', '=', month) : query).execute();
}
