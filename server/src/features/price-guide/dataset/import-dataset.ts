import { MARKET_IMPORTS_CHANNEL, type MarketImportEvent } from '@lca/contract/price-guide';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../../platform/database/database';
import { saveCards } from '../cards';
import { SALES_FILE_NAME, type MarketDataset, type OnLineSkipped } from './dataset';
import { createStagingTable, dropStagingTable, mergeStagedSales, stageSales } from './staged-sales';

/** Small batches do not delay bids, and are garbage-collected before they can grow the old generation. */
const BATCH_SIZE = 200;

export interface ImportProgress {
  readCardCount: number;
  changedCardCount: number;
  readSaleCount: number;
  addedSaleCount: number;
}

interface ImportOptions {
  onLineSkipped: OnLineSkipped;
  onProgress?: (progress: ImportProgress) => void;
  signal?: AbortSignal;
}

async function* splitIntoBatches<Item>(items: AsyncIterable<Item> | Iterable<Item>): AsyncGenerator<Item[]> {
  let batch: Item[] = [];
  for await (const item of items) {
    batch.push(item);
    if (batch.length < BATCH_SIZE) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

async function finishSalesImport(tx: Transaction): Promise<void> {
  await sql`analyze card_sales, card_stats, card_trends`.execute(tx);
  const event: MarketImportEvent = { type: 'market_sales_imported' };
  tx.publish(MARKET_IMPORTS_CHANNEL, event);
}

/** Adds what the guide lacks of `dataset`, on one connection at a time. After an interruption, run it again. */
export async function importDataset(
  db: Database,
  dataset: MarketDataset,
  { onLineSkipped, onProgress, signal }: ImportOptions,
): Promise<ImportProgress> {
  const progress = { readCardCount: 0, changedCardCount: 0, readSaleCount: 0, addedSaleCount: 0 };
  function addProgress(counter: keyof ImportProgress, count: number): void {
    progress[counter] += count;
    onProgress?.(progress);
    signal?.throwIfAborted();
  }

  for await (const cards of splitIntoBatches(dataset.cards)) {
    addProgress('readCardCount', cards.length);
    addProgress('changedCardCount', await db.transact((tx) => saveCards(tx, cards)));
  }
  if (progress.changedCardCount > 0) await sql`analyze cards`.execute(db);

  await db.connection().execute(async (connection) => {
    await createStagingTable(connection);
    try {
      for await (const sales of splitIntoBatches(dataset.sales)) {
        const unmatchedSales = await stageSales(connection, sales);
        for (const { lineNumber, cardId } of unmatchedSales) {
          onLineSkipped({
            fileName: SALES_FILE_NAME,
            lineNumber,
            reason: `cardId: no card has the id ${JSON.stringify(cardId)}`,
          });
        }
        addProgress('readSaleCount', sales.length - unmatchedSales.length);
      }
      for await (const addedCount of mergeStagedSales(connection, dataset.isSample))
        addProgress('addedSaleCount', addedCount);
    } finally {
      await dropStagingTable(connection);
    }
  });
  if (progress.addedSaleCount > 0) await db.transact(finishSalesImport);
  return progress;
}
