import { startMediaMtx } from '@lca/dev/testing/mediamtx';
import { findFreePort } from '@lca/dev/testing/service-process';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { WEB_DIRECTORY } from '@lca/dev/testing/web-build';
import { createMediaMtxProvider } from '@lca/server/outside/mediamtx';
import { test as base } from './fixtures';

/** The environment uses a real MediaMTX in place of the stand-in relay. */
export const test = base.extend({
  sharedProfile: null,
  mediaMtxVariables: [{}, { option: true }],

  async environmentOptions({ mediaMtxVariables }, use) {
    const port = await findFreePort();
    const mediaMtx = await startMediaMtx(port, mediaMtxVariables);
    await use({ port, outside: { streamProvider: createMediaMtxProvider(mediaMtx.settings) } });
    await mediaMtx.stop();
  },

  async environment({ environmentOptions }, use) {
    const environment = await startTestEnvironment({
      ...environmentOptions,
      settings: { WEB_DIR: WEB_DIRECTORY },
    });
    await use(environment);
    await environment.close();
  },
});
