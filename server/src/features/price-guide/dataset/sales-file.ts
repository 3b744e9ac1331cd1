import { createReadStream } from 'node:fs';
import { gradeSchema } from '@lca/contract/grades';
import { cardIdSchema, UNGRADED_KEY } from '@lca/contract/price-guide';
import * as z from 'zod';
import { isStorableText } from '../../../platform/http/storable-input';
import { toEpochDay } from '../price-history';
import { SALES_FILE_NAME, type DatasetSale, type OnLineSkipped } from './dataset';

const MAX_LINE_LENGTH = 65_536;
const MAX_SALE_CENTS = 2_000_000_000;
const EARLIEST_SALE_TIME = new Date('1970-01-01');
const INVALID_PRICE = `must be a whole number from 1 to ${MAX_SALE_CENTS}`;

const saleLineSchema = z.object(
  {
    cardId: cardIdSchema.refine(isStorableText, 'contains a NUL or an unpaired surrogate'),
    priceCents: z.int(INVALID_PRICE).min(1, INVALID_PRICE).max(MAX_SALE_CENTS, INVALID_PRICE),
    grade: gradeSchema,
    soldAt: z
      .union(
        [z.iso.datetime({ offset: true }), z.iso.date()],
        'must be like 2024-05-02 or 2024-05-02T18:11:00Z',
      )
      .transform((text) => new Date(text))
      .refine((time) => time >= EARLIEST_SALE_TIME, 'is before 1970')
      .refine((time) => toEpochDay(time) <= toEpochDay(new Date()), 'is in the future'),
  },
  'not a JSON object in UTF-8',
);

/** Unlike `readline`, truncates an overlong line, so that a file without line breaks cannot exhaust memory. */
async function* readLineBatches(filePath: string): AsyncGenerator<string[]> {
  let partialLine = '';
  for await (const chunk of createReadStream(filePath, 'utf8') as AsyncIterable<string>) {
    const lines = (partialLine + chunk).split('\n');
    partialLine = (lines.pop() ?? '').slice(0, MAX_LINE_LENGTH + 1);
    yield lines;
  }
  yield [partialLine];
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function parseSaleLine(line: string, lineNumber: number): DatasetSale | { reason: string } {
  if (line.length > MAX_LINE_LENGTH) return { reason: `longer than ${MAX_LINE_LENGTH} characters` };
  const { data, error } = saleLineSchema.safeParse(parseJson(line.trim()));
  if (error)
    return { reason: error.issues.map(({ path, message }) => [...path, message].join(': ')).join('; ') };
  const { cardId, grade, priceCents, soldAt } = data;
  return { lineNumber, cardId, gradeKey: grade ?? UNGRADED_KEY, priceCents, soldAt };
}

export async function* readSalesFile(
  filePath: string,
  onLineSkipped: OnLineSkipped,
): AsyncGenerator<DatasetSale> {
  let lineNumber = 0;
  for await (const lines of readLineBatches(filePath)) {
    for (const line of lines) {
      lineNumber++;
      if (line.trim() === '') continue;
      const parsed = parseSaleLine(line, lineNumber);
      if ('reason' in parsed) onLineSkipped({ fileName: SALES_FILE_NAME, lineNumber, reason: parsed.reason });
      else yield parsed;
    }
  }
}
