import { MAX_COST_CENTS } from '@lca/contract/collection';
import { parseAmountCell } from '../../../platform/csv/cells';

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
