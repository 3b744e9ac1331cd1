import { storeCredentials } from '@lca/dev/testing/store-credentials';
import { expect } from '@playwright/test';
import { test as base } from './worker-fixtures';

/** Chromium itself logs refused requests and lost connections, which many tests cause on purpose. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

function recordConsoleProblems(page, problems) {
  page.on('pageerror', (error) => problems.push(error.stack));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()) && !NETWORK_LOG_PATTERN.test(message.text()))
      problems.push(message.text());
  });
}

export const test = base.extend({
  /**
   * `openApp(path, account?)` opens the app as on a new device: the first time in the shared profile, then in new ones.
   * Any console error or warning fails the test.
   */
  async openApp({ browser, environment, sharedProfile, viewport }, use) {
    const newContexts = [];
    const consoleProblems = [];
    let isSharedProfileFree = sharedProfile !== null;

    async function openPage() {
      if (isSharedProfileFree) {
        isSharedProfileFree = false;
        const page = await sharedProfile.newPage();
        await page.setViewportSize(viewport);
        return page;
      }
      const context = await browser.newContext({ baseURL: environment.url });
      newContexts.push(context);
      return context.newPage();
    }

    await use(async (path, account, preparePage) => {
      const page = await openPage();
      recordConsoleProblems(page, consoleProblems);
      if (account) await storeCredentials(page, account);
      await preparePage?.(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(newContexts.map((context) => context.close()));
    expect(consoleProblems).toEqual([]);
  },
});

export { expect };
