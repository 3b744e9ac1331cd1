import * as z from 'zod';
import { emptySchema } from './common';
import { defineEndpoints } from './endpoint';

const deletionBlockerSchema = z.object({
  code: z.enum([
    'open_bid',
    'auction_with_bids',
    'live_show',
    'pending_payment',
    'undelivered_purchase',
    'undelivered_sale',
    'accepted_trade',
  ]),
  message: z.string(),
});
export type DeletionBlocker = z.infer<typeof deletionBlockerSchema>;

export const accountDeletionEndpoints = defineEndpoints({
  listBlockers: {
    method: 'GET',
    path: '/api/me/deletion-blockers',
    summary: 'List what must finish before the account can be deleted',
    access: 'user',
    response: z.object({ blockers: z.array(deletionBlockerSchema) }),
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/api/me',
    summary: 'Delete the account and its personal data',
    access: 'user',
    response: emptySchema,
  },
});
