import type { SaleItem } from '../../features/orders';
import type { SaleHandler } from '../settlement/sale-steps';

export const registerMarketplace: (dependencies: object) => void = () => undefined;
export const syncListingPrice: (...parameters: unknown[]) => Promise<void> = () => Promise.resolve();
export const endAuctionListing: (...parameters: unknown[]) => Promise<void> = () => Promise.resolve();
export const describeListingForSale: (...parameters: unknown[]) => Promise<SaleItem> = () =>
  Promise.reject(new Error('Listings are not implemented'));
export const buyNowSaleHandler: SaleHandler | undefined = undefined;
