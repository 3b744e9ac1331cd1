import type { Page } from '@playwright/test';
import type { Account } from '../api-actions';

/** Makes the app start with `account` signed in, on the first load of `page` only, so that a sign-out lasts. */
export async function storeCredentials(page: Page, account: Account): Promise<void> {
  const credentials = JSON.stringify({ token: account.token, user: account });
  await page.addInitScript(`
    if (origin === ${JSON.stringify(account.serverUrl)} && !sessionStorage.getItem('has-stored-credentials')) {
      sessionStorage.setItem('has-stored-credentials', 'true');
      localStorage.setItem('credentials', ${JSON.stringify(credentials)});
    }`);
}
