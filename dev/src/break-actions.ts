import { randomUUID } from 'node:crypto';
import { breakEndpoints, type Board, type BreakInput, type Hit, type HitInput } from '@lca/contract/breaks';
import type { Order } from '@lca/contract/orders';
import type { Account } from './api-actions';

export function createBreak(
  host: Account,
  showId: string,
  { teams = ['Cubs', 'Mets'], ...input }: Partial<BreakInput> & { teams?: string[] } = {},
): Promise<Board> {
  const spots = teams.map((name) => ({ name }));
  return host.call(breakEndpoints.createBreak, {
    params: { id: showId },
    body: { id: randomUUID(), title: 'Hobby box', format: 'pick', priceCents: 2500, spots, ...input },
  });
}

export async function buySpot(
  buyer: Account,
  spotId: string,
  randomValue: string = randomUUID(),
): Promise<Order> {
  const params = { id: spotId };
  const { totalCents } = await buyer.call(breakEndpoints.getSpotQuote, { params });
  return buyer.call(breakEndpoints.purchaseSpot, {
    params,
    body: { id: randomUUID(), totalCents, randomValue },
  });
}

export function logHit(host: Account, spotId: string, details: Partial<HitInput> = {}): Promise<Hit> {
  return host.call(breakEndpoints.saveHit, { params: { id: randomUUID() }, body: { spotId, ...details } });
}
