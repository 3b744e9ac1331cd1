import type { ChatEvent, ChatMessage } from '@lca/contract/chat';
import type { Page, PageQuery } from '@lca/contract/common';
import type { Queryable, Transaction } from '../../platform/database/database';
import { fetchNewestFirstPage } from '../../platform/database/pagination';
import { createConflictError } from '../../platform/http/errors';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit';
import type { Session } from '../../platform/session';
import { assertCanChat, assertNoBlockedWord } from '../moderation';
import { getShowRow } from '../shows';

const MESSAGES_PER_USER: RateLimit = {
  name: 'chat-messages-per-user',
  maxCount: 1,
  windowSec: 2,
  message: 'Slow down: one message every 2 seconds.',
};

export async function sendMessage(
  tx: Transaction,
  showId: string,
  { userId, handle }: Session,
  text: string,
): Promise<ChatMessage> {
  const show = await getShowRow(tx, showId);
  if (show.status === 'ended') throw createConflictError('show_ended', 'This show has ended.');
  await assertCanChat(tx, show, userId);
  assertNoBlockedWord('text', text);
  await consumeRateLimit(tx, MESSAGES_PER_USER, userId);

  const { id, createdAt } = await tx
    .insertInto('chatMessages')
    .values({ showId, userId, text })
    .returning(['id', 'createdAt'])
    .executeTakeFirstOrThrow();
  const message = { id, userId, handle, text, createdAt: createdAt.toISOString() };
  const event: ChatEvent = { type: 'chat', ...message };
  tx.publish(`show:${showId}`, event);
  return message;
}

export async function listMessages(
  db: Queryable,
  showId: string,
  pageQuery: PageQuery,
): Promise<Page<ChatMessage>> {
  const query = db
    .selectFrom('chatMessages')
    .innerJoin('users', 'users.id', 'chatMessages.userId')
    .select(['chatMessages.id', 'userId', 'handle', 'text', 'chatMessages.createdAt'])
    .where('showId', '=', showId)
    .where('hidden', '=', false);
  const page = await fetchNewestFirstPage(query, 'chatMessages', pageQuery);
  return { ...page, items: page.items.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })) };
}

/** For account deletion. */
export async function removeMessages(tx: Transaction, userId: string): Promise<void> {
  await tx.deleteFrom('chatMessages').where('userId', '=', userId).execute();
}
