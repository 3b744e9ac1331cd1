import { bidOnLot, signUp, signUpBuyer } from '@lca/dev/api-actions';
import { TEST_CARDS } from '@lca/dev/stand-ins/gateway/test-cards';
import { closeLot, openLiveLot } from '@lca/dev/testing/live-lot';
import { captureScreen, fillFields, getButton, getVisibleText } from './support/actions';
import { expect, test } from './support/fixtures';

async function joinOpenLot(environment, openApp, buyerOptions) {
  const liveLot = await openLiveLot(environment);
  const buyer = await signUpBuyer(environment.url, buyerOptions);
  const page = await openApp(`/shows/${liveLot.show.id}`, buyer);
  await expect(getButton(page, /^Bid \$1/)).toBeVisible();
  return { ...liveLot, buyer, page };
}

test('entering a room takes the two requests that the crowd benchmark sends', async ({
  environment,
  openApp,
}) => {
  const { page } = await joinOpenLot(environment, openApp);
  await expect(getButton(page, /with shipping and tax$/)).toBeVisible();
  const urls = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
  const requestedParts = urls
    .filter((url) => url.includes('/api/shows/'))
    .map((url) => new URL(url).searchParams.get('parts')?.split(',').sort());
  expect(requestedParts).toEqual([
    ['role', 'show'],
    ['breaks', 'buyerState', 'chat', 'checkoutSetup', 'giveaways', 'relations'],
  ]);
});

test('a tap that began before the price moved does not bid the new amount', async ({
  environment,
  openApp,
}) => {
  const { lot, page } = await joinOpenLot(environment, openApp);
  const rival = await signUpBuyer(environment.url);
  await getButton(page, /^Bid \$1/).click();
  await getButton(page, /^Agree and bid \$1\b/).hover();
  await page.mouse.down();
  await bidOnLot(rival, lot.id, 50_000);
  await expect(getButton(page, /^Agree and bid \$525\b/)).toBeVisible();
  await page.mouse.up();
  await expect(getVisibleText(page, 'The minimum bid is now $525.')).toBeVisible();

  await getButton(page, /^Bid \$525/).hover();
  await page.mouse.down();
  await bidOnLot(await signUpBuyer(environment.url), lot.id, 60_000);
  await expect(getButton(page, /^Bid \$625/)).toBeVisible();
  await page.mouse.up();
  await expect(getVisibleText(page, 'The minimum bid is now $625.')).toBeVisible();
});

test('an unusually high custom bid is confirmed first', async ({ environment, openApp }) => {
  const { page } = await joinOpenLot(environment, openApp);
  await getButton(page, 'Custom').click();
  await fillFields(page, { 'Your bid': '$1,250.5' });
  await getButton(page, 'Place bid').click();
  await expect(getVisibleText(page, 'Bid $1,250.50?')).toBeVisible();
  await getButton(page, 'Yes, bid').click();
  await expect(getButton(page, /^You're winning/)).toBeVisible();
});

test('a bid answered with 503 offers a retry', async ({ environment, openApp }) => {
  const { page } = await joinOpenLot(environment, openApp);
  await page.route(
    '**/bids',
    (route) => route.fulfill({ status: 503, json: { code: 'unavailable', message: 'Busy.' } }),
    { times: 3 },
  );
  await getButton(page, /^Bid \$1/).click();
  await getButton(page, /^Agree and bid \$1\b/).click();
  await getButton(page, 'Retry').click();
  await expect(getButton(page, /^You're winning/)).toBeVisible();
});

test("a declined winner sees the processor's reason, and is asked for a card", async ({
  environment,
  openApp,
}) => {
  const { lot, buyer, page } = await joinOpenLot(environment, openApp, {
    cardNumber: TEST_CARDS.declinesWhenCharged,
  });
  await bidOnLot(buyer, lot.id, 100);
  await closeLot(environment, lot);
  await expect(getVisibleText(page, 'Your card has insufficient funds.').first()).toBeVisible();
  await expect(getButton(page, 'Add payment to bid')).toBeVisible();
});

test('a room that missed an event catches up from the heartbeat', async ({ environment, openApp }) => {
  const { lot, page } = await joinOpenLot(environment, openApp);
  await environment.server.db
    .updateTable('auctions')
    .set({ currentCents: 4000, version: 50 })
    .where('id', '=', lot.id)
    .execute();
  await expect(getButton(page, /^Bid \$45/)).toBeVisible();
});

test('a show goes from scheduled to ended, with chat, a pinned message and a lot added on the way', async ({
  environment,
  openApp,
}) => {
  const hostPage = await openApp('/go-live', await signUp(environment.url));
  await fillFields(hostPage, { 'Show title': 'Vintage night' });
  await hostPage.getByRole('radio', { name: 'Schedule' }).click();
  await getButton(hostPage, 'Schedule show').click();
  await expect(getVisibleText(hostPage, /^UPCOMING$/)).toBeVisible();
  const viewerPage = await openApp('/', await signUp(environment.url));
  await getButton(viewerPage, /Vintage night/).click();
  await captureScreen(viewerPage, 'upcoming-room');
  await getButton(hostPage, 'Go live now').click();

  await viewerPage.getByLabel('Chat message').fill('<b>hello</b>');
  await viewerPage.keyboard.press('Enter');
  await expect(getVisibleText(hostPage, '<b>hello</b>')).toBeVisible();

  await getButton(hostPage, 'Pin').click();
  await fillFields(hostPage, { 'Pinned message': 'Ships Monday' });
  await getButton(hostPage, 'Pin message').click();
  await expect(getVisibleText(viewerPage, 'Ships Monday')).toBeVisible();

  await getButton(hostPage, 'Add a lot').click();
  await fillFields(hostPage, { Item: '1952 Topps Mays' });
  await getButton(hostPage, 'Save lot').click();
  await getButton(hostPage, /^Next lot/).click();
  await expect(getVisibleText(viewerPage, '1952 Topps Mays')).toBeVisible();

  await getButton(hostPage, 'End').click();
  await getButton(hostPage, 'End show').click();
  await expect(getButton(viewerPage, 'Find another show')).toBeVisible();
});
