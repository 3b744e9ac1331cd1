export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface ListableStorage extends KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
}

/** Calls `listener` on each change, and returns a function that unsubscribes. */
type SubscribeToFlag = (listener: (value: boolean) => void) => () => void;

export interface System {
  serverUrl: string;
  storage: ListableStorage;
  /** For large data that can be fetched again. */
  cacheStorage: ListableStorage;
  /** The keychain on a phone. Keys may hold only letters, digits, ".", "-" and "_". */
  secureStorage: KeyValueStorage;
  subscribeToNetwork: SubscribeToFlag;
  subscribeToForeground: SubscribeToFlag;
  /** A random UUID. */
  createId: () => string;
  playHaptic: (kind: 'tap' | 'warning' | 'success') => void;
  /** Keeps the screen on until the returned function is called. */
  keepAwake: () => () => void;
  /** Makes a browser ask before it reloads or closes the page, until the returned function is called. */
  guardUnload: () => () => void;
  /** Null where the app cannot open the system's settings. */
  openSettings: (() => void) | null;
}
