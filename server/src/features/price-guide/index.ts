export { rebuildCardStats } from './card-stats';
export { findCard, findCards, getCard, getLinkedCards, saveCards } from './cards';
export type { DatasetSale, MarketDataset, OnLineSkipped } from './dataset/dataset';
export { importDataset, type ImportProgress } from './dataset/import-dataset';
export { openDataset } from './dataset/open-dataset';
export { addInternalSale, removeInternalSale } from './internal-sales';
export { appendSales, DAY_MS, estimateOnDay, toEpochDay, type PriceHistory } from './price-history';
export { registerPriceGuide } from './register';
export { estimateValues, valueHoldings } from './valuation';
