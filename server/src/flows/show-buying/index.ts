export { findSpendingLimitRefusal, loadSpendingLimitCheck } from '../../features/spending-limits';
export { registerShowBuying } from './register';
