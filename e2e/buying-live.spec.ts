import { accountEndpoints } from '@lca/contract/accounts';
import { showEndpoints } from '@lca/contract/shows';
import { bidOnLot, signUpBuyer } from '@lca/dev/api-actions';
import { buildAuctionTerms, publishListing } from '@lca/dev/listing-actions';
import { setSpendingLimit } from '@lca/dev/show-buying-actions';
import { closeLot, openLiveLot } from '@lca/dev/testing/live-lot';
import { addCatalogCard } from '@lca/dev/testing/market-data';
import { captureScreen, expectMovingPicture, fillFields, getButton, getVisibleText } from './support/actions';
import { startBroadcast } from './support/broadcast';
import { expect, test } from './support/fixtures';

async function joinShow(environment, openApp, { showInput, address } = {}) {
  const { host, show, lot } = await openLiveLot(environment, showInput);
  const buyer = await signUpBuyer(environment.url, { handle: 'jr_fan', address });
  const rival = await signUpBuyer(environment.url, { handle: 'slabby' });
  const page = await openApp(`/shows/${show.id}`, buyer);
  await expect(getButton(page, /with shipping and tax$/)).toBeVisible();
  const openNextLot = () => host.call(showEndpoints.openNextLot, { params: { id: show.id } });
  return { host, show, lot, buyer, rival, page, openNextLot };
}

test('the bid button shows the whole cost, counting an earlier win', async ({ environment, openApp }) => {
  const card = await addCatalogCard(environment, {}, [{ priceCents: 18_200, grade: 'PSA 9' }]);
  const lotInput = {
    title: '1989 Upper Deck Griffey #1',
    startCents: 15_000,
    durationSec: 120,
    cardId: card.id,
    grade: 'PSA 9',
  };
  const { lot, buyer, page, openNextLot } = await joinShow(environment, openApp, {
    showInput: { firstItemShippingCents: 495, furtherItemShippingCents: 50, lots: [lotInput, lotInput] },
    address: { region: 'TX' },
  });
  await expect(getButton(page, 'Bid $150 $164.63 with shipping and tax')).toBeVisible();
  await expect(getVisibleText(page, 'PSA 9 guide $182')).toBeVisible();

  await bidOnLot(buyer, lot.id, 15_000);
  await closeLot(environment, lot);
  await openNextLot();
  await expect(getButton(page, 'Bid $150 $159.91 with shipping and tax')).toBeVisible();
  await captureScreen(page, 'room-cost');
  await getButton(page, 'My wins, $164.63').click();
  await expect(getVisibleText(page, '$150 + $4.95 shipping + $9.68 tax')).toBeVisible();
  await captureScreen(page, 'my-wins');
});

test('a raised maximum, and being outbid, survive a reload', async ({ environment, openApp }) => {
  const { lot, rival, page } = await joinShow(environment, openApp);
  const initialBox = await getButton(page, /^Bid \$1/).boundingBox();
  await getButton(page, /^Bid \$1/).click();
  await getButton(page, /^Agree and bid \$1\b/).click();
  await getButton(page, 'Max bid').click();
  await fillFields(page, { 'Your maximum': '40' });
  await getButton(page, 'Set maximum').click();
  await expect(getButton(page, "You're winning Your maximum is $40")).toBeVisible();
  await page.reload();
  expect(await getButton(page, "You're winning Your maximum is $40").boundingBox()).toEqual(initialBox);

  await bidOnLot(rival, lot.id, 4500);
  await page.reload();
  await expect(getVisibleText(page, 'You were outbid')).toBeVisible();
});

test('signing out drops "You were outbid"', async ({ environment, openApp }) => {
  const { lot, buyer, rival, page } = await joinShow(environment, openApp);
  await bidOnLot(rival, lot.id, 100, 900);
  await getButton(page, /^Bid \$2/).click();
  await getButton(page, /^Agree and bid \$2\b/).click();
  await expect(getVisibleText(page, 'You were outbid')).toBeVisible();
  await buyer.call(accountEndpoints.signOut);
  await expect(getVisibleText(page, 'slabby is winning')).toBeVisible();
});

test('a maximum is placed although the price moved while it was being sent', async ({
  environment,
  openApp,
}) => {
  const { lot, rival, page } = await joinShow(environment, openApp);
  await page.route('**/bids', (route) => bidOnLot(rival, lot.id, 1000).then(() => route.continue()), {
    times: 1,
  });
  await getButton(page, 'Custom').click();
  await page.getByRole('radio', { name: 'Max bid' }).click();
  await fillFields(page, { 'Your maximum': '40' });
  await getButton(page, 'Set maximum').click();
  await expect(getButton(page, "You're winning Your maximum is $40")).toBeVisible();
});

