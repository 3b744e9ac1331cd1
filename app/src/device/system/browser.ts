import { v4 as createUuid } from 'uuid';
import { createIndexedDbStorage } from './indexed-db-storage';
import type { ListableStorage, System } from './types';

const storage: ListableStorage = {
  getAllKeys: () => Promise.resolve().then(() => Object.keys(localStorage)),
  getItem: (key) => Promise.resolve().then(() => localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve().then(() => localStorage.setItem(key, value)),
  removeItem: (key) => Promise.resolve().then(() => localStorage.removeItem(key)),
};

function subscribeToEvents(
  target: EventTarget,
  eventNames: string[],
  listener: (event: Event) => void,
): () => void {
  const controller = new AbortController();
  for (const name of eventNames) target.addEventListener(name, listener, { signal: controller.signal });
  return () => controller.abort();
}

function keepAwake(): () => void {
  // Wake locks need a secure context, can be refused, and are released whenever the page is hidden.
  const requestLock = (): Promise<WakeLockSentinel | null> =>
    'wakeLock' in navigator ? navigator.wakeLock.request().catch(() => null) : Promise.resolve(null);
  let lock = requestLock();
  const unsubscribe = subscribeToEvents(document, ['visibilitychange'], () => {
    lock = requestLock();
  });
  return () => {
    unsubscribe();
    void lock.then((sentinel) => sentinel?.release());
  };
}

export const browserSystem: System = {
  serverUrl: location.origin,
  storage,
  // localStorage holds about 5 MB, which a large cache would take from the credentials and unsent edits.
  cacheStorage: createIndexedDbStorage('cache'),
  secureStorage: storage,
  subscribeToNetwork: (listener) =>
    subscribeToEvents(window, ['online', 'offline'], () => listener(navigator.onLine)),
  subscribeToForeground: (listener) =>
    subscribeToEvents(document, ['visibilitychange'], () => listener(!document.hidden)),
  createId: () => createUuid(),
  // Browsers have no haptic engine.
  playHaptic: () => undefined,
  keepAwake,
  guardUnload: () => subscribeToEvents(window, ['beforeunload'], (event) => event.preventDefault()),
  openSettings: null,
};
