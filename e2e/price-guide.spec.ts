import { MARKET_IMPORTS_CHANNEL } from '@lca/contract/price-guide';
import { signUp } from '@lca/dev/api-actions';
import { publishListing } from '@lca/dev/listing-actions';
import { loadSampleMarket } from '@lca/dev/samples/market/index';
import { addCatalogCard } from '@lca/dev/testing/market-data';
import { grantVip } from '@lca/dev/testing/vip';
import { importDataset } from '@lca/server/features/price-guide/index';
import { captureScreen, getButton, getVisibleText } from './support/actions';
import { expect, test } from './support/fixtures';

const SALES = [
  { priceCents: 10_000, grade: 'PSA 9', daysAgo: 120 },
  { priceCents: 18_200, grade: 'PSA 9', daysAgo: 1 },
  { priceCents: 90_000, grade: 'PSA 10', daysAgo: 50 },
];

test('a visitor searches the guide and opens a card, with sample prices marked', async ({
  environment,
  openApp,
}) => {
  await loadSampleMarket(environment);
  const page = await openApp('/price-guide');
  await expect(getVisibleText(page, 'Sample data').first()).toBeVisible();
  await captureScreen(page, 'price-guide');

  await page.getByRole('searchbox').fill('89 upper deck griffey');
  await expect(getVisibleText(page, 'Market trends')).toBeHidden();
  await captureScreen(page, 'price-guide-search');
  await getButton(page, /Ken Griffey Jr\./).click();
  await expect(page.getByRole('radio', { name: 'PSA 9' })).toBeChecked();
  await expect(page.getByRole('listitem').first()).toContainText('PSA 9 · Sample data');
  await captureScreen(page, 'card');
});

test('the chosen grade survives a reload', async ({ environment, openApp }) => {
  const card = await addCatalogCard(environment, {}, SALES);
  const page = await openApp(`/cards/${card.id}`);
  await page.getByRole('radio', { name: 'PSA 10' }).click();
  await expect(page).toHaveURL(/grade=PSA/);
  await page.reload();
  await expect(page.getByTestId('card-value')).toHaveText('$900');
});

test('an open card shows imported sales', async ({ environment, openApp }) => {
  const card = await addCatalogCard(environment, {}, SALES);
  const page = await openApp(`/cards/${card.id}`);
  await expect(page.getByTestId('card-value')).toHaveText('$182');
  await expect
    .poll(() => [...environment.server.sockets.listSubscribers(MARKET_IMPORTS_CHANNEL)].length)
    .toBe(1);

  const sale = { lineNumber: 1, cardId: card.id, gradeKey: 'PSA 9', priceCents: 21_800, soldAt: new Date() };
  const dataset = { cards: [], sales: [sale], isSample: false };
  await importDataset(environment.server.db, dataset, { onLineSkipped: () => undefined });
  await expect(page.getByTestId('card-value')).toHaveText('$200');
});

test("a card's bell adds an alert for its listings", async ({ environment, openApp }) => {
  const card = await addCatalogCard(environment, {}, SALES);
  const page = await openApp(`/cards/${card.id}`, await signUp(environment.url));
  await getButton(page, 'Alert me about this card').click();
  await expect(getButton(page, 'Stop alerts for this card')).toBeVisible();

  await publishListing(await signUp(environment.url), { cardId: card.id });
  await expect(getVisibleText(page, 'New listing for your alert')).toBeVisible();
});

test('the chart can be scrubbed by pointer and by keyboard', async ({ environment, openApp }) => {
  const card = await addCatalogCard(environment, {}, SALES);
  const page = await openApp(`/cards/${card.id}`);
  const chart = page.getByRole('slider', { name: 'Price chart' });
  await chart.hover({ position: { x: 20, y: 50 } });
  await expect(getVisibleText(page, / · \$100$/)).toBeVisible();

  await page.mouse.move(0, 0);
  await chart.press('ArrowLeft');
  await expect(chart).toHaveAttribute('aria-valuetext', /\$182$/);
  await chart.press('ArrowLeft');
  await expect(chart).toHaveAttribute('aria-valuetext', /\$100$/);
});

test('a range past 90 days sends a collector without VIP to the paywall', async ({
  environment,
  openApp,
}) => {
  const card = await addCatalogCard(environment, {}, SALES);
  const page = await openApp(`/cards/${card.id}`, await signUp(environment.url));
  await page.getByRole('radio', { name: '1Y · VIP' }).click();
  await expect(page).toHaveURL(/\/vip$/);
});

test('a VIP member compares grades on one chart', async ({ environment, openApp }) => {
  const card = await addCatalogCard(environment, {}, SALES);
  const member = await signUp(environment.url);
  await grantVip(environment, member);
  const page = await openApp(`/cards/${card.id}`, { ...member, vip: true });
  await page.getByRole('checkbox', { name: 'Compare grades', exact: true }).click();
  await expect(getVisibleText(page, 'PSA 9 $182')).toBeVisible();
  await expect(getVisibleText(page, 'PSA 10 $900')).toBeVisible();
  await captureScreen(page, 'card-grade-comparison');
});
