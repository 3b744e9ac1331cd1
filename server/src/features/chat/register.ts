import { chatEndpoints, type ChatMessage } from '@lca/contract/chat';
import type { Page } from '@lca/contract/common';
import { createReadCoalescer } from '../../platform/batcher';
import type { Platform } from '../../platform/platform';
import { hideMessageAsShowModerator, registerHiddenMessageSweep } from './hiding';
import { listMessages, sendMessage } from './messages';

export function registerChat(dependencies: Pick<Platform, 'db' | 'router' | 'sockets' | 'scheduler'>): void {
  const { db, router } = dependencies;
  const coalesceReads = createReadCoalescer<Page<ChatMessage>>();
  router.handle(chatEndpoints.listMessages, ({ params, query }) =>
    coalesceReads(JSON.stringify([params, query]), () => listMessages(db, params.id, query)),
  );
  router.handle(chatEndpoints.sendMessage, ({ params, body, session }) =>
    db.transact((tx) => sendMessage(tx, params.id, session, body.text)),
  );
  router.handle(chatEndpoints.hideMessage, async ({ params, session }) => {
    await db.transact((tx) => hideMessageAsShowModerator(tx, params.id, session.userId));
    return {};
  });
  registerHiddenMessageSweep(dependencies);
}
