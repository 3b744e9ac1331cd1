import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { chatEndpoints } from '@lca/contract/chat';
import { ApiError } from '@lca/contract/errors';
import { giveawayEndpoints } from '@lca/contract/giveaways';
import { getMinimumBidCents } from '@lca/contract/increments';
import { priceGuideEndpoints } from '@lca/contract/price-guide';
import { showEndpoints, type Lot } from '@lca/contract/shows';
import { bidOnLot, type Account } from '../api-actions';
import { enterGiveaway } from '../giveaway-actions';

const TURN_INTERVAL_MS = 1500;
/** The sample bidders bid only in a lot's first turns, so a person who keeps bidding always wins. */
const BIDDING_TURN_COUNT = 4;

const CHAT_LINES = [
  'centering looks great',
  'can we see the back?',
  'sharp corners on that one',
  'been hunting this for years',
  'what a steal',
  'any vintage coming up?',
  'that surface is clean',
  'good luck everyone',
  'last parcel came fast, thanks!',
];

/** A sample account can lose a race to a person, or be muted, like anyone else. */
function ignoreRefusal(error: unknown): void {
  if (!(error instanceof ApiError)) throw error;
}

async function enterOpenGiveaway(account: Account, showId: string): Promise<void> {
  const { items } = await account.call(giveawayEndpoints.listGiveaways, {
    params: { id: showId },
    query: { limit: 1 },
  });
  const [giveaway] = items;
  if (giveaway?.status === 'open' && !giveaway.hasEntered) await enterGiveaway(account, giveaway.id);
}

/** Climbs to about the guide value by the last turn, because the sale feeds the sample card's averages. */
async function chooseBidCents(account: Account, lot: Lot, turn: number): Promise<number> {
  const minimumCents = getMinimumBidCents(lot);
  if (!lot.cardId) return minimumCents;
  const { estimate } = await account.call(priceGuideEndpoints.getEstimate, {
    params: { id: lot.cardId },
    query: { grade: lot.grade },
  });
  const guideFraction = ((turn / (BIDDING_TURN_COUNT - 1)) * randomInt(95, 106)) / 100;
  const dollars = Math.round(((estimate?.valueCents ?? 0) * guideFraction) / 100);
  return Math.max(minimumCents, dollars * 100);
}

/** Bids, chats and enters giveaways through the public API until the show's current lot is no longer open. */
export async function playAudience(audience: Account[], showId: string, signal: AbortSignal): Promise<void> {
  const params = { id: showId };
  const offset = randomInt(100);
  for (let turn = 0; ; turn++) {
    await sleep(TURN_INTERVAL_MS, undefined, { signal });
    const account = audience[(offset + turn) % audience.length];
    const show = await account?.call(showEndpoints.getShow, { params, query: { lots: 'current' } });
    const lot = show?.lots.find(({ status }) => status === 'open');
    if (!account || !lot) return;

    if (turn < BIDDING_TURN_COUNT)
      await bidOnLot(account, lot.id, await chooseBidCents(account, lot, turn)).catch(ignoreRefusal);
    else await enterOpenGiveaway(account, showId).catch(ignoreRefusal);
    const text = CHAT_LINES[(lot.order * 4 + turn / 3) % CHAT_LINES.length];
    if (turn % 3 === 0 && text)
      await account.call(chatEndpoints.sendMessage, { params, body: { text } }).catch(ignoreRefusal);
  }
}
