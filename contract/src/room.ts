import * as z from 'zod';
import { breakEndpoints } from './breaks';
import { chatEndpoints } from './chat';
import { checkoutSetupEndpoints } from './checkout-setup';
import { idParamsSchema } from './common';
import { defineEndpoints, type Endpoint } from './endpoint';
import { giveawayEndpoints } from './giveaways';
import { showBuyingEndpoints } from './show-buying';
import { showRoleEndpoints } from './show-roles';
import { showEndpoints } from './shows';
import { socialEndpoints } from './social';

/** A read that a live room needs. Its path may name the show as `:id`, and the viewer as `:userId`. */
export interface RoomPart {
  name: string;
  endpoint: Endpoint;
  query?: object;
}

export const ROOM_PARTS: RoomPart[] = [
  { name: 'show', endpoint: showEndpoints.getShow, query: { lots: 'current' } },
  { name: 'chat', endpoint: chatEndpoints.listMessages, query: { limit: 50 } },
  { name: 'breaks', endpoint: breakEndpoints.listBreaks },
  { name: 'giveaways', endpoint: giveawayEndpoints.listGiveaways, query: { limit: 1 } },
  { name: 'role', endpoint: showRoleEndpoints.getRole },
  { name: 'buyerState', endpoint: showBuyingEndpoints.getBuyerState },
  { name: 'checkoutSetup', endpoint: checkoutSetupEndpoints.getCheckoutSetup },
  { name: 'relations', endpoint: socialEndpoints.getRelations },
];

const PART_NAMES = ROOM_PARTS.map((part) => part.name);

export const roomEndpoints = defineEndpoints({
  getRoom: {
    method: 'GET',
    path: '/api/shows/:id/room',
    summary:
      'Make several of the reads that a live room needs. Without a token, those that need one are left out.',
    access: 'public',
    params: idParamsSchema,
    query: z.object({
      parts: z
        .string()
        .max(200)
        .default(PART_NAMES.join())
        .describe('The names of the reads, separated by commas.')
        .transform((names) => names.split(','))
        .pipe(z.array(z.enum(PART_NAMES))),
    }),
    response: z.object(
      Object.fromEntries(ROOM_PARTS.map(({ name, endpoint }) => [name, endpoint.response.optional()])),
    ),
  },
});
