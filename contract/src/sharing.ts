import * as z from 'zod';
import { publicUserSchema } from './accounts';
import { collectionItemSchema, collectionTotalsSchema, describedItemSchema } from './collection';
import { createPageSchema, emptySchema, idParamsSchema, pageQuerySchema } from './common';
import { defineEndpoints } from './endpoint';

/** An allowlist: the cost, the gain and the notes are for the owner alone. */
export const sharedItemSchema = describedItemSchema.extend(
  collectionItemSchema.pick({ quantity: true, reservedQuantity: true }).shape,
);
export type SharedItem = z.infer<typeof sharedItemSchema>;

export const itemSearchQuerySchema = pageQuerySchema.extend({
  q: z.string().trim().max(200, 'Search for at most 200 characters.').default(''),
});
export type ItemSearchQuery = z.output<typeof itemSearchQuerySchema>;

const collectionShareSchema = z.object({
  slug: z.string(),
  url: z.string(),
  active: z.boolean(),
  isOnProfile: z.boolean(),
});
export type CollectionShare = z.infer<typeof collectionShareSchema>;

const sharedCollectionSchema = collectionTotalsSchema.extend({ title: z.string(), owner: publicUserSchema });
export type SharedCollection = z.infer<typeof sharedCollectionSchema>;

/** The error code of every link that does not open, whatever the cause. */
export const SHARE_NOT_AVAILABLE = 'not_available';

export const slugSchema = z.string().max(100);
const slugParamsSchema = z.object({ slug: slugSchema });

export const sharingEndpoints = defineEndpoints({
  getShare: {
    method: 'GET',
    path: '/api/collection/share',
    summary: "Get the state of the collection's public link",
    access: 'user',
    response: z.object({ share: collectionShareSchema.nullable() }),
  },
  startSharing: {
    method: 'PUT',
    path: '/api/collection/share',
    summary: 'Create the public link, or change whether the profile shows it. Needs VIP',
    access: 'user',
    body: z.object({ isOnProfile: z.boolean().optional() }),
    response: collectionShareSchema,
  },
  stopSharing: {
    method: 'DELETE',
    path: '/api/collection/share',
    summary: 'Revoke the public link permanently',
    access: 'user',
    response: emptySchema,
  },
  getProfileShare: {
    method: 'GET',
    path: '/api/users/:id/shared-collection',
    summary: "Get the slug of a user's shared collection, if they show it on their profile",
    access: 'public',
    params: idParamsSchema,
    response: z.object({ slug: z.string().nullable() }),
  },
  getSharedCollection: {
    method: 'GET',
    path: '/api/shared/:slug',
    summary: "Get a shared collection's owner and totals",
    access: 'public',
    params: slugParamsSchema,
    response: sharedCollectionSchema,
  },
  listSharedItems: {
    method: 'GET',
    path: '/api/shared/:slug/items',
    summary: "List or search a shared collection's items, newest first",
    access: 'public',
    params: slugParamsSchema,
    query: itemSearchQuerySchema,
    response: createPageSchema(sharedItemSchema),
  },
});
