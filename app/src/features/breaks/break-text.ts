import { isUnopened, type Break } from '@lca/contract/breaks';

export const FORMAT_LABELS: Record<Break['format'], string> = {
  pick: 'Pick your team',
  random: 'Random team',
};

export function formatBreakStatus({ status, showStatus, soldCount, spotCount }: Break): string {
  if (status === 'called_off') return 'Called off and refunded';
  if (status === 'opened') return 'Opened';
  if (status === 'dealt') return 'Teams dealt';
  if (showStatus === 'ended') return `${soldCount} of ${spotCount} spots sold`;
  return soldCount === spotCount ? 'Full' : `${spotCount - soldCount} of ${spotCount} spots left`;
}

/** The break that a room points to: the next to be opened, or else the last. */
export function selectCurrentBreak(breaks: Break[]): Break | undefined {
  return breaks.find(isUnopened) ?? breaks.at(-1);
}

/** The break that the host works on. An opened one stays in front, for its hits, until the next is full. */
export function selectHostBreak(breaks: Break[]): Break | undefined {
  const fullBreak = breaks.find((summary) => isUnopened(summary) && summary.soldCount === summary.spotCount);
  const lastOpenedBreak = breaks.filter(({ status }) => status === 'opened').at(-1);
  return fullBreak ?? lastOpenedBreak ?? selectCurrentBreak(breaks);
}
