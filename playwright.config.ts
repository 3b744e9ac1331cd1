import { CHROMIUM_FLAGS, findChromium } from '@lca/dev/testing/chromium';
import { defineConfig } from '@playwright/test';

/** Encoding and decoding video is expensive, and no test needs a smooth picture. */
const SLOW_CAMERA_FLAG = '--use-fake-device-for-media-stream=fps=5';
/** A test's page closes before V8's optimizing compilers would pay for themselves. */
const NO_OPTIMIZER_FLAG = '--js-flags=--no-maglev --no-turbofan';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/build-app.ts',
  outputDir: '.cache/playwright',
  // Tests wait for animations and clocks, so three workers also suit two cores.
  workers: 3,
  fullyParallel: true,
  timeout: 180_000,
  // The server's worker processes have a low priority, so on busy cores they start slowly.
  expect: { timeout: 60_000 },
  use: {
    viewport: { width: 390, height: 844 },
    // Without a graphics card, an animation keeps a core busy.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [...CHROMIUM_FLAGS, SLOW_CAMERA_FLAG, NO_OPTIMIZER_FLAG],
    },
  },
  projects: [
    { name: 'default', testIgnore: '**/*.services.spec.ts' },
    { name: 'services', testMatch: '**/*.services.spec.ts' },
  ],
});
