// Not jose: its WebCrypto calls go through the thread pool, and cost a third of a viewer's whole join.
import { createSecretKey } from 'node:crypto';
import jwt from 'jsonwebtoken';

const ALGORITHM = 'HS256';

export function signToken(
  jwtSecret: string,
  session: { id: string; userId: string; expiresAt: Date },
): string {
  const claims = {
    sub: session.userId,
    jti: session.id,
    exp: Math.floor(session.expiresAt.getTime() / 1000),
  };
  return jwt.sign(claims, createSecretKey(jwtSecret, 'utf8'), { algorithm: ALGORITHM });
}

/** The verifier returns the session id of a correctly signed, unexpired token. */
export function createTokenVerifier(jwtSecret: string): (token: string) => string | undefined {
  const key = createSecretKey(jwtSecret, 'utf8');
  return (token) => {
    try {
      return (jwt.verify(token, key, { algorithms: [ALGORITHM] }) as jwt.JwtPayload).jti;
    } catch {
      return undefined;
    }
  };
}
