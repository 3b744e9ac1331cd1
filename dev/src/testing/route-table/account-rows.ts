import { accountDeletionEndpoints } from '@lca/contract/account-deletion';
import { accountEndpoints } from '@lca/contract/accounts';
import { appleSignInEndpoints } from '@lca/contract/apple-sign-in';
import { checkoutSetupEndpoints } from '@lca/contract/checkout-setup';
import { vipEndpoints } from '@lca/contract/vip';
import { TAX_FREE_ADDRESS, type Account } from '../../api-actions';
import type { Environment } from '../../environment';
import { createSubscription } from '../../stand-ins/apple/subscription';
import { TEST_CARDS } from '../../stand-ins/gateway/test-cards';
import { defineRow, defineRows, type RouteRow } from './row';

async function receiveCode(
  account: Account,
  { server, inbox }: Environment,
  purpose: 'sign_in' | 'confirm_email' | 'reset_password',
): Promise<{ email: string; code: string }> {
  const email = account.email ?? '';
  await server.jobs.drain();
  await account.call(accountEndpoints.requestCode, { body: { email, purpose } });
  await server.jobs.drain();
  return { email, code: inbox.mails.find((mail) => mail.to === email)?.text.slice(0, 6) ?? '' };
}

function deriveUnusedIdentity({ handle }: Account): { handle: string; email: string } {
  return { handle: handle.replace('user', 'new'), email: `new-${handle}@example.com` };
}

const { getCheckoutSetup, removeAddress, removePaymentMethod, saveAddress, savePaymentMethod } =
  checkoutSetupEndpoints;

export const ACCOUNT_ROWS: RouteRow[] = [
  ...defineRows('anyone', [appleSignInEndpoints.getAvailability, vipEndpoints.getVipStatus]),
  ...defineRows('user', [
    accountEndpoints.getMe,
    accountEndpoints.signOut,
    ...Object.values(accountDeletionEndpoints),
  ]),
  defineRow('anyone', accountEndpoints.signUp, (owner) => ({
    body: { ...deriveUnusedIdentity(owner), password: owner.password },
  })),
  defineRow('anyone', accountEndpoints.signIn, ({ email, password }) => ({
    body: { email: email ?? '', password },
  })),
  defineRow('anyone', accountEndpoints.requestCode, ({ email }) => ({
    body: { email: email ?? '', purpose: 'sign_in' as const },
  })),
  defineRow('anyone', accountEndpoints.signInWithCode, async (owner, environment) => ({
    body: await receiveCode(owner, environment, 'sign_in'),
  })),
  defineRow('anyone', accountEndpoints.resetPassword, async (owner, environment) => ({
    body: { ...(await receiveCode(owner, environment, 'reset_password')), password: owner.password },
  })),
  defineRow('user', accountEndpoints.confirmEmail, async (owner, environment) => ({
    body: await receiveCode(owner, environment, 'confirm_email'),
  })),

  ...defineRows('user', [getCheckoutSetup, removeAddress, removePaymentMethod]),
  defineRow('user', saveAddress, () => ({ body: TAX_FREE_ADDRESS })),
  defineRow('user', savePaymentMethod, async (_owner, { gateway }) => ({
    body: { token: await gateway.createFormToken(TEST_CARDS.pays) },
  })),

  defineRow('anyone', appleSignInEndpoints.signIn, async (owner, { apple }) => ({
    body: await apple.identityProvider.authorize(deriveUnusedIdentity(owner).email),
  })),
  defineRow('anyone', appleSignInEndpoints.signUp, async (owner, { apple }) => {
    const { email, handle } = deriveUnusedIdentity(owner);
    const result = await owner.call(appleSignInEndpoints.signIn, {
      body: await apple.identityProvider.authorize(email),
    });
    return { body: { signUpToken: 'signUpToken' in result ? result.signUpToken : '', handle } };
  }),
  defineRow('owner', vipEndpoints.submitTransaction, async ({ id }, { apple }) => ({
    body: { signedTransaction: await apple.store.purchase(id, 'vip_monthly', id) },
  })),
  defineRow('anyone', vipEndpoints.receiveNotification, async ({ id }, { apple }) => ({
    body: {
      signedPayload: await apple.signer.signNotification('SUBSCRIBED', createSubscription('vip_monthly', id)),
    },
  })),
];
