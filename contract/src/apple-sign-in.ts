import * as z from 'zod';
import { credentialsSchema, newHandleSchema } from './accounts';
import { defineEndpoints } from './endpoint';

export const appleCredentialSchema = z.object({
  identityToken: z.string().min(1).max(8000),
  authorizationCode: z.string().min(1).max(1000),
  nonce: z.string().min(16).max(200).describe("The value whose SHA-256, in hex, is the token's `nonce`."),
});
export type AppleCredential = z.infer<typeof appleCredentialSchema>;

const appleSignInResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('signed_in'), credentials: credentialsSchema }),
  z.object({ status: z.literal('handle_required'), signUpToken: z.string() }),
]);
export type AppleSignInResult = z.infer<typeof appleSignInResultSchema>;

export const appleSignInEndpoints = defineEndpoints({
  getAvailability: {
    method: 'GET',
    path: '/api/auth/apple',
    summary: 'Check whether this server offers Sign in with Apple',
    access: 'public',
    response: z.object({ isAvailable: z.boolean() }),
  },
  signIn: {
    method: 'POST',
    path: '/api/auth/apple/sign-in',
    summary: 'Sign in with Apple, or get a token with which to create an account',
    access: 'public',
    body: appleCredentialSchema,
    response: appleSignInResultSchema,
  },
  signUp: {
    method: 'POST',
    path: '/api/auth/apple/sign-up',
    summary: 'Choose a handle and create the account of a new Apple user',
    access: 'public',
    body: z.object({ signUpToken: z.string().max(4000), handle: newHandleSchema }),
    response: credentialsSchema,
  },
});
