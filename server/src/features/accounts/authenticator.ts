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

/** Caches sessions, so that a bid costs neither a signature check nor an extra query. */
export function createAuthenticator(
  { db, bus }: Pick<Storage, 'db' | 'bus'>,
  jwtSecret: string,
): Authenticate {
  const verifyToken = createTokenVerifier(jwtSecret);
  const sessionsByToken = new LRUCache<string, Session>({
    max: MAX_CACHED_SESSIONS,
    ttl: SESSION_CACHE_TTL_MS,
    noDeleteOnStaleGet: true,
  });
  let evictionCount = 0;

  function evictSessions(isAffected: (session: Session) => boolean): void {
    evictionCount++;
    for (const [token, session] of [...sessionsByToken]) {
      if (isAffected(session)) sessionsByToken.delete(token);
    }
  }

  subscribeToEndedSessions(bus, (sessionId) => evictSessions(({ id }) => id === sessionId));
  bus.subscribe((channel, event) => {
    if (event.type === 'account_updated') evictSessions(({ userId }) => channel === `user:${userId}`);
  });

  // Batched, so that a crowd joining at once takes one connection rather than the whole pool.
  const findSession = createBatcher(
    { maxQueueLength: MAX_QUEUED_LOOKUPS, pauseMs: 15 },
    async (_key, sessionIds: string[]) => {
      const sessions = await findSessions(db, sessionIds);
      return sessionIds.map((id) => sessions.get(id) ?? null);
    },
  );

  async function loadSession(token: string): Promise<Session | null> {
    // An expired entry still proves that the token's signature is valid.
    const sessionId = sessionsByToken.peek(token, { allowStale: true })?.id ?? verifyToken(token);
    if (!sessionId) return null;
    const evictionCountBefore = evictionCount;
    const session = await findSession('sessions', sessionId);
    // A row read before a concurrent eviction must not be cached after it.
    if (session && evictionCount === evictionCountBefore) sessionsByToken.set(token, session);
    return session;
  }

  return async (token) => sessionsByToken.get(token) ?? loadSession(token);
}
