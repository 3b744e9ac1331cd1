import { hash } from 'node:crypto';
import type { AppleCredential } from '@lca/contract/apple-sign-in';
import { createRemoteJWKSet, errors, jwtVerify, SignJWT, type CryptoKey } from 'jose';
import * as z from 'zod';

export const APPLE_ID_URL = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 10_000;
/** jose's error codes for a key set that could not be fetched. Its other codes mean an invalid token. */
const KEY_SET_ERROR_CODES = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

export interface AppleIdentity {
  subject: string;
  /** Null unless Apple has verified the address. */
  verifiedEmail: string | null;
  refreshToken: string;
}

/** Both functions reject when Apple is unreachable. */
export interface AppleSignIn {
  /** Resolves to null for an invalid credential. Redeems the authorization code, so a replay is invalid. */
  verifyCredential: (credential: AppleCredential) => Promise<AppleIdentity | null>;
  revokeToken: (refreshToken: string) => Promise<void>;
}

interface AppleSignInOptions {
  apiUrl: string;
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: CryptoKey;
}

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string().optional(),
  email: z.string().toLowerCase().optional(),
  // Apple sends a boolean, or the string "true" or "false".
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
});
const tokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() });
const errorResponseSchema = z.object({ error: z.string() });

async function postForm(
  { apiUrl, bundleId, teamId, keyId, privateKey }: AppleSignInOptions,
  path: string,
  fields: Record<string, string>,
): Promise<Response> {
  const clientSecret = await new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setSubject(bundleId)
    .setAudience(APPLE_ID_URL)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(privateKey);
  return fetch(apiUrl + path, {
    method: 'POST',
    body: new URLSearchParams({ client_id: bundleId, client_secret: clientSecret, ...fields }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
}

/** Returns null for a code that is unknown, expired or already redeemed. */
async function redeemAuthorizationCode(
  options: AppleSignInOptions,
  code: string,
): Promise<z.infer<typeof tokenResponseSchema> | null> {
  const response = await postForm(options, '/auth/token', { grant_type: 'authorization_code', code });
  const body = await response.json();
  if (response.ok) return tokenResponseSchema.parse(body);
  const { error } = errorResponseSchema.parse(body);
  if (error === 'invalid_grant') return null;
  throw new Error(`Apple's /auth/token returned status ${response.status} with error "${error}"`);
}

export function createAppleSignIn(options: AppleSignInOptions): AppleSignIn {
  const keySet = createRemoteJWKSet(new URL(`${options.apiUrl}/auth/keys`));

  async function verifyIdentityToken(token: string): Promise<z.infer<typeof claimsSchema> | null> {
    try {
      const { payload } = await jwtVerify(token, keySet, {
        algorithms: ['RS256'],
        issuer: APPLE_ID_URL,
        audience: options.bundleId,
        requiredClaims: ['exp'],
      });
      return claimsSchema.safeParse(payload).data ?? null;
    } catch (error) {
      if (error instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(error.code)) return null;
      throw error;
    }
  }

  return {
    async verifyCredential({ identityToken, authorizationCode, nonce }) {
      const claims = await verifyIdentityToken(identityToken);
      if (claims?.nonce !== hash('sha256', nonce)) return null;
      const tokens = await redeemAuthorizationCode(options, authorizationCode);
      if (!tokens) return null;
      const codeClaims = await verifyIdentityToken(tokens.id_token);
      if (codeClaims?.sub !== claims.sub) return null;
      return {
        subject: claims.sub,
        verifiedEmail: claims.email_verified && claims.email ? claims.email : null,
        refreshToken: tokens.refresh_token,
      };
    },
    async revokeToken(token) {
      const response = await postForm(options, '/auth/revoke', { token, token_type_hint: 'refresh_token' });
      if (!response.ok) throw new Error(`Apple's /auth/revoke returned status ${response.status}`);
    },
  };
}
