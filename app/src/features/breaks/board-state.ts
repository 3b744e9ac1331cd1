import type { Board, Break, BreakChange, Hit } from '@lca/contract/breaks';

function applyHitChange(hits: Hit[], { hit, removedHitId }: BreakChange): Hit[] {
  if (removedHitId) return hits.filter(({ id }) => id !== removedHitId);
  if (!hit) return hits;
  const isKnown = hits.some(({ id }) => id === hit.id);
  return isKnown ? hits.map((known) => (known.id === hit.id ? hit : known)) : [hit, ...hits];
}

/** Applies the change that directly follows `board`. Any other leaves it as it is, and a gap then needs a refetch. */
export function applyBreakChange(board: Board, change: BreakChange): Board {
  if (change.break.version !== board.version + 1) return board;
  const changedSpotsById = new Map(change.spots.map((spot) => [spot.id, spot]));
  return {
    ...board,
    ...change.break,
    spots: board.spots.map((spot) => changedSpotsById.get(spot.id) ?? spot),
    hits: applyHitChange(board.hits, change),
  };
}

/** The newest version of each break, oldest break first. */
export function mergeBreaks(breaks: Break[]): Break[] {
  const byVersion = [...breaks].sort((first, second) => first.version - second.version);
  const newestById = new Map(byVersion.map((summary) => [summary.id, summary]));
  return [...newestById.values()].sort((first, second) => first.createdAt.localeCompare(second.createdAt));
}
