import * as z from 'zod';
import { publicUserSchema } from './accounts';
import { auctionStateSchema } from './auctions';
import { categorySchema } from './categories';
import { chatTextSchema } from './chat';
import {
  createPageSchema,
  createTextSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import { defineEndpoints } from './endpoint';
import { gradeSchema } from './grades';
import { priceCentsSchema, shippingCentsSchema } from './money';
import { photoUrlSchema } from './photos';
import { cardIdSchema } from './price-guide';

export const MAX_LOTS_PER_SHOW = 1000;
export const TOO_MANY_LOTS_MESSAGE = 'A show holds at most 1,000 lots.';
export const MAX_LOT_TITLE_LENGTH = 80;
const DURATION_MESSAGE = 'Choose 10 to 120 seconds.';

export const lotInputSchema = z.object({
  title: createTextSchema(MAX_LOT_TITLE_LENGTH, 'Say what the lot is.'),
  startCents: priceCentsSchema,
  durationSec: z.int(DURATION_MESSAGE).min(10, DURATION_MESSAGE).max(120, DURATION_MESSAGE),
  photoUrl: photoUrlSchema.nullable().default(null),
  suddenDeath: z.boolean().default(false).describe('Late bids do not extend the lot.'),
  cardId: cardIdSchema.nullable().default(null),
  grade: gradeSchema,
});
export type LotInput = z.output<typeof lotInputSchema>;

const newLotSchema = lotInputSchema.extend({
  sourceLotId: idSchema.optional().describe('The unsold lot that this one carries. A lot is carried once.'),
});
export type NewLot = z.output<typeof newLotSchema>;

const newLotsSchema = z.array(newLotSchema).max(MAX_LOTS_PER_SHOW, TOO_MANY_LOTS_MESSAGE);
const requestIdSchema = idSchema.optional().describe('Made by the client. A repeat adds nothing.');
const addLotsInputSchema = z.object({ requestId: requestIdSchema, lots: newLotsSchema });
export type AddLotsInput = z.output<typeof addLotsInputSchema>;

export const showInputSchema = z.object({
  title: createTextSchema(80, 'Give your show a title.'),
  category: categorySchema,
  scheduledAt: timestampSchema.nullish().describe('Omit it for a show that starts now.'),
  thumbnailUrl: photoUrlSchema.nullable().default(null),
  firstItemShippingCents: shippingCentsSchema.default(0),
  furtherItemShippingCents: shippingCentsSchema.default(0),
  lots: newLotsSchema.default([]),
});
export type ShowInput = z.output<typeof showInputSchema>;

const showChangesSchema = showInputSchema
  .pick({ title: true, category: true })
  .extend({
    scheduledAt: timestampSchema,
    firstItemShippingCents: shippingCentsSchema,
    furtherItemShippingCents: shippingCentsSchema,
  })
  .partial();
export type ShowChanges = z.output<typeof showChangesSchema>;

export const lotSchema = auctionStateSchema.extend({
  id: idSchema,
  showId: idSchema,
  title: z.string(),
  photoUrl: z.string().nullable(),
  durationSec: z.int(),
  suddenDeath: z.boolean(),
  cardId: z.string().nullable(),
  grade: z.string().nullable(),
  isSpot: z.boolean().describe('A spot of a break. It cannot be edited, removed, run again or carried.'),
  order: z.int().describe('The 1-based position in the show.'),
  winnerId: idSchema.nullable(),
});
export type Lot = z.infer<typeof lotSchema>;

/** What `show_updated` carries. */
const showStateSchema = z.object({
  id: idSchema,
  version: z.int(),
  hostId: idSchema,
  title: z.string(),
  category: categorySchema,
  status: z.enum(['scheduled', 'live', 'ended']),
  scheduledAt: timestampSchema,
  thumbnailUrl: z.string().nullable(),
  firstItemShippingCents: z.int(),
  furtherItemShippingCents: z.int(),
  pinnedMessage: z.string().nullable(),
  lotCount: z.int(),
  isEnding: z.boolean().describe('The host has ended the show, and its last lot is running out.'),
  isStreaming: z.boolean().describe("The host's video is reaching the provider."),
  whepUrl: z.string(),
  playbackUrl: z.string().describe('HLS, for viewers whose WebRTC cannot connect.'),
});
export type ShowState = z.infer<typeof showStateSchema>;

const showSummarySchema = showStateSchema.extend({ host: publicUserSchema, viewerCount: z.int() });
export type ShowSummary = z.infer<typeof showSummarySchema>;

const showSchema = showSummarySchema.extend({
  lots: z.array(lotSchema),
  ingestUrl: z.string().optional().describe('The secret WHIP address. Only the host receives it.'),
});
export type Show = z.infer<typeof showSchema>;

export type ShowEvent =
  | { type: 'show_updated'; show: ShowState }
  | { type: 'lot_open'; lotId: string; endsAt: string | null; lot: Lot }
  /**
   * `versions` holds the committed version of the show and of its current lots, by id. `otherLotVersionSum` adds up
   * the versions of all its other lots.
   */
  | { type: 'heartbeat'; viewerCount: number; versions: Record<string, number>; otherLotVersionSum: number };

const showListQuerySchema = pageQuerySchema.extend({
  status: showStateSchema.shape.status.default('live'),
  category: categorySchema.optional(),
  hostId: idSchema.optional().describe('Without it, `ended` covers the 1,000 shows that ended last.'),
  hosts: z.enum(['all', 'followed']).optional().describe('`followed` is empty without a session.'),
});
export type ShowListQuery = z.output<typeof showListQuerySchema>;

const hostAction = { method: 'POST', access: 'user', params: idParamsSchema } as const;

export const showEndpoints = defineEndpoints({
  listShows: {
    method: 'GET',
    path: '/api/shows',
    summary: 'List shows, followed hosts first: live by audience, scheduled by start, ended by recency',
    access: 'public',
    query: showListQuerySchema,
    response: createPageSchema(showSummarySchema),
  },
  getShow: {
    method: 'GET',
    path: '/api/shows/:id',
    summary: 'Get a show',
    access: 'public',
    params: idParamsSchema,
    query: z.object({
      lots: z
        .enum(['all', 'current'])
        .default('all')
        .describe('`current`: the latest opened lot, and lots being settled.'),
    }),
    response: showSchema,
  },
  createShow: {
    method: 'POST',
    path: '/api/shows',
    summary: 'Create a show',
    access: 'user',
    body: showInputSchema,
    response: showSchema,
  },
  editShow: {
    ...hostAction,
    method: 'PATCH',
    path: '/api/shows/:id',
    summary: 'Edit a scheduled show. Its shipping prices are fixed by the first bid or sale',
    body: showChangesSchema,
    response: showSchema,
  },
  startShow: { ...hostAction, path: '/api/shows/:id/start', summary: 'Go live', response: showSchema },
  endShow: {
    ...hostAction,
    path: '/api/shows/:id/end',
    summary: 'End or cancel a show',
    response: showSchema,
  },
  openNextLot: {
    ...hostAction,
    path: '/api/shows/:id/next-lot',
    summary: 'Open the first queued lot',
    response: lotSchema,
  },
  pinMessage: {
    ...hostAction,
    path: '/api/shows/:id/pin',
    summary: 'Pin a message, or unpin with null',
    body: z.object({ text: chatTextSchema.nullable() }),
    response: emptySchema,
  },
  addLots: {
    ...hostAction,
    path: '/api/shows/:id/lots',
    summary: 'Add lots to the end of the queue',
    body: addLotsInputSchema,
    response: showSchema,
  },
  addQuickLot: {
    ...hostAction,
    path: '/api/shows/:id/quick-lot',
    summary: 'Add a lot and open it now, or next if one is running',
    body: lotInputSchema.extend({ requestId: requestIdSchema }),
    response: lotSchema,
  },
  runLotAgain: {
    ...hostAction,
    path: '/api/lots/:id/run-again',
    summary: 'Open a copy of a lot now, or next if one is running. A repeat returns the same copy',
    response: lotSchema,
  },
  clearQueue: {
    ...hostAction,
    method: 'DELETE',
    path: '/api/shows/:id/lots',
    summary: 'Remove the queued lots, except spots and lots with pre-bids',
    response: emptySchema,
  },
  moveLot: {
    ...hostAction,
    path: '/api/lots/:id/move',
    summary: 'Move a queued lot to a 0-based index among the queued lots',
    body: z.object({ queueIndex: z.int().min(0).max(MAX_LOTS_PER_SHOW) }),
    response: emptySchema,
  },
  updateLot: {
    ...hostAction,
    method: 'PUT',
    path: '/api/lots/:id',
    summary: 'Edit a queued lot',
    body: lotInputSchema,
    response: emptySchema,
  },
  removeLot: {
    ...hostAction,
    method: 'DELETE',
    path: '/api/lots/:id',
    summary: 'Remove a queued lot',
    response: emptySchema,
  },
});
