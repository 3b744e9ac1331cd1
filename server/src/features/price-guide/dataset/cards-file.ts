import { CATEGORY_OPTIONS, categorySchema } from '@lca/contract/categories';
import { cardIdSchema, type Card } from '@lca/contract/price-guide';
import * as z from 'zod';
import { getCell } from '../../../platform/csv/read-table';
import { streamTable } from '../../../platform/csv/stream-table';
import { isStorableText } from '../../../platform/http/storable-input';
import { StartupError } from '../../../platform/startup-error';
import { CARDS_FILE_NAME, type OnLineSkipped } from './dataset';

const COLUMN_NAMES: Record<keyof Card, string[]> = {
  id: ['id', 'card id'],
  category: ['category'],
  sport: ['sport', 'game'],
  name: ['name', 'card name', 'player'],
  set: ['set', 'set name'],
  year: ['year', 'season'],
  number: ['number', 'card number', '#'],
  variant: ['variant', 'variation'],
  imageUrl: ['image url', 'image'],
};
const FIELDS = Object.keys(COLUMN_NAMES) as (keyof Card)[];

function toCategoryValue(text: string): string {
  const name = text.toLowerCase().replaceAll(' ', '_') || 'other';
  return CATEGORY_OPTIONS.find(({ label }) => label.toLowerCase() === name)?.value ?? name;
}

const textSchema = z.string().max(1000, 'must be at most 1,000 characters');
const optionalTextSchema = textSchema.transform((text) => text || null);
const cardRowSchema = z.object({
  id: cardIdSchema,
  category: z
    .string()
    .transform(toCategoryValue)
    .pipe(z.enum(categorySchema.options, `must be one of ${categorySchema.options.join(', ')}`)),
  sport: optionalTextSchema,
  name: textSchema.min(1, 'is empty'),
  set: textSchema,
  year: z
    .string()
    .regex(/^([12]\d{3}([-–/]\d{2,4}|\.0+)?)?$/, 'must be a year such as 1989, or a season such as 1986-87')
    .transform((text) => (text ? Number(text.slice(0, 4)) : null)),
  number: textSchema.transform((text) => text.replace(/^#/, '')),
  variant: optionalTextSchema,
  imageUrl: optionalTextSchema.pipe(
    z.url({ protocol: /^https$/, error: 'must be an https:// URL' }).nullable(),
  ),
});

export async function* readCardsFile(filePath: string, onLineSkipped: OnLineSkipped): AsyncGenerator<Card> {
  const { columns, rows } = await streamTable(filePath, COLUMN_NAMES);
  if (columns.id === undefined || columns.name === undefined) {
    throw new StartupError(`${filePath} needs a header row with the columns "id" and "name".`);
  }

  const lineNumbersById = new Map<string, number>();
  for await (const row of rows) {
    const skipRow = (reason: string): void =>
      onLineSkipped({ fileName: CARDS_FILE_NAME, lineNumber: row.rowNumber, reason });
    const cells = Object.fromEntries(FIELDS.map((field) => [field, getCell(row, columns[field])]));
    const { data: card, error } = cardRowSchema.safeParse(cells);
    if (row.cells.some((cell) => cell.includes('\uFFFD') || !isStorableText(cell))) {
      skipRow('contains bytes that are not text; save the file as UTF-8');
    } else if (error) {
      skipRow(error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; '));
    } else if (lineNumbersById.has(card.id)) {
      skipRow(`id: already used on line ${lineNumbersById.get(card.id)}`);
    } else {
      lineNumbersById.set(card.id, row.rowNumber);
      yield card;
    }
  }
}
