import type { ItemInput } from '@lca/contract/collection';

/** The columns that say what an item is. They pass to a copy's next owner; its cost and notes do not. */
export const DESCRIPTION_COLUMNS = [
  'cardId',
  'customTitle',
  'set',
  'year',
  'number',
  'finish',
  'condition',
  'language',
  'grade',
] as const;
export type ItemDescription = Pick<ItemInput, (typeof DESCRIPTION_COLUMNS)[number]>;

export function hasSameDescription(first: ItemDescription, second: ItemDescription): boolean {
  return DESCRIPTION_COLUMNS.every((column) => first[column] === second[column]);
}
