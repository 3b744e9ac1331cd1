import { breakEndpoints, type BreakInput } from '@lca/contract/breaks';
import { LEAGUE_TEAMS } from '@lca/contract/league-teams';
import type { Account } from '../api-actions';
import { buySpot, createBreak } from '../break-actions';

/** Adds a 30-team break to a show that has none, and sells a few spots to `audience`. */
export async function addSampleBreak(
  host: Account,
  showId: string,
  format: BreakInput['format'],
  audience: Account[] = [],
): Promise<void> {
  const { items } = await host.call(breakEndpoints.listBreaks, { params: { id: showId } });
  if (items.length > 0) return;
  const { spots } = await createBreak(host, showId, {
    title: 'Sample baseball hobby box',
    format,
    teams: LEAGUE_TEAMS.MLB,
    priceCents: 1200,
  });
  const soldSpots = spots.filter(({ position }) => position % 4 === 2);
  for (const [index, spot] of soldSpots.entries()) {
    const buyer = audience[index % audience.length];
    if (buyer) await buySpot(buyer, spot.id);
  }
}
