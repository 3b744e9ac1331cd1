import type { Options } from 'csv-parse';
import { parse } from 'csv-parse/sync';

/** In order of preference: a tab or semicolon is rarer inside a cell than a comma. */
const SEPARATORS = ['\t', ';', ',', '|'];
const DEFAULT_SEPARATOR = ',';
const SAMPLE_LENGTH = 32 * 1024;
const SAMPLE_ROW_COUNT = 30;
/** Excel's hint, which some exports put on their first line. */
export const SEPARATOR_HINT_PATTERN = /^"?sep=[^\r\n]*/i;

export const PARSER_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
} satisfies Options;

/** The header names of each field, best first. Letter case, spaces and punctuation are ignored. */
export type ColumnNames<Field extends string> = Record<Field, readonly string[]>;
/** The zero-based column index of each field that the table has. */
export type ColumnIndexes<Field extends string> = Partial<Record<Field, number>>;

interface TableLayout {
  separator: string;
  /** Null when no row holds known column names. */
  headers: string[] | null;
  /** 0 without a header row. */
  headerRowNumber: number;
}

function normalizeHeader(header: string): string {
  return header.toLowerCase().replace(/[^\p{L}\p{N}#]/gu, '');
}

export function findColumns<Field extends string>(
  headers: readonly string[],
  columnNames: ColumnNames<Field>,
): ColumnIndexes<Field> {
  const normalizedHeaders = headers.map(normalizeHeader);
  const columns: ColumnIndexes<Field> = {};
  for (const field of Object.keys(columnNames) as Field[]) {
    const index = columnNames[field]
      .map((name) => normalizedHeaders.indexOf(normalizeHeader(name)))
      .find((candidate) => candidate >= 0);
    if (index !== undefined) columns[field] = index;
  }
  return columns;
}

function evaluateSeparator(
  sample: string,
  separator: string,
  columnNames: ColumnNames<string>,
): TableLayout & { matchCount: number; splitRowCount: number } {
  // The sample may end inside a quoted cell.
  const options = { ...PARSER_OPTIONS, delimiter: separator, skip_records_with_error: true };
  const rows = parse(sample, { ...options, to: SAMPLE_ROW_COUNT });
  let header: Omit<TableLayout, 'separator'> = { headers: null, headerRowNumber: 0 };
  let matchCount = 0;
  let maxWidth = 0;

  for (const [index, cells] of rows.entries()) {
    const width = cells.filter(Boolean).length;
    const rowMatchCount = Object.keys(findColumns(cells, columnNames)).length;
    // One known word, such as "Foil", below an equally wide row is a value, not a column name.
    const isDataRow = rowMatchCount === 1 && width > 1 && width <= maxWidth;
    if (rowMatchCount > matchCount && !isDataRow) {
      header = { headers: cells.map((cell) => cell.trim()), headerRowNumber: index + 1 };
      matchCount = rowMatchCount;
    }
    maxWidth = Math.max(maxWidth, width);
  }
  return { ...header, separator, matchCount, splitRowCount: rows.filter((cells) => cells.length > 1).length };
}

/** Chooses the separator and header row that yield the most known columns, and then the most split rows. */
export function detectLayout(text: string, columnNames: ColumnNames<string>): TableLayout {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const best = SEPARATORS.map((separator) => evaluateSeparator(sample, separator, columnNames)).reduce(
    (first, second) =>
      (second.matchCount - first.matchCount || second.splitRowCount - first.splitRowCount) > 0
        ? second
        : first,
  );
  // In a single column, commas and semicolons are text.
  if (best.headers?.length === 1) return { ...best, separator: '\t' };
  return best.splitRowCount === 0 ? { ...best, separator: DEFAULT_SEPARATOR } : best;
}
