import { createPrivateKey, createPublicKey, hash, randomUUID } from 'node:crypto';
import type { AppleCredential } from '@lca/contract/apple-sign-in';
import { APPLE_ID_URL, createAppleSignIn, type AppleSignIn } from '@lca/server/outside/apple/sign-in';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import * as z from 'zod';
import type { StandInContext } from '../context';
import { createStandInTables, loadSecret } from '../storage';
import { APPLE_PATH, BUNDLE_ID } from './constants';
import { createLazyLoader } from './lazy';

const KEY_ID = 'stand-in';
const TEAM_ID = 'STANDIN123';

export interface IdentityProvider {
  /** The production client, pointed at this stand-in's key set and token endpoints. */
  client: AppleSignIn;
  /** What a device receives when the Apple ID `email` signs in. `claims` override the identity token's. */
  authorize: (email: string, claims?: JWTPayload) => Promise<AppleCredential>;
  /** True from the redemption of a code until the revocation of a refresh token. */
  isAuthorized: (email: string) => Promise<boolean>;
}

function getSubject(email: string): string {
  return hash('sha256', email.toLowerCase());
}

export async function createIdentityProvider({
  http,
  pool,
  publicUrl,
}: StandInContext): Promise<IdentityProvider> {
  await createStandInTables(
    pool,
    'create table if not exists dev.apple_authorizations (code text primary key, subject text not null, refresh_token text)',
  );
  const loadSigningKey = createLazyLoader(async () => {
    const pem = await loadSecret(pool, 'apple-identity-key', async () =>
      exportPKCS8((await generateKeyPair('RS256', { extractable: true })).privateKey),
    );
    return createPrivateKey(pem);
  });
  // A server's client calls only its own process, so the key of its client secret is not stored.
  const loadClientKeys = createLazyLoader(() => generateKeyPair('ES256'));
  const loadClient = createLazyLoader(async () =>
    createAppleSignIn({
      apiUrl: publicUrl + APPLE_PATH,
      bundleId: BUNDLE_ID,
      teamId: TEAM_ID,
      keyId: KEY_ID,
      privateKey: (await loadClientKeys()).privateKey,
    }),
  );

  async function signIdentityToken(claims: JWTPayload): Promise<string> {
    const nowSec = Math.floor(Date.now() / 1000);
    return new SignJWT({ iss: APPLE_ID_URL, aud: BUNDLE_ID, iat: nowSec, exp: nowSec + 600, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
      .sign(await loadSigningKey());
  }

  async function authorize(email: string, claims: JWTPayload = {}): Promise<AppleCredential> {
    const sub = claims.sub ?? getSubject(email);
    const nonce = randomUUID();
    const authorizationCode = randomUUID();
    await pool.query('insert into dev.apple_authorizations values ($1, $2)', [authorizationCode, sub]);
    const defaultClaims = { sub, email, email_verified: 'true', nonce: hash('sha256', nonce) };
    return {
      identityToken: await signIdentityToken({ ...defaultClaims, ...claims }),
      authorizationCode,
      nonce,
    };
  }

  async function isClientValid(form: URLSearchParams): Promise<boolean> {
    const expectedClaims = { issuer: TEAM_ID, subject: BUNDLE_ID, audience: APPLE_ID_URL };
    return jwtVerify(
      form.get('client_secret') ?? '',
      (await loadClientKeys()).publicKey,
      expectedClaims,
    ).then(
      () => form.get('client_id') === BUNDLE_ID,
      () => false,
    );
  }

  http.post(`${APPLE_PATH}/auth/authorize`, async (request, reply) => {
    const body = z.object({ email: z.string().trim().pipe(z.email()) }).safeParse(request.body).data;
    if (!body) return reply.status(400).send({ code: 'invalid_input', message: 'Enter an email address.' });
    return authorize(body.email);
  });
  http.get(`${APPLE_PATH}/auth/keys`, async () => {
    const key = await exportJWK(createPublicKey(await loadSigningKey()));
    return { keys: [{ ...key, kid: KEY_ID, alg: 'RS256', use: 'sig' }] };
  });
  http.post<{ Body: URLSearchParams }>(`${APPLE_PATH}/auth/token`, async ({ body }, reply) => {
    if (!(await isClientValid(body))) return reply.status(400).send({ error: 'invalid_client' });
    const refreshToken = randomUUID();
    const { rows } = await pool.query<{ subject: string }>(
      'update dev.apple_authorizations set refresh_token = $2 where code = $1 and refresh_token is null returning subject',
      [body.get('code'), refreshToken],
    );
    if (!rows[0]) return reply.status(400).send({ error: 'invalid_grant' });
    return { refresh_token: refreshToken, id_token: await signIdentityToken({ sub: rows[0].subject }) };
  });
  http.post<{ Body: URLSearchParams }>(`${APPLE_PATH}/auth/revoke`, async ({ body }, reply) => {
    if (!(await isClientValid(body))) return reply.status(400).send({ error: 'invalid_client' });
    await pool.query(
      `delete from dev.apple_authorizations
       where subject in (select subject from dev.apple_authorizations where refresh_token = $1)`,
      [body.get('token')],
    );
    return reply.send();
  });

  return {
    client: {
      verifyCredential: async (credential) => (await loadClient()).verifyCredential(credential),
      revokeToken: async (token) => (await loadClient()).revokeToken(token),
    },
    authorize,
    async isAuthorized(email) {
      const { rows } = await pool.query(
        'select from dev.apple_authorizations where subject = $1 and refresh_token is not null',
        [getSubject(email)],
      );
      return rows.length > 0;
    },
  };
}
