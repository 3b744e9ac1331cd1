import type { ListableStorage } from './types';

const STORE_NAME = 'entries';

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error ?? new Error('The IndexedDB request failed'));
  });
}

export function createIndexedDbStorage(databaseName: string): ListableStorage {
  let database: Promise<IDBDatabase> | undefined;

  function openDatabase(): Promise<IDBDatabase> {
    const request = indexedDB.open(databaseName);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    return waitForResult(request);
  }

  async function runRequest<Result>(
    mode: IDBTransactionMode,
    createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
  ): Promise<Result> {
    database ??= openDatabase();
    return waitForResult(
      createRequest((await database).transaction(STORE_NAME, mode).objectStore(STORE_NAME)),
    );
  }

  return {
    async getItem(key) {
      const value: unknown = await runRequest('readonly', (store) => store.get(key));
      return typeof value === 'string' ? value : null;
    },
    async setItem(key, value) {
      await runRequest('readwrite', (store) => store.put(value, key));
    },
    removeItem: (key) => runRequest('readwrite', (store) => store.delete(key)),
    async getAllKeys() {
      const keys = await runRequest('readonly', (store) => store.getAllKeys());
      return keys.filter((key) => typeof key === 'string');
    },
  };
}
