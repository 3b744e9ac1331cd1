import { randomUUID } from 'node:crypto';
import { collectionEndpoints } from '@lca/contract/collection';
import { showEndpoints } from '@lca/contract/shows';
import { bidOnLot, signUp, signUpBuyer, startShow } from '@lca/dev/api-actions';
import { TEST_CARDS } from '@lca/dev/stand-ins/gateway/test-cards';
import { closeLot } from '@lca/dev/testing/live-lot';
import { addCatalogCard } from '@lca/dev/testing/market-data';
import { captureScreen, fillFields, getButton, getVisibleText } from './support/actions';
import { expect, test } from './support/fixtures';

const LAPTOP = { width: 1280, height: 800 };
const chooseChip = (page, name) => page.getByRole('radio', { name, exact: true }).last().click();
const listLots = async (host, { id }) => (await host.call(showEndpoints.getShow, { params: { id } })).lots;
const getCurrentLot = (page) => page.getByRole('region', { name: 'Current lot' });

async function scheduleShow(page, host) {
  await fillFields(page, { 'Show title': 'Friday singles' });
  await chooseChip(page, 'Schedule');
  await getButton(page, 'Schedule show').click();
  await expect(getButton(page, 'Edit show')).toBeVisible();
  return listLots(host, { id: page.url().split('/').at(-1) });
}

async function sellNextLot(environment, host, show, buyer, amountCents) {
  const lot = await host.call(showEndpoints.openNextLot, { params: { id: show.id } });
  await bidOnLot(buyer, lot.id, amountCents);
  await closeLot(environment, lot);
}

test('a host lines up a show from pasted rows, the collection and a numbered run', async ({
  environment,
  openApp,
}) => {
  const host = await signUp(environment.url);
  const card = await addCatalogCard(environment, {});
  await host.call(collectionEndpoints.saveItem, {
    params: { id: randomUUID() },
    body: { cardId: card.id, grade: 'PSA 9' },
  });
  const page = await openApp('/go-live', host);
  await chooseChip(page, 'Schedule');

  await getButton(page, 'Add in bulk').click();
  await fillFields(page, { 'Paste rows': 'Jeter #279, $5, 20\nToo quick, 5, 3\nMystery pack' });
  await captureScreen(page, 'bulk-rows');
  await getButton(page, 'Preview').click();
  await expect(getVisibleText(page, 'Row 2: “3” is not a time')).toBeVisible();
  await fillFields(page, { 'Starting price': '2' });
  await captureScreen(page, 'bulk-preview');
  await getButton(page, 'Add 2 lots').click();

  await getButton(page, 'Add in bulk').click();
  await chooseChip(page, 'Collection');
  await page.getByRole('checkbox', { name: 'Ken Griffey Jr. #1' }).click();
  await captureScreen(page, 'bulk-collection');
  await getButton(page, 'Preview 1 lot').click();
  await getButton(page, 'Add 1 lot').click();

  await getButton(page, 'Add in bulk').click();
  await chooseChip(page, 'Numbered');
  await fillFields(page, { 'Last number': '200' });
  await getButton(page, 'Preview').click();
  await getButton(page, 'Add 200 lots').click();
  await captureScreen(page, 'go-live-lots');

  await getButton(page, 'Reorder').click();
  await getButton(page, 'Run Mystery pack next').click();
  await captureScreen(page, 'reorder');
  await getButton(page, 'Close').click();

  const lots = await scheduleShow(page, host);
  expect([...lots.slice(0, 3), lots.at(-1)]).toMatchObject([
    { title: 'Mystery pack', startCents: 200, durationSec: 30 },
    { title: 'Jeter #279', startCents: 500, durationSec: 20 },
    { title: '1989 Upper Deck Ken Griffey Jr. #1', cardId: card.id, grade: 'PSA 9' },
    { title: 'Card #200', order: 203 },
  ]);
});

test('a scheduled show takes a new title, a CSV file and a lot from the price guide', async ({
  environment,
  openApp,
}) => {
  const host = await signUp(environment.url);
  const card = await addCatalogCard(environment, {}, [{ priceCents: 18_200, grade: 'PSA 9' }]);
  const show = await host.call(showEndpoints.createShow, { body: { title: 'Draft', category: 'tcg' } });
  const page = await openApp(`/shows/${show.id}`, host, (newPage) => newPage.setViewportSize(LAPTOP));

  await getButton(page, 'Edit show').click();
  await fillFields(page, { 'Show title': 'Saturday slabs' });
  await captureScreen(page, 'edit-show');
  await getButton(page, 'Save show').click();
  await expect(getCurrentLot(page)).toContainText('Saturday slabs');

  await getButton(page, 'Add in bulk').click();
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a CSV file').click();
  await (
    await chooser
  ).setFiles({ name: 'lots.csv', mimeType: 'text/csv', buffer: Buffer.from('Title;Price\nPack;2,50') });
  await getButton(page, 'Add 1 lot').click();

  await getButton(page, 'Add a lot').click();
  await getButton(page, /^Find the card/).click();
  await getButton(page, /Ken Griffey Jr/).click();
  await fillFields(page, { 'Grade (optional)': 'psa9' });
  await expect(getVisibleText(page, /^PSA 9 guide/)).toBeVisible();
  await getButton(page, 'Use $182').click();
  await getButton(page, 'Save lot').click();

  await expect
    .poll(() => listLots(host, show))
    .toMatchObject([
      { title: 'Pack', startCents: 250 },
      { title: '1989 Upper Deck Ken Griffey Jr. #1', startCents: 18_200, cardId: card.id, grade: 'PSA 9' },
    ]);
});

