import type { MyBid } from '@lca/contract/bid-history';
import type { ListingSummary } from '@lca/contract/listings';
import { formatCount, formatTimeLeft } from '../../ui/format';
import type { ColorName } from '../../ui/theme';

export const CONDITION_LABELS: Record<ListingSummary['condition'], string> = {
  new: 'New',
  near_mint: 'Near mint',
  good: 'Good',
  fair: 'Fair',
  poor: 'Poor',
};

export const FORMAT_OPTIONS = [
  { value: 'fixed', label: 'Buy Now' },
  { value: 'auction', label: 'Auction' },
] as const;

export const MY_BID_BADGES: Record<MyBid['status'], { label: string; color: ColorName }> = {
  winning: { label: 'Winning', color: 'green' },
  outbid: { label: 'Outbid', color: 'red' },
  confirming: { label: 'Confirming payment', color: 'text' },
  won: { label: 'Won', color: 'green' },
  lost: { label: "Didn't win", color: 'muted' },
};

const ENDED_LABELS = { sold: 'Sold', ended_unsold: 'Ended', removed: 'Removed' };

/** Why the listing takes no bid or purchase now, or null if it does. */
export function findClosedLabel(
  { status, format, isPaymentPending }: ListingSummary,
  secondsLeft: number,
): string | null {
  if (status !== 'active') return ENDED_LABELS[status];
  if (isPaymentPending) return 'Confirming payment';
  return format === 'auction' && secondsLeft === 0 ? 'Auction closed' : null;
}

/** "Buy Now", "6 bids · 2h 10m" or "Sold". */
export function formatListingStatus(listing: ListingSummary, secondsLeft: number): string {
  const bids = listing.bidCount === 0 ? 'No bids' : formatCount(listing.bidCount, 'bid');
  const openLabel = listing.format === 'fixed' ? 'Buy Now' : `${bids} · ${formatTimeLeft(secondsLeft)}`;
  return findClosedLabel(listing, secondsLeft) ?? openLabel;
}
