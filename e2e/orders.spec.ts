import { readFile } from 'node:fs/promises';
import { signUpBuyer } from '@lca/dev/api-actions';
import { createWonOrder, UPS_TRACKING_NUMBER, winNextLot } from '@lca/dev/testing/won-orders';
import { captureScreen, getButton, getVisibleText, submitAddressForm } from './support/actions';
import { expect, test } from './support/fixtures';

test('a seller prints every slip, then ships parcel after parcel from the keyboard', async ({
  environment,
  openApp,
}) => {
  const sale = await createWonOrder(environment, { firstItemShippingCents: 450 }, { handle: 'ann' });
  await winNextLot(environment, sale);
  await winNextLot(environment, { ...sale, buyer: await signUpBuyer(environment.url, { handle: 'bob' }) });
  const page = await openApp('/orders/sales', sale.seller);
  await captureScreen(page, 'sales');
  await getButton(page, 'To ship').click();
  await page.getByRole('radio', { name: /Rookie slabs/ }).click();
  await expect(page).toHaveURL(`/to-ship?showId=${sale.show.id}`);
  await page.getByRole('radio', { name: 'All · 2' }).click();
  await expect(page).toHaveURL('/to-ship');
  await captureScreen(page, 'to-ship');

  await getButton(page, 'Print all packing slips').click();
  await expect(page.frameLocator('#print-frame').locator('h1')).toHaveText(['bob', 'ann']);

  await getButton(page, 'Ship to bob').click();
  await captureScreen(page, 'ship-parcel');
  for (const [handle, tracking] of [
    ['bob', UPS_TRACKING_NUMBER],
    ['ann', '9400100000000000000006'],
  ]) {
    await expect(page.getByRole('heading', { name: `Ship to ${handle}` })).toBeVisible();
    await expect(page.getByLabel('Tracking number')).toBeFocused();
    await page.keyboard.type(`${tracking}\n`);
  }
  await expect(getVisibleText(page, 'Nothing to ship')).toBeVisible();
});

test('a cancellation that the seller agrees to is refunded and appears on the statement', async ({
  environment,
  openApp,
}) => {
  const sale = await createWonOrder(environment, {
    firstItemShippingCents: 450,
    furtherItemShippingCents: 50,
  });
  const secondOrder = await winNextLot(environment, sale);
  const buyer = await openApp(`/order/${secondOrder.id}`, sale.buyer);
  const seller = await openApp(`/order/${secondOrder.id}`, sale.seller);

  await getButton(buyer, 'Ask to cancel').click();
  await getButton(buyer, 'Send request').click();
  await captureScreen(seller, 'order-cancellation');
  await getButton(seller, 'Agree and refund').click();
  await getButton(seller, 'Cancel order').click();
  await expect(getVisibleText(buyer, 'Returned in full')).toBeVisible();

  await seller.goto('/statement');
  await seller.getByRole('radio', { name: 'By show' }).click();
  await expect(seller.getByRole('heading', { name: 'Rookie slabs' })).toBeVisible();
  await expect(getVisibleText(seller, '−$1.50')).toBeVisible();
  await captureScreen(seller, 'statement');
  const download = seller.waitForEvent('download');
  await getButton(seller, 'Export as CSV').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    ',2,2.00,5.00,0.00,1.50,5.50,0.00,0.00,5.50',
  );
});

test('an order without an address asks its buyer for one', async ({ environment, openApp }) => {
  const { buyer, order } = await createWonOrder(environment);
  await environment.server.db.updateTable('parcels').set({ address: null }).execute();
  const page = await openApp(`/order/${order.id}`, buyer);
  await getButton(page, 'Add shipping address').click();
  await submitAddressForm(page);
  await expect(getVisibleText(page, '12 Alder Street')).toBeVisible();
});

test("a label that is scanned twice does not ship the next buyer's parcel", async ({
  environment,
  openApp,
}) => {
  const sale = await createWonOrder(environment);
  await winNextLot(environment, { ...sale, buyer: await signUpBuyer(environment.url) });
  const page = await openApp('/to-ship', sale.seller);
  await page.getByRole('button', { name: /^Ship/ }).first().click();
  const trackingField = page.getByLabel('Tracking number', { exact: true });
  for (let scanCount = 0; scanCount < 2; scanCount++) {
    await expect(trackingField).toHaveValue('');
    await trackingField.fill(UPS_TRACKING_NUMBER);
    await trackingField.press('Enter');
  }
  await expect(getVisibleText(page, 'You just used this number')).toBeVisible();
  await expect(getVisibleText(page, 'All · 1')).toBeVisible();
});
