import { Platform } from 'react-native';
import { AppleSignInButton } from './sign-in-button';
import { storeKit } from './store-kit';
import type { Apple } from './types';

export const phoneApple: Apple =
  Platform.OS === 'ios'
    ? { SignInButton: AppleSignInButton, store: storeKit }
    : { SignInButton: null, store: null };
