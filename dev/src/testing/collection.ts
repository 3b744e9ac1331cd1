import { randomUUID } from 'node:crypto';
import {
  collectionEndpoints,
  MAX_ITEMS_PER_PAGE,
  type CollectionItem,
  type itemInputSchema,
} from '@lca/contract/collection';
import { collectionImportEndpoints, type ImportReport } from '@lca/contract/collection-imports';
import type * as z from 'zod';
import type { Account } from '../api-actions';

export function saveCollectionItem(
  account: Account,
  body: z.input<typeof itemInputSchema>,
  { id = randomUUID(), editId }: { id?: string; editId?: string } = {},
): Promise<CollectionItem> {
  return account.call(collectionEndpoints.saveItem, { params: { id }, query: { editId }, body });
}

export async function listCollectionItems(account: Account): Promise<CollectionItem[]> {
  return (await account.call(collectionEndpoints.listItems, { query: { limit: MAX_ITEMS_PER_PAGE } })).items;
}

export function importCollectionCsv(
  account: Account,
  csv: string | Buffer,
  fields: Record<string, string> = {},
): Promise<ImportReport> {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) formData.append(name, value);
  formData.append('file', new Blob([csv]), 'collection.csv');
  return account.call(collectionImportEndpoints.importCsv, { formData });
}
