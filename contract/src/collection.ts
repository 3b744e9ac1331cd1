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
import { gradeSchema } from './grades';
import { MAX_PRICE_CENTS } from './money';
import {
  calculateChangeRatio,
  cardIdSchema,
  cardSchema,
  chartRangeSchema,
  estimateSchema,
  valuePointSchema,
  type Estimate,
} from './price-guide';

export const MAX_COLLECTION_ITEMS = 50_000;
export const MAX_ITEM_QUANTITY = 999;
export const MAX_ITEMS_PER_PAGE = 1000;
/** Above the highest price, because a purchase's cost includes shipping and tax. */
export const MAX_COST_CENTS = 10 * MAX_PRICE_CENTS;
/** The catalogue's own limit, so that the export of any linked card can be imported. */
const MAX_CARD_TEXT_LENGTH = 1000;
const INVALID_QUANTITY = `Enter a whole number from 1 to ${MAX_ITEM_QUANTITY}.`;

function createOptionalTextSchema(
  maxLength: number,
): z.ZodPipe<
  z.ZodOptional<z.ZodNullable<z.ZodString>>,
  z.ZodTransform<string | null, string | null | undefined>
> {
  return z
    .string()
    .trim()
    .normalize()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .nullish()
    .transform((text) => text || null);
}

export const itemTextSchema = z.object({
  customTitle: createOptionalTextSchema(MAX_CARD_TEXT_LENGTH),
  set: createOptionalTextSchema(MAX_CARD_TEXT_LENGTH),
  year: createOptionalTextSchema(40),
  number: createOptionalTextSchema(MAX_CARD_TEXT_LENGTH),
  finish: createOptionalTextSchema(MAX_CARD_TEXT_LENGTH),
  condition: createOptionalTextSchema(100),
  language: createOptionalTextSchema(100),
  notes: createOptionalTextSchema(2000),
});

export const itemInputSchema = itemTextSchema.extend({
  cardId: cardIdSchema.nullable().default(null),
  quantity: z
    .int(INVALID_QUANTITY)
    .min(1, INVALID_QUANTITY)
    .max(MAX_ITEM_QUANTITY, INVALID_QUANTITY)
    .default(1),
  grade: gradeSchema,
  costCents: z
    .int('Enter an amount in whole cents.')
    .min(0, 'Enter $0 or more.')
    .max(MAX_COST_CENTS, 'Enter at most $10,000,000.')
    .nullable()
    .default(null)
    .describe('What one copy cost.'),
});
export type ItemInput = z.output<typeof itemInputSchema>;

export function requireCardOrTitle(
  item: Pick<ItemInput, 'cardId' | 'customTitle'>,
  context: z.RefinementCtx,
): void {
  if (item.cardId !== null || item.customTitle !== null) return;
  context.addIssue({ code: 'custom', path: ['customTitle'], message: 'Enter a name, or choose a card.' });
}

const nullableTextSchema = z.string().nullable();
export const collectionItemSchema = z.object({
  id: idSchema,
  cardId: nullableTextSchema,
  card: cardSchema.nullable(),
  customTitle: nullableTextSchema,
  set: nullableTextSchema,
  year: nullableTextSchema,
  number: nullableTextSchema,
  finish: nullableTextSchema,
  condition: nullableTextSchema,
  language: nullableTextSchema,
  notes: nullableTextSchema,
  quantity: z.int(),
  reservedQuantity: z.int().describe('How many of the copies are promised in accepted trades.'),
  grade: nullableTextSchema,
  costCents: z.int().nullable(),
  addedAt: timestampSchema,
  estimate: estimateSchema.nullable().describe('The guide value of one copy.'),
  gainCents: z.int().nullable().describe('Value less cost, for all copies. Null unless the owner is VIP.'),
});
export type CollectionItem = z.infer<typeof collectionItemSchema>;

/** What an item is and what one copy is worth: the fields that other users may see. */
export const describedItemSchema = collectionItemSchema.pick({
  id: true,
  cardId: true,
  card: true,
  customTitle: true,
  set: true,
  year: true,
  number: true,
  finish: true,
  condition: true,
  language: true,
  grade: true,
  estimate: true,
});
export type DescribedItem = z.infer<typeof describedItemSchema>;

export type ItemIdentity = Record<'name' | 'set' | 'year' | 'number' | 'finish', string>;

/** What an item is: its own text where it has some, and otherwise its card's. Unknown parts are "". */
export function getItemIdentity({ card, ...item }: DescribedItem): ItemIdentity {
  return {
    name: item.customTitle ?? card?.name ?? '',
    set: item.set ?? card?.set ?? '',
    year: item.year ?? String(card?.year ?? ''),
    number: item.number ?? card?.number ?? '',
    finish: item.finish ?? card?.variant ?? '',
  };
}

