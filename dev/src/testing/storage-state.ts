import type { BrowserContextOptions } from '@playwright/test';
import type { Account } from '../api-actions';

/** The storage of a browser profile in which `account` is signed in. */
export function buildStorageState(account: Account): BrowserContextOptions['storageState'] {
  const localStorage = [
    { name: 'credentials', value: JSON.stringify({ token: account.token, user: account }) },
  ];
  return { cookies: [], origins: [{ origin: account.serverUrl, localStorage }] };
}
