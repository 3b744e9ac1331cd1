import { ROOM_PARTS, roomEndpoints } from '@lca/contract/room';
import type { Platform } from '../platform/platform';

/** One request in place of eight, since a crowd that enters a room is limited by the number of its requests. */
export function registerRoom({ router }: Pick<Platform, 'router'>): void {
  router.handle(
    roomEndpoints.getRoom,
    async ({ params: { id }, query: { parts }, session, request, reply }) => {
      const readableParts = ROOM_PARTS.filter(
        ({ name, endpoint }) => parts.includes(name) && (session !== null || endpoint.access === 'public'),
      );
      const params = { id, userId: session?.userId };
      const jsonMembers = await Promise.all(
        readableParts.map(
          async ({ name, endpoint, query }) =>
            `"${name}":${await router.readJson(endpoint, { params, query, session, request, reply })}`,
        ),
      );
      return reply.type('application/json').send(`{${jsonMembers.join()}}`);
    },
  );
}
