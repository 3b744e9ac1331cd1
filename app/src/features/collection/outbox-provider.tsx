import { collectionEndpoints, EDIT_ALREADY_APPLIED, getItemIdentity } from '@lca/contract/collection';
import { ApiError } from '@lca/contract/errors';
import { onlineManager } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, type ReactNode } from 'react';
import { useRuntime, useUser, type Runtime } from '../../api/runtime';
import { showToast } from '../../ui/toast';
import { refreshItems } from './item-cache';
import { createOutbox, isPending, type Edit, type Outbox } from './outbox';

const RETRY_INTERVAL_MS = 5000;

const OutboxContext = createContext<Outbox | null>(null);

export function useOutbox(): Outbox {
  const outbox = useContext(OutboxContext);
  if (!outbox) throw new Error('useOutbox must be called inside OutboxProvider');
  return outbox;
}

async function sendEdit(runtime: Runtime, ownerId: string, { id, action, item }: Edit): Promise<void> {
  const { api, session } = runtime;
  // `api.call` reads the token synchronously, so this check holds for the request.
  if (session.getState().credentials?.user.id !== ownerId)
    throw new Error('The session does not belong to ownerId');
  const target = { params: { id: item.id }, query: { editId: id } };
  try {
    if (action === 'save') await api.call(collectionEndpoints.saveItem, { ...target, body: item });
    else await api.call(collectionEndpoints.deleteItem, target);
  } catch (error) {
    const isRepeat = error instanceof ApiError && error.body.code === EDIT_ALREADY_APPLIED;
    if (!isRepeat) throw error;
  }
  // The cache must hold the result before the edit leaves the outbox, or the row would flicker back.
  await refreshItems(runtime, { id: item.id });
}

function reportRefusal({ item, refusal }: Edit): void {
  showToast({
    title: `Couldn't save ${getItemIdentity(item).name}`,
    detail: refusal ?? undefined,
    color: 'red',
  });
}

/** Holds the current account's outbox, and sends it whenever the server can be reached, whichever screen is open. */
export function OutboxProvider({ children }: { children: ReactNode }): ReactNode {
  const runtime = useRuntime();
  const userId = useUser()?.id ?? 'signed-out';
  const outbox = useMemo(
    () =>
      createOutbox({
        userId,
        storage: runtime.device.storage,
        createId: runtime.device.createId,
        sendEdit: (edit) => sendEdit(runtime, userId, edit),
        onRefused: reportRefusal,
      }),
    [runtime, userId],
  );

  useEffect(() => {
    const syncOutbox = (): void =>
      void (onlineManager.isOnline() ? outbox.sendEdits() : outbox.reloadEdits());
    function syncIfPending(): void {
      if (outbox.store.getState().edits.some(isPending)) syncOutbox();
    }
    syncOutbox();
    const retryTimer = setInterval(syncIfPending, RETRY_INTERVAL_MS);
    const subscriptions = [
      onlineManager.subscribe(syncOutbox),
      runtime.device.subscribeToForeground(syncOutbox),
      outbox.store.subscribe(syncIfPending),
    ];
    return () => {
      clearInterval(retryTimer);
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }, [runtime, outbox]);

  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}
