import { MAX_COST_CENTS } from '@lca/contract/collection';
import { parseAmount } from '@lca/contract/money';

const MAX_ROW_QUANTITY = 99_999;

/** Accepts "2", "2x", "2.0" and "1,200". An empty cell is one copy. Null for anything else. */
export function parseQuantityCell(cell: string): number | null {
  if (cell === '') return 1;
  const digits = /^x? ?(\d+|[1-9]\d?,\d{3})(?:[.,]0{1,2})? ?x?$/i.exec(cell)?.[1];
  const quantity = Number(digits?.replace(',', ''));
  return quantity >= 1 && quantity <= MAX_ROW_QUANTITY ? quantity : null;
}

/** Accepts "$1,250.50", "1.250,50" and "4.5000 USD". Null for an ambiguous amount ("1.250") or another currency. */
export function parseCostCell(cell: string): number | null {
  const text = cell.replace(/USD|US\$|\$|\s|['’]/gi, '');
  const hasDecimalComma = /^(\d*|\d{1,3}(\.\d{3})+),\d{1,2}$/.test(text);
  const amount = parseAmount(
    hasDecimalComma ? text.replaceAll('.', '').replace(',', '.') : text.replace(/(\.\d\d)00+$/, '$1'),
  );
  return 'cents' in amount && amount.cents <= MAX_COST_CENTS ? amount.cents : null;
}

/** A "Foil" column may hold yes or no rather than a finish. */
export function parseFinishCell(cell: string): string {
  if (/^(true|yes|y|1)$/i.test(cell)) return 'Foil';
  return /^(false|no|n|0)$/i.test(cell) ? 'Normal' : cell;
}
