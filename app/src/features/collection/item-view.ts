import {
  formatItemDetails,
  formatItemName,
  getItemIdentity,
  type CollectionItem,
} from '@lca/contract/collection';
import { calculateChangeRatio } from '@lca/contract/price-guide';

const collator = new Intl.Collator('en-US', { numeric: true, sensitivity: 'base' });

export function getValueCents({ estimate, quantity }: CollectionItem): number | null {
  return estimate && estimate.valueCents * quantity;
}

export function getChangeRatio({ estimate }: CollectionItem): number | null {
  return estimate && calculateChangeRatio(estimate.valueCents, estimate.previousCents);
}

/** The title that a listing or a lot of this item starts with. */
export function formatSaleTitle(item: CollectionItem): string {
  const { year, set, finish } = getItemIdentity(item);
  return [year, set, formatItemName(item), finish].filter(Boolean).join(' ');
}

const FILTERS = {
  all: () => true,
  graded: (item) => item.grade !== null,
  ungraded: (item) => item.grade === null,
  sports: (item) => item.card?.category === 'sports_cards',
  tcg: (item) => item.card?.category === 'tcg',
  noEstimate: (item) => item.estimate === null,
} satisfies Record<string, (item: CollectionItem) => boolean>;

/** The highest rank comes first, and null last. Equal ranks are ordered by name. */
const RANKS = {
  value: getValueCents,
  newest: (item) => Date.parse(item.addedAt),
  name: () => null,
  change: getChangeRatio,
  gain: (item) => item.gainCents,
} satisfies Record<string, (item: CollectionItem) => number | null>;

export interface ItemView {
  searchText: string;
  filter: keyof typeof FILTERS;
  sort: keyof typeof RANKS;
}

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/\p{M}|['’]/gu, '')
    .toLowerCase();
}

function matchesWords(item: CollectionItem, words: string[]): boolean {
  if (words.length === 0) return true;
  const text = normalizeSearchText(`${formatItemName(item)} ${formatItemDetails(item)} ${item.notes ?? ''}`);
  return words.every((word) => text.includes(word));
}

export function selectItems(
  items: CollectionItem[],
  { searchText, filter, sort }: ItemView,
): CollectionItem[] {
  const words = normalizeSearchText(searchText).split(/\s+/).filter(Boolean);
  return items
    .filter((item) => FILTERS[filter](item) && matchesWords(item, words))
    .map((item) => ({ item, name: formatItemName(item), rank: RANKS[sort](item) ?? Number.MIN_SAFE_INTEGER }))
    .sort((first, second) => second.rank - first.rank || collator.compare(first.name, second.name))
    .map(({ item }) => item);
}
