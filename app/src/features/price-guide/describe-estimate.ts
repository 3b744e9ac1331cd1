import type { Estimate } from '@lca/contract/price-guide';
import { formatCount } from '../../ui/format';

/** What an estimate rests on: "23 sales", "4 sales in 90 days" or "last sale". */
export function describeBasis({ basis, saleCount }: Estimate): string {
  if (basis === 'last_sale') return 'last sale';
  return formatCount(saleCount, 'sale') + (basis === 'avg90' ? ' in 90 days' : '');
}
