// Writes the README's picture: six screens of the browser build, with the sample data.
import path from 'node:path';
import { showEndpoints } from '@lca/contract/shows';
import { runEntryPoint } from '@lca/server/platform/startup-error';
import { chromium, expect, type Browser } from '@playwright/test';
import sharp from 'sharp';
import { signUpBuyer, type Account } from './api-actions';
import type { Environment } from './environment';
import { REPOSITORY_ROOT } from './expo';
import { signInSampleAccount } from './samples/accounts';
import { startSamples } from './samples/start-samples';
import { CHROMIUM_FLAGS, findChromium } from './testing/chromium';
import { saveCollectionItem } from './testing/collection';
import { storeCredentials } from './testing/store-credentials';
import { startTestEnvironment } from './testing/test-environment';
import { buildWebApp, WEB_DIRECTORY } from './testing/web-build';

const OUTPUT_PATH = path.join(REPOSITORY_ROOT, 'docs/screenshots.png');
const VIEWPORT = { width: 390, height: 844 };
const GAP_PIXELS = 20;
const CORNER_MASK = Buffer.from(
  `<svg width="${VIEWPORT.width}" height="${VIEWPORT.height}"><rect width="100%" height="100%" rx="28"/></svg>`,
);
const FEATURED_CARD_ID = 'sample-1989-upper-deck-1';
const COLLECTION_CARD_IDS = [
  'sample-2003-topps-chrome-115',
  'sample-2018-topps-update-us1',
  FEATURED_CARD_ID,
  'sample-1999-base-set-4',
];

/** Runs in the page: true once the skeletons have gone, and the fonts, images and video have loaded. */
const IS_LOADED_SCRIPT = `
  ![...document.querySelectorAll('[data-testid="skeleton"]')].some((skeleton) => skeleton.checkVisibility()) &&
  document.fonts.status === 'loaded' &&
  [...document.images].every((image) => image.complete || !image.checkVisibility()) &&
  (!location.pathname.startsWith('/shows/') ||
    document.querySelector('video')?.getVideoPlaybackQuality().totalVideoFrames > 20)`;

interface Screen {
  account: Account;
  urlPath: string;
  expectedText: RegExp;
}

async function prepareScreens(environment: Environment): Promise<Screen[]> {
  await startSamples(environment);
  const host = await signInSampleAccount(environment, 'sample_northside');
  const buyer = await signUpBuyer(environment.url);
  for (const cardId of COLLECTION_CARD_IDS) await saveCollectionItem(buyer, { cardId, grade: 'PSA 9' });
  const { items } = await host.call(showEndpoints.listShows, { query: { hostId: host.id, status: 'live' } });
  const [show] = items;
  if (!show) throw new Error('startSamples started no live show');
  // The pinned notice would cover part of the video.
  await host.call(showEndpoints.pinMessage, { params: { id: show.id }, body: { text: null } });
  return [
    { account: buyer, urlPath: '/', expectedText: /Upcoming/ },
    { account: buyer, urlPath: `/shows/${show.id}`, expectedText: /is winning · 4 bids/ },
    { account: host, urlPath: `/shows/${show.id}`, expectedText: /is winning · 4 bids/ },
    { account: buyer, urlPath: '/marketplace', expectedText: /Charizard/ },
    { account: buyer, urlPath: `/cards/${FEATURED_CARD_ID}`, expectedText: /Recent sales/ },
    { account: buyer, urlPath: '/collection', expectedText: /Charizard/ },
  ];
}

async function takeScreenshot(browser: Browser, { account, urlPath, expectedText }: Screen): Promise<Buffer> {
  const page = await browser.newPage({ viewport: VIEWPORT });
  await storeCredentials(page, account);
  page.setDefaultTimeout(60_000);
  await page.goto(account.serverUrl + urlPath);
  const expectedElement = page.getByText(expectedText).first();
  await expectedElement.waitFor();
  await expect.poll(() => page.evaluate(IS_LOADED_SCRIPT), { timeout: 60_000 }).toBe(true);
  // The lot may have closed while the video connected.
  await expectedElement.waitFor();
  const screenshot = await page.screenshot({ animations: 'disabled' });
  await page.close();
  return sharp(screenshot)
    .composite([{ input: CORNER_MASK, blend: 'dest-in' }])
    .toBuffer();
}

async function writeMontage(screenshots: Buffer[]): Promise<void> {
  const columnWidth = VIEWPORT.width + GAP_PIXELS;
  const size = {
    width: screenshots.length * columnWidth + GAP_PIXELS,
    height: VIEWPORT.height + 2 * GAP_PIXELS,
  };
  await sharp({ create: { ...size, channels: 3, background: '#3A3F4B' } })
    .composite(
      screenshots.map((input, index) => ({ input, left: GAP_PIXELS + index * columnWidth, top: GAP_PIXELS })),
    )
    .png({ palette: true, effort: 10, compressionLevel: 9 })
    .toFile(OUTPUT_PATH);
}

await runEntryPoint(async () => {
  const executablePath = findChromium();
  await buildWebApp();
  const environment = await startTestEnvironment({ settings: { WEB_DIR: WEB_DIRECTORY } });
  const browser = await chromium.launch({ executablePath, args: CHROMIUM_FLAGS });
  try {
    const screenshots: Buffer[] = [];
    for (const screen of await prepareScreens(environment))
      screenshots.push(await takeScreenshot(browser, screen));
    await writeMontage(screenshots);
    console.log(`Wrote ${OUTPUT_PATH}`);
  } finally {
    await browser.close();
    await environment.close();
  }
});
