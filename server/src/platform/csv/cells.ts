import { parseAmount } from '@lca/contract/money';

const MAX_QUOTED_LENGTH = 60;

/** Cents for "$1,250.50", "1.250,50" or "4.5000 USD". Null for an ambiguous amount ("1.250") or another currency. */
export function parseAmountCell(cell: string): number | null {
  const text = cell.replace(/USD|US\$|\$|\s|['’]/gi, '');
  const hasDecimalComma = /^(\d*|\d{1,3}(\.\d{3})+),\d{1,2}$/.test(text);
  const amount = parseAmount(
    hasDecimalComma ? text.replaceAll('.', '').replace(',', '.') : text.replace(/(\.\d\d)00+$/, '$1'),
  );
  return 'cents' in amount ? amount.cents : null;
}

/** Accepts "2", "2x", "2.0" and "1,200", up to `maxQuantity`. An empty cell is 1. Null for anything else. */
export function parseQuantityCell(cell: string, maxQuantity: number): number | null {
  if (cell === '') return 1;
  const digits = /^x? ?(\d+|[1-9]\d?,\d{3})(?:[.,]0{1,2})? ?x?$/i.exec(cell)?.[1];
  const quantity = Number(digits?.replace(',', ''));
  return quantity >= 1 && quantity <= maxQuantity ? quantity : null;
}

/** True for the label of a spreadsheet's summary row, such as "Total:". */
export function isTotalLabel(cell: string): boolean {
  return /^(grand |sub)?totals?:?$/i.test(cell);
}

/** Quotes the start of `cell` for a message to the user. */
export function quoteCell(cell: string): string {
  return `“${cell.slice(0, MAX_QUOTED_LENGTH).toWellFormed()}”`;
}
