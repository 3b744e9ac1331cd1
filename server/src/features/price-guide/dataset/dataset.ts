import type { Card } from '@lca/contract/price-guide';

export const CARDS_FILE_NAME = 'cards.csv';
export const SALES_FILE_NAME = 'sales.jsonl';

export interface DatasetSale {
  lineNumber: number;
  cardId: string;
  gradeKey: string;
  priceCents: number;
  soldAt: Date;
}

/** Each source is iterated once, the cards first. */
export interface MarketDataset {
  cards: AsyncIterable<Card> | Iterable<Card>;
  sales: AsyncIterable<DatasetSale> | Iterable<DatasetSale>;
  /** The prices are invented. */
  isSample: boolean;
}

export interface SkippedLine {
  fileName: string;
  lineNumber: number;
  reason: string;
}

export type OnLineSkipped = (line: SkippedLine) => void;
