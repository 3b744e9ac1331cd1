import { getItemIdentity, MAX_ITEMS_PER_PAGE, type CollectionItem } from '@lca/contract/collection';
import type { Page } from '@lca/contract/common';
import { formatDecimalAmount } from '@lca/contract/money';
import { writeCsv } from '../../platform/csv/write-csv';
import type { Queryable } from '../../platform/database/database';
import { NO_CARD_ID } from './import/columns';
import { listItems } from './queries';

function describeEstimate({ estimate }: CollectionItem): string {
  return [estimate?.isAllGrades && 'All grades', estimate?.isSample && 'Sample data']
    .filter(Boolean)
    .join('; ');
}

const CELL_GETTERS: Record<string, (item: CollectionItem) => string | null> = {
  Name: (item) => getItemIdentity(item).name,
  Set: (item) => getItemIdentity(item).set,
  Year: (item) => getItemIdentity(item).year,
  Number: (item) => getItemIdentity(item).number,
  Finish: (item) => getItemIdentity(item).finish,
  Grade: (item) => item.grade,
  Condition: (item) => item.condition,
  Language: (item) => item.language,
  Quantity: (item) => String(item.quantity),
  'Cost each': ({ costCents }) => (costCents === null ? null : formatDecimalAmount(costCents)),
  'Estimate each': ({ estimate }) => estimate && formatDecimalAmount(estimate.valueCents),
  'Estimate note': describeEstimate,
  Notes: (item) => item.notes,
  'Added at': (item) => item.addedAt,
  'Guide card ID': (item) => item.cardId ?? NO_CARD_ID,
};

/** A leading apostrophe is doubled, so that an import can tell it from the one that escapes a formula. */
function buildRow(item: CollectionItem): string[] {
  return Object.values(CELL_GETTERS).map((getCell) => (getCell(item) ?? '').replace(/^'/, "''"));
}

/** Writes one page at a time, so that a large collection does not block the event loop. */
export async function exportCollection(db: Queryable, userId: string): Promise<string> {
  const header = Object.keys(CELL_GETTERS);
  const headerLine = writeCsv(header, []);
  let csv = headerLine;
  let cursor: string | null = null;
  do {
    const page: Page<CollectionItem> = await listItems(db, userId, { cursor, limit: MAX_ITEMS_PER_PAGE });
    csv += writeCsv(header, page.items.map(buildRow)).slice(headerLine.length);
    cursor = page.nextCursor;
  } while (cursor);
  return csv;
}
