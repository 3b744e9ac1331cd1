import { renderSlabPhoto } from '@lca/dev/samples/slab-art';
import {
  captureScreen,
  expectMovingPicture,
  fillFields,
  getButton,
  getVisibleText,
  submitAddressForm,
  submitCardForm,
  submitSignUpForm,
} from '../support/actions';
import { expect, test } from '../support/fixtures';

async function goLiveAsNewHost(page) {
  await getButton(page, 'Sign up').click();
  await submitSignUpForm(page, 'northside_wax');
  await getButton(page, 'Go live').click();
  await fillFields(page, { 'Show title': 'Rookie slabs', 'Shipping, first item': '4.50' });
  await getButton(page, 'Add a lot').click();
  await fillFields(page, {
    Item: '1989 Upper Deck Griffey #1',
    'Starting price': '18',
    'Seconds (10–120)': '20',
  });
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose photo').click();
  await (
    await fileChooser
  ).setFiles({ name: 'slab.jpg', mimeType: 'image/jpeg', buffer: await renderSlabPhoto(205) });
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();
  await captureScreen(page, 'lot-sheet');
  await getButton(page, 'Save lot').click();
  await captureScreen(page, 'go-live');
  await getButton(page, 'Go live now').click();
  await expect(getButton(page, /^Next lot/)).toBeEnabled();
}

async function joinAsNewBuyer(page, handle) {
  await getButton(page, /Rookie slabs/).click();
  await getButton(page, 'Sign in to bid').click();
  await getButton(page, 'New here? Sign up').click();
  await submitSignUpForm(page, handle);
  await getButton(page, 'Add payment to bid').click();
  await captureScreen(page, 'checkout-address');
  await submitAddressForm(page);
  await expectMovingPicture(page);
  await captureScreen(page, 'checkout-card');
  await submitCardForm(page);
  await expect(getButton(page, 'Waiting for the next lot')).toBeVisible();
}

test('a host goes live from a camera, two viewers outbid each other, and the winner finds a paid order', async ({
  openApp,
}) => {
  const host = await openApp('/sell');
  await goLiveAsNewHost(host);
  const ann = await openApp('/');
  const bob = await openApp('/', null, (page) => page.clock.setSystemTime(Date.now() + 10 * 60_000));
  await Promise.all([joinAsNewBuyer(ann, 'ann'), joinAsNewBuyer(bob, 'bob')]);
  await getButton(host, /^Next lot/).click();

  await test.step('check 3: on $18, $18.50 is rejected and $19 accepted; from $20 the increment is $5', async () => {
    await getButton(ann, /^Bid \$18/).click();
    await getButton(ann, /^Agree and bid \$18\b/).click();
    await expect(getButton(bob, /^Bid \$19/)).toBeVisible();
    await getButton(bob, 'Custom').click();
    await fillFields(bob, { 'Your bid': '18.50' });
    await getButton(bob, 'Place bid').click();
    await expect(bob.getByRole('alert')).toHaveText('The minimum bid is $19.');
    await fillFields(bob, { 'Your bid': '19' });
    await getButton(bob, 'Place bid').click();
    await expect(getVisibleText(ann, 'You were outbid')).toBeVisible();
    await getButton(ann, /^Bid \$20/).click();
    await expect(getButton(bob, /^Bid \$25/)).toBeVisible();
    await Promise.all([captureScreen(bob, 'live-room'), captureScreen(host, 'host-console')]);
  });

  await test.step('check 4: a bid with 4 s left resets the countdown to 10 s for everyone', async () => {
    const waitForCountdown = (page, text) =>
      page.waitForFunction(
        (expected) => document.querySelector('[role=timer]')?.textContent === expected,
        text,
        { polling: 20 },
      );
    await waitForCountdown(bob, '0:04');
    await Promise.all([
      ...[host, ann, bob].map((page) => waitForCountdown(page, '0:10')),
      getButton(bob, /^Bid \$25/).click(),
    ]);
  });

  await test.step('check 5: the win is a paid order in Purchases and Sales', async () => {
    await expect(getVisibleText(bob, 'You won 1989 Upper Deck Griffey #1')).toBeVisible();
    await expect(getVisibleText(ann, 'Sold to bob')).toBeVisible();
    await getButton(bob, 'Back').click();
    await captureScreen(bob, 'home');
    await bob.getByRole('tab', { name: 'Profile' }).click();
    await getButton(bob, 'Purchases').click();
    await host.goto('/orders/sales');
    for (const page of [bob, host]) {
      await expect(getVisibleText(page, /^\$29\.50$/)).toBeVisible();
      await expect(getVisibleText(page, /^Paid$/)).toBeVisible();
    }
  });
});
