import { randomBytes } from 'node:crypto';
import { appleSignInEndpoints } from '@lca/contract/apple-sign-in';
import { createApiClient } from '@lca/contract/client';
import { signUp } from '@lca/dev/api-actions';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, expect, test } from 'vitest';
import { createAppleSignIn } from '../../outside/apple/sign-in';
import { removeAppleIdentities } from './apple-identities';

const { url, server, apple, close } = await startTestEnvironment();
afterAll(close);
const { authorize, isAuthorized } = apple.identityProvider;
const api = createApiClient({ serverUrl: url });

const createHandle = () => `user_${randomBytes(4).readUInt32BE()}`;
const createEmail = () => `${createHandle()}@example.com`;
const signIn = (body) => api.call(appleSignInEndpoints.signIn, { body });
const chooseHandle = ({ signUpToken }, handle = createHandle()) =>
  api.call(appleSignInEndpoints.signUp, { body: { signUpToken, handle } });
const signUpWithApple = async (email, claims) =>
  (await chooseHandle(await signIn(await authorize(email, claims)))).user;
const updateUser = ({ id }, fields) =>
  server.db.updateTable('users').set(fields).where('id', '=', id).execute();

test('a new Apple user gets an account with a confirmed email', async () => {
  const email = createEmail();
  expect(await signUpWithApple(email.toUpperCase())).toMatchObject({ email, emailConfirmed: true });
});

test('a taken handle can be corrected without signing in again', async () => {
  const { handle } = await signUp(url);
  const result = await signIn(await authorize(createEmail()));
  await expect(chooseHandle(result, handle.toUpperCase())).rejects.toMatchObject({
    body: { code: 'handle_taken' },
  });
  await expect(chooseHandle(result)).resolves.toHaveProperty('token');
});

test('a reserved handle is refused', async () => {
  const result = await signIn(await authorize(createEmail()));
  await expect(chooseHandle(result, 'Admin')).rejects.toHaveProperty('body.fields.handle');
});

test('a sign-up token works once', async () => {
  const result = await signIn(await authorize(createEmail()));
  await chooseHandle(result);
  await expect(chooseHandle(result)).rejects.toMatchObject({ status: 401 });
});

test('a malformed sign-up token is refused', async () => {
  await expect(chooseHandle({ signUpToken: 'a.b.c.d.e' })).rejects.toMatchObject({ status: 401 });
});

test('the account is found by subject, also after its Apple email changed', async () => {
  const claims = { sub: crypto.randomUUID() };
  const { id } = await signUpWithApple(createEmail(), claims);
  expect((await signIn(await authorize(createEmail(), claims))).credentials.user.id).toBe(id);
});

test.each([true, 'true'])(
  'email_verified %j joins an account that confirmed the address',
  async (isVerified) => {
    const account = await signUp(url);
    await updateUser(account, { emailConfirmedAt: new Date() });
    const result = await signIn(await authorize(account.email, { email_verified: isVerified }));
    expect(result.credentials.user.id).toBe(account.id);
  },
);

test.each([false, 'false', undefined])('email_verified %j joins no account', async (isVerified) => {
  const account = await signUp(url);
  await updateUser(account, { emailConfirmedAt: new Date() });
  expect((await signIn(await authorize(account.email, { email_verified: isVerified }))).status).toBe(
    'handle_required',
  );
});

test('an account that has not confirmed the address is not joined', async () => {
  const account = await signUp(url);
  expect(await signUpWithApple(account.email)).toMatchObject({ email: null });
});

test.each([
  ['has expired', { exp: 1 }],
  ['is for another app', { aud: 'com.example.other' }],
  ['is from another issuer', { iss: 'https://example.com' }],
  ['has another nonce', { nonce: 'other' }],
  ['has no nonce', { nonce: undefined }],
])('a token that %s is refused', async (_description, claims) => {
  await expect(signIn(await authorize(createEmail(), claims))).rejects.toMatchObject({ status: 401 });
});

async function signWithOtherKey(token) {
  const { privateKey } = await generateKeyPair('RS256');
  return new SignJWT(decodeJwt(token)).setProtectedHeader(decodeProtectedHeader(token)).sign(privateKey);
}

test.each([
  ['is unsigned', (token) => new UnsecuredJWT(decodeJwt(token)).encode()],
  ['is signed by another key', signWithOtherKey],
  ['is not a JWT', () => 'token'],
])('a token that %s is refused', async (_description, invalidate) => {
  const credential = await authorize(createEmail());
  const identityToken = await invalidate(credential.identityToken);
  await expect(signIn({ ...credential, identityToken })).rejects.toMatchObject({ status: 401 });
});

test('a credential works once', async () => {
  const credential = await authorize(createEmail());
  await signIn(credential);
  await expect(signIn(credential)).rejects.toMatchObject({ status: 401 });
});

test("a token with another Apple ID's authorization code is refused", async () => {
  const { authorizationCode } = await authorize(createEmail());
  await expect(signIn({ ...(await authorize(createEmail())), authorizationCode })).rejects.toMatchObject({
    status: 401,
  });
});

test('a suspended account cannot sign in', async () => {
  const user = await signUpWithApple(createEmail());
  await updateUser(user, { suspendedAt: new Date() });
  await expect(signIn(await authorize(user.email))).rejects.toMatchObject({ body: { code: 'suspended' } });
});

test('an unavailable key set is an error, not an invalid credential', async () => {
  const client = createAppleSignIn({ apiUrl: `${url}/dev/missing` });
  await expect(client.verifyCredential(await authorize(createEmail()))).rejects.toThrow('JSON Web Key Set');
});

test('removeAppleIdentities revokes the token at Apple', async () => {
  const user = await signUpWithApple(createEmail());
  expect(await isAuthorized(user.email)).toBe(true);
  await server.db.transact((tx) => removeAppleIdentities(tx, user.id));
  await server.jobs.drain();
  expect(await isAuthorized(user.email)).toBe(false);
});
