import * as z from 'zod';
import { defineEndpoints } from './endpoint';

export const MAX_LOT_FILE_BYTES = 2 * 1024 * 1024;
const MAX_PASTED_LENGTH = 200_000;

/** A term that the row leaves out is absent, so that the client can apply the host's default. */
const importedLotSchema = z.object({
  title: z.string(),
  cardId: z.string().nullable(),
  grade: z.string().nullable(),
  startCents: z.int().optional(),
  durationSec: z.int().optional(),
  suddenDeath: z.boolean().optional(),
});
export type ImportedLot = z.infer<typeof importedLotSchema>;

const lotImportSchema = z.object({
  lots: z.array(importedLotSchema),
  problems: z
    .array(z.object({ rowNumber: z.int(), message: z.string() }))
    .describe('One for each row that was left out of `lots`.'),
  ignoredColumns: z.array(z.string()),
});
export type LotImport = z.infer<typeof lotImportSchema>;

export const lotImportEndpoints = defineEndpoints({
  readFile: {
    method: 'POST',
    path: '/api/lot-imports/file',
    summary: 'Read lots from a CSV file. Nothing is saved',
    access: 'user',
    consumes: 'multipart/form-data',
    response: lotImportSchema,
  },
  readText: {
    method: 'POST',
    path: '/api/lot-imports/text',
    summary: 'Read lots from pasted rows. Nothing is saved',
    access: 'user',
    body: z.object({ text: z.string().max(MAX_PASTED_LENGTH, 'Paste at most 200,000 characters.') }),
    response: lotImportSchema,
  },
});
