import { findAddress } from '../../features/accounts';
import {
  findNextSaleIdInShow,
  findSale,
  insertSale,
  leaseDueSales,
  postponeSale,
  type NewSale,
  type Sale,
} from '../../features/orders';
import { resolveAttempt, type PaymentDependencies } from '../../features/payments';
import { TAX_TIMEOUT_MS, type TaxService } from '../../outside/tax-service';
import type { Transaction } from '../../platform/database/database';
import type { SaleKind } from '../../platform/database/schema.generated';
import type { Platform } from '../../platform/platform';
import { awaitWithTimeout } from '../../platform/timeout';
import {
  applyChargeResult,
  prepareCharge,
  type SaleHandler,
  type SaleHooks,
  type StepContext,
} from './sale-steps';

const SWEEP_INTERVAL_MS = 500;
const MAX_CONCURRENT_SWEPT_SALES = 100;

/** The one path from any win or purchase to an order: price, save the charge, call the gateway, record the result. */
export interface Settlement {
  /** Adds a sale for an item that `tx` has reserved. It starts to settle when `tx` commits. */
  queueSale: (tx: Transaction, sale: NewSale) => Promise<void>;
  /** Advances a sale as far as is possible now. One left `waiting` or `charging` continues in the background. */
  settleSale: (saleId: string) => Promise<Sale>;
}

interface SettlementDependencies extends PaymentDependencies, SaleHooks, Pick<Platform, 'scheduler'> {
  taxService: TaxService;
  saleHandlers: Partial<Record<SaleKind, SaleHandler>>;
}

export function createSettlement(dependencies: SettlementDependencies): Settlement {
  const { db, scheduler, taxService, saleHandlers, findChargeRefusal, onOrderStatusChanged } = dependencies;
  const runningSales = new Map<string, Promise<Sale>>();

  async function priceSale(context: StepContext, sale: Sale): Promise<Sale> {
    const address = await findAddress(db, sale.buyerId);
    const destination = address && {
      address,
      taxRate: await awaitWithTimeout(taxService.getTaxRate(address), TAX_TIMEOUT_MS),
    };
    return db.transact((tx) => prepareCharge(tx, context, sale.id, destination));
  }

  async function chargeSale(context: StepContext, sale: Sale, chargeId: string): Promise<Sale> {
    const outcome = await resolveAttempt(dependencies, chargeId);
    if (outcome.status !== 'unknown')
      return db.transact((tx) => applyChargeResult(tx, context, sale.id, outcome));
    await postponeSale(db, sale.id, outcome.retryDelaySec);
    return sale;
  }

  async function advanceSale(saleId: string): Promise<Sale> {
    let sale = await findSale(db, saleId);
    const handler = sale && saleHandlers[sale.kind];
    if (!sale || !handler) throw new Error(`Sale ${saleId} does not exist or has no SaleHandler`);
    const context = { handler, queueSale, findChargeRefusal, onOrderStatusChanged };

    if (sale.status === 'waiting') sale = await priceSale(context, sale);
    if (sale.status === 'charging' && sale.chargeId) sale = await chargeSale(context, sale, sale.chargeId);
    if (sale.showId && (sale.status === 'paid' || sale.status === 'failed')) {
      const nextSaleId = await findNextSaleIdInShow(db, sale.buyerId, sale.showId);
      if (nextSaleId) settleInBackground(nextSaleId);
    }
    return sale;
  }

  function settleSale(saleId: string): Promise<Sale> {
    const running =
      runningSales.get(saleId) ?? advanceSale(saleId).finally(() => runningSales.delete(saleId));
    runningSales.set(saleId, running);
    return running;
  }

  function settleInBackground(saleId: string): void {
    scheduler.runInBackground('settle-sale', async () => {
      // A run that is already in progress may have seen the parcel blocked just before it became free.
      const earlierResult = await runningSales.get(saleId);
      if (!earlierResult || earlierResult.status === 'waiting') await settleSale(saleId);
    });
  }

  async function queueSale(tx: Transaction, sale: NewSale): Promise<void> {
    await insertSale(tx, sale);
    tx.afterCommit(() => settleInBackground(sale.id));
  }

  scheduler.addSweep('settle-due-sales', SWEEP_INTERVAL_MS, async () => {
    const capacity = MAX_CONCURRENT_SWEPT_SALES - runningSales.size;
    if (capacity > 0) (await leaseDueSales(db, capacity)).forEach(settleInBackground);
  });

  return { queueSale, settleSale };
}
