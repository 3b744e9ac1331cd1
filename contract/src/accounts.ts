import * as z from 'zod';
import { emptySchema, idSchema, timestampSchema } from './common';
import { defineEndpoints } from './endpoint';

/** bcrypt ignores every byte after the 72nd. */
const MAX_PASSWORD_BYTES = 72;

const emailSchema = z
  .string('Enter your email address.')
  .trim()
  .toLowerCase()
  .max(254, { error: 'That email address is too long.', abort: true })
  .regex(z.regexes.email, 'Enter an email address, like you@example.com.');

export const handleSchema = z
  .string('Choose a handle.')
  .trim()
  .min(3, 'Use 3 to 20 characters.')
  .max(20, 'Use 3 to 20 characters.')
  .regex(/^\w*$/, 'Use only letters, numbers and underscores.');

/** Handles that could be mistaken for the service's own. Letter case, digits and underscores are ignored. */
const RESERVED_HANDLES = new Set([
  'admin',
  'administrator',
  'customerservice',
  'customersupport',
  'deleted',
  'help',
  'helpdesk',
  'livecardauction',
  'mod',
  'moderator',
  'official',
  'security',
  'staff',
  'support',
  'supportteam',
  'system',
]);

export const newHandleSchema = handleSchema.refine(
  (handle) => !RESERVED_HANDLES.has(handle.toLowerCase().replace(/[\d_]/g, '')),
  'That handle is reserved. Choose another.',
);

const passwordSchema = z
  .string('Enter your password.')
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    'That password is too long. Use at most 72 characters, or fewer with accents or emoji.',
  );
const newPasswordSchema = passwordSchema.min(8, 'Use at least 8 characters.');

const codeSchema = z
  .string('Enter the 6-digit code.')
  .trim()
  .regex(/^\d{6}$/, 'Enter the 6-digit code.');

export const publicUserSchema = z.object({
  id: idSchema,
  handle: z.string(),
  avatarUrl: z.string().nullable(),
  vip: z.boolean(),
  rating: z.number().describe('The mean of the ratings from 1 to 5, or 0 when `ratingCount` is 0.'),
  ratingCount: z.int(),
  createdAt: timestampSchema,
});
export type PublicUser = z.infer<typeof publicUserSchema>;

export const userSchema = publicUserSchema.extend({
  email: z.string().nullable(),
  emailConfirmed: z.boolean(),
  role: z.enum(['user', 'moderator']),
  vipExpiresAt: timestampSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const credentialsSchema = z.object({ token: z.string(), user: userSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

/** Published on `user:{id}` when a field of `User` changes. */
export interface AccountEvent {
  type: 'account_updated';
}

export const accountEndpoints = defineEndpoints({
  signUp: {
    method: 'POST',
    path: '/api/auth/sign-up',
    summary: 'Create an account and sign in',
    access: 'public',
    body: z.object({ email: emailSchema, password: newPasswordSchema, handle: newHandleSchema }),
    response: credentialsSchema,
  },
  signIn: {
    method: 'POST',
    path: '/api/auth/sign-in',
    summary: 'Sign in with a password',
    access: 'public',
    body: z.object({ email: emailSchema, password: passwordSchema.min(1, 'Enter your password.') }),
    response: credentialsSchema,
  },
  requestCode: {
    method: 'POST',
    path: '/api/auth/codes',
    summary: 'Send a one-time code, if the address has an account',
    access: 'public',
    body: z.object({ email: emailSchema, purpose: z.enum(['sign_in', 'confirm_email', 'reset_password']) }),
    response: emptySchema,
  },
  signInWithCode: {
    method: 'POST',
    path: '/api/auth/sign-in-with-code',
    summary: 'Sign in with a one-time code',
    access: 'public',
    body: z.object({ email: emailSchema, code: codeSchema }),
    response: credentialsSchema,
  },
  resetPassword: {
    method: 'POST',
    path: '/api/auth/reset-password',
    summary: 'Set a new password with a one-time code, and end all other sessions',
    access: 'public',
    body: z.object({ email: emailSchema, code: codeSchema, password: newPasswordSchema }),
    response: credentialsSchema,
  },
  signOut: {
    method: 'POST',
    path: '/api/auth/sign-out',
    summary: 'End this session',
    access: 'user',
    response: emptySchema,
  },
  getMe: {
    method: 'GET',
    path: '/api/me',
    summary: 'Get the signed-in user',
    access: 'user',
    response: userSchema,
  },
  confirmEmail: {
    method: 'POST',
    path: '/api/me/confirm-email',
    summary: 'Confirm the email address with a one-time code',
    access: 'user',
    body: z.object({ code: codeSchema }),
    response: userSchema,
  },
});
