/** Published on the bidder's `user:{id}` channel when the charge for a winning bid has its answer. */
export type SettlementEvent =
  | { type: 'auction_won'; auctionId: string; orderId: string; title: string; totalCents: number }
  | { type: 'payment_declined'; auctionId: string; title: string; reason: string }
  /** The win was not charged, because it would have exceeded the bidder's spending limit. */
  | { type: 'win_passed_over'; auctionId: string; title: string; reason: string };
