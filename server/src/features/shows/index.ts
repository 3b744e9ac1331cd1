export type { ShowHooks } from './lifecycle';
export { appendLots, deleteQueuedLot, moveLastLotsToFront } from './lot-queue';
export { describeLotForSale } from './lots';
export { registerShows } from './register';
export { assertHost, getShowRow, lockHostedShow, lockShow, type ShowRow } from './show-state';
export { anonymizeShows, endHostedShows } from './user-records';
export { getHostShow } from './show-queries';
