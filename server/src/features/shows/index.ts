export type { ShowHooks } from './lifecycle';
export { appendLots, deleteQueuedLot, moveLastLotsToFront } from './lot-queue';
export { describeLotForSale } from './lots';
export { registerShows } from './register';
export { getShowRow, lockHostedShow, type ShowRow } from './show-state';
export { anonymizeShows, endHostedShows } from './host-records';
export { getHostShow } from './show-queries';
