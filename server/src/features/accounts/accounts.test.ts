import { accountEndpoints } from '@lca/contract/accounts';
import { checkoutSetupEndpoints } from '@lca/contract/checkout-setup';
import { createApiClient } from '@lca/contract/client';
import { CLOSE_CODES } from '@lca/contract/socket';
import { createAccountClient, signUp, signUpBuyer } from '@lca/dev/api-actions';
import { connectSocket } from '@lca/dev/socket-client';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { afterAll, describe, expect, test } from 'vitest';

const { url, server, inbox, close } = await startTestEnvironment();
afterAll(close);
const anonymous = createApiClient({ serverUrl: url });

const signIn = ({ email, password }) =>
  anonymous.call(accountEndpoints.signIn, { body: { email, password } });
const signInWithCode = (email, code) =>
  anonymous.call(accountEndpoints.signInWithCode, { body: { email, code } });
const submitSignUp = (fields) =>
  anonymous.call(accountEndpoints.signUp, {
    body: { email: 'new@example.com', password: 'long enough', handle: 'newcomer', ...fields },
  });

async function receiveCode(email, purpose) {
  await server.jobs.drain();
  await anonymous.call(accountEndpoints.requestCode, { body: { email, purpose } });
  await server.jobs.drain();
  return /\d{6}/.exec(inbox.mails.find((mail) => mail.to === email).text)[0];
}

describe('sign-up', () => {
  test("the token's subject is the user's id", async () => {
    const account = await signUp(url);
    expect(decodeJwt(account.token).sub).toBe(account.id);
  });

  test.each(['handle', 'email'])(
    'a %s is unique whatever its letter case and outer spaces',
    async (field) => {
      const account = await signUp(url);
      await expect(submitSignUp({ [field]: ` ${account[field].toUpperCase()} ` })).rejects.toMatchObject({
        status: 409,
        body: { code: `${field}_taken` },
      });
    },
  );

  test.each(['admin', 'Support', 'MODERATOR', '_admin_1'])('the handle %s is reserved', async (handle) => {
    await expect(submitSignUp({ handle })).rejects.toMatchObject({
      status: 400,
      body: { fields: { handle: 'That handle is reserved. Choose another.' } },
    });
  });

  test('a handle that only contains a reserved one is accepted', async () => {
    expect((await signUp(url, 'badminton_cards')).handle).toBe('badminton_cards');
  });

  test.each([
    ['handle', 'ab'],
    ['handle', 'a'.repeat(21)],
    ['handle', 'a<b>c'],
    ['email', 'nobody'],
    ['password', 'short'],
    ['password', 'é'.repeat(37)],
    ['password', 'has a \0 byte'],
  ])('the %s %j is refused with a field error', async (field, value) => {
    await expect(submitSignUp({ [field]: value })).rejects.toMatchObject({
      status: 400,
      body: { fields: { [field]: expect.any(String) } },
    });
  });
});

describe('passwords', () => {
  test('the correct password signs in', async () => {
    const account = await signUp(url);
    expect((await signIn(account)).user.id).toBe(account.id);
  });

  test('a wrong password and an unknown address get the same refusal', async () => {
    const { email } = await signUp(url);
    const wrongPassword = await signIn({ email, password: 'wrong' }).catch((error) => error.body);
    const unknownAddress = await signIn({ email: 'unknown@example.com', password: 'wrong' }).catch(
      (error) => error.body,
    );
    expect(wrongPassword).toMatchObject({ code: 'wrong_password' });
    expect(unknownAddress).toEqual(wrongPassword);
  });

  test('of 15 parallel guesses, 10 are checked and 5 are throttled', async () => {
    const { email } = await signUp(url);
    const statuses = await Promise.all(
      Array.from({ length: 15 }, () => signIn({ email, password: 'wrong' }).catch((error) => error.status)),
    );
    expect(statuses.filter((status) => status === 429)).toHaveLength(5);
  });

  test('a reset replaces the password and ends earlier sessions', async () => {
    const account = await signUp(url);
    await account.call(accountEndpoints.confirmEmail, {
      body: { code: await receiveCode(account.email, 'confirm_email') },
    });
    const body = {
      email: account.email,
      code: await receiveCode(account.email, 'reset_password'),
      password: 'a new password',
    };
    await anonymous.call(accountEndpoints.resetPassword, { body });
    await expect(account.call(accountEndpoints.getMe)).rejects.toMatchObject({ status: 401 });
    await expect(signIn(account)).rejects.toMatchObject({ status: 401 });
    await expect(signIn(body)).resolves.toHaveProperty('token');
  });
});

