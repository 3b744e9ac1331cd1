import { startMediaMtx } from '@lca/dev/testing/mediamtx';
import { findFreePort } from '@lca/dev/testing/service-process';
import { createMediaMtxProvider } from '@lca/server/outside/mediamtx';
import { test as base } from './fixtures';

/** The environment uses a real MediaMTX in place of the stand-in relay. */
export const test = base.extend({
  mediaMtxVariables: [{}, { option: true }],

  async environmentOptions({ mediaMtxVariables }, use) {
    const port = await findFreePort();
    const mediaMtx = await startMediaMtx(port, mediaMtxVariables);
    await use({ port, outside: { streamProvider: createMediaMtxProvider(mediaMtx.settings) } });
    await mediaMtx.stop();
  },
});
