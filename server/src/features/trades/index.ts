export { registerTrades } from './register';
export { findSharedCollection } from './shares';
export { endSharingAndOffers } from './unavailable-offers';
export { hasAcceptedTrade, removeTradeRecords } from './user-records';
