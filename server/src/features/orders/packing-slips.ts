import { formatAddressLines } from '@lca/contract/checkout-setup';
import { formatExactCents } from '@lca/contract/money';
import { isAwaitingBreak, isParcelShippable } from '@lca/contract/order-transitions';
import { formatOrderNumber } from '@lca/contract/orders';
import type { Parcel, ParcelOrder } from '@lca/contract/parcels';
import type { PriceBreakdown } from '@lca/contract/pricing';
import escapeHtml from 'escape-html';
import type { Queryable } from '../../platform/database/database';
import { createConflictError } from '../../platform/http/errors';
import { listParcelsToShip } from './parcels';

const MAX_SLIP_COUNT = 5000;

// No fixed widths, so that a slip fits both letter paper and a 4 × 6 inch label.
const STYLESHEET = `
  @page { margin: 8mm; }
  body { margin: 0; font: 10pt/1.35 system-ui, sans-serif; color: #000; background: #fff; overflow-wrap: anywhere; }
  section + section { break-before: page; }
  h1 { margin: 0; font-size: 20pt; }
  p { margin: 0; }
  address { margin: 10pt 0; font-size: 12pt; font-style: normal; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 3pt 0; text-align: left; vertical-align: top; }
  thead th, .item td { border-bottom: 0.5pt solid #000; }
  small { display: block; }
  .hit { padding-left: 12pt; font-weight: bold; }
  .amount { padding-left: 8pt; text-align: right; white-space: nowrap; }
  tbody tr:last-child { font-weight: bold; }`;

function renderOrderRow({
  id,
  title,
  grade,
  itemCents,
  cancellation,
  breakStatus,
  hitTitles,
}: ParcelOrder): string {
  const details = [`Order ${formatOrderNumber(id)}`];
  if (grade) details.push(grade);
  if (cancellation === 'requested') details.push('Buyer asked to cancel');
  if (isAwaitingBreak({ breakStatus })) details.push('Break not opened yet');
  const hits = hitTitles.map((hitTitle) => `<p class="hit">☐ Hit: ${escapeHtml(hitTitle)}</p>`).join('');
  return `<tr class="item">
    <td>☐ ${escapeHtml(title)}<small>${escapeHtml(details.join(' · '))}</small>${hits}</td>
    <td class="amount">${formatExactCents(itemCents)}</td>
  </tr>`;
}

function renderSumRow(label: string, orders: ParcelOrder[], field: keyof PriceBreakdown): string {
  const sumCents = orders.reduce((sum, order) => sum + order[field], 0);
  return `<tr><td>${label}</td><td class="amount">${formatExactCents(sumCents)}</td></tr>`;
}

function renderSlip({ buyerHandle, sellerHandle, showTitle, address, tracking, orders }: Parcel): string {
  const addressLines = address ? formatAddressLines(address) : ['No address'];
  return `<section>
    <h1>${escapeHtml(buyerHandle)}</h1>
    <p>From ${escapeHtml(sellerHandle)} · ${escapeHtml(showTitle ?? 'Marketplace')}</p>
    ${tracking ? `<p>Tracking ${escapeHtml(tracking)}</p>` : ''}
    <address>${addressLines.map((line) => escapeHtml(line)).join('<br>')}</address>
    <table>
      <thead><tr><th>Items (${orders.length})</th><th class="amount">Price</th></tr></thead>
      <tbody>
        ${orders.map(renderOrderRow).join('')}
        ${renderSumRow('Shipping', orders, 'shippingCents')}
        ${renderSumRow('Tax', orders, 'taxCents')}
        ${renderSumRow('Total paid', orders, 'totalCents')}
      </tbody>
    </table>
  </section>`;
}

/** An HTML document in which each parcel starts a page. */
export function renderPackingSlips(parcels: Parcel[]): string {
  return `<!doctype html>
  <html lang="en">
    <head><meta charset="utf-8"><title>Packing slips</title><style>${STYLESHEET}</style></head>
    <body>${parcels.map(renderSlip).join('')}</body>
  </html>`;
}

/** The parcels that can ship now, in the order of the "To ship" list. */
export async function listParcelsToPrint(
  db: Queryable,
  sellerId: string,
  showId?: string,
): Promise<Parcel[]> {
  const { items, nextCursor } = await listParcelsToShip(db, sellerId, { showId, limit: MAX_SLIP_COUNT });
  if (nextCursor)
    throw createConflictError(
      'too_many_parcels',
      `That is more than ${MAX_SLIP_COUNT} slips. Print one show at a time.`,
    );
  const parcels = items.filter(isParcelShippable);
  if (parcels.length === 0) throw createConflictError('nothing_to_print', 'No parcels are ready to ship.');
  return parcels;
}
