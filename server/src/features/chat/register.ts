import { chatEndpoints } from '@lca/contract/chat';
import type { Platform } from '../../platform/platform';
import { listMessages, sendMessage } from './messages';

export function registerChat({ db, router }: Pick<Platform, 'db' | 'router'>): void {
  router.handle(chatEndpoints.listMessages, ({ params, query }) => listMessages(db, params.id, query));
  router.handle(chatEndpoints.sendMessage, ({ params, body, session }) =>
    db.transact((tx) => sendMessage(tx, params.id, session, body.text)),
  );
}
