import { createWonOrder, UPS_TRACKING_NUMBER } from '@lca/dev/testing/won-orders';
import { captureScreen, fillFields, getButton, getVisibleText } from '../support/actions';
import { expect, test } from '../support/fixtures';

const LOT = {
  title: '2018 Topps Update Ronald Acuña Jr. #US250 Rookie Card Gem Mint',
  startCents: 14_000,
  durationSec: 60,
};

test('a seller ships a paid order, and the buyer tracks, confirms and rates it', async ({
  environment,
  openApp,
}) => {
  const sale = await createWonOrder(environment, { lots: [LOT], firstItemShippingCents: 450 });
  const seller = await openApp('/orders/sales', sale.seller);
  const buyer = await openApp('/orders/purchases', sale.buyer);

  await test.step('check 6: the buyer sees "Shipped" with the tracking number', async () => {
    await getButton(seller, /Acuña/).click();
    await getButton(seller, 'Add tracking and ship').click();
    await fillFields(seller, { 'Tracking number': '9400 1000 0000 0000 0000 06' });
    await expect(getButton(seller, 'Carrier: USPS (suggested)')).toBeVisible();
    await getButton(seller, 'Ship 1 item').click();
    await expect(getVisibleText(buyer, /^Shipped$/)).toBeVisible();
    await expect(getVisibleText(buyer, 'USPS 9400100000000000000006')).toBeVisible();
    await captureScreen(buyer, 'purchases');
  });

  await test.step('a corrected number reaches the buyer with its carrier', async () => {
    await getButton(buyer, /Acuña/).click();
    await getButton(seller, 'Correct tracking').click();
    await fillFields(seller, { 'Tracking number': UPS_TRACKING_NUMBER });
    await getButton(seller, 'Save tracking').click();
    await expect(getButton(buyer, 'Track with UPS')).toBeVisible();
    await captureScreen(buyer, 'order-shipped');
  });

  await test.step("the seller sees the buyer's receipt and rating", async () => {
    await getButton(buyer, 'Confirm receipt').click();
    await getButton(buyer, 'It arrived').click();
    await buyer.getByRole('radio', { name: '4 stars' }).click();
    await captureScreen(buyer, 'order-rating');
    await getButton(buyer, 'Send rating').click();
    await expect(getVisibleText(seller, 'Rated 4 out of 5')).toBeVisible();
    await expect(seller.getByRole('listitem')).toContainText([
      'Payment received',
      'Sent by the seller',
      'Tracking corrected',
      'Receipt confirmed',
      'Rated by the buyer',
    ]);
  });
});
