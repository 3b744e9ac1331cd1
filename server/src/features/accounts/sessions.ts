import type { Credentials } from '@lca/contract/accounts';
import { sql } from 'kysely';
import type { Bus } from '../../platform/bus/bus';
import { addSecondsToNow, NOW, type Queryable, type Transaction } from '../../platform/database/database';
import { createForbiddenError } from '../../platform/http/errors';
import type { SocketHub } from '../../platform/sockets/hub';
import { signToken } from './tokens';
import { getUser } from './users';

const SESSION_LIFETIME_SEC = 90 * 24 * 3600;
const SESSION_CHANNEL = 'sessions';

interface SessionEndedEvent {
  type: 'session_ended';
  sessionId: string;
}

export async function startSession(tx: Transaction, jwtSecret: string, userId: string): Promise<Credentials> {
  // The share lock orders this sign-in with a concurrent suspension or deletion, which ends all sessions.
  const { suspendedAt, deletedAt } = await tx
    .selectFrom('users')
    .select(['suspendedAt', 'deletedAt'])
    .where('id', '=', userId)
    .forShare()
    .executeTakeFirstOrThrow();
  if (deletedAt) throw createForbiddenError('This account was deleted.', 'deleted');
  if (suspendedAt) throw createForbiddenError('This account is suspended.', 'suspended');

  const session = await tx
    .insertInto('sessions')
    .values({ userId, expiresAt: addSecondsToNow(SESSION_LIFETIME_SEC) })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { token: signToken(jwtSecret, session), user: await getUser(tx, userId) };
}

/** Ends one session or all of a user's. Their tokens and sockets stop working in every process. */
export async function endSessions(
  tx: Transaction,
  filter: { id: string } | { userId: string },
): Promise<void> {
  const sessions = await tx
    .deleteFrom('sessions')
    .where((eb) => eb.and(filter))
    .returning('id')
    .execute();
  for (const { id } of sessions) {
    const event: SessionEndedEvent = { type: 'session_ended', sessionId: id };
    tx.publish(SESSION_CHANNEL, event);
  }
}

export function subscribeToEndedSessions(bus: Bus, listener: (sessionId: string) => void): void {
  bus.subscribe((channel, event) => {
    if (channel === SESSION_CHANNEL) listener((event as SessionEndedEvent).sessionId);
  });
}

/** Covers expired sessions, and `session_ended` events that the bus lost. */
export async function closeSocketsOfEndedSessions(db: Queryable, sockets: SocketHub): Promise<void> {
  const endedIds = new Set(sockets.listSessionIds());
  if (endedIds.size === 0) return;
  const activeSessions = await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sql<string>`any(${[...endedIds]})`)
    .where('expiresAt', '>', NOW)
    .execute();
  for (const { id } of activeSessions) endedIds.delete(id);
  sockets.closeSessions(endedIds);
}

export async function deleteExpiredSessions(db: Queryable): Promise<void> {
  await db.deleteFrom('sessions').where('expiresAt', '<', NOW).execute();
}
