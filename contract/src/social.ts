import * as z from 'zod';
import { publicUserSchema, userSchema } from './accounts';
import { createPageSchema, emptySchema, idParamsSchema, idSchema, pageQuerySchema } from './common';
import { defineEndpoints } from './endpoint';
import { photoUrlSchema } from './photos';

const profileSchema = publicUserSchema.extend({ followerCount: z.int(), followingCount: z.int() });
export type Profile = z.infer<typeof profileSchema>;

const relationsSchema = z.object({ followingIds: z.array(idSchema), blockedIds: z.array(idSchema) });
export type Relations = z.infer<typeof relationsSchema>;

const followSideSchema = z.enum(['followers', 'following']);
export type FollowSide = z.infer<typeof followSideSchema>;

/** Published on `user:{id}` when that user's `Relations` change. */
export interface SocialEvent {
  type: 'relations_changed';
}

const handleParamsSchema = z.object({ handle: z.string().max(100) });
const relationAction = { access: 'user', params: idParamsSchema, response: emptySchema } as const;

export const socialEndpoints = defineEndpoints({
  getProfile: {
    method: 'GET',
    path: '/api/profiles/:handle',
    summary: "Get a user's public profile",
    access: 'public',
    params: handleParamsSchema,
    response: profileSchema,
  },
  listFollows: {
    method: 'GET',
    path: '/api/profiles/:handle/follows',
    summary: "List a user's followers or the users they follow, newest first",
    access: 'public',
    params: handleParamsSchema,
    query: pageQuerySchema.extend({ side: followSideSchema.default('followers') }),
    response: createPageSchema(publicUserSchema),
  },
  setAvatar: {
    method: 'PUT',
    path: '/api/me/avatar',
    summary: 'Set the avatar, or remove it with null',
    access: 'user',
    body: z.object({ avatarUrl: photoUrlSchema.nullable() }),
    response: userSchema,
  },
  getRelations: {
    method: 'GET',
    path: '/api/me/relations',
    summary: 'Get the ids of followed and blocked users',
    access: 'user',
    response: relationsSchema,
  },
  listBlockedUsers: {
    method: 'GET',
    path: '/api/me/blocks',
    summary: 'List blocked users, newest first',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(publicUserSchema),
  },
  followUser: { ...relationAction, method: 'PUT', path: '/api/users/:id/follow', summary: 'Follow a user' },
  unfollowUser: {
    ...relationAction,
    method: 'DELETE',
    path: '/api/users/:id/follow',
    summary: 'Unfollow a user',
  },
  blockUser: {
    ...relationAction,
    method: 'PUT',
    path: '/api/users/:id/block',
    summary: 'Block a user, and end follows in both directions',
  },
  unblockUser: {
    ...relationAction,
    method: 'DELETE',
    path: '/api/users/:id/block',
    summary: 'Unblock a user',
  },
});
