import * as z from 'zod';
import {
  createPageSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import { defineEndpoints } from './endpoint';
import { cardSchema } from './price-guide';

export const MAX_IMPORT_BYTES = 16 * 1024 * 1024;

export const importFieldSchema = z.enum([
  'name',
  'quantity',
  'set',
  'year',
  'number',
  'finish',
  'grade',
  'grader',
  'condition',
  'language',
  'cost',
  'currency',
  'notes',
  'cardId',
  'addedAt',
]);
export type ImportField = z.infer<typeof importFieldSchema>;

/** The zero-based column index of each field to import. */
export const columnMappingSchema = z.partialRecord(importFieldSchema, z.int().min(0));
export type ColumnMapping = z.infer<typeof columnMappingSchema>;

const rowProblemSchema = z.object({ rowNumber: z.int(), message: z.string(), isSkipped: z.boolean() });
export type RowProblem = z.infer<typeof rowProblemSchema>;

const importReportSchema = z.object({
  id: idSchema.nullable().describe('Null for a preview.'),
  refusal: z.string().nullable().describe('In a preview, why the file cannot be imported with this mapping.'),
  headers: z.array(z.string()),
  mapping: columnMappingSchema,
  rowCount: z.int(),
  linkedRowCount: z.int(),
  manualRowCount: z.int(),
  skippedRowCount: z.int(),
  totalQuantity: z.int(),
  problemCount: z.int(),
  problems: z.array(rowProblemSchema).describe('The first problems, skipped rows first.'),
  sampleRows: z.array(
    z.object({
      rowNumber: z.int(),
      name: z.string(),
      quantity: z.int(),
      grade: z.string().nullable(),
      costCents: z.int().nullable(),
      card: cardSchema.nullable(),
    }),
  ),
});
export type ImportReport = z.infer<typeof importReportSchema>;

const collectionImportSchema = z.object({
  id: idSchema,
  fileName: z.string().nullable(),
  totalQuantity: z.int(),
  createdAt: timestampSchema,
});
export type CollectionImport = z.infer<typeof collectionImportSchema>;

export const collectionImportEndpoints = defineEndpoints({
  importCsv: {
    method: 'POST',
    path: '/api/collection/imports',
    summary:
      'Import a CSV file. Optional fields: `preview` (true saves nothing), `mapping` (JSON), `fileName`, and `id` (a repeat imports nothing)',
    access: 'user',
    consumes: 'multipart/form-data',
    response: importReportSchema,
  },
  listImports: {
    method: 'GET',
    path: '/api/collection/imports',
    summary: 'List the imports that can be undone, newest first',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(collectionImportSchema),
  },
  undoImport: {
    method: 'DELETE',
    path: '/api/collection/imports/:id',
    summary: 'Delete the items that an import added',
    access: 'user',
    params: idParamsSchema,
    response: emptySchema,
  },
});
