export { calculateCommittedCents, getNextShippingCents, type Commitment } from './committed-amount';
export { listCommitments } from './commitments';
export { findSpendingLimitRefusal, loadSpendingLimitCheck } from './enforcement';
export {
  hasActiveSpendingLimit,
  loadSpendingLimits,
  removeAllSpendingLimits,
  removeSpendingLimit,
  setSpendingLimit,
  updateSpendingLimitTaxRates,
  type SpendingLimit,
} from './limits';
