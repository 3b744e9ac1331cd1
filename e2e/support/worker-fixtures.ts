// Starting a server and compiling the app cost more than most tests do. So a worker keeps one server, and one profile on
// disk, where V8 caches compiled code. Both are emptied after each test.
import { deleteAllData, startTestEnvironment } from '@lca/dev/testing/test-environment';
import { WEB_DIRECTORY } from '@lca/dev/testing/web-build';
import { test as base } from '@playwright/test';

export const test = base.extend({
  workerEnvironment: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
    async ({}, use) => {
      const environment = await startTestEnvironment({ settings: { WEB_DIR: WEB_DIRECTORY } });
      await use(environment);
      await environment.close();
    },
    { scope: 'worker' },
  ],

  workerProfile: [
    async ({ playwright, workerEnvironment }, use) => {
      const profile = await playwright.chromium.launchPersistentContext('', {
        baseURL: workerEnvironment.url,
      });
      await use(profile);
      await profile.close();
    },
    { scope: 'worker' },
  ],

  /** A server with an empty database. */
  async environment({ workerEnvironment }, use) {
    await use(workerEnvironment);
    await deleteAllData(workerEnvironment);
  },

  /** Set it to null for another server, or to install `page.clock`, which cannot be removed again. */
  async sharedProfile({ workerProfile, environment }, use) {
    await use(workerProfile);
    const [blankPage, ...testPages] = workerProfile.pages();
    await Promise.all(testPages.map((page) => page.close()));
    await workerProfile.setOffline(false);
    const session = await workerProfile.newCDPSession(blankPage);
    await session.send('Storage.clearDataForOrigin', {
      origin: environment.url,
      storageTypes: 'local_storage,indexeddb',
    });
    await session.detach();
  },
});
