import type { LotImport } from '@lca/contract/lot-imports';
import { MAX_LOTS_PER_SHOW, TOO_MANY_LOTS_MESSAGE } from '@lca/contract/shows';
import { readTable } from '../../../platform/csv/read-table';
import { createFieldError } from '../../../platform/http/errors';
import { COLUMN_NAMES } from './columns';
import { InvalidRowError, parseLotRow } from './parse-row';

/** Reads a CSV file's bytes, or pasted rows. A row with a quantity yields that many lots. */
export async function readLots(source: Buffer | string): Promise<LotImport> {
  const table = await readTable(source, COLUMN_NAMES);
  if (table.headers && table.columns.title === undefined)
    throw createFieldError('file', 'Name the column that holds the items “Title”.');

  const lots: LotImport['lots'] = [];
  const problems: LotImport['problems'] = [];
  for await (const row of table.rows) {
    try {
      const { lot, quantity } = parseLotRow(table, row);
      lots.push(...Array.from({ length: quantity }, () => lot));
    } catch (error) {
      if (!(error instanceof InvalidRowError)) throw error;
      problems.push({ rowNumber: row.rowNumber, message: error.message });
    }
    if (lots.length + problems.length > MAX_LOTS_PER_SHOW)
      throw createFieldError('file', TOO_MANY_LOTS_MESSAGE);
  }
  if (lots.length + problems.length === 0) throw createFieldError('file', 'There are no rows to add.');

  const usedIndexes = Object.values(table.columns);
  const ignoredColumns = (table.headers ?? []).filter(
    (header, index) => header && !usedIndexes.includes(index),
  );
  return { lots, problems, ignoredColumns };
}
