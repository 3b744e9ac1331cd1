export { calculateCommittedCents, getNextShippingCents } from './committed-amount';
export { listCommitments } from './commitments';
export { findSpendingLimitRefusal, loadSpendingLimitCheck } from './enforcement';
export {
  findSpendingLimit,
  hasActiveSpendingLimit,
  removeAllSpendingLimits,
  removeSpendingLimit,
  setSpendingLimit,
  updateSpendingLimitTaxRates,
} from './limits';
