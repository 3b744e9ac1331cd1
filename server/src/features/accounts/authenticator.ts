import { LRUCache } from 'lru-cache';
import { NOW, type Queryable } from '../../platform/database/database';
import type { Storage } from '../../platform/platform';
import type { Authenticate, Session } from '../../platform/session';
import { subscribeToEndedSessions } from './sessions';
import { verifyToken } from './tokens';

const MAX_CACHED_SESSIONS = 50_000;
/** Bounds how long another process accepts an ended session when the bus loses the event. */
const SESSION_CACHE_TTL_MS = 5000;

function findSession(db: Queryable, sessionId: string): Promise<Session | undefined> {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id', 'userId', 'handle', 'role'])
    .where('sessions.id', '=', sessionId)
    .where('expiresAt', '>', NOW)
    .executeTakeFirst();
}

/** Caches signatures and sessions, so that a bid costs neither a signature check nor an extra query. */
export function createAuthenticator(
  { db, bus }: Pick<Storage, 'db' | 'bus'>,
  jwtSecret: string,
): Authenticate {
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

  async function loadSession(sessionId: string): Promise<Session | null> {
    const invalidationCountBefore = invalidationCount;
    const session = await findSession(db, sessionId);
    // A row read before a concurrent invalidation must not be cached after it.
    if (session && invalidationCount === invalidationCountBefore) sessionsById.set(sessionId, session);
    return session ?? null;
  }

  return async (token) => {
    const sessionId = sessionIdsByToken.get(token) ?? (await verifyToken(jwtSecret, token));
    if (!sessionId) return null;
    sessionIdsByToken.set(token, sessionId);
    return sessionsById.get(sessionId) ?? loadSession(sessionId);
  };
}
