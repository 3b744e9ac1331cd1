import { formatExactCents } from '@lca/contract/money';
import { calculatePrice } from '@lca/contract/pricing';
import type { BuyerState } from '@lca/contract/show-buying';

/** "$164.63 with shipping and tax": what a win at `amountCents` would charge. No figure while the tax is unknown. */
export function describeCost(amountCents: number, buyerState: BuyerState | undefined): string {
  if (typeof buyerState?.taxRate !== 'number') return 'Plus shipping and tax';
  const { totalCents } = calculatePrice(amountCents, buyerState.nextShippingCents, buyerState.taxRate);
  return `${formatExactCents(totalCents)} with shipping and tax`;
}