test('the keyboard runs the console, except while the host types', async ({ environment, openApp }) => {
  const host = await signUp(environment.url);
  const show = await startShow(host);
  const page = await openApp(`/shows/${show.id}`, host, (newPage) => newPage.setViewportSize(LAPTOP));
  await expect(page.getByRole('group', { name: 'Keyboard shortcuts' })).toBeVisible();
  async function closeCurrentLot(text) {
    await expect(getCurrentLot(page)).toContainText(text);
    await closeLot(
      environment,
      (await listLots(host, show)).find((lot) => lot.status === 'open'),
    );
    await expect(getButton(page, /^Next lot/)).toBeEnabled();
  }

  await page.getByLabel('Chat message').pressSequentially('next one');
  await expect(page.getByLabel('Chat message')).toHaveValue('next one');
  await page.getByLabel('Chat message').blur();

  await page.keyboard.press('q');
  await expect(page.getByLabel('Item', { exact: true })).toBeFocused();
  await captureScreen(page, 'quick-lot');
  await page.keyboard.press('Enter');
  await closeCurrentLot('Lot 1 of 4');
  await page.keyboard.press('r');
  await closeCurrentLot('Lot 2 of 5');
  await page.keyboard.press('n');
  await closeCurrentLot('Lot 3 of 5');

  expect((await listLots(host, show)).map((lot) => lot.title).slice(0, 3)).toEqual([
    'Lot #1',
    'Lot #1',
    'Card #1',
  ]);
});

test('Q and Enter start a quick lot in a narrow window', async ({ environment, openApp }) => {
  const host = await signUp(environment.url);
  const show = await startShow(host);
  const page = await openApp(`/shows/${show.id}`, host);
  await expect(getButton(page, /^Next lot/)).toBeEnabled();

  await page.keyboard.press('q');
  await expect(page.getByLabel('Item', { exact: true })).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(getCurrentLot(page)).toContainText('Lot #1');
});

test('the console totals the sales, and offers to run a lot again after a failed payment', async ({
  environment,
  openApp,
}) => {
  const host = await signUp(environment.url);
  const show = await startShow(host);
  const page = await openApp(`/shows/${show.id}`, host);
  await getButton(page, 'Use this camera').click();
  const declinedBuyer = await signUpBuyer(environment.url, {
    handle: 'slabby',
    cardNumber: TEST_CARDS.declinesWhenCharged,
  });
  await sellNextLot(environment, host, show, await signUpBuyer(environment.url), 128_400);
  await sellNextLot(environment, host, show, declinedBuyer, 900);

  const totals = getButton(page, /1 declined.*\$1,284 · 1 sold/);
  await expect(totals).toBeVisible();
  await captureScreen(page, 'console');
  await totals.click();
  await expect(getVisibleText(page, 'Payment failed')).toBeVisible();
  await captureScreen(page, 'sold');
  await getButton(page, /Tap to run again/).click();
  await expect(getCurrentLot(page)).toContainText('Lot 3 of 4Card #2');
});

test.describe("a past show's summary", () => {
  async function openSummary(environment, openApp) {
    const host = await signUp(environment.url);
    const show = await startShow(host, { firstItemShippingCents: 450 });
    await sellNextLot(environment, host, show, await signUpBuyer(environment.url), 2500);
    await host.call(showEndpoints.endShow, { params: { id: show.id } });
    const page = await openApp('/sell', host);
    await getButton(page, 'Past shows').click();
    await getButton(page, /Rookie slabs/).click();
    await expect(getVisibleText(page, '1 sold to 1 buyer')).toBeVisible();
    return { page, host, show };
  }

  test('leads to its parcels', async ({ environment, openApp }) => {
    const { page, show } = await openSummary(environment, openApp);
    await captureScreen(page, 'summary');
    await getButton(page, 'Ship 1 parcel').click();
    await expect(page).toHaveURL(`/to-ship?showId=${show.id}`);
  });

  test('carries its unsold lots to a new show with the same shipping', async ({ environment, openApp }) => {
    const { page, host } = await openSummary(environment, openApp);
    await getButton(page, 'Carry 2 unsold lots').click();
    await expect(page.getByLabel('Shipping, first item')).toHaveValue('$4.50');
    expect(await scheduleShow(page, host)).toMatchObject([{ title: 'Card #2' }, { title: 'Card #3' }]);
    await getButton(page, 'Back').click();
    await expect(getButton(page, 'Ship 1 parcel')).toBeVisible();
    await expect(getButton(page, 'Carry 2 unsold lots')).toBeHidden();
  });
});
