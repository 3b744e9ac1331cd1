import * as z from 'zod';
import {
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import { drawEntrySchema, drawRecordSchema } from './draws';
import { defineEndpoints } from './endpoint';

const eligibilitySchema = z
  .enum(['everyone', 'followers', 'buyers'], 'Choose who can enter.')
  .describe('`followers`: of the host. `buyers`: with a paid order in this show.');

const giveawayInputSchema = z.object({
  prize: createTextSchema(80, 'Say what the prize is.'),
  eligibility: eligibilitySchema.default('everyone'),
});
export type GiveawayInput = z.output<typeof giveawayInputSchema>;

const giveawaySchema = z.object({
  id: idSchema,
  showId: idSchema,
  hostId: idSchema,
  position: z.int().describe("1-based, among the show's giveaways."),
  version: z.int(),
  prize: z.string(),
  eligibility: eligibilitySchema,
  status: z.enum(['open', 'drawn', 'closed']).describe('`closed`: it ended with no entries.'),
  entryCount: z.int(),
  seedHash: z.string(),
  winnerId: idSchema.nullable(),
  winnerHandle: z.string().nullable(),
  winningEntryId: idSchema.nullable(),
  endedAt: timestampSchema.nullable(),
});
export type Giveaway = z.infer<typeof giveawaySchema>;

const viewerGiveawaySchema = giveawaySchema.extend({ hasEntered: z.boolean() });
export type ViewerGiveaway = z.infer<typeof viewerGiveawaySchema>;

/** Published on `show:{id}`. `giveaway_updated` follows any change, at most once a second. */
export type GiveawayEvent =
  | { type: 'giveaway_open'; giveaway: Giveaway }
  | { type: 'giveaway_drawn'; giveaway: Giveaway }
  | { type: 'giveaway_updated'; giveaway: Giveaway };

export const giveawayEndpoints = defineEndpoints({
  listGiveaways: {
    method: 'GET',
    path: '/api/shows/:id/giveaways',
    summary: "List a show's giveaways, newest first",
    access: 'public',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(viewerGiveawaySchema),
  },
  openGiveaway: {
    method: 'POST',
    path: '/api/shows/:id/giveaways',
    summary: 'Start a giveaway',
    access: 'user',
    params: idParamsSchema,
    body: giveawayInputSchema,
    response: giveawaySchema,
  },
  getGiveaway: {
    method: 'GET',
    path: '/api/giveaways/:id',
    summary: 'Get a giveaway',
    access: 'public',
    params: idParamsSchema,
    response: viewerGiveawaySchema,
  },
  enterGiveaway: {
    method: 'POST',
    path: '/api/giveaways/:id/entries',
    summary: "Enter a giveaway. A repeat returns the user's first entry",
    access: 'user',
    params: idParamsSchema,
    body: drawEntrySchema,
    response: drawEntrySchema,
  },
  drawGiveaway: {
    method: 'POST',
    path: '/api/giveaways/:id/draw',
    summary: 'Close the entries and draw the winner. A repeat returns the same result',
    access: 'user',
    params: idParamsSchema,
    response: giveawaySchema,
  },
  getDrawRecord: {
    method: 'GET',
    path: '/api/giveaways/:id/draw',
    summary: 'Get the seed and the frozen entries of a drawn giveaway',
    access: 'public',
    params: idParamsSchema,
    response: drawRecordSchema,
  },
});
