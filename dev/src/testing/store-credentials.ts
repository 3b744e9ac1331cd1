import type { Page } from '@playwright/test';
import type { Account } from '../api-actions';

/** Makes the app start with `account` signed in, on the first load of `page` only, so that a sign-out lasts. */
export async function storeCredentials(page: Page, account: Account): Promise<void> {
  await page.addInitScript(
    ({ serverUrl, credentials }) => {
      if (origin !== serverUrl || sessionStorage.getItem('has-stored-credentials')) return;
      sessionStorage.setItem('has-stored-credentials', 'true');
      localStorage.setItem('credentials', credentials);
    },
    { serverUrl: account.serverUrl, credentials: JSON.stringify({ token: account.token, user: account }) },
  );
}
