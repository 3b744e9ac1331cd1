import { credentialsSchema, type Credentials } from '@lca/contract/accounts';
import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStorage } from '../device/system/types';

const STORAGE_KEY = 'credentials';

/** `credentials` is null while signed out. */
export type SessionStore = StoreApi<{ credentials: Credentials | null }>;

/** Restores the session without asking the server, so that the app starts signed in while offline. */
export async function loadSessionStore(secureStorage: KeyValueStorage): Promise<SessionStore> {
  const storedCredentials = await secureStorage
    .getItem(STORAGE_KEY)
    .then((json) => credentialsSchema.nullable().parse(JSON.parse(json ?? 'null')))
    .catch(() => null);

  const store = createStore(() => ({ credentials: storedCredentials }));
  store.subscribe(({ credentials }) => {
    void (credentials
      ? secureStorage.setItem(STORAGE_KEY, JSON.stringify(credentials))
      : secureStorage.removeItem(STORAGE_KEY));
  });
  return store;
}
