import { randomUUID } from 'node:crypto';
import type { DrawEntry } from '@lca/contract/draws';
import { giveawayEndpoints, type Giveaway, type GiveawayInput } from '@lca/contract/giveaways';
import type { Account } from './api-actions';

export function openGiveaway(
  host: Account,
  showId: string,
  input: Partial<GiveawayInput> = {},
): Promise<Giveaway> {
  return host.call(giveawayEndpoints.openGiveaway, {
    params: { id: showId },
    body: { prize: 'Blaster box', ...input },
  });
}

export function enterGiveaway(entrant: Pick<Account, 'call'>, giveawayId: string): Promise<DrawEntry> {
  return entrant.call(giveawayEndpoints.enterGiveaway, {
    params: { id: giveawayId },
    body: { id: randomUUID(), randomValue: randomUUID() },
  });
}

export function drawGiveaway(host: Account, giveawayId: string): Promise<Giveaway> {
  return host.call(giveawayEndpoints.drawGiveaway, { params: { id: giveawayId } });
}
