import type { Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type Persister,
} from '@tanstack/react-query-persist-client';
import type { System } from '../device/system/types';
import { createQueryPersister } from './query-persister';
import type { SessionStore } from './session';

/** Increment when a persisted response changes shape. */
const CACHE_VERSION = 1;
const SAVE_DELAY_MS = 500;
const MEMORY_RETENTION_MS = 24 * 3_600_000;
/** An allowlist: other responses hold addresses, or secrets such as a show's `ingestUrl`. */
const PERSISTED_PATH_PATTERN = /^\/api\/(listings(\/:id)?|cards(\/.*)?|market-trends|collection(\/items)?)$/;

function isPersisted({ queryKey: [path] }: Pick<Query, 'queryKey'>): boolean {
  return typeof path === 'string' && PERSISTED_PATH_PATTERN.test(path);
}

/** Restores the current account's marketplace, guide and collection queries, and then keeps them stored. */
export async function startOfflineCache(
  queryClient: QueryClient,
  session: SessionStore,
  { cacheStorage, subscribeToForeground }: Pick<System, 'cacheStorage' | 'subscribeToForeground'>,
): Promise<void> {
  let lastSave = Promise.resolve();
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function createAccountPersister(): Persister {
    const accountId = session.getState().credentials?.user.id ?? 'signed-out';
    return createQueryPersister(cacheStorage, `${CACHE_VERSION}:${accountId}`);
  }

  function saveCache(): void {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    const dehydrateOptions = {
      shouldDehydrateQuery: (query: Query) => isPersisted(query) && query.state.data !== undefined,
    };
    lastSave = lastSave
      .then(() =>
        persistQueryClientSave({ queryClient, persister: createAccountPersister(), dehydrateOptions }),
      )
      // Where storage is unavailable, as in some private windows, the app works from memory.
      .catch(() => undefined);
  }

  await persistQueryClientRestore({
    queryClient,
    persister: createAccountPersister(),
    hydrateOptions: { defaultOptions: { queries: { gcTime: MEMORY_RETENTION_MS } } },
  }).catch(() => undefined);

  queryClient.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    if (!isPersisted(query)) return;
    // By default a query leaves memory five minutes after its screen closes, and would be missing offline.
    if (event.type === 'added') query.setOptions({ ...query.options, gcTime: MEMORY_RETENTION_MS });
    if (event.type === 'updated' && event.action.type === 'success')
      saveTimer ??= setTimeout(saveCache, SAVE_DELAY_MS);
  });
  subscribeToForeground((isForeground) => (isForeground ? undefined : saveCache()));
  session.subscribe(({ credentials }, previous) => {
    if (credentials?.user.id === previous.credentials?.user.id) return;
    void queryClient.resetQueries();
    // Saving under the new account wipes the previous one's entries.
    saveCache();
  });
}
