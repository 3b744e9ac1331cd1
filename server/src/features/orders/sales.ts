import type { Address } from '@lca/contract/checkout-setup';
import type { PriceBreakdown } from '@lca/contract/pricing';
import type { Selectable } from 'kysely';
import { addSecondsToNow, NOW, type Queryable, type Transaction } from '../../platform/database/database';
import type { SaleFailureCode, Sales } from '../../platform/database/schema.generated';

/** The lease only avoids duplicate work: every step of a sale is safe to run in two processes at once. */
const LEASE_SEC = 10;
const UNFINISHED = ['waiting', 'charging'] as const;

export type Sale = Selectable<Sales>;

/** What is being sold, as it will appear on the order. */
export type SaleItem = Pick<
  Sale,
  | 'sourceType'
  | 'sourceId'
  | 'sellerId'
  | 'showId'
  | 'title'
  | 'photoUrl'
  | 'firstItemShippingCents'
  | 'furtherItemShippingCents'
> &
  Partial<Pick<Sale, 'cardId' | 'grade'>>;

export type NewSale = SaleItem &
  Pick<Sale, 'id' | 'kind' | 'buyerId' | 'itemCents'> &
  Partial<Pick<Sale, 'expectedTotalCents' | 'expiresAt'>>;

export interface SaleFailure {
  code: SaleFailureCode;
  /** Fit to show to the buyer. */
  message: string;
}

/** Inserts a sale that is leased to this process. */
export async function insertSale(tx: Transaction, sale: NewSale): Promise<void> {
  await tx
    .insertInto('sales')
    .values({ ...sale, nextAttemptAt: addSecondsToNow(LEASE_SEC) })
    .execute();
}

export function findSale(db: Queryable, saleId: string): Promise<Sale | undefined> {
  return db.selectFrom('sales').selectAll().where('id', '=', saleId).executeTakeFirst();
}

export function lockSale(tx: Transaction, saleId: string): Promise<Sale> {
  return tx
    .selectFrom('sales')
    .selectAll()
    .where('id', '=', saleId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export async function leaseDueSales(db: Queryable, limit: number): Promise<string[]> {
  const sales = await db
    .with(
      (cte) => cte('due').materialized(),
      (query) =>
        query
          .selectFrom('sales')
          .select('id')
          .where('status', 'in', UNFINISHED)
          .where('nextAttemptAt', '<=', NOW)
          .orderBy('nextAttemptAt')
          .limit(limit)
          .forUpdate()
          .skipLocked(),
    )
    .updateTable('sales')
    .from('due')
    .whereRef('sales.id', '=', 'due.id')
    .set({ nextAttemptAt: addSecondsToNow(LEASE_SEC) })
    .returning('sales.id')
    .execute();
  return sales.map((sale) => sale.id);
}

export async function postponeSale(db: Queryable, saleId: string, delaySec: number): Promise<void> {
  await db
    .updateTable('sales')
    .set({ nextAttemptAt: addSecondsToNow(delaySec) })
    .where('id', '=', saleId)
    .execute();
}

/** Among the buyer's unfinished sales in the show: the one being charged, or else the oldest. */
export async function findNextSaleIdInShow(
  db: Queryable,
  buyerId: string,
  showId: string,
): Promise<string | undefined> {
  const sale = await db
    .selectFrom('sales')
    .select('id')
    .where((eb) => eb.and({ buyerId, showId }))
    .where('status', 'in', UNFINISHED)
    .orderBy((eb) => eb('status', '=', 'charging'), 'desc')
    .orderBy('createdAt')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
  return sale?.id;
}

export function markSaleCharging(
  tx: Transaction,
  saleId: string,
  { address, price, chargeId }: { address: Address; price: PriceBreakdown; chargeId: string },
): Promise<Sale> {
  return tx
    .updateTable('sales')
    .set({
      status: 'charging',
      address,
      chargeId,
      shippingCents: price.shippingCents,
      taxCents: price.taxCents,
    })
    .where('id', '=', saleId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function markSaleFinished(
  tx: Transaction,
  saleId: string,
  failure: SaleFailure | null,
): Promise<Sale> {
  return tx
    .updateTable('sales')
    .set({
      status: failure ? 'failed' : 'paid',
      address: null,
      failureCode: failure?.code,
      failureMessage: failure?.message,
    })
    .where('id', '=', saleId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
