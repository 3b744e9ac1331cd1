import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { detect } from 'chardet';
import { parse } from 'csv-parse';
import iconv from 'iconv-lite';
import { selectDataRows, type Table, type TableRow } from './read-table';
import {
  detectLayout,
  findColumns,
  PARSER_OPTIONS,
  SEPARATOR_HINT_PATTERN,
  type ColumnNames,
} from './table-layout';

const HEAD_BYTES = 64 * 1024;

async function* streamRows(
  filePath: string,
  encoding: string,
  separator: string,
  headerRowNumber: number,
): AsyncGenerator<TableRow> {
  const parser = parse({ ...PARSER_OPTIONS, delimiter: separator, max_record_size: HEAD_BYTES });
  // An error in any stage destroys the parser, and so is thrown to the reader of the rows.
  pipeline(createReadStream(filePath), iconv.decodeStream(encoding), parser, () => undefined);
  yield* selectDataRows(parser, headerRowNumber);
}

/**
 * `readTable` for a file too large to hold in memory. The encoding is detected from the file's head, and later
 * bytes that do not fit it become U+FFFD. Malformed CSV throws a `CsvError`.
 */
export async function streamTable<Field extends string>(
  filePath: string,
  columnNames: ColumnNames<Field>,
): Promise<Table<Field>> {
  const head = await buffer(createReadStream(filePath, { end: HEAD_BYTES - 1 }));
  // An ASCII head may be followed by UTF-8.
  const encoding = detect(head)?.replace('ASCII', 'UTF-8') ?? 'UTF-8';
  const headText = iconv.decode(head, encoding).replace(SEPARATOR_HINT_PATTERN, '');
  const { separator, headers, headerRowNumber } = detectLayout(headText, columnNames);
  const rows = streamRows(filePath, encoding, separator, headerRowNumber);
  return { headers, rows, columns: findColumns(headers ?? [], columnNames) };
}
