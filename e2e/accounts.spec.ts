import { signUp } from '@lca/dev/api-actions';
import { TEST_CARDS } from '@lca/dev/stand-ins/gateway/test-cards';
import {
  captureScreen,
  fillFields,
  getButton,
  getVisibleText,
  submitAddressForm,
  submitCardForm,
  submitSignUpForm,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function readCode(inbox, subject) {
  const findMail = () => inbox.mails.find((mail) => mail.subject.includes(subject));
  await expect.poll(findMail).toBeDefined();
  return /\d{6}/.exec(findMail().text)[0];
}

test('signing up from Profile leads to Home', async ({ openApp }) => {
  const page = await openApp('/profile');
  await getButton(page, 'Sign up').click();
  await captureScreen(page, 'sign-up');
  await submitSignUpForm(page, 'newcomer');
  await expect(page).toHaveURL('/');
});

test('a forgotten password is reset with an emailed code', async ({ environment, openApp }) => {
  const { email } = await signUp(environment.url);
  const page = await openApp('/sell');
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'sign-in');
  await getButton(page, 'Forgot password?').click();
  await fillFields(page, { Email: email });
  await getButton(page, 'Send code').click();
  await fillFields(page, {
    '6-digit code': await readCode(environment.inbox, 'reset'),
    'New password': 'another password',
  });
  await captureScreen(page, 'reset-password');
  await getButton(page, 'Save password').click();
  await expect(getButton(page, 'Go live')).toBeVisible();
});

test('an unreachable server is reported, and the sign-in form keeps its contents', async ({ openApp }) => {
  const page = await openApp('/sign-in');
  await page.route('**/api/auth/sign-in', (route) => route.abort());
  await fillFields(page, { Email: 'ann@example.com', Password: 'a long password' });
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText("Can't sign in right now.");
  await expect(page.getByLabel('Email', { exact: true })).toHaveValue('ann@example.com');
});

test("a refused card shows the processor's reason", async ({ environment, openApp }) => {
  const page = await openApp('/checkout-setup', await signUp(environment.url));
  await submitAddressForm(page);
  await submitCardForm(page, TEST_CARDS.refusedWhenSaved);
  await expect(getVisibleText(page, 'Your card was declined.')).toBeVisible();
});
