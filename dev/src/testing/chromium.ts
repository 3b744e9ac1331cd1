import { StartupError } from '@lca/server/platform/startup-error';
import which from 'which';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Processes that Chromium starts for each window ahead of need. No test uses them. */
const PRELOADING_FEATURES = [
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

/** A synthetic camera and microphone, and WebRTC on a machine that has only loopback. */
export const CHROMIUM_FLAGS = [
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  '--allow-loopback-in-peer-connection',
  `--disable-features=WebRtcHideLocalIpsWithMdns,${PRELOADING_FEATURES.join()}`,
];

export function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executablePath = commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new StartupError('Chromium was not found: install it, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}
