import { idSchema, type Page, type PageQuery } from '@lca/contract/common';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import * as z from 'zod';
import { createFieldError } from '../http/errors';

/** Decodes a cursor made by `buildPage`. A cursor that does not match `keySchema` is refused with 400. */
export function decodeCursor<Key>(cursor: string, keySchema: z.ZodType<Key>): Key {
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError('cursor', 'That page is no longer available. Reload the list.');
  }
}

/** Builds a page from up to `limit + 1` rows: the extra row only shows that another page exists. */
export function buildPage<Row>(rows: Row[], limit: number, getSortKey: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };
  return { items, nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url') };
}

const newestFirstKeySchema = z.tuple([z.int().min(0).max(Date.UTC(9999, 0)), idSchema]);

/** Keyset pagination by `(created_at, id)` of `table`, descending. `created_at` must be `timestamptz(3)`. */
export async function fetchNewestFirstPage<
  Schema,
  Table extends keyof Schema,
  Row extends { id: string; createdAt: Date },
>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  table: Table & string,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const createdAt = sql.ref(`${table}.createdAt`);
  const id = sql.ref(`${table}.id`);
  let pageQuery = query
    .orderBy(createdAt, 'desc')
    .orderBy(id, 'desc')
    .limit(limit + 1);
  if (cursor) {
    const [lastTimeMs, lastId] = decodeCursor(cursor, newestFirstKeySchema);
    pageQuery = pageQuery.where(sql<SqlBool>`(${createdAt}, ${id}) < (${new Date(lastTimeMs)}, ${lastId})`);
  }
  const rows = (await pageQuery.execute()) as Row[];
  return buildPage(rows, limit, (row) => [row.createdAt.getTime(), row.id]);
}
