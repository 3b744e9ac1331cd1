import type { ColumnNames } from '../../../platform/csv/table-layout';

export const COLUMN_NAMES = {
  title: [
    'title',
    'lot title',
    'item name',
    'card name',
    'product name',
    'lot name',
    'name',
    'player',
    'item',
    'card',
    'product',
    'description',
    'lot',
  ],
  price: [
    'starting price',
    'start price',
    'starting bid',
    'start bid',
    'opening bid',
    'start',
    'price',
    'price usd',
  ],
  duration: ['seconds', 'duration', 'duration sec', 'duration seconds', 'timer', 'secs', 'sec'],
  suddenDeath: ['sudden death'],
  quantity: ['quantity', 'qty', 'count', 'copies'],
  grade: ['grade', 'card grade'],
  grader: ['grader', 'grading company'],
  cardId: ['guide card id'],
  year: ['year'],
  set: ['set name', 'set', 'edition', 'expansion'],
  // "#" and "Number" usually hold the lot's own number, so they are absent on purpose.
  number: ['card number', 'card #', 'collector number'],
  variant: ['variant', 'parallel', 'finish'],
} satisfies ColumnNames<string>;

export type LotField = keyof typeof COLUMN_NAMES;
