import * as z from 'zod';
import {
  createPageSchema,
  createTextSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from './common';
import { drawEntrySchema, drawRecordSchema } from './draws';
import { defineEndpoints } from './endpoint';
import { purchaseInputSchema } from './listings';
import { priceCentsSchema } from './money';
import { orderSchema } from './orders';
import { photoUrlSchema } from './photos';
import { cardIdSchema } from './price-guide';
import { priceBreakdownSchema } from './pricing';
import { lotInputSchema } from './shows';

const MAX_SPOTS_PER_BREAK = 500;
export const HIT_REMOVAL_WINDOW_MINUTES = 5;
/** A break that stays unopened this long after its show is called off by the server. */
export const CARRY_DEADLINE_DAYS = 7;

const spotInputSchema = z.object({
  name: createTextSchema(40, 'Name the spot.'),
  priceCents: priceCentsSchema.nullable().default(null).describe("Overrides the break's price."),
});
export type SpotInput = z.output<typeof spotInputSchema>;

export const spotInputsSchema = z
  .array(spotInputSchema)
  .min(2, 'List at least 2 spots, one on each line.')
  .max(MAX_SPOTS_PER_BREAK, `A break holds at most ${MAX_SPOTS_PER_BREAK} spots.`)
  .superRefine((spots, context) => {
    const seenNames = new Set<string>();
    for (const { name } of spots) {
      if (seenNames.has(name.toLowerCase())) context.addIssue(`"${name}" is listed twice.`);
      seenNames.add(name.toLowerCase());
    }
  });

const formatSchema = z.enum(['pick', 'random'], 'Choose how teams are assigned.');

export const breakInputSchema = z.object({
  id: idSchema.describe('Made by the client. A repeat returns the first break.'),
  title: createTextSchema(60, "Say what you're opening.").describe('The sealed product.'),
  format: formatSchema,
  priceCents: priceCentsSchema
    .nullable()
    .default(null)
    .describe('A spot without a price sells only as a lot.'),
  spots: spotInputsSchema,
});
export type BreakInput = z.output<typeof breakInputSchema>;

const breakSchema = z.object({
  id: idSchema,
  version: z.int(),
  showId: idSchema,
  hostId: idSchema,
  title: z.string(),
  format: formatSchema,
  status: z.enum(['selling', 'dealt', 'opened', 'called_off']),
  showStatus: z.enum(['scheduled', 'live', 'ended']),
  spotCount: z.int(),
  soldCount: z.int(),
  createdAt: timestampSchema,
});
export type Break = z.infer<typeof breakSchema>;

const spotSchema = z.object({
  id: idSchema,
  position: z.int(),
  name: z.string().nullable().describe('Null in a random break until the teams are dealt.'),
  priceCents: z.int().nullable(),
  status: z.enum(['available', 'reserved', 'in_auction', 'sold']),
  lotId: idSchema.nullable(),
  ownerHandle: z.string().nullable(),
});
export type Spot = z.infer<typeof spotSchema>;

export const MAX_HIT_TITLE_LENGTH = 80;
export const hitInputSchema = z.object({
  spotId: idSchema,
  title: z
    .string()
    .trim()
    .max(MAX_HIT_TITLE_LENGTH, `Use at most ${MAX_HIT_TITLE_LENGTH} characters.`)
    .default(''),
  cardId: cardIdSchema.nullable().default(null),
  photoUrl: photoUrlSchema.nullable().default(null),
});
export type HitInput = z.output<typeof hitInputSchema>;

const hitSchema = z.object({
  id: idSchema,
  spotId: idSchema,
  ownerHandle: z.string(),
  title: z.string(),
  cardId: z.string().nullable(),
  photoUrl: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Hit = z.infer<typeof hitSchema>;

const orderHitSchema = hitSchema.extend({
  isInCollection: z.boolean().describe("In the caller's collection."),
});
export type OrderHit = z.infer<typeof orderHitSchema>;

const orderBreakSchema = z.object({ breakId: idSchema, hits: z.array(orderHitSchema) });
export type OrderBreak = z.infer<typeof orderBreakSchema>;

const boardSchema = breakSchema.extend({
  teams: z.array(z.string()).describe('What a random break deals. Empty in a pick break.'),
  seedHash: z.string(),
  spots: z.array(spotSchema),
  hits: z.array(hitSchema).describe('Newest first.'),
});
export type Board = z.infer<typeof boardSchema>;

export interface BreakChange {
  type: 'break_changed';
  /** Its version is one above that of the previous change. */
  break: Break;
  spots: Spot[];
  hit?: Hit;
  removedHitId?: string;
}

/** Published on `show:{id}`. `break_synced` follows a change by a second or two, and reveals a lost `break_changed`. */
export type BreakEvent = BreakChange | { type: 'break_synced'; break: Break };

/** The nth drawn spot gets the nth team in this order, which leaves the server no choice. */
export function sortTeamsForDeal(teams: readonly string[]): string[] {
  return [...teams].sort();
}

export function formatSpotName({ name, position }: Pick<Spot, 'name' | 'position'>): string {
  return name ?? `Spot ${position}`;
}

export function isUnopened({ status }: Pick<Break, 'status'>): boolean {
  return status === 'selling' || status === 'dealt';
}

const action = { method: 'POST', access: 'user', params: idParamsSchema, response: emptySchema } as const;
const publicRead = { method: 'GET', access: 'public', params: idParamsSchema } as const;

export const breakEndpoints = defineEndpoints({
  listBreaks: {
    ...publicRead,
    path: '/api/shows/:id/breaks',
    summary: "List a show's breaks, oldest first",
    response: createPageSchema(breakSchema),
  },
  getBoard: {
    ...publicRead,
    path: '/api/breaks/:id',
    summary: 'Get a break with its spots and hits',
    response: boardSchema,
  },
  getDrawRecord: {
    ...publicRead,
    path: '/api/breaks/:id/draw',
    summary: 'Get the seed and the entries of a dealt break',
    response: drawRecordSchema,
  },
  createBreak: {
    ...action,
    path: '/api/shows/:id/breaks',
    summary: 'Add a break to a show',
    body: breakInputSchema,
    response: boardSchema,
  },
  dealTeams: {
    ...action,
    path: '/api/breaks/:id/deal',
    summary: 'Deal the teams of a full random break. A repeat changes nothing',
  },
  openBreak: {
    ...action,
    path: '/api/breaks/:id/open',
    summary: 'End the sale of spots and open the product',
  },
  callOffBreak: {
    ...action,
    path: '/api/breaks/:id/call-off',
    summary: 'Call off a break that is still selling, and refund everyone',
  },
  carryBreak: {
    ...action,
    path: '/api/breaks/:id/carry',
    summary: "Move an unopened break and its orders to another of the host's shows",
    body: z.object({ showId: idSchema }),
  },
  queueSpotLots: {
    ...action,
    path: '/api/breaks/:id/lots',
    summary: 'Queue a lot for each of the spots that is available',
    body: lotInputSchema.pick({ startCents: true, durationSec: true, suddenDeath: true }).extend({
      spotIds: z.array(idSchema).min(1).max(MAX_SPOTS_PER_BREAK),
      runNext: z
        .boolean()
        .default(false)
        .describe('Puts the lots at the front of the queue instead of its end.'),
    }),
  },
  withdrawSpotLot: {
    ...action,
    method: 'DELETE',
    path: '/api/spots/:id/lot',
    summary: "Remove a spot's queued lot, unless it has pre-bids",
  },
  setSpotPrice: {
    ...action,
    method: 'PUT',
    path: '/api/spots/:id/price',
    summary: 'Set the fixed price of an available spot',
    body: z.object({ priceCents: priceCentsSchema.nullable() }),
  },
  getSpotQuote: {
    ...action,
    method: 'GET',
    path: '/api/spots/:id/quote',
    summary: "Add shipping and tax to a spot's price",
    response: priceBreakdownSchema,
  },
  purchaseSpot: {
    ...action,
    path: '/api/spots/:id/purchase',
    summary: 'Buy a spot at its fixed price',
    body: purchaseInputSchema.extend({ randomValue: drawEntrySchema.shape.randomValue }),
    response: orderSchema,
  },
  saveHit: {
    ...action,
    method: 'PUT',
    path: '/api/hits/:id',
    summary: 'Log a hit under an id made by the client, or change its details',
    body: hitInputSchema,
    response: hitSchema,
  },
  removeHit: {
    ...action,
    method: 'DELETE',
    path: '/api/hits/:id',
    summary: `Remove a hit logged by mistake, within ${HIT_REMOVAL_WINDOW_MINUTES} minutes`,
  },
  getOrderBreak: {
    ...action,
    method: 'GET',
    path: '/api/orders/:id/break',
    summary: "Get the break and the hits of a spot's order",
    response: orderBreakSchema,
  },
  addHitToCollection: {
    ...action,
    path: '/api/hits/:id/collection',
    summary: "Add a hit to its owner's collection. A repeat adds nothing",
  },
});
