import type { Giveaway } from '@lca/contract/giveaways';

export const ELIGIBILITY_LABELS = { everyone: 'Everyone', followers: 'Followers', buyers: 'Buyers' };

/** "214 entered", "Followers · 3 entered", "slabby won". */
export function formatGiveawayStatus(giveaway: Giveaway, viewerId: string | undefined): string {
  const { status, eligibility, entryCount, winnerId, winnerHandle } = giveaway;
  if (status === 'closed') return 'Nobody entered';
  if (winnerHandle !== null) return winnerId === viewerId ? 'You won!' : `${winnerHandle} won`;
  const countText = `${entryCount.toLocaleString('en-US')} entered`;
  return eligibility === 'everyone' ? countText : `${ELIGIBILITY_LABELS[eligibility]} · ${countText}`;
}
