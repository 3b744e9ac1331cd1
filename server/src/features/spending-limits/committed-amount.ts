import { calculatePrice } from '@lca/contract/pricing';
import type { ShowState } from '@lca/contract/shows';

/** One item that a buyer has paid for in a show, or may have to. */
export interface Commitment {
  sourceId: string;
  /** `charged`: paid or being charged. `won`: waiting for its charge. `leading`: the auction is still open. */
  stage: 'charged' | 'won' | 'leading';
  /** The whole charge once `charged`. Before that, the winning price or the maximum, without shipping and tax. */
  amountCents: number;
  /** The item is, or will be, in the parcel that the buyer's next win joins. */
  isInOpenParcel: boolean;
}

type ShippingPrices = Pick<ShowState, 'firstItemShippingCents' | 'furtherItemShippingCents'>;

export function getNextShippingCents(earlierCommitments: Commitment[], prices: ShippingPrices): number {
  return earlierCommitments.some((commitment) => commitment.isInOpenParcel)
    ? prices.furtherItemShippingCents
    : prices.firstItemShippingCents;
}

/** The most that `commitments` can cost, with shipping and tax. They must be in the order of their charges. */
export function calculateCommittedCents(
  commitments: Commitment[],
  prices: ShippingPrices,
  taxRate: number,
): number {
  return commitments.reduce((sumCents, { stage, amountCents }, index) => {
    if (stage === 'charged') return sumCents + amountCents;
    const shippingCents = getNextShippingCents(commitments.slice(0, index), prices);
    return sumCents + calculatePrice(amountCents, shippingCents, taxRate).totalCents;
  }, 0);
}

/** `commitments` as they would be with a bid of up to `maxCents`, which replaces a lead in the same auction. */
export function addBid(commitments: Commitment[], auctionId: string, maxCents: number): Commitment[] {
  return [
    ...commitments.filter((commitment) => commitment.sourceId !== auctionId),
    { sourceId: auctionId, stage: 'leading', amountCents: maxCents, isInOpenParcel: true },
  ];
}

/** `commitments` as they would be with a charge of `totalCents`, which replaces the win of the same item. */
export function addCharge(commitments: Commitment[], sourceId: string, totalCents: number): Commitment[] {
  return [
    { sourceId, stage: 'charged', amountCents: totalCents, isInOpenParcel: true },
    ...commitments.filter((commitment) => commitment.stage === 'charged' || commitment.sourceId !== sourceId),
  ];
}
