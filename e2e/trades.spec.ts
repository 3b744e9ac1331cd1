import { checkoutSetupEndpoints } from '@lca/contract/checkout-setup';
import { saveCollectionItem } from '@lca/dev/testing/collection';
import { addCatalogCard } from '@lca/dev/testing/market-data';
import { proposeTrade, signUpTrader } from '@lca/dev/testing/trades';
import { captureScreen, fillFields, getButton, getVisibleText, submitAddressForm } from './support/actions';
import { expect, test } from './support/fixtures';

const LONG_TITLE =
  'Game-worn 1998 playoff warm-up jacket, signed by the whole starting five, with its letter';

async function chooseItem(page, pickerLabel, name) {
  await getButton(page, pickerLabel).click();
  await page.getByRole('checkbox', { name }).click();
  await captureScreen(page, `picker-${name}`);
  await getButton(page, 'Done').click();
}

async function confirmAction(page, label, confirmLabel) {
  await getButton(page, label).click();
  await getButton(page, confirmLabel).click();
}

test('two members trade, and each sees the other’s steps live', async ({ environment, openApp }) => {
  const griffey = await addCatalogCard(environment, {}, [{ priceCents: 18_200, grade: 'PSA 9' }]);
  const charizard = await addCatalogCard(
    environment,
    { name: 'Charizard', set: 'Base Set', year: 1999, number: '4' },
    [{ priceCents: 12_000_000, daysAgo: 40 }, { priceCents: 14_500_000 }],
  );
  const sender = await signUpTrader(
    environment,
    { cardId: griffey.id, grade: 'PSA 9', quantity: 3 },
    'jr_fan',
  );
  const recipient = await signUpTrader(environment, { cardId: charizard.id, finish: 'Holo' }, 'holo_hut');
  await saveCollectionItem(recipient, { customTitle: LONG_TITLE });
  await sender.call(checkoutSetupEndpoints.removeAddress);
  const recipientPage = await openApp('/trades', recipient);
  const senderPage = await openApp(`/shared/${recipient.slug}`, sender);

  await expect(getVisibleText(senderPage, 'Charizard #4')).toBeVisible();
  await captureScreen(senderPage, 'shared-collection');
  await getButton(senderPage, 'Propose trade').click();
  await chooseItem(senderPage, 'Choose their items', 'Charizard');
  await chooseItem(senderPage, 'Choose your items', 'Griffey');
  await fillFields(senderPage, { 'Message (optional)': 'Well centered, fresh slab.' });
  await captureScreen(senderPage, 'propose-trade');
  await getButton(senderPage, 'Add address').click();
  await submitAddressForm(senderPage);
  await getButton(senderPage, 'Send offer').click();
  await expect(getVisibleText(senderPage, 'Waiting for holo_hut to answer.')).toBeVisible();

  await captureScreen(recipientPage, 'trades');
  await getButton(recipientPage, /Needs your answer/).click();
  await captureScreen(recipientPage, 'trade-pending');
  await getButton(recipientPage, 'Accept').click();
  await expect(getVisibleText(recipientPage, "see each other's name and shipping address")).toBeVisible();
  await getButton(recipientPage, 'Accept offer').click();
  await expect(getVisibleText(recipientPage, 'Sam Collector')).toBeVisible();
  await captureScreen(recipientPage, 'trade-accepted');

  await confirmAction(senderPage, 'Confirm receipt', 'It arrived');
  await expect(getVisibleText(recipientPage, 'jr_fan has your items.')).toBeVisible();
  await confirmAction(recipientPage, 'Confirm receipt', 'It arrived');
  await expect(getVisibleText(senderPage, 'Both parcels arrived')).toBeVisible();
  await senderPage.goto('/collection');
  await expect(getVisibleText(senderPage, 'Charizard #4')).toBeVisible();
});

test('an alert opens its offer, which can be declined', async ({ environment, openApp }) => {
  const sender = await signUpTrader(environment, { customTitle: 'Pennant' });
  const recipient = await signUpTrader(environment, { customTitle: 'Ticket stub' });
  await proposeTrade(sender, recipient);
  const page = await openApp('/alerts', recipient);
  await getButton(page, /sent you a trade offer/).click();
  await confirmAction(page, 'Decline', 'Decline offer');
  await expect(getVisibleText(page, 'You declined this offer.')).toBeVisible();
});

test('a collection opens from its owner’s profile until sharing is turned off', async ({
  environment,
  openApp,
}) => {
  const owner = await signUpTrader(environment, { customTitle: 'Ticket stub' });
  const page = await openApp('/collection', owner);
  await getButton(page, 'Share').click();
  const profileSwitch = page.getByRole('switch', { name: 'Show on my profile' });
  await expect(profileSwitch).not.toBeChecked();
  await Promise.all([page.waitForResponse('**/api/collection/share'), profileSwitch.click()]);

  const visitorPage = await openApp(`/users/${owner.handle}`);
  await getButton(visitorPage, 'Shared collection').click();
  await expect(getVisibleText(visitorPage, 'Ticket stub')).toBeVisible();

  await confirmAction(page, 'Stop sharing', 'Turn off link');
  await expect(getButton(page, 'Stop sharing')).toBeHidden();
  await visitorPage.getByRole('searchbox', { name: 'Search this collection' }).fill('ticket');
  await expect(getVisibleText(visitorPage, 'Not available.')).toBeVisible();
});
