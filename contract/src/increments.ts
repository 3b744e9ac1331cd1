const INCREMENT_TIERS = [
  { belowCents: 2000, incrementCents: 100 },
  { belowCents: 10_000, incrementCents: 500 },
  { belowCents: 50_000, incrementCents: 1000 },
];
const TOP_INCREMENT_CENTS = 2500;

export function addIncrement(currentCents: number): number {
  const tier = INCREMENT_TIERS.find(({ belowCents }) => currentCents < belowCents);
  return currentCents + (tier?.incrementCents ?? TOP_INCREMENT_CENTS);
}

export function getMinimumBidCents({
  startCents,
  currentCents,
}: {
  startCents: number;
  currentCents: number | null;
}): number {
  return currentCents === null ? startCents : addIncrement(currentCents);
}

/** True for a custom amount that may be a typing mistake, which the app asks the bidder to confirm. */
export function isUnusuallyHighBid(amountCents: number, minimumCents: number): boolean {
  return amountCents > 5 * minimumCents && amountCents > 10_000;
}
