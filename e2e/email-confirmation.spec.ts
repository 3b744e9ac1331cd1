import { accountEndpoints } from '@lca/contract/accounts';
import { signUp } from '@lca/dev/api-actions';
import { fillFields, getButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('the code mailed at sign-up confirms the address', async ({ environment, openApp }) => {
  const account = await signUp(environment.url);
  await expect.poll(() => environment.inbox.mails).toHaveLength(1);
  const page = await openApp('/profile', account);
  await getButton(page, /Confirm your email/).click();
  await getButton(page, 'I already have a code').click();
  await fillFields(page, { '6-digit code': /\d{6}/.exec(environment.inbox.mails[0].text)[0] });
  await getButton(page, 'Confirm email').click();
  await expect.poll(() => account.call(accountEndpoints.getMe, {})).toMatchObject({ emailConfirmed: true });
});
