import type { AuctionState } from '@lca/contract/auctions';
import type { Lot, Show, ShowEvent } from '@lca/contract/shows';

/** `fetchedLot` with the room's `auction`, if that is newer. */
export function mergeLiveLot(fetchedLot: Lot, auction: AuctionState | undefined): Lot {
  return auction && auction.version > fetchedLot.version ? { ...fetchedLot, ...auction } : fetchedLot;
}

/**
 * True when the list of all lots has missed a change to the queue, or to a lot that the heartbeat does not name,
 * such as one that was sold after the next lot opened. Versions only rise, so a missed change lowers their sum.
 */
export function isLotListBehind(
  { id, version, lots }: Pick<Show, 'id' | 'version' | 'lots'>,
  auctions: Record<string, AuctionState>,
  { versions, otherLotVersionSum }: Extract<ShowEvent, { type: 'heartbeat' }>,
): boolean {
  const versionSum = lots
    .filter((lot) => !(lot.id in versions))
    .reduce((sum, lot) => sum + mergeLiveLot(lot, auctions[lot.id]).version, 0);
  return version < (versions[id] ?? 0) || versionSum < otherLotVersionSum;
}
