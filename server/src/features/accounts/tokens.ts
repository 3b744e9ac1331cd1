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

/** Returns the session id of a correctly signed, unexpired token. */
export async function verifyToken(jwtSecret: string, token: string): Promise<string | undefined> {
  try {
    const { payload } = await jwtVerify(token, Buffer.from(jwtSecret), { algorithms: [ALGORITHM] });
    return payload.jti;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
