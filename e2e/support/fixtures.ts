import { buildStorageState } from '@lca/dev/testing/storage-state';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { expect, test as base } from '@playwright/test';
import { WEB_DIRECTORY } from './build-app';

/** Chromium itself logs refused requests and lost connections, which many tests cause on purpose. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

export const test = base.extend({
  environmentOptions: [{}, { option: true }],

  /** A server with an empty database of its own. */
  async environment({ environmentOptions }, use) {
    const environment = await startTestEnvironment({
      ...environmentOptions,
      settings: { WEB_DIR: WEB_DIRECTORY },
    });
    await use(environment);
    await environment.close();
  },

  /** `openApp(path, account?)` opens a new browser profile. Any console error or warning fails the test. */
  async openApp({ browser, environment }, use) {
    const contexts = [];
    const consoleProblems = [];
    await use(async (path, account, preparePage) => {
      const context = await browser.newContext({
        baseURL: environment.url,
        storageState: account && buildStorageState(account),
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => consoleProblems.push(error.stack));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()) && !NETWORK_LOG_PATTERN.test(message.text()))
          consoleProblems.push(message.text());
      });
      await preparePage?.(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems).toEqual([]);
  },
});

export { expect };
