import { MAX_COLLECTION_ITEMS, MAX_ITEM_QUANTITY } from '@lca/contract/collection';
import type { ColumnMapping, ImportReport, RowProblem } from '@lca/contract/collection-imports';
import { getCell, readTable, type TableRow } from '../../../platform/csv/read-table';
import type { Queryable } from '../../../platform/database/database';
import { createFieldError } from '../../../platform/http/errors';
import { COLLECTION_FULL_MESSAGE } from '../edits';
import { COLUMN_NAMES } from './columns';
import { matchCards, type MatchedRow } from './match-cards';
import { parseRow, type ParsedRow } from './parse-row';

const MAX_COLUMN_COUNT = 200;
const MAX_REPORTED_PROBLEMS = 200;
const SAMPLE_ROWS_PER_KIND = 5;

interface CollectionTable {
  headers: string[];
  rows: TableRow[];
  suggestedMapping: ColumnMapping;
}

async function readCollectionTable(bytes: Buffer): Promise<CollectionTable> {
  const table = await readTable(bytes, COLUMN_NAMES);
  const rows: TableRow[] = [];
  for await (const row of table.rows) {
    if (rows.push(row) > MAX_COLLECTION_ITEMS) throw createFieldError('file', COLLECTION_FULL_MESSAGE);
  }
  // Without a known header, the first row's cells label the columns for the user to map.
  const width = rows.reduce((maxWidth, row) => Math.max(maxWidth, row.cells.length), 0);
  const headers = table.headers ?? Array.from({ length: width }, (_, index) => rows[0]?.cells[index] ?? '');
  if (headers.findLastIndex(Boolean) >= MAX_COLUMN_COUNT) {
    throw createFieldError('file', `That file has more than ${MAX_COLUMN_COUNT} columns.`);
  }

  // In Magic tools, "Cost" is the mana cost, such as {1}{U}.
  const { cost, ...columnsWithoutCost } = table.columns;
  const isManaCost = rows.some((row) => getCell(row, cost).startsWith('{'));
  return {
    headers: headers.slice(0, MAX_COLUMN_COUNT),
    rows,
    suggestedMapping: isManaCost ? columnsWithoutCost : table.columns,
  };
}

function parseRows(
  { headers, rows }: CollectionTable,
  mapping: ColumnMapping,
): { parsedRows: ParsedRow[]; skippedRows: RowProblem[] } {
  const parsedRows: ParsedRow[] = [];
  const skippedRows: RowProblem[] = [];
  for (const row of rows) {
    const parsed = parseRow(row, mapping, headers.length);
    if ('item' in parsed) parsedRows.push(parsed);
    else skippedRows.push({ rowNumber: row.rowNumber, message: parsed.skipReason, isSkipped: true });
  }
  return { parsedRows, skippedRows };
}

function findRefusal(mapping: ColumnMapping, rows: MatchedRow[], [skippedRow]: RowProblem[]): string | null {
  if (rows.length > 0) {
    const itemCount = rows.reduce((sum, { item }) => sum + Math.ceil(item.quantity / MAX_ITEM_QUANTITY), 0);
    return itemCount > MAX_COLLECTION_ITEMS ? COLLECTION_FULL_MESSAGE : null;
  }
  if (!skippedRow) return 'This file has no cards in it.';
  if (mapping.name === undefined) {
    return 'This file has no card names that we can find. Choose the column that holds them, or export it again with names.';
  }
  return `No row of this file can be imported. Row ${skippedRow.rowNumber}: ${skippedRow.message}`;
}

function selectSampleRows(rows: MatchedRow[]): ImportReport['sampleRows'] {
  return rows.slice(0, SAMPLE_ROWS_PER_KIND).map(({ rowNumber, card, item }) => ({
    rowNumber,
    card,
    name: item.customTitle ?? card?.name ?? '',
    quantity: item.quantity,
    grade: item.grade,
    costCents: item.costCents,
  }));
}

/** Works out what importing `bytes` would add. A preview and an import share it, so they cannot differ. */
export async function planImport(
  db: Queryable,
  bytes: Buffer,
  chosenMapping: ColumnMapping | undefined,
): Promise<{ rows: MatchedRow[]; report: ImportReport }> {
  const table = await readCollectionTable(bytes);
  const mapping = chosenMapping ?? table.suggestedMapping;
  if (Object.values(mapping).some((columnIndex) => columnIndex >= table.headers.length)) {
    throw createFieldError('mapping', "One of the chosen columns isn't in this file.");
  }
  const { parsedRows, skippedRows } = parseRows(table, mapping);
  const rows = await matchCards(db, parsedRows);

  const linkedRows = rows.filter((row) => row.card);
  const manualRows = rows.filter((row) => !row.card);
  const warnings = rows.flatMap(({ rowNumber, warnings: messages }) =>
    messages.map((message) => ({ rowNumber, message, isSkipped: false })),
  );
  const report: ImportReport = {
    id: null,
    refusal: findRefusal(mapping, rows, skippedRows),
    headers: table.headers,
    mapping,
    rowCount: table.rows.length,
    linkedRowCount: linkedRows.length,
    manualRowCount: manualRows.length,
    skippedRowCount: skippedRows.length,
    totalQuantity: rows.reduce((sum, row) => sum + row.item.quantity, 0),
    problemCount: skippedRows.length + warnings.length,
    problems: [...skippedRows, ...warnings].slice(0, MAX_REPORTED_PROBLEMS),
    sampleRows: [...selectSampleRows(linkedRows), ...selectSampleRows(manualRows)],
  };
  return { rows, report };
}