test('a pre-bid leads when its lot opens', async ({ environment, openApp }) => {
  const { lot, page, openNextLot } = await joinShow(environment, openApp);
  await getButton(page, 'Lots').click();
  await getButton(page, /Card #2/).click();
  await fillFields(page, { 'Your maximum': '30' });
  await captureScreen(page, 'pre-bid');
  await getButton(page, 'Place pre-bid').click();
  await expect(getButton(page, /Your pre-bid: up to \$30/)).toBeVisible();
  await captureScreen(page, 'lots-with-pre-bid');
  await getButton(page, 'Close').click();

  await closeLot(environment, lot);
  await openNextLot();
  await expect(getButton(page, "You're winning Your maximum is $30")).toBeVisible();
});

test('a bidder is told when their pre-bid was passed over', async ({ environment, openApp }) => {
  const { show, lot, buyer, page, openNextLot } = await joinShow(environment, openApp);
  await setSpendingLimit(buyer, show.id, 5000);
  await bidOnLot(buyer, show.lots[1].id, 100, 3000);
  await bidOnLot(buyer, lot.id, 2500);
  await closeLot(environment, lot);
  await expect(getButton(page, 'My wins, $25')).toBeVisible();
  await openNextLot();
  await expect(getVisibleText(page, "Your bid wasn't counted")).toBeVisible();
});

test('a spending limit set in My wins stops a higher bid, and the typed amount stays', async ({
  environment,
  openApp,
}) => {
  const { page } = await joinShow(environment, openApp);
  await getButton(page, 'My wins').click();
  await getButton(page, /^Set a spending limit/).click();
  await fillFields(page, { 'Spending limit for this show': '$50' });
  await captureScreen(page, 'spending-limit');
  await getButton(page, 'Save limit').click();
  await expect(getVisibleText(page, '$50 left')).toBeVisible();
  await getButton(page, 'Close').click();

  await getButton(page, 'Custom').click();
  await fillFields(page, { 'Your bid': '60' });
  await getButton(page, 'Place bid').click();
  await expect(page.getByRole('alert')).toContainText('$10 over your $50 limit');
  await expect(page.getByLabel('Your bid')).toHaveValue('60');
});

test("a closed lot shows its bids with the server's milliseconds", async ({ environment, openApp }) => {
  const { lot, buyer, rival, page } = await joinShow(environment, openApp);
  await bidOnLot(rival, lot.id, 100, 900);
  const { createdAt } = await bidOnLot(buyer, lot.id, 500);
  await closeLot(environment, lot);
  await getButton(page, 'History').click();
  const [secondsWithMilliseconds] = /:\d\d\.\d{3}/.exec(createdAt);
  await expect(getVisibleText(page, secondsWithMilliseconds).first()).toContainText('Automatic');
  await captureScreen(page, 'lot-history');
});

test("the video plays on, through a purchase from the host's shop and a change of layout", async ({
  environment,
  openApp,
}) => {
  const { host, show } = await startBroadcast(environment, openApp);
  await publishListing(host, { title: 'Sealed blaster box' });
  await publishListing(host, { title: 'Signed bat', ...buildAuctionTerms(100) });
  const page = await openApp(`/shows/${show.id}`, await signUpBuyer(environment.url));
  await expectMovingPicture(page);
  const video = await page.locator('video').elementHandle();

  await getButton(page, 'Shop').click();
  await expect(page.getByRole('button', { name: /^Buy / })).toHaveCount(1);
  await captureScreen(page, 'shop');
  await getButton(page, 'Buy $25: Sealed blaster box').click();
  await getButton(page, 'Pay $25.00').click();
  await expect(getVisibleText(page, "It's yours")).toBeVisible();
  await captureScreen(page, 'shop-checkout');
  await page.goBack();
  await expect(getVisibleText(page, 'Nothing to buy right now')).toBeVisible();
  await getButton(page, 'Close').click();
  await captureScreen(page, 'room-video');

  await page.setViewportSize({ width: 844, height: 390 });
  await expect(getButton(page, 'Lots')).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(page.getByRole('heading', { name: 'Chat' })).toBeVisible();
  expect(await video.evaluate((element) => element.isConnected && !element.paused)).toBe(true);
});
