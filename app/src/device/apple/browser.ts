import type { Apple } from './types';

export const browserApple: Apple = { SignInButton: null, store: null };
