import { signUp } from '@lca/dev/api-actions';
import { addCatalogCard } from '@lca/dev/testing/market-data';
import { captureScreen, getButton, getVisibleText } from '../support/actions';
import { getTotal, submitItemSheet } from '../support/collection';
import { expect, test } from '../support/fixtures';

test('a new account sees an empty collection worth $0', async ({ environment, openApp }) => {
  const page = await openApp('/collection', await signUp(environment.url));
  await expect(getVisibleText(page, 'Your collection is empty')).toBeVisible();
  await expect(getTotal(page)).toHaveText('$0');
  await captureScreen(page, 'collection-empty');
});

test('three copies of a card that averages $40 total $120', async ({ environment, openApp }) => {
  await addCatalogCard(environment, {}, [
    { priceCents: 3500, daysAgo: 10 },
    { priceCents: 4500, daysAgo: 2 },
  ]);
  const page = await openApp('/collection', await signUp(environment.url));
  await getButton(page, 'Add your first card').click();
  await getButton(page, 'Find in the price guide').click();
  await getButton(page, /Ken Griffey/).click();
  await submitItemSheet(page, { Quantity: '3' });
  await expect(getTotal(page)).toHaveText('$120');
});
