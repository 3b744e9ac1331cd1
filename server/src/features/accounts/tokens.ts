import { errors, jwtVerify, SignJWT } from 'jose';

const ALGORITHM = 'HS256';

export function signToken(
  jwtSecret: string,
  session: { id: string; userId: string; expiresAt: Date },
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(session.userId)
    .setJti(session.id)
    .setExpirationTime(session.expiresAt)
    .sign(Buffer.from(jwtSecret));
}

/** The verifier resolves to the session id of a correctly signed, unexpired token. */
export function createTokenVerifier(jwtSecret: string): (token: string) => Promise<string | undefined> {
  // Imported once: given raw bytes, jose imports the key again for every token.
  const key = crypto.subtle.importKey(
    'raw',
    Buffer.from(jwtSecret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['verify'],
  );
  return async (token) => {
    try {
      const { payload } = await jwtVerify(token, await key, { algorithms: [ALGORITHM] });
      return payload.jti;
    } catch (error) {
      if (error instanceof errors.JOSEError) return undefined;
      throw error;
    }
  };
}
