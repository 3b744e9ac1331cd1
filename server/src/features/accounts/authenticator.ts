import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { createBatcher } from '../../platform/batcher';
import { NOW, type Queryable } from '../../platform/database/database';
import type { Storage } from '../../platform/platform';
import type { Authenticate, Session } from '../../platform/session';
import { subscribeToEndedSessions } from './sessions';
import { createTokenVerifier } from './tokens';

const MAX_CACHED_SESSIONS = 10_000;
const MAX_QUEUED_LOOKUPS = 20_000;
/** Bounds how long another process accepts an ended session when the bus loses the event. */
const SESSION_CACHE_TTL_MS = 5000;

async function findSessions(db: Queryable, sessionIds: string[]): Promise<Map<string, Session>> {
  const sessions = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id', 'userId', 'handle', 'role'])
    .where('sessions.id', '=', sql<string>`any(${sessionIds})`)
    .where('expiresAt', '>', NOW)
    .execute();
  return new Map(sessions.map((session) => [session.id, session]));
}

/** Caches signatures and sessions, so that a bid costs neither a signature check nor an extra query. */
export function createAuthenticator(
  { db, bus }: Pick<Storage, 'db' | 'bus'>,
  jwtSecret: string,
): Authenticate {
  const verifyToken = createTokenVerifier(jwtSecret);
  const sessionIdsByToken = new LRUCache<string, string>({ max: MAX_CACHED_SESSIONS });
  const sessionsById = new LRUCache<string, Session>({ max: MAX_CACHED_SESSIONS, ttl: SESSION_CACHE_TTL_MS });
  let invalidationCount = 0;

  subscribeToEndedSessions(bus, (sessionId) => {
    invalidationCount++;
    sessionsById.delete(sessionId);
  });
  bus.subscribe((channel, event) => {
    if (event.type !== 'account_updated') return;
    invalidationCount++;
    for (const session of [...sessionsById.values()]) {
      if (channel === `user:${session.userId}`) sessionsById.delete(session.id);
    }
  });

  // Batched, so that a crowd joining at once takes one connection rather than the whole pool.
  const loadSession = createBatcher(MAX_QUEUED_LOOKUPS, async (_key, sessionIds: string[]) => {
    const invalidationCountBefore = invalidationCount;
    const sessions = await findSessions(db, sessionIds);
    // A row read before a concurrent invalidation must not be cached after it.
    if (invalidationCount === invalidationCountBefore)
      sessions.forEach((session, id) => sessionsById.set(id, session));
    return sessionIds.map((id) => sessions.get(id) ?? null);
  });

  return async (token) => {
    const sessionId = sessionIdsByToken.get(token) ?? (await verifyToken(token));
    if (!sessionId) return null;
    sessionIdsByToken.set(token, sessionId);
    return sessionsById.get(sessionId) ?? loadSession('sessions', sessionId);
  };
}
