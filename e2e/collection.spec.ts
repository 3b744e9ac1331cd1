import { readFile } from 'node:fs/promises';
import { ALL_CARDS_CHANNEL } from '@lca/contract/price-guide';
import { signUp } from '@lca/dev/api-actions';
import { saveCollectionItem } from '@lca/dev/testing/collection';
import { addCatalogCard } from '@lca/dev/testing/market-data';
import { captureScreen, fillFields, getButton, getVisibleText } from './support/actions';
import { getTotal, submitItemSheet } from './support/collection';
import { expect, test } from './support/fixtures';

async function createCollector(environment) {
  const account = await signUp(environment.url);
  const sales = [150, 165, 158, 171, 182].map((dollars, index) => ({
    priceCents: dollars * 100,
    grade: 'PSA 9',
    daysAgo: 125 - index * 31,
  }));
  const card = await addCatalogCard(environment, {}, sales);
  await saveCollectionItem(account, { cardId: card.id, grade: 'PSA 9', quantity: 3 });
  await saveCollectionItem(account, { customTitle: 'Signed Pokémon World Championships ticket stub' });
  return { account, card };
}

test('search and filter narrow the items while offline', async ({ environment, openApp }) => {
  const page = await openApp('/collection', (await createCollector(environment)).account);
  await expect(getButton(page, /Ken Griffey/)).toContainText('$546');
  await captureScreen(page, 'collection');
  await page.context().setOffline(true);
  await page.getByRole('searchbox', { name: 'Search your cards' }).fill('stub pokemon');
  await expect(getButton(page, /Ken Griffey/)).toBeHidden();
  await expect(getButton(page, /ticket stub/)).toBeVisible();
  await page.getByRole('radio', { name: 'Graded', exact: true }).click();
  await expect(getVisibleText(page, 'Nothing matches')).toBeVisible();
});

test('an open total follows a new sale', async ({ environment, openApp }) => {
  const { account, card } = await createCollector(environment);
  const page = await openApp('/collection', account);
  await expect(getTotal(page)).toHaveText('$546');
  await page.waitForLoadState('networkidle');
  await addCatalogCard(environment, card, [{ priceCents: 21_800, grade: 'PSA 9' }]);
  environment.server.bus.publish(ALL_CARDS_CHANNEL, { type: 'card_sales_changed', cardId: card.id });
  await expect(getTotal(page)).toHaveText('$600');
});

test('a card picked in a grade with no sales says that all grades were used', async ({
  environment,
  openApp,
}) => {
  const page = await openApp('/collection', (await createCollector(environment)).account);
  await getButton(page, 'Add item').click();
  await captureScreen(page, 'collection-add');
  await getButton(page, 'Find in the price guide').click();
  await getButton(page.getByRole('dialog', { name: 'Find a card' }), /Ken Griffey/).click();
  await submitItemSheet(page, { Grade: 'bgs9.5' });
  await expect(getButton(page, /BGS 9\.5/)).toContainText('Estimate from all grades');
});

test('closing an edited item asks first', async ({ environment, openApp }) => {
  const page = await openApp('/collection', await signUp(environment.url));
  await getButton(page, 'Add item').click();
  await fillFields(page, { Name: 'Pennant' });
  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Pennant');
});

test('an item opens a listing form that is filled in', async ({ environment, openApp }) => {
  const page = await openApp('/collection', (await createCollector(environment)).account);
  await getButton(page, /Ken Griffey/).click();
  await captureScreen(page, 'collection-item');
  await getButton(page, 'Sell this').click();
  await expect(page.getByLabel('Title', { exact: true })).toHaveValue(/1989 Upper Deck Ken Griffey Jr\. #1/);
});

test('a file is previewed, corrected, imported, exported and undone', async ({ environment, openApp }) => {
  await addCatalogCard(environment, {}, [{ priceCents: 4000 }]);
  const page = await openApp('/collection/import', await signUp(environment.url));
  const csv = 'Name;Set;Have;Paid\nKen Griffey Jr.;Upper Deck;2;12,50\nOpt;Dominaria;3;a gift\n;Unknown;1;';
  page.once('filechooser', (chooser) =>
    chooser.setFiles({ name: 'binder.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) }),
  );
  await getButton(page, 'Choose a CSV file').click();
  await expect(getVisibleText(page, 'Row 4 is skipped')).toBeVisible();
  await getButton(page, 'Quantity: Not imported').click();
  await page.getByRole('radio', { name: 'Have' }).click();
  await captureScreen(page, 'collection-preview');
  await getButton(page, 'Import 5 cards').click();
  await expect(getTotal(page)).toHaveText('$80');

  await getButton(page, 'Import and export').click();
  await captureScreen(page, 'collection-import');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export CSV').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain('Opt,Dominaria');

  await getButton(page, 'Undo').click();
  await getButton(page, 'Undo import').click();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'Your collection is empty')).toBeVisible();
});
