import { chatEndpoints, type ChatMessage } from '@lca/contract/chat';
import type { Page } from '@lca/contract/common';
import { createReadCoalescer } from '../../platform/batcher';
import type { Platform } from '../../platform/platform';
import { listMessages, sendMessage } from './messages';

export function registerChat({ db, router }: Pick<Platform, 'db' | 'router'>): void {
  const coalesceReads = createReadCoalescer<Page<ChatMessage>>();
  router.handle(chatEndpoints.listMessages, ({ params, query }) =>
    coalesceReads(JSON.stringify([params, query]), () => listMessages(db, params.id, query)),
  );
  router.handle(chatEndpoints.sendMessage, ({ params, body, session }) =>
    db.transact((tx) => sendMessage(tx, params.id, session, body.text)),
  );
}
