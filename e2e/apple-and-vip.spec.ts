import { signUp } from '@lca/dev/api-actions';
import { grantVip } from '@lca/dev/testing/vip';
import { blockRequests, captureScreen, fillFields, getButton, getVisibleText } from './support/actions';
import { expect, test } from './support/fixtures';

async function continueWithApple(page, email) {
  await getButton(page, 'Continue with Apple').click();
  await fillFields(page, { 'Apple ID': email });
  await getButton(page, 'Continue').click();
}

test('a new Apple user chooses a handle once, and then signs in on another device', async ({ openApp }) => {
  const page = await openApp('/sign-up');
  await captureScreen(page, 'apple-sign-up');
  await continueWithApple(page, 'sam@example.com');
  await expect(getVisibleText(page, 'choose your handle')).toBeVisible();
  await fillFields(page, { Handle: 'sam_slabs' });
  await captureScreen(page, 'apple-handle');
  await getButton(page, 'Create account').click();
  await expect(getButton(page, 'Create account')).toBeHidden();

  const otherPage = await openApp('/sign-in');
  await continueWithApple(otherPage, 'sam@example.com');
  await expect(otherPage).not.toHaveURL(/sign-in/);
  await otherPage.goto('/profile');
  await expect(getVisibleText(otherPage, 'sam_slabs')).toBeVisible();
});

test('a purchase gives VIP on the chosen plan', async ({ environment, openApp }) => {
  const page = await openApp('/vip', await signUp(environment.url));
  await expect(getVisibleText(page, '$39.99 is charged to your Apple ID now and every year')).toBeVisible();
  await captureScreen(page, 'paywall');
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await getButton(page, 'Subscribe').click();
  await expect(getVisibleText(page, 'Welcome to VIP')).toBeVisible();
  await page.goto('/vip');
  await expect(getVisibleText(page, 'Monthly plan')).toBeVisible();
  await captureScreen(page, 'paywall-member');
});

test("a refund on the stand-in's page ends VIP in the open app", async ({ environment, openApp }) => {
  const account = await signUp(environment.url);
  await grantVip(environment, account);
  const page = await openApp('/vip', account);
  await expect(getVisibleText(page, "You're a VIP")).toBeVisible();
  const storePage = await openApp('/dev/apple');
  await captureScreen(storePage, 'stand-in-store');
  await getButton(storePage, 'Refund').click();
  await expect(getButton(page, 'Subscribe')).toBeVisible();
});

test('Restore recovers a purchase that the server never received', async ({ environment, openApp }) => {
  const account = await signUp(environment.url);
  await environment.apple.store.purchase('sam', 'vip_yearly', account.id);
  const page = await openApp('/vip', account);
  await page.evaluate(() => localStorage.setItem('stand-in-apple-id', 'sam'));
  await getButton(page, 'Restore').click();
  await expect(getVisibleText(page, 'VIP restored')).toBeVisible();
});

test('an unfinished purchase is submitted at the next start', async ({ environment, openApp }) => {
  const page = await openApp('/vip', await signUp(environment.url));
  const unblockRequests = await blockRequests(page, '*/api/vip/transactions');
  await getButton(page, 'Subscribe').click();
  await expect(getVisibleText(page, 'Your purchase is safe')).toBeVisible();
  await unblockRequests();
  await page.goto('/profile');
  await expect(getVisibleText(page, 'VIP member')).toBeVisible();
});
