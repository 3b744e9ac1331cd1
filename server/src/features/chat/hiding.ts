import { MAX_VISIBLE_MESSAGES, type ChatEvent } from '@lca/contract/chat';
import { sql } from 'kysely';
import type { Transaction } from '../../platform/database/database';
import { createNotFoundError } from '../../platform/http/errors';
import type { Platform } from '../../platform/platform';
import { assertCanModerate } from '../moderation';

const RESEND_INTERVAL_MS = 3000;

export async function hideMessage(tx: Transaction, messageId: string): Promise<void> {
  const { showId } = await tx
    .updateTable('chatMessages')
    .set({ hidden: true })
    .where('id', '=', messageId)
    .returning('showId')
    .executeTakeFirstOrThrow(() => createNotFoundError('message'));
  const event: ChatEvent = { type: 'chat_hidden', messageId };
  tx.publish(`show:${showId}`, event);
}

export async function hideMessageAsShowModerator(
  tx: Transaction,
  messageId: string,
  actorId: string,
): Promise<void> {
  const author = await tx
    .selectFrom('chatMessages')
    .select(['showId', 'userId'])
    .where('id', '=', messageId)
    .executeTakeFirstOrThrow(() => createNotFoundError('message'));
  await assertCanModerate(tx, actorId, author);
  await hideMessage(tx, messageId);
}

/** Tells this process's viewers, once, of each hidden message in the database. That replaces an event that the bus lost. */
export function registerHiddenMessageSweep({
  db,
  sockets,
  scheduler,
}: Pick<Platform, 'db' | 'sockets' | 'scheduler'>): void {
  let sentIds = new Set<string>();

  scheduler.addSweep('send-hidden-messages', RESEND_INTERVAL_MS, async () => {
    const showIds = sockets.listChannelIds('show');
    if (showIds.length === 0) return;
    const { rows } = await sql<{ id: string; showId: string }>`
      select id, watched.show_id from unnest(${showIds}::uuid[]) as watched (show_id), lateral (
        select id from chat_messages where show_id = watched.show_id and hidden
        order by created_at desc limit ${MAX_VISIBLE_MESSAGES}
      ) as message
    `.execute(db);

    for (const { id, showId } of rows) {
      const event: ChatEvent = { type: 'chat_hidden', messageId: id };
      if (!sentIds.has(id)) sockets.deliverLocally(`show:${showId}`, event);
    }
    sentIds = new Set(rows.map(({ id }) => id));
  });
}
