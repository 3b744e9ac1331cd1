import { randomUUID } from 'node:crypto';
import { MAX_ITEM_QUANTITY } from '@lca/contract/collection';
import {
  columnMappingSchema,
  type CollectionImport,
  type ImportReport,
} from '@lca/contract/collection-imports';
import { idSchema, type Page, type PageQuery } from '@lca/contract/common';
import * as z from 'zod';
import type { Database, Queryable, Transaction } from '../../../platform/database/database';
import { fetchNewestFirstPage } from '../../../platform/database/pagination';
import { createConflictError, createFieldError, createNotFoundError } from '../../../platform/http/errors';
import { assertWithinItemLimit, publishCollectionChange } from '../edits';
import type { ParsedRow } from './parse-row';
import { planImport } from './plan-import';

const ITEMS_PER_INSERT = 500;

const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('Invalid JSON');
    return z.NEVER;
  }
});

const importOptionsSchema = z.object({
  id: idSchema.default(() => randomUUID()),
  preview: z.stringbool().default(false),
  mapping: z.union([columnMappingSchema, jsonTextSchema.pipe(columnMappingSchema)]).optional(),
  fileName: z.string().max(255).optional(),
});

function parseImportOptions(fields: Record<string, unknown>): z.output<typeof importOptionsSchema> {
  const parsed = importOptionsSchema.safeParse(fields);
  if (parsed.success) return parsed.data;
  const field = String(parsed.error.issues[0]?.path[0]);
  throw createFieldError(field, `The import's "${field}" field isn't valid.`);
}

/** A row with more copies than one item can hold becomes several items. */
function splitByQuantity({ item }: ParsedRow): ParsedRow['item'][] {
  return Array.from({ length: Math.ceil(item.quantity / MAX_ITEM_QUANTITY) }, (_, index) => ({
    ...item,
    quantity: Math.min(MAX_ITEM_QUANTITY, item.quantity - index * MAX_ITEM_QUANTITY),
  }));
}

export async function importCollection(
  db: Database,
  userId: string,
  bytes: Buffer,
  fields: Record<string, unknown>,
): Promise<ImportReport> {
  const { id, preview, mapping, fileName } = parseImportOptions(fields);
  const { rows, report } = await planImport(db, bytes, mapping);
  if (preview) return report;
  if (report.refusal) throw createFieldError('file', report.refusal);

  const items = rows.flatMap(splitByQuantity);
  await db.transact(async (tx) => {
    const inserted = await tx
      .insertInto('collectionImports')
      .values({ id, userId, fileName, totalQuantity: report.totalQuantity })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!inserted) throw createConflictError('already_imported', 'This file is already in your collection.');

    for (let offset = 0; offset < items.length; offset += ITEMS_PER_INSERT) {
      const batch = items.slice(offset, offset + ITEMS_PER_INSERT);
      await tx
        .insertInto('collectionItems')
        .values(batch.map((item) => ({ ...item, userId, importId: id })))
        .execute();
    }
    await assertWithinItemLimit(tx, userId);
    publishCollectionChange(tx, userId, null);
  });
  return { ...report, id };
}

export async function listImports(
  db: Queryable,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<CollectionImport>> {
  const query = db
    .selectFrom('collectionImports')
    .select(['id', 'fileName', 'totalQuantity', 'createdAt'])
    .where('userId', '=', userId);
  const page = await fetchNewestFirstPage(query, 'collectionImports', pageQuery);
  return { ...page, items: page.items.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })) };
}

/** The foreign key deletes the import's items with it. */
export async function undoImport(tx: Transaction, userId: string, id: string): Promise<void> {
  const items = await tx
    .selectFrom('collectionItems')
    .select('reservedQuantity')
    .where((eb) => eb.and({ importId: id, userId }))
    .forUpdate()
    .execute();
  if (items.some((item) => item.reservedQuantity > 0)) {
    throw createConflictError(
      'item_reserved',
      'An item from this import is reserved for an accepted trade. Complete or cancel the trade first.',
    );
  }

  const deleted = await tx
    .deleteFrom('collectionImports')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirst();
  if (!deleted) throw createNotFoundError('import');
  publishCollectionChange(tx, userId, null);
}
