import type { DehydratedState } from '@tanstack/react-query';
import type { Persister } from '@tanstack/react-query-persist-client';
import type { ListableStorage } from '../device/system/types';

const KEY_PREFIX = 'query-cache';
/** Android cannot read a stored value over 2 MB, and a character takes up to three bytes. */
const CHUNK_PATTERN = /.{1,200000}[\uDC00-\uDFFF]?/gs;
const MAX_QUERY_COUNT = 150;
/** Browsing must never evict the user's own collection. */
const PINNED_HASH_PREFIX = '["/api/collection",';
const PINNED_ITEMS_HASH = '["/api/collection/items","all"]';

type DehydratedQuery = DehydratedState['queries'][number];

/** One version of one query. */
interface Entry {
  scope: string;
  queryHash: string;
  updatedAtMs: number;
  /** The storage keys of its chunks, in order. Empty for an entry that is not written yet. */
  keys: string[];
}

async function listEntries(storage: ListableStorage): Promise<Entry[]> {
  const entries = new Map<string, Entry>();
  for (const key of await storage.getAllKeys()) {
    const [prefix, scope = '', updatedAt = '', chunkIndex, ...hashParts] = key.split('|');
    if (prefix !== KEY_PREFIX) continue;
    const queryHash = hashParts.join('|');
    const entryId = `${scope}|${updatedAt}|${queryHash}`;
    const entry = entries.get(entryId) ?? { scope, queryHash, updatedAtMs: Number(updatedAt), keys: [] };
    entry.keys[Number(chunkIndex)] = key;
    entries.set(entryId, entry);
  }
  return [...entries.values()];
}

async function removeEntries(storage: ListableStorage, entries: Entry[]): Promise<void> {
  await Promise.all(entries.flatMap((entry) => entry.keys).map((key) => storage.removeItem(key)));
}

async function writeQuery(storage: ListableStorage, scope: string, query: DehydratedQuery): Promise<void> {
  // A failed refetch keeps its data, which is restored without the error.
  const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
  const chunks = JSON.stringify({ ...query, state }).match(CHUNK_PATTERN) ?? [];
  for (const [index, chunk] of chunks.entries()) {
    await storage.setItem([KEY_PREFIX, scope, state.dataUpdatedAt, index, query.queryHash].join('|'), chunk);
  }
}

/** Null for an entry whose writing was interrupted. */
async function readQuery(storage: ListableStorage, entry: Entry): Promise<DehydratedQuery | null> {
  try {
    const chunks = await Promise.all(Array.from(entry.keys, (key) => storage.getItem(key)));
    if (!chunks.includes(null)) return JSON.parse(chunks.join('')) as DehydratedQuery;
  } catch {
    await removeEntries(storage, [entry]);
  }
  return null;
}

function isPinned({ queryHash }: Entry): boolean {
  return queryHash === PINNED_ITEMS_HASH || queryHash.startsWith(PINNED_HASH_PREFIX);
}

/** The newest version of each of the most recently updated queries. Of two equal versions, the first is kept. */
function selectRetainedEntries(entries: Entry[]): Set<Entry> {
  const newestByHash = new Map<string, Entry>();
  for (const entry of entries) {
    if (entry.updatedAtMs > (newestByHash.get(entry.queryHash)?.updatedAtMs ?? -1))
      newestByHash.set(entry.queryHash, entry);
  }
  const ranked = [...newestByHash.values()].sort(
    (first, second) =>
      Number(isPinned(second)) - Number(isPinned(first)) || second.updatedAtMs - first.updatedAtMs,
  );
  return new Set(ranked.slice(0, MAX_QUERY_COUNT));
}

/**
 * Stores each query under its own keys, so that a change rewrites only that query. An old version is removed only
 * once the new one is complete. Saving removes the entries of every other `scope`. Calls must not overlap.
 */
export function createQueryPersister(storage: ListableStorage, scope: string): Persister {
  const removeClient = async (): Promise<void> => removeEntries(storage, await listEntries(storage));

  return {
    removeClient,
    async persistClient({ clientState }) {
      const allEntries = await listEntries(storage);
      await removeEntries(
        storage,
        allEntries.filter((entry) => entry.scope !== scope),
      );

      const storedEntries = allEntries.filter((entry) => entry.scope === scope);
      const currentEntries = clientState.queries.map((query) => ({
        scope,
        query,
        queryHash: query.queryHash,
        updatedAtMs: query.state.dataUpdatedAt,
        keys: [],
      }));
      const retained = selectRetainedEntries([...storedEntries, ...currentEntries]);
      try {
        for (const entry of currentEntries) {
          if (retained.has(entry)) await writeQuery(storage, scope, entry.query);
        }
      } catch {
        // The storage is full. The cache can be fetched again, so it gives up its space to unsent edits.
        return removeClient();
      }
      await removeEntries(
        storage,
        storedEntries.filter((entry) => !retained.has(entry)),
      );
    },
    async restoreClient() {
      const entries = (await listEntries(storage)).filter((entry) => entry.scope === scope);
      const queries = await Promise.all(entries.map((entry) => readQuery(storage, entry)));
      const clientState = { mutations: [], queries: queries.filter((query) => query !== null) };
      return { timestamp: Date.now(), buster: '', clientState };
    },
  };
}
