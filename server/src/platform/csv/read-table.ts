import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { CsvError, parse } from 'csv-parse';
import { createFieldError } from '../http/errors';
import { isStorableText } from '../http/storable-input';
import { decodeText } from './decode-text';
import {
  detectLayout,
  findColumns,
  PARSER_OPTIONS,
  SEPARATOR_HINT_PATTERN,
  type ColumnIndexes,
  type ColumnNames,
} from './table-layout';

const CHUNK_BYTES = 16 * 1024;
const MAX_ROW_BYTES = 64 * 1024;
/** Surrounds a table that was copied from a chat or a forum. */
const CODE_FENCE_PATTERN = /^```\w*$/gm;
const NOT_TEXT_MESSAGE =
  "We can't read that file. Save it from your spreadsheet as CSV (UTF-8) and try again.";

export interface TableRow {
  /** Counted from 1, with title rows and empty rows, as a spreadsheet does. */
  rowNumber: number;
  /** Trimmed. A row may have fewer or more cells than the header. */
  cells: string[];
}

export interface Table<Field extends string> {
  /** Null when no row holds known column names. `rows` then starts at the top of the file. */
  headers: string[] | null;
  columns: ColumnIndexes<Field>;
  /** The non-empty rows below the header, parsed on demand. Iterate once. Malformed CSV throws a 400. */
  rows: AsyncIterable<TableRow>;
}

/** Yields to the event loop between chunks, so that a large file does not delay bids. */
async function* splitIntoChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield bytes.subarray(offset, offset + CHUNK_BYTES);
    await setImmediate();
  }
}

/** Numbers the parsed `records`, and yields the non-empty rows below the header. */
export async function* selectDataRows(
  records: AsyncIterable<string[]>,
  headerRowNumber: number,
): AsyncGenerator<TableRow> {
  let rowNumber = 0;
  let headers: string[] | undefined;
  for await (const record of records) {
    const cells = record.map((cell) => cell.trim().normalize());
    if (++rowNumber === headerRowNumber) headers = cells;
    // Concatenated exports repeat the header.
    const isHeader = headers?.every((header, index) => header === cells[index]) ?? false;
    if (rowNumber > headerRowNumber && !isHeader && cells.some(Boolean)) yield { rowNumber, cells };
  }
}

async function* parseRows(
  text: string,
  separator: string,
  headerRowNumber: number,
): AsyncGenerator<TableRow> {
  const parser = parse({ ...PARSER_OPTIONS, delimiter: separator, max_record_size: MAX_ROW_BYTES });
  try {
    yield* selectDataRows(Readable.from(splitIntoChunks(Buffer.from(text))).pipe(parser), headerRowNumber);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const message = `Row ${parser.info.records + 1} has a quotation mark that is never closed, or is too long.`;
    throw createFieldError('file', message);
  }
}

/** Reads a CSV file's bytes, or pasted rows, however they were saved. A file that is not text is refused with 400. */
export async function readTable<Field extends string>(
  source: Buffer | string,
  columnNames: ColumnNames<Field>,
): Promise<Table<Field>> {
  const decodedText = typeof source === 'string' ? source : await decodeText(source);
  if (!isStorableText(decodedText)) throw createFieldError('file', NOT_TEXT_MESSAGE);

  // The hint outlives a change of separator, so it is dropped rather than trusted.
  const text = decodedText
    .replace(/^\uFEFF/, '')
    .replace(SEPARATOR_HINT_PATTERN, '')
    .replace(CODE_FENCE_PATTERN, '')
    .normalize();
  const { separator, headers, headerRowNumber } = detectLayout(text, columnNames);
  return {
    headers,
    columns: findColumns(headers ?? [], columnNames),
    rows: parseRows(text, separator, headerRowNumber),
  };
}

/** The cell of `row` at `columnIndex`, or "" when the table or the row lacks that column. */
export function getCell(row: TableRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
}
