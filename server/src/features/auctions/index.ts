export { lockAuction, toAuctionState, type Auction } from './auction';
export type { BidHooks } from './bid-batch';
export type { LoadBidderCheck } from './bidder-check';
export { createBidQueue, type PlaceBid } from './bid-queue';
export { hasChargeableBid } from './bids';
export { registerAuctionCloser } from './closer';
export { createBidRefusal } from './decide-bid';
export {
  createQueuedAuctions,
  deleteAuction,
  lockAuctionWithoutBids,
  openAuction,
  updateAuctionTerms,
} from './opening';
export { markAuctionSold, markAuctionUnsold, markQueuedAuctionsUnsold, passOverBidder } from './transitions';
export { listBidderPositions, listPublicBids } from './bid-history';
export { createTimedAuction } from './timed-auction';
export { deleteListingAuctions, listAuctionIdsWithOpenBids, withdrawBidder } from './withdrawal';
