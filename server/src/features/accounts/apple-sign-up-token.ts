import { hkdfSync } from 'node:crypto';
import { EncryptJWT, errors, jwtDecrypt } from 'jose';
import type { AppleIdentity } from '../../outside/apple/sign-in';

// The app holds a verified identity, encrypted, while the user picks a handle. An abandoned sign-up stores nothing.

function deriveKey(jwtSecret: string): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', jwtSecret, '', 'apple-sign-up', 32));
}

export function encryptSignUpToken(jwtSecret: string, identity: AppleIdentity): Promise<string> {
  return new EncryptJWT({ identity })
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .setExpirationTime('15m')
    .encrypt(deriveKey(jwtSecret));
}

/** Returns null for a token that is invalid or expired. */
export async function decryptSignUpToken(jwtSecret: string, token: string): Promise<AppleIdentity | null> {
  try {
    const { payload } = await jwtDecrypt<{ identity: AppleIdentity }>(token, deriveKey(jwtSecret), {
      keyManagementAlgorithms: ['dir'],
      contentEncryptionAlgorithms: ['A256GCM'],
    });
    return payload.identity;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
