import { getMinimumBidCents } from '@lca/contract/increments';
import { formatCents } from '@lca/contract/money';
import type { Lot } from '@lca/contract/shows';
import type { LotBid } from './use-place-bid';

export type BidKind = 'exact' | 'maximum';

/** The lowest amount that may be typed, and how to say so. `leadingMaxCents` is null unless the viewer leads. */
export function getAmountRule(
  lot: Lot,
  leadingMaxCents: number | null,
): { lowestCents: number; message: string } {
  if (leadingMaxCents !== null)
    return { lowestCents: leadingMaxCents + 1, message: `Enter more than ${formatCents(leadingMaxCents)}.` };
  const lowestCents = getMinimumBidCents(lot);
  return { lowestCents, message: `The minimum bid is ${formatCents(lowestCents)}.` };
}

/** A maximum starts at the lot's minimum bid. A leader's raise can be below that, and leaves the price as it is. */
export function buildTypedBid(lot: Lot, kind: BidKind, typedCents: number): LotBid {
  return kind === 'exact'
    ? { lotId: lot.id, amountCents: typedCents }
    : { lotId: lot.id, amountCents: Math.min(getMinimumBidCents(lot), typedCents), maxCents: typedCents };
}
