import { signUp } from '@lca/dev/api-actions';
import { saveCollectionItem } from '@lca/dev/testing/collection';
import { addCatalogCard } from '@lca/dev/testing/market-data';
import { signUpTrader } from '@lca/dev/testing/trades';
import { captureScreen, getButton, getVisibleText } from '../support/actions';
import { getTotal } from '../support/collection';
import { expect, test } from '../support/fixtures';

test('10. Share shows the paywall, and after a purchase creates a public link', async ({
  environment,
  openApp,
}) => {
  const owner = await signUp(environment.url);
  const card = await addCatalogCard(environment, {}, [{ priceCents: 4000 }]);
  await saveCollectionItem(owner, { cardId: card.id, quantity: 3 });
  const page = await openApp('/collection', owner);

  await getButton(page, 'Share').click();
  await expect(page).toHaveURL('/vip');
  await getButton(page, 'Subscribe').click();
  await expect(page).toHaveURL('/collection');
  await getButton(page, 'Share').click();
  const link = await getVisibleText(page, /\/shared\/[0-9a-f]{32}$/).innerText();
  await captureScreen(page, 'share-sheet');

  const visitorPage = await openApp(link);
  await expect(getVisibleText(visitorPage, 'Ken Griffey Jr. #1')).toBeVisible();
  await expect(getTotal(visitorPage)).toHaveText('$120');
});

test('11. the shared page is not available once VIP expires', async ({ environment, openApp }) => {
  const owner = await signUpTrader(environment, { customTitle: 'Signed ticket stub' });
  const visitorPage = await openApp(`/shared/${owner.slug}`);
  await expect(getVisibleText(visitorPage, 'Signed ticket stub')).toBeVisible();

  const storePage = await openApp('/dev/apple');
  await getButton(storePage, 'Expire').click();
  await expect(getVisibleText(storePage, 'Expired')).toBeVisible();

  await visitorPage.reload();
  await expect(getVisibleText(visitorPage, 'Not available.')).toBeVisible();
  await captureScreen(visitorPage, 'not-available');
});
