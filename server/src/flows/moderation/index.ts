export { loadModerationCheck } from './bidder-check';
export { registerModeration } from './register';
