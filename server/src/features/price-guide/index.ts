export { rebuildCardStats } from './card-stats';
export { findCards } from './cards';
export { addInternalSale, removeInternalSale } from './internal-sales';
export { registerPriceGuide } from './register';
export { estimateValues, valueHoldings } from './valuation';
