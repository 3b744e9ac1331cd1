import * as z from 'zod';

export const categorySchema = z.enum(
  ['sports_cards', 'tcg', 'memorabilia', 'figures', 'game_systems', 'other'],
  'Choose a category.',
);
export type Category = z.infer<typeof categorySchema>;

export const CATEGORY_LABELS: Record<Category, string> = {
  sports_cards: 'Sports',
  tcg: 'TCG',
  memorabilia: 'Memorabilia',
  figures: 'Figures',
  game_systems: 'Game systems',
  other: 'Other',
};

export const CATEGORY_OPTIONS = categorySchema.options.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
}));
