import { parseGrade } from '@lca/contract/grades';
import type { ImportedLot } from '@lca/contract/lot-imports';
import { lotInputSchema, MAX_LOT_TITLE_LENGTH, MAX_LOTS_PER_SHOW } from '@lca/contract/shows';
import { isTotalLabel, parseAmountCell, parseQuantityCell, quoteCell } from '../../../platform/csv/cells';
import { getCell, type Table, type TableRow } from '../../../platform/csv/read-table';
import type { LotField } from './columns';

/** What follows the comma in an amount such as $1,250.50. */
const THOUSANDS_GROUP_PATTERN = /^\d{3}(\.\d+)?$/;

type LotCells = Partial<Record<LotField, string>>;

/** Its message is shown to the user beside the row's number. */
export class InvalidRowError extends Error {}

function createCellError(cell: string, explanation: string): InvalidRowError {
  return new InvalidRowError(`${quoteCell(cell)} ${explanation}`);
}

function isTitlePart(cell: string): boolean {
  return /[\p{L}#]/u.test(cell) && parseAmountCell(cell) === null;
}

/** Reads "Trout RC $5", where no separator precedes the price. A `priceCell` that is not empty takes precedence. */
function splitTrailingPrice(title: string, priceCell: string): Pick<LotCells, 'title' | 'price'> {
  const [suffix, trailingPrice] = /(?::| [-–])? (\$[\d.,]+)$/.exec(title) ?? [];
  if (suffix === undefined || trailingPrice === undefined) return { title, price: priceCell };
  if (THOUSANDS_GROUP_PATTERN.test(priceCell))
    throw createCellError(
      `${trailingPrice},${priceCell}`,
      'could be one price. Remove the comma, or put “$” after it.',
    );
  return priceCell
    ? { title, price: priceCell }
    : { title: title.slice(0, -suffix.length), price: trailingPrice };
}

/** Without a header the order is title, price, seconds, grade. The title may itself contain commas. */
function labelCellsByPosition(cells: string[]): LotCells {
  const priceIndex = [...cells, ''].findIndex((cell, index) => index > 0 && !isTitlePart(cell));
  const [price = '', duration = '', grade, ...extraCells] = cells.slice(priceIndex);
  if (/^(19|20)\d\d$/.test(price))
    throw createCellError(price, `could be a year. For a price, write $${price}.`);
  if (/^\$?\d{1,3}$/.test(price) && THOUSANDS_GROUP_PATTERN.test(duration))
    throw createCellError(
      `${price},${duration}`,
      'could be one price. Remove the comma, or put “s” after the seconds.',
    );
  if (extraCells.some(Boolean))
    throw new InvalidRowError('Without column names, a row holds an item, a price, seconds and a grade.');
  const title = cells.slice(0, priceIndex).filter(Boolean).join(', ');
  return { ...splitTrailingPrice(title, price), duration, grade };
}

function labelCells({ headers, columns }: Table<LotField>, row: TableRow): LotCells {
  if (!headers) return labelCellsByPosition(row.cells);
  if (row.cells.slice(headers.length).some(Boolean))
    throw new InvalidRowError(
      'It has more cells than there are columns. Put quotes around text with a comma.',
    );
  return Object.fromEntries(Object.entries(columns).map(([field, index]) => [field, getCell(row, index)]));
}

/** Adds the card's details that the title lacks, if they fit. */
function parseTitle({ title = '', year, set, number, variant }: LotCells): string {
  const name = title.replace(/\s+/g, ' ');
  if (name === '') throw new InvalidRowError('The item has no name.');
  if (isTotalLabel(name)) throw new InvalidRowError('It looks like a row of totals, not a lot.');
  if (name.length > MAX_LOT_TITLE_LENGTH)
    throw new InvalidRowError(`The item's name is longer than ${MAX_LOT_TITLE_LENGTH} characters.`);
  const fullTitle = [year, set, name, number?.replace(/^#?(?=.)/, '#'), variant]
    .filter((part) => part && (part === name || !name.includes(part)))
    .join(' ');
  return fullTitle.length > MAX_LOT_TITLE_LENGTH ? name : fullTitle;
}

function parsePrice(cell: string): number {
  const { data: cents } = lotInputSchema.shape.startCents.safeParse(parseAmountCell(cell));
  if (cents === undefined)
    throw createCellError(cell, 'is not a price from $1 to $1,000,000, like 5 or 19.99.');
  return cents;
}

/** Accepts "30", "30 s", "2 min" and "1:30". */
function parseDuration(cell: string): number {
  const [, minutes = 0, count, minuteUnit] =
    /^(?:(?:0?0:)?(\d+):)?(\d+)(?:[.,]0+)?\s*(?:s|secs?|seconds|(m|mins?|minutes?))?$/i.exec(cell) ?? [];
  const totalSec = Number(minutes) * 60 + Number(count) * (minuteUnit ? 60 : 1);
  if (!lotInputSchema.shape.durationSec.safeParse(totalSec).success)
    throw createCellError(cell, 'is not a time from 10 to 120 seconds.');
  return totalSec;
}

function parseSuddenDeath(cell: string): boolean {
  if (/^(yes|y|true|1|x)$/i.test(cell)) return true;
  if (/^(no|n|false|0)$/i.test(cell)) return false;
  throw createCellError(cell, 'is not yes or no, for sudden death.');
}

function parseQuantity(cell: string): number {
  const quantity = parseQuantityCell(cell, MAX_LOTS_PER_SHOW);
  if (quantity !== null) return quantity;
  throw createCellError(cell, 'is not a quantity from 1 to 1000.');
}

function parseGradeCells({ grader = '', grade = '' }: LotCells): string | null {
  const parsed = parseGrade(`${grader} ${grade}`);
  if ('error' in parsed) throw new InvalidRowError(parsed.error);
  return parsed.grade;
}

/** Throws `InvalidRowError` for the row's first problem. */
export function parseLotRow(table: Table<LotField>, row: TableRow): { lot: ImportedLot; quantity: number } {
  const cells = labelCells(table, row);
  const lot = {
    title: parseTitle(cells),
    startCents: cells.price ? parsePrice(cells.price) : undefined,
    durationSec: cells.duration ? parseDuration(cells.duration) : undefined,
    suddenDeath: cells.suddenDeath ? parseSuddenDeath(cells.suddenDeath) : undefined,
    cardId: cells.cardId || null,
    grade: parseGradeCells(cells),
  };
  return { lot, quantity: parseQuantity(cells.quantity ?? '') };
}
