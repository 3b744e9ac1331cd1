export { assertRangeAllowed, assertVip, isVip } from './gate';
export { registerVip } from './register';
export { removeVipRecords } from './subscriptions';
