import { formatCents } from '@lca/contract/money';
import type { OwnBid } from '@lca/contract/show-buying';
import type { Lot } from '@lca/contract/shows';
import { formatCount } from '../../ui/format';

/** One line on where a lot stands, the same for every viewer. */
export function describeLotStatus({ status, leaderHandle, bidCount, startCents, durationSec }: Lot): string {
  switch (status) {
    case 'queued':
      return `Starts at ${formatCents(startCents)} · ${durationSec} s${bidCount > 0 ? ` · ${formatCount(bidCount, 'pre-bid')}` : ''}`;
    case 'open':
      return leaderHandle ? `${leaderHandle} is winning · ${formatCount(bidCount, 'bid')}` : 'No bids yet';
    case 'settling':
      return `Confirming payment from ${leaderHandle ?? 'the winner'}`;
    case 'sold':
      return `Sold to ${leaderHandle ?? 'the winner'}`;
    case 'unsold':
      return 'Not sold';
  }
}

export function describePreBid(lot: Lot, ownBid: OwnBid | undefined): string | undefined {
  if (lot.status !== 'queued' || !ownBid || ownBid.isVoid) return undefined;
  return `Your pre-bid: up to ${formatCents(ownBid.maxCents)}`;
}
