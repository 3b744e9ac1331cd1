import { getMinimumBidCents } from '@lca/contract/increments';
import { formatCents } from '@lca/contract/money';
import type { BuyerState } from '@lca/contract/show-buying';
import type { Lot } from '@lca/contract/shows';
import { describeCost } from './describe-cost';

export interface BidContext {
  lot: Lot | null;
  secondsLeft: number;
  /** Null while signed out. */
  handle: string | null;
  buyerState: BuyerState | undefined;
  needsCheckoutSetup: boolean;
  isOnline: boolean;
  isConnected: boolean;
  isSending: boolean;
}

export type BidButtonState = { label: string; detail?: string } & (
  | { action: 'bid'; lotId: string; amountCents: number }
  | { action: 'sign_in' | 'set_up_checkout' }
  | { action: null; isWinning?: boolean }
);

function describeMaximum({ id, currentCents }: Lot, buyerState: BuyerState | undefined): string | undefined {
  const maxCents = buyerState?.bids.find((bid) => bid.lotId === id)?.maxCents ?? 0;
  return maxCents > (currentCents ?? 0) ? `Your maximum is ${formatCents(maxCents)}` : undefined;
}

/** What the bid button says and does. */
export function getBidButtonState({
  lot,
  secondsLeft,
  handle,
  buyerState,
  needsCheckoutSetup,
  isOnline,
  isConnected,
  isSending,
}: BidContext): BidButtonState {
  if (!isOnline) return { action: null, label: 'Offline' };
  if (!handle) return { action: 'sign_in', label: 'Sign in to bid' };
  if (needsCheckoutSetup) return { action: 'set_up_checkout', label: 'Add payment to bid' };
  if (isSending) return { action: null, label: 'Sending…' };
  if (!isConnected) return { action: null, label: 'Reconnecting…' };

  const isLeader = lot?.leaderHandle === handle;
  if (lot?.status === 'settling') return { action: null, label: 'Confirming payment' };
  if (lot?.status === 'sold' && isLeader) return { action: null, label: 'You won', isWinning: true };
  if (lot?.status !== 'open') return { action: null, label: 'Waiting for the next lot' };
  if (isLeader)
    return {
      action: null,
      label: "You're winning",
      detail: describeMaximum(lot, buyerState),
      isWinning: true,
    };
  if (secondsLeft === 0) return { action: null, label: 'Closing…' };

  const amountCents = getMinimumBidCents(lot);
  return {
    action: 'bid',
    label: `Bid ${formatCents(amountCents)}`,
    detail: describeCost(amountCents, buyerState),
    lotId: lot.id,
    amountCents,
  };
}
