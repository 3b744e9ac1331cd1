import { parseAmount } from '@lca/contract/money';

/** Cents for "$1,250.50", "1.250,50" or "4.5000 USD". Null for an ambiguous amount ("1.250") or another currency. */
export function parseAmountCell(cell: string): number | null {
  const text = cell.replace(/USD|US\$|\$|\s|['’]/gi, '');
  const hasDecimalComma = /^(\d*|\d{1,3}(\.\d{3})+),\d{1,2}$/.test(text);
  const amount = parseAmount(
    hasDecimalComma ? text.replaceAll('.', '').replace(',', '.') : text.replace(/(\.\d\d)00+$/, '$1'),
  );
  return 'cents' in amount ? amount.cents : null;
}
