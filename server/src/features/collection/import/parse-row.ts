import { itemTextSchema, type ItemInput } from '@lca/contract/collection';
import type { ColumnMapping, ImportField } from '@lca/contract/collection-imports';
import { timestampSchema } from '@lca/contract/common';
import { gradeSchema } from '@lca/contract/grades';
import { isTotalLabel, parseQuantityCell, quoteCell } from '../../../platform/csv/cells';
import { getCell, type TableRow } from '../../../platform/csv/read-table';
import { parseCostCell, parseFinishCell } from './parse-cells';

/** The apostrophe with which an export stops a cell from running as a formula. */
const FORMULA_ESCAPE_PATTERN = /^'(?=['=+\-@＝＋－＠])/;
const MAX_ROW_QUANTITY = 99_999;

export interface ParsedRow {
  rowNumber: number;
  /** `cardId` is as written in the file, and `quantity` may exceed one item's maximum. */
  item: ItemInput & { createdAt: Date | undefined };
  warnings: string[];
}

type ReadField = (field: ImportField) => string;

/** A cell that could not be used. `note` keeps its text on the item. */
interface UnusedCell {
  warning: string;
  note: string;
}

function parseRowGrade(
  readField: ReadField,
  mapping: ColumnMapping,
): { grade: string | null; unused?: UnusedCell } {
  // Tools without a grade column write a slab's grade as its condition.
  if (mapping.grade === undefined)
    return { grade: gradeSchema.safeParse(readField('condition')).data ?? null };
  const text = readField('grade') && `${readField('grader')} ${readField('grade')}`.trim();
  const parsed = gradeSchema.safeParse(text);
  if (parsed.success) return { grade: parsed.data };
  const warning = `The grade ${quoteCell(text)} needs a company and a score, like PSA 9. It goes in the notes, and the card counts as ungraded.`;
  return { grade: null, unused: { warning, note: `Grade: ${text}` } };
}

function parseRowCost(readField: ReadField): { costCents: number | null; unused?: UnusedCell } {
  if (readField('cost') === '') return { costCents: null };
  const isDollars = /^(USD|US\$|\$|)$/i.test(readField('currency'));
  const costCents = isDollars ? parseCostCell(readField('cost')) : null;
  if (costCents !== null) return { costCents };
  const text = `${readField('cost')} ${readField('currency')}`.trim();
  const warning = `The cost ${quoteCell(text)} isn't a clear US dollar amount, like 12.50. It goes in the notes instead.`;
  return { costCents: null, unused: { warning, note: `Cost: ${text}` } };
}

function parseRowDate(readField: ReadField): { createdAt?: Date; unused?: UnusedCell } {
  const text = readField('addedAt');
  if (text === '') return {};
  const timeMs = timestampSchema.safeParse(text).success ? Date.parse(text) : NaN;
  if (timeMs >= 0 && timeMs < Date.UTC(3000, 0)) return { createdAt: new Date(timeMs) };
  const warning = `The time ${quoteCell(text)} isn't written like 2025-03-01T18:00:00Z. It goes in the notes instead.`;
  return { unused: { warning, note: `Added: ${text}` } };
}

/** Returns `skipReason` for a row that cannot become an item. */
export function parseRow(
  row: TableRow,
  mapping: ColumnMapping,
  columnCount: number,
): ParsedRow | { skipReason: string } {
  const readField: ReadField = (field) => getCell(row, mapping[field]).replace(FORMULA_ESCAPE_PATTERN, '');
  if (row.cells.slice(columnCount).some(Boolean)) {
    return {
      skipReason: 'It has more cells than the header. Put quotation marks around text that contains a comma.',
    };
  }
  if (readField('name') === '') return { skipReason: 'It has no card name.' };
  if (isTotalLabel(readField('name')) && !readField('set') && !readField('cardId')) {
    return { skipReason: 'It looks like a total, not a card.' };
  }
  const quantity = parseQuantityCell(readField('quantity'), MAX_ROW_QUANTITY);
  if (quantity === null) {
    return {
      skipReason: `The quantity ${quoteCell(readField('quantity'))} isn't a whole number from 1 to 99,999.`,
    };
  }

  const { grade, unused: unusedGrade } = parseRowGrade(readField, mapping);
  const { costCents, unused: unusedCost } = parseRowCost(readField);
  const { createdAt, unused: unusedDate } = parseRowDate(readField);
  const unusedCells = [unusedGrade, unusedCost, unusedDate].filter((cell) => cell !== undefined);
  const text = itemTextSchema.safeParse({
    customTitle: readField('name'),
    set: readField('set'),
    year: readField('year'),
    number: readField('number'),
    finish: readField('cardId') ? readField('finish') : parseFinishCell(readField('finish')),
    condition: readField('condition'),
    language: readField('language'),
    notes: [readField('notes'), ...unusedCells.map((cell) => cell.note)].join('\n'),
  });
  if (!text.success)
    return { skipReason: `One of its cells is too long. ${text.error.issues[0]?.message ?? ''}` };

  return {
    rowNumber: row.rowNumber,
    item: { ...text.data, cardId: readField('cardId') || null, quantity, grade, costCents, createdAt },
    warnings: unusedCells.map((cell) => cell.warning),
  };
}
