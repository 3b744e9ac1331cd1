import {
  CodeSignInScreen,
  ConfirmEmailScreen,
  ResetPasswordScreen,
  SignInScreen,
  SignUpScreen,
} from '../../screens/accounts/authentication-screens';
import { CheckoutSetupScreen } from '../../screens/checkout-setup-screen';
import { createSheetOptions } from '../sheet-options';

export const accountRoutes = {
  SignIn: { screen: SignInScreen, linking: 'sign-in', options: createSheetOptions('Sign in') },
  SignUp: { screen: SignUpScreen, linking: 'sign-up', options: createSheetOptions('Sign up') },
  CodeSignIn: { screen: CodeSignInScreen, linking: 'sign-in/code', options: createSheetOptions('Sign in') },
  ResetPassword: {
    screen: ResetPasswordScreen,
    linking: 'reset-password',
    options: createSheetOptions('Reset password'),
  },
  ConfirmEmail: {
    screen: ConfirmEmailScreen,
    linking: 'confirm-email',
    options: createSheetOptions('Confirm email'),
  },
  CheckoutSetup: {
    screen: CheckoutSetupScreen,
    linking: 'checkout-setup',
    options: createSheetOptions('Shipping and payment'),
  },
};
