export type { ShowHooks } from './lifecycle';
export { describeLotForSale } from './lots';
export { registerShows } from './register';
export { getShowRow, lockHostedShow, type ShowRow } from './show-state';
