import { showBuyingEndpoints, type BuyerState } from '@lca/contract/show-buying';
import type { Account } from './api-actions';

export function getBuyerState(buyer: Account, showId: string): Promise<BuyerState> {
  return buyer.call(showBuyingEndpoints.getBuyerState, { params: { id: showId } });
}

export async function setSpendingLimit(buyer: Account, showId: string, limitCents: number): Promise<void> {
  await buyer.call(showBuyingEndpoints.setSpendingLimit, { params: { id: showId }, body: { limitCents } });
}
