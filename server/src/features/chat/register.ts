import { chatEndpoints, type ChatMessage } from '@lca/contract/chat';
import type { Page } from '@lca/contract/common';
import { sql } from 'kysely';
import { createReadCoalescer } from '../../platform/batcher';
import type { Platform } from '../../platform/platform';
import { hideMessageAsShowModerator, registerHiddenMessageSweep } from './hiding';
import { listMessages, sendMessage } from './messages';

const INDEX_MERGE_INTERVAL_MS = 5000;

export function registerChat(dependencies: Pick<Platform, 'db' | 'router' | 'sockets' | 'scheduler'>): void {
  const { db, router } = dependencies;
  const coalesceReads = createReadCoalescer<Page<ChatMessage>>();
  router.handle(chatEndpoints.listMessages, ({ params, query }) =>
    coalesceReads(JSON.stringify([params.id, query]), () => listMessages(db, params.id, query)),
  );
  router.handle(chatEndpoints.sendMessage, ({ params, body, session }) =>
    db.transact((tx) => sendMessage(tx, params.id, session, body.text)),
  );
  router.handle(chatEndpoints.hideMessage, async ({ params, session }) => {
    await db.transact((tx) => hideMessageAsShowModerator(tx, params.id, session.userId));
    return {};
  });
  registerHiddenMessageSweep(dependencies);
  // Otherwise the message that fills the index's pending list would wait for the merge.
  dependencies.scheduler.addSweep('merge-chat-search-index', INDEX_MERGE_INTERVAL_MS, () =>
    sql`select gin_clean_pending_list('chat_messages_text_trigrams')`.execute(db),
  );
}
