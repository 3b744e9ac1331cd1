import { existsSync } from 'node:fs';
import path from 'node:path';
import { StartupError } from '../../../platform/startup-error';
import { readCardsFile } from './cards-file';
import { CARDS_FILE_NAME, SALES_FILE_NAME, type MarketDataset, type OnLineSkipped } from './dataset';
import { readSalesFile } from './sales-file';

/** Either file may be absent: a catalogue needs no sales, and sales may refer to cards loaded earlier. */
export function openDataset(directory: string, onLineSkipped: OnLineSkipped): MarketDataset {
  const cardsPath = path.resolve(directory, CARDS_FILE_NAME);
  const salesPath = path.resolve(directory, SALES_FILE_NAME);
  if (!existsSync(cardsPath) && !existsSync(salesPath)) {
    throw new StartupError(
      `${path.resolve(directory)} is not a directory with ${CARDS_FILE_NAME} or ${SALES_FILE_NAME}.`,
    );
  }
  return {
    cards: existsSync(cardsPath) ? readCardsFile(cardsPath, onLineSkipped) : [],
    sales: existsSync(salesPath) ? readSalesFile(salesPath, onLineSkipped) : [],
    isSample: false,
  };
}
