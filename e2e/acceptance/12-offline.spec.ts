import { signUp, signUpBuyer } from '@lca/dev/api-actions';
import { publishListing } from '@lca/dev/listing-actions';
import { listCollectionItems, saveCollectionItem } from '@lca/dev/testing/collection';
import { openLiveLot } from '@lca/dev/testing/live-lot';
import { addCatalogCard } from '@lca/dev/testing/market-data';
import {
  blockRequests,
  captureScreen,
  getButton,
  getVisibleText,
  submitSignUpForm,
} from '../support/actions';
import { getTotal, submitItemSheet } from '../support/collection';
import { expect, test } from '../support/fixtures';

async function addManualItem(page, name) {
  await getButton(page, 'Add item').click();
  await submitItemSheet(page, { Name: name });
}

async function waitUntilCached(page, text) {
  const readStorage = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await expect.poll(readStorage).toContain(text);
}

test('the bid button is disabled while offline', async ({ environment, openApp }) => {
  const { show } = await openLiveLot(environment);
  const page = await openApp(`/shows/${show.id}`, await signUpBuyer(environment.url));
  await expect(getButton(page, /^Bid \$1/)).toBeEnabled();
  await page.context().setOffline(true);
  await expect(getButton(page, /^Offline/)).toBeDisabled();
});

test('an item added offline syncs on reconnect, from any screen', async ({ environment, openApp }) => {
  const account = await signUp(environment.url);
  const page = await openApp('/collection', account);
  await expect(getTotal(page)).toHaveText('$0');
  await page.context().setOffline(true);
  await addManualItem(page, 'Signed ticket stub');
  await expect(getVisibleText(page, 'Signed ticket stub')).toBeVisible();
  expect(await listCollectionItems(account)).toEqual([]);

  await getButton(page, 'Price guide').click();
  await page.context().setOffline(false);
  await expect
    .poll(() => listCollectionItems(account))
    .toMatchObject([{ customTitle: 'Signed ticket stub' }]);
});

test('an add, an edit and a delete survive a restart and are applied once', async ({
  environment,
  openApp,
}) => {
  const account = await signUp(environment.url);
  const card = await addCatalogCard(environment, {}, [{ priceCents: 4000, daysAgo: 5 }]);
  await saveCollectionItem(account, { cardId: card.id });
  await saveCollectionItem(account, { customTitle: 'Old pennant' });
  const page = await openApp('/collection', account);
  await waitUntilCached(page, 'Old pennant');

  const unblockRequests = await blockRequests(page, '*/api/*');
  await addManualItem(page, 'Signed ticket stub');
  await getButton(page, /Ken Griffey/).click();
  await submitItemSheet(page, { Quantity: '2' });
  await getButton(page, /Old pennant/).click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete item').click();
  await expect(getVisibleText(page, '3 changes waiting to sync')).toBeVisible();

  await page.reload();
  await expect(getVisibleText(page, /^Offline$/)).toBeVisible();
  await expect(getTotal(page)).toHaveText('$80');
  await expect(getVisibleText(page, 'Signed ticket stub')).toBeVisible();
  await expect(getVisibleText(page, 'Old pennant')).toBeHidden();
  await captureScreen(page, 'collection-offline');

  await unblockRequests();
  await expect(getVisibleText(page, 'waiting to sync')).toBeHidden();
  expect(await listCollectionItems(account)).toMatchObject([
    { customTitle: 'Signed ticket stub', quantity: 1 },
    { cardId: card.id, quantity: 2 },
  ]);
});

test('an unsent edit never reaches the next account on the device', async ({ environment, openApp }) => {
  const page = await openApp('/collection', await signUp(environment.url));
  const unblockRequests = await blockRequests(page, '*/api/collection/items/*');
  await addManualItem(page, 'First owner');
  await expect(getVisibleText(page, '1 change waiting to sync')).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign up').click();
  await unblockRequests();
  await submitSignUpForm(page, 'second_owner');

  await page.getByRole('tab', { name: 'Collection' }).click();
  await addManualItem(page, 'Second owner');
  const listAllItems = () =>
    environment.server.db.selectFrom('collectionItems').select('customTitle').execute();
  await expect.poll(listAllItems).toEqual([{ customTitle: 'Second owner' }]);
  await expect(getVisibleText(page, 'First owner')).toBeHidden();
});

test('the marketplace and a card are shown from the cache after a restart', async ({
  environment,
  openApp,
}) => {
  await publishListing(await signUp(environment.url), { title: 'Sealed wax box' });
  const card = await addCatalogCard(environment, {}, [{ priceCents: 4000 }]);
  const page = await openApp('/marketplace');
  await waitUntilCached(page, 'Sealed wax box');
  await page.goto(`/cards/${card.id}`);
  await waitUntilCached(page, card.name);

  await blockRequests(page, '*/api/*');
  await page.reload();
  await expect(getVisibleText(page, card.name).first()).toBeVisible();
  await page.goto('/marketplace');
  await expect(getVisibleText(page, /^Offline$/)).toBeVisible();
  await expect(getVisibleText(page, 'Sealed wax box')).toBeVisible();
});
