export {
  buyNowSaleHandler,
  describeListingForSale,
  endAuctionListing,
  syncListingPrice,
} from './listing-sales';
export { registerMarketplace } from './register';