/** "Ken Griffey Jr. #1". */
export function formatItemName(item: DescribedItem): string {
  const { name, number } = getItemIdentity(item);
  return number ? `${name} #${number.replace(/^#/, '')}` : name;
}

/** "1989 Upper Deck · PSA 9". */
export function formatItemDetails(item: DescribedItem): string {
  const { year, set, finish } = getItemIdentity(item);
  return [`${year} ${set}`.trim(), finish, item.grade].filter(Boolean).join(' · ');
}

export function calculateGainCents({
  estimate,
  costCents,
  quantity,
}: Pick<CollectionItem, 'estimate' | 'costCents' | 'quantity'>): number | null {
  return estimate && costCents !== null ? (estimate.valueCents - costCents) * quantity : null;
}

export const collectionTotalsSchema = z.object({
  totalCents: z.number(),
  totalQuantity: z.int(),
  changeCents: z.number().describe("Today's items now, less the same items 30 days ago."),
  changeRatio: z.number().nullable().describe('Null when no item had a value 30 days ago.'),
  isSample: z.boolean(),
});
export type CollectionTotals = z.infer<typeof collectionTotalsSchema>;

/** The server and the app share this, so a total with unsent edits equals the server's once they are sent. */
export function calculateTotals(
  items: readonly { quantity: number; estimate: Estimate | null }[],
): CollectionTotals {
  const totals = { totalCents: 0, totalQuantity: 0, changeCents: 0, isSample: false };
  let previousTotalCents = 0;
  for (const { quantity, estimate } of items) {
    totals.totalQuantity += quantity;
    if (!estimate) continue;
    totals.totalCents += estimate.valueCents * quantity;
    totals.isSample ||= estimate.isSample;
    if (estimate.previousCents === null) continue;
    previousTotalCents += estimate.previousCents * quantity;
    totals.changeCents += (estimate.valueCents - estimate.previousCents) * quantity;
  }
  return {
    ...totals,
    changeRatio: calculateChangeRatio(previousTotalCents + totals.changeCents, previousTotalCents),
  };
}

const collectionSummarySchema = collectionTotalsSchema.extend({ points: z.array(valuePointSchema) });
export type CollectionSummary = z.infer<typeof collectionSummarySchema>;

const itemQuerySchema = pageQuerySchema.extend({
  limit: z.coerce.number<number>().int().min(1).max(MAX_ITEMS_PER_PAGE).default(100),
  id: idSchema.optional(),
  cardId: cardIdSchema.optional(),
  orderId: idSchema.optional(),
});
export type ItemQuery = z.output<typeof itemQuerySchema>;

const editQuerySchema = z.object({
  editId: idSchema
    .optional()
    .describe('Made by the client. A repeat changes nothing and answers 409 `edit_already_applied`.'),
});
export const EDIT_ALREADY_APPLIED = 'edit_already_applied';

/** Published on the owner's `user:{id}` channel. `itemId` is null when many items changed. */
export interface CollectionEvent {
  type: 'collection_changed';
  itemId: string | null;
}

export const collectionEndpoints = defineEndpoints({
  getSummary: {
    method: 'GET',
    path: '/api/collection',
    summary: "Get the collection's total, 30-day change and value chart. Ranges past 90 days need VIP",
    access: 'user',
    query: z.object({ range: chartRangeSchema.default('90d') }),
    response: collectionSummarySchema,
  },
  listItems: {
    method: 'GET',
    path: '/api/collection/items',
    summary: "List the collection's items with their estimates, newest first",
    access: 'user',
    query: itemQuerySchema,
    response: createPageSchema(collectionItemSchema),
  },
  saveItem: {
    method: 'PUT',
    path: '/api/collection/items/:id',
    summary: 'Add or replace an item, under an id made by the client',
    access: 'user',
    params: idParamsSchema,
    query: editQuerySchema,
    body: itemInputSchema.superRefine(requireCardOrTitle),
    response: collectionItemSchema,
  },
  deleteItem: {
    method: 'DELETE',
    path: '/api/collection/items/:id',
    summary: 'Delete an item, if it exists',
    access: 'user',
    params: idParamsSchema,
    query: editQuerySchema,
    response: emptySchema,
  },
  addPurchase: {
    method: 'POST',
    path: '/api/collection/purchases',
    summary: 'Add a purchase with its grade and cost, once',
    access: 'user',
    body: z.object({ orderId: idSchema }),
    response: collectionItemSchema,
  },
  exportCsv: {
    method: 'GET',
    path: '/api/collection/export.csv',
    summary: 'Export the collection as a CSV file that can be imported again',
    access: 'user',
    produces: 'text/csv',
    response: z.string(),
  },
});
