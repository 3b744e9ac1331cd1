import * as z from 'zod';
import { handleSchema } from './accounts';
import { createPageSchema, emptySchema, idParamsSchema, idSchema, pageQuerySchema } from './common';
import { defineEndpoints } from './endpoint';

const showRoleSchema = z.enum(['host', 'moderator', 'viewer', 'muted', 'removed']);
export type ShowRole = z.infer<typeof showRoleSchema>;

const roleAssignmentSchema = z.object({ handle: handleSchema, role: showRoleSchema.exclude(['host']) });
export type AssignableRole = z.infer<typeof roleAssignmentSchema>['role'];

const showMemberSchema = z.object({
  id: idSchema,
  handle: z.string(),
  role: showRoleSchema.exclude(['host', 'viewer']),
});
export type ShowMember = z.infer<typeof showMemberSchema>;

/** Published on `user:{userId}`. */
export interface ShowRoleEvent {
  type: 'show_role_changed';
  showId: string;
  userId: string;
  role: AssignableRole;
}

/** The host moderates everyone else. A show moderator moderates neither the host nor another moderator. */
export function canModerate(actorRole: ShowRole, subjectRole: ShowRole): boolean {
  if (subjectRole === 'host') return false;
  return actorRole === 'host' || (actorRole === 'moderator' && subjectRole !== 'moderator');
}

export const showRoleEndpoints = defineEndpoints({
  getRole: {
    method: 'GET',
    path: '/api/shows/:id/roles/:userId',
    summary: "Get one's own role in a show, or, as its host or moderator, anyone's",
    access: 'user',
    params: idParamsSchema.extend({ userId: idSchema }),
    response: z.object({ role: showRoleSchema }),
  },
  listMembers: {
    method: 'GET',
    path: '/api/shows/:id/roles',
    summary: "As a show's host or moderator, list its moderators and its muted and removed viewers",
    access: 'user',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(showMemberSchema),
  },
  assignRole: {
    method: 'PUT',
    path: '/api/shows/:id/roles',
    summary: 'Name a show moderator, or mute or remove a viewer. The role `viewer` undoes each',
    access: 'user',
    params: idParamsSchema,
    body: roleAssignmentSchema,
    response: emptySchema,
  },
});
