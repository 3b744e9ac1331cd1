import { collectionItemSchema, type CollectionItem } from '@lca/contract/collection';
import { ApiError, isTransientError } from '@lca/contract/errors';
import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { ListableStorage } from '../../device/system/types';

const SEQUENCE_DIGITS = 10;

const editSchema = z.object({
  id: z.string(),
  sequence: z.int(),
  action: z.enum(['save', 'delete']),
  item: collectionItemSchema,
  /** The server's reason. A refused edit stays stored, and is not sent again, until the user dismisses it. */
  refusal: z.string().nullable(),
});
export type Edit = z.infer<typeof editSchema>;

/** One account's collection edits that the server has not applied. */
export interface Outbox {
  /** Oldest first. */
  store: StoreApi<{ edits: Edit[] }>;
  /** Resolves once the edit is stored on the device. */
  addEdit: (action: Edit['action'], item: CollectionItem) => Promise<void>;
  removeEdit: (edit: Edit) => Promise<void>;
  /** Reads the storage again, where another browser tab may have added or sent edits. */
  reloadEdits: () => Promise<void>;
  /** Sends the edits in order, and stops at the first one whose outcome is unknown. */
  sendEdits: () => Promise<void>;
}

interface OutboxOptions {
  userId: string;
  storage: ListableStorage;
  createId: () => string;
  /** Must be idempotent by `edit.id`: a lost response, a restart or a second tab sends an edit again. */
  sendEdit: (edit: Edit) => Promise<void>;
  onRefused: (edit: Edit) => void;
}

/** An expired session or a rate limit says nothing about the edit itself. */
function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && !isTransientError(error) && error.status !== 401 && error.status !== 429
  );
}

export function isPending(edit: Edit): boolean {
  return edit.refusal === null;
}

/** The collection as it will be once `edits` are applied. */
export function applyEdits(items: CollectionItem[], edits: Edit[]): CollectionItem[] {
  if (edits.length === 0) return items;
  const itemsById = new Map(items.map((item) => [item.id, item]));
  for (const { action, item } of edits.filter(isPending)) {
    if (action === 'save') itemsById.set(item.id, item);
    else itemsById.delete(item.id);
  }
  return [...itemsById.values()];
}

/** Each edit has its own storage key, so two browser tabs never overwrite each other's. */
export function createOutbox({ userId, storage, createId, sendEdit, onRefused }: OutboxOptions): Outbox {
  const keyPrefix = `collection-outbox:${userId}:`;
  const store = createStore(() => ({ edits: new Array<Edit>() }));
  let lastUpdate = Promise.resolve();
  let sending: Promise<void> | undefined;

  function getKey({ sequence, id }: Edit): string {
    return `${keyPrefix}${String(sequence).padStart(SEQUENCE_DIGITS, '0')}:${id}`;
  }

  async function readEdits(): Promise<Edit[]> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix)).sort();
    const values = await Promise.all(keys.map((key) => storage.getItem(key)));
    return values.filter((json) => json !== null).map((json) => editSchema.parse(JSON.parse(json)));
  }

  /** Runs one change at a time, then publishes the storage's contents. */
  function updateStorage(change: () => Promise<void>): Promise<void> {
    const update = lastUpdate.then(change).then(async () => {
      const edits = await readEdits();
      if (JSON.stringify(edits) !== JSON.stringify(store.getState().edits)) store.setState({ edits });
    });
    lastUpdate = update.catch(() => undefined);
    return update;
  }

  const writeEdit = (edit: Edit): Promise<void> => storage.setItem(getKey(edit), JSON.stringify(edit));
  const removeEdit = (edit: Edit): Promise<void> => updateStorage(() => storage.removeItem(getKey(edit)));
  const reloadEdits = (): Promise<void> => updateStorage(() => Promise.resolve());
  const findNextEdit = (): Edit | undefined => store.getState().edits.find(isPending);

  async function sendPendingEdits(): Promise<void> {
    await reloadEdits();
    for (let edit = findNextEdit(); edit; edit = findNextEdit()) {
      try {
        await sendEdit(edit);
        await removeEdit(edit);
      } catch (error) {
        if (!isRefusal(error)) return;
        const refusedEdit = { ...edit, refusal: error.message };
        await updateStorage(() => writeEdit(refusedEdit));
        onRefused(refusedEdit);
      }
    }
  }

  return {
    store,
    removeEdit,
    reloadEdits,
    addEdit: (action, item) =>
      updateStorage(async () => {
        const edits = await readEdits();
        const sequence = (edits.at(-1)?.sequence ?? 0) + 1;
        await writeEdit({ id: createId(), sequence, action, item, refusal: null });
        const supersededRefusals = edits.filter((edit) => !isPending(edit) && edit.item.id === item.id);
        for (const edit of supersededRefusals) await storage.removeItem(getKey(edit));
      }),
    sendEdits() {
      sending ??= sendPendingEdits().finally(() => (sending = undefined));
      return sending;
    },
  };
}
