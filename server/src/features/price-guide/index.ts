export { rebuildCardStats } from './card-stats';
export { findCards, saveCards } from './cards';
export { addInternalSale, removeInternalSale } from './internal-sales';
export { registerPriceGuide } from './register';
export { estimateValues, valueHoldings } from './valuation';
export { assertRangeAllowed } from './vip-access';