describe('codes', () => {
  test('a code works once', async () => {
    const { email } = await signUp(url);
    const code = await receiveCode(email, 'sign_in');
    const results = await Promise.allSettled([signInWithCode(email, code), signInWithCode(email, code)]);
    expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('a code stops working after 5 wrong attempts', async () => {
    const { email } = await signUp(url);
    const code = await receiveCode(email, 'sign_in');
    const wrongCode = code === '000000' ? '000001' : '000000';
    await Promise.allSettled(Array.from({ length: 5 }, () => signInWithCode(email, wrongCode)));
    await expect(signInWithCode(email, code)).rejects.toMatchObject({ status: 400 });
  });

  test('an expired code is refused', async () => {
    const { id, email } = await signUp(url);
    const code = await receiveCode(email, 'sign_in');
    await server.db
      .updateTable('emailCodes')
      .set({ expiresAt: new Date(0) })
      .where('userId', '=', id)
      .execute();
    await expect(signInWithCode(email, code)).rejects.toMatchObject({ status: 400 });
  });

  test('a code for another purpose does not sign in', async () => {
    const { email } = await signUp(url);
    await expect(signInWithCode(email, await receiveCode(email, 'confirm_email'))).rejects.toMatchObject({
      status: 400,
    });
  });

  test('a request for an unknown address succeeds and sends nothing', async () => {
    const email = 'nobody@example.com';
    await anonymous.call(accountEndpoints.requestCode, { body: { email, purpose: 'sign_in' } });
    await server.jobs.drain();
    expect(inbox.mails.map((mail) => mail.to)).not.toContain(email);
  });

  test("an address's first signed-out confirmation removes the old password, tokens and card", async () => {
    const stranger = await signUpBuyer(url);
    const owner = createAccountClient(
      url,
      await signInWithCode(stranger.email, await receiveCode(stranger.email, 'sign_in')),
    );
    await expect(stranger.call(accountEndpoints.getMe)).rejects.toMatchObject({ status: 401 });
    await expect(signIn(stranger)).rejects.toMatchObject({ status: 401 });
    expect(await owner.call(checkoutSetupEndpoints.getCheckoutSetup)).toMatchObject({ paymentMethod: null });
  });

  test('a confirmed account keeps its password when it signs in with a code', async () => {
    const account = await signUp(url);
    await account.call(accountEndpoints.confirmEmail, {
      body: { code: await receiveCode(account.email, 'confirm_email') },
    });
    await signInWithCode(account.email, await receiveCode(account.email, 'sign_in'));
    await expect(signIn(account)).resolves.toHaveProperty('token');
  });
});

describe('sessions', () => {
  test('sign-out ends the token and its socket', async () => {
    const account = await signUp(url);
    const socket = await connectSocket(url, { token: account.token, channel: `user:${account.id}` });
    await account.call(accountEndpoints.signOut);
    await expect(account.call(accountEndpoints.getMe)).rejects.toMatchObject({ status: 401 });
    expect(await socket.closed).toBe(CLOSE_CODES.sessionEnded);
  });

  test('an unsigned token is refused', async () => {
    const token = new UnsecuredJWT(decodeJwt((await signUp(url)).token)).encode();
    await expect(
      createApiClient({ serverUrl: url, token }).call(accountEndpoints.getMe),
    ).rejects.toMatchObject({ status: 401 });
  });

  test("another user's channel is refused", async () => {
    const [first, second] = [await signUp(url), await signUp(url)];
    const socket = await connectSocket(url, { token: first.token, channel: `user:${second.id}` });
    expect(socket.events).toMatchObject([{ type: 'refused', code: 'forbidden' }]);
  });
});
