import { signUp, signUpBuyer } from '@lca/dev/api-actions';
import { openLiveLot } from '@lca/dev/testing/live-lot';
import { fillFields, getButton, getVisibleText } from './support/actions';
import { expect, test } from './support/fixtures';
import { auditScreen } from './support/screen-audit';

/**
 * Taps `first`, and the same point again once `second` is under it. The page's timers stand still in between, so the
 * taps are a double tap on a machine of any speed.
 */
async function doubleTap(page, first, second) {
  await first.hover();
  const box = await first.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 30_000);
  await page.mouse.click(x, y);
  const { y: top, height } = await second.boundingBox();
  expect(Math.abs(top + height / 2 - y)).toBeLessThan(height / 2);
  await page.mouse.click(x, y);
  await page.clock.resume();
}

async function joinOpenLot(environment, openApp, preparePage) {
  const { show } = await openLiveLot(environment);
  return openApp(`/shows/${show.id}`, await signUpBuyer(environment.url), preparePage);
}

test.describe('a double tap', () => {
  test.use({ sharedProfile: null });
  const installClock = (page) => page.clock.install();

  test('on Custom leaves the focus in the amount field', async ({ environment, openApp }) => {
    const page = await joinOpenLot(environment, openApp, installClock);
    await expect(getButton(page, 'Custom')).toBeEnabled();
    await doubleTap(page, getButton(page, 'Custom'), getButton(page, 'Place bid'));
    await expect(page.getByLabel('Your bid')).toBeFocused();
  });

  test('on a first bid does not agree to the terms', async ({ environment, openApp }) => {
    const page = await joinOpenLot(environment, openApp, installClock);
    await doubleTap(page, getButton(page, /^Bid \$1/), getButton(page, /^Agree and bid \$1\b/));
    await expect(getButton(page, /^Agree and bid \$1\b/)).toBeVisible();
  });
});

test.describe('a sheet that opens above another', () => {
  async function openAddLotSheet(environment, openApp) {
    const { host, show } = await openLiveLot(environment);
    const page = await openApp(`/shows/${show.id}`, host);
    await getButton(page, 'Lots').click();
    await getButton(page, 'Add a lot').click();
    await expect(page.getByRole('dialog', { name: 'Add a lot' })).toBeVisible();
    return page;
  }

  test('focuses its first field', async ({ environment, openApp }) => {
    const page = await openAddLotSheet(environment, openApp);
    await expect(page.getByLabel('Item', { exact: true })).toBeFocused();
  });

  test('is accessible', async ({ environment, openApp }) => {
    await auditScreen(await openAddLotSheet(environment, openApp), 'nested-sheet');
  });
});

test('closing a sheet asks before it discards typed text', async ({ environment, openApp }) => {
  const page = await openApp('/checkout-setup', await signUp(environment.url));
  await fillFields(page, { 'Street address': '12 Alder Street' });
  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByLabel('Street address')).toHaveValue('12 Alder Street');
});

test('a long list of options opens at the selected one', async ({ environment, openApp }) => {
  const page = await openApp('/checkout-setup', await signUp(environment.url));
  await getButton(page, /^Country/).click();
  await page.getByRole('radio').last().click();
  await getButton(page, /^Country/).click();
  await expect(page.getByRole('radio', { checked: true })).toBeInViewport();
});

test("a custom bid's button stays in view in the space that a keyboard leaves", async ({
  environment,
  openApp,
}) => {
  const page = await joinOpenLot(environment, openApp);
  await getButton(page, 'Custom').click();
  await page.setViewportSize({ width: 360, height: 380 });
  await expect(getButton(page, 'Place bid')).toBeInViewport({ ratio: 1 });
});

test('Home loads beneath a sheet that was opened from a link', async ({ openApp }) => {
  const page = await openApp('/sign-in');
  await expect(getVisibleText(page, 'No one is live')).toBeVisible();
});
