import { orderEndpoints } from '@lca/contract/orders';
import { signUp, startShow } from '@lca/dev/api-actions';
import { drawGiveaway, enterGiveaway, openGiveaway } from '@lca/dev/giveaway-actions';
import { captureScreen, fillFields, getButton, getVisibleText, submitAddressForm } from '../support/actions';
import { expect, test } from '../support/fixtures';

test("a viewer who taps Enter twice has one entry, and the host's Enter button is hidden", async ({
  environment,
  openApp,
}) => {
  const host = await signUp(environment.url, 'northside_wax');
  const viewer = await signUp(environment.url, 'slabby');
  const show = await startShow(host);
  const hostPage = await openApp(`/shows/${show.id}`, host);
  const viewerPage = await openApp(`/shows/${show.id}`, viewer);

  await test.step('the host starts a giveaway', async () => {
    await getButton(hostPage, 'Giveaway').click();
    await fillFields(hostPage, { Prize: 'Blaster box' });
    await captureScreen(hostPage, 'giveaway-start');
    await getButton(hostPage, 'Start giveaway').click();
    await expect(getButton(hostPage, 'Draw')).toBeVisible();
    await expect(getButton(hostPage, 'Enter')).toBeHidden();
  });

  await test.step('the viewer taps Enter twice', async () => {
    await captureScreen(viewerPage, 'giveaway-open');
    await getButton(viewerPage, 'Enter').dblclick();
    await expect(getVisibleText(viewerPage, "You're in")).toBeVisible();
    await expect(getVisibleText(hostPage, '1 entered')).toBeVisible();
    const entries = await environment.server.db.selectFrom('giveawayEntries').select('userId').execute();
    expect(entries).toEqual([{ userId: viewer.id }]);
  });

  await test.step('the host draws the winner', async () => {
    await getButton(hostPage, 'Draw').click();
    await getButton(hostPage, 'Draw winner').click();
    await expect(getVisibleText(hostPage, 'slabby won')).toBeVisible();
    await expect(getVisibleText(viewerPage, 'You won!')).toBeVisible();
    await Promise.all([captureScreen(hostPage, 'giveaway-drawn'), captureScreen(viewerPage, 'giveaway-won')]);
  });

  await test.step('the winner gives an address for the $0 order', async () => {
    await getButton(viewerPage, 'Add address').click();
    await captureScreen(viewerPage, 'giveaway-address');
    await submitAddressForm(viewerPage);
    await expect(getVisibleText(viewerPage, 'Your prize ships free')).toBeVisible();
    const { items } = await viewer.call(orderEndpoints.listOrders, { query: {} });
    expect(items).toMatchObject([{ title: 'Blaster box', totalCents: 0, address: { city: 'Portland' } }]);
  });
});

test('"Check this draw" accepts the true record, and refuses one that omits this device\'s entry', async ({
  environment,
  openApp,
}) => {
  const host = await signUp(environment.url);
  const show = await startShow(host);
  const giveaway = await openGiveaway(host, show.id, {
    prize: '2024 Topps Chrome Update Series sealed hobby box, with two autographs',
  });
  const otherEntry = await enterGiveaway(await signUp(environment.url), giveaway.id);
  const page = await openApp(`/shows/${show.id}`, await signUp(environment.url));

  await getButton(page, /Rules$/).click();
  await expect(getVisibleText(page, 'Apple is not a sponsor')).toBeVisible();
  await captureScreen(page, 'giveaway-rules');
  await getButton(page, 'Enter').click();
  await expect(getVisibleText(page, "You're in").last()).toBeVisible();
  await drawGiveaway(host, giveaway.id);
  await getButton(page, 'Check this draw').click();
  await expect(getVisibleText(page, 'This draw checks out')).toBeVisible();
  await expect(getVisibleText(page, 'Your random value is in the list')).toBeVisible();
  await captureScreen(page, 'giveaway-check');

  await page.route('**/api/giveaways/*/draw', async (route) => {
    const record = await (await route.fetch()).json();
    await route.fulfill({ json: { ...record, entries: [otherEntry] } });
  });
  await page.reload();
  await getButton(page, 'Check this draw').click();
  await expect(getVisibleText(page, 'This draw does not check out')).toBeVisible();
  await expect(getVisibleText(page, 'Your entry is missing')).toBeVisible();
});

test('a viewer can follow the host and enter a followers giveaway in one step', async ({
  environment,
  openApp,
}) => {
  const host = await signUp(environment.url, 'northside_wax');
  const show = await startShow(host);
  await openGiveaway(host, show.id, {
    prize: 'Sealed 1999 Base Set booster pack, unweighed',
    eligibility: 'followers',
  });
  const page = await openApp(`/shows/${show.id}`, await signUp(environment.url));

  await getButton(page, 'Enter').click();
  await captureScreen(page, 'giveaway-follow');
  await getButton(page, 'Follow and enter').click();
  await expect(getButton(page, 'Following')).toBeVisible();
  await expect(getVisibleText(page, "You're in")).toBeVisible();
  await captureScreen(page, 'giveaway-entered');
});
