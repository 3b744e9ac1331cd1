import { MAX_COST_CENTS } from '@lca/contract/collection';
import { parseAmountCell } from '../../../platform/csv/amount-cell';

const MAX_ROW_QUANTITY = 99_999;

/** Accepts "2", "2x", "2.0" and "1,200". An empty cell is one copy. Null for anything else. */
export function parseQuantityCell(cell: string): number | null {
  if (cell === '') return 1;
  const digits = /^x? ?(\d+|[1-9]\d?,\d{3})(?:[.,]0{1,2})? ?x?$/i.exec(cell)?.[1];
  const quantity = Number(digits?.replace(',', ''));
  return quantity >= 1 && quantity <= MAX_ROW_QUANTITY ? quantity : null;
}

/** Null for a cell that is not a dollar amount, or is above `MAX_COST_CENTS`. */
export function parseCostCell(cell: string): number | null {
  const cents = parseAmountCell(cell);
  return cents !== null && cents <= MAX_COST_CENTS ? cents : null;
}

/** A "Foil" column may hold yes or no rather than a finish. */
export function parseFinishCell(cell: string): string {
  if (/^(true|yes|y|1)$/i.test(cell)) return 'Foil';
  return /^(false|no|n|0)$/i.test(cell) ? 'Normal' : cell;
}
