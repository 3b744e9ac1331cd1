import { STATEMENT_AMOUNTS, type StatementGrouping, type StatementTotals } from '@lca/contract/statement';
import { writeCsv, type CsvCell } from '../../platform/csv/write-csv';
import type { Queryable } from '../../platform/database/database';
import { getStatement, listSellerTotals } from './statement';

const TOTALS_HEADER = ['Orders', ...STATEMENT_AMOUNTS.map(({ label }) => label)];

function toTotalsCells(totals: StatementTotals): CsvCell[] {
  return [totals.orderCount, ...STATEMENT_AMOUNTS.map(({ field }) => ({ cents: totals[field] }))];
}

export async function exportStatementCsv(
  db: Queryable,
  sellerId: string,
  groupBy: StatementGrouping,
): Promise<string> {
  const { rows } = await getStatement(db, sellerId, groupBy);
  if (groupBy === 'month')
    return writeCsv(
      ['Month', ...TOTALS_HEADER],
      rows.map((row) => [row.id, ...toTotalsCells(row)]),
    );
  return writeCsv(
    ['Show', 'Started', ...TOTALS_HEADER],
    rows.map((row) => [row.label, row.showStartedAt, ...toTotalsCells(row)]),
  );
}

export async function exportPayoutsCsv(db: Queryable, month?: string): Promise<string> {
  const sellers = await listSellerTotals(db, month);
  return writeCsv(
    ['Seller id', 'Handle', 'Email', ...TOTALS_HEADER],
    sellers.map((seller) => [seller.sellerId, seller.handle, seller.email, ...toTotalsCells(seller)]),
  );
}
