import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useUser } from '../../api/runtime';
import { AppleSignInSteps } from '../../features/accounts/apple-sign-in';
import { EmailCodeSteps } from '../../features/accounts/code-forms';
import { SignInForm } from '../../features/accounts/sign-in-form';
import { SignUpForm } from '../../features/accounts/sign-up-form';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { useGoBack } from '../../ui/screen';
import { SheetScreen } from '../../ui/sheet';

/** Closes by itself once `isDone`, which returns to the screen that asked for it. */
function AuthenticationSheet({
  title,
  isDone,
  children,
}: {
  title: string;
  isDone: boolean;
  children: ReactNode;
}): ReactNode {
  const goBack = useGoBack();
  useEffect(() => {
    if (isDone) goBack();
  }, [isDone, goBack]);
  return (
    <SheetScreen title={title} onClose={goBack}>
      {children}
    </SheetScreen>
  );
}

/** Replaces the sheet rather than stacking another, so that one step back always leaves the flow. */
function useSwitchSheet(): (name: 'SignIn' | 'SignUp' | 'CodeSignIn' | 'ResetPassword') => void {
  const navigation = useNavigation();
  return (name) => navigation.dispatch(StackActions.replace(name));
}

export function SignInScreen(): ReactNode {
  const switchSheet = useSwitchSheet();
  return (
    <AuthenticationSheet title="Sign in" isDone={useUser() !== null}>
      <AppleSignInSteps>
        <SignInForm />
        <Row justify="space-between" wrap>
          <Button
            isCompact
            variant="plain"
            label="Email me a code"
            onPress={() => switchSheet('CodeSignIn')}
          />
          <Button
            isCompact
            variant="plain"
            label="Forgot password?"
            onPress={() => switchSheet('ResetPassword')}
          />
        </Row>
        <Button variant="secondary" label="New here? Sign up" onPress={() => switchSheet('SignUp')} />
      </AppleSignInSteps>
    </AuthenticationSheet>
  );
}

export function SignUpScreen(): ReactNode {
  const switchSheet = useSwitchSheet();
  return (
    <AuthenticationSheet title="Create your account" isDone={useUser() !== null}>
      <AppleSignInSteps>
        <SignUpForm />
        <Button variant="plain" label="I already have an account" onPress={() => switchSheet('SignIn')} />
      </AppleSignInSteps>
    </AuthenticationSheet>
  );
}

export function CodeSignInScreen(): ReactNode {
  return (
    <AuthenticationSheet title="Sign in with a code" isDone={useUser() !== null}>
      <EmailCodeSteps purpose="sign_in" />
    </AuthenticationSheet>
  );
}

export function ResetPasswordScreen(): ReactNode {
  return (
    <AuthenticationSheet title="Reset your password" isDone={useUser() !== null}>
      <EmailCodeSteps purpose="reset_password" />
    </AuthenticationSheet>
  );
}

export function ConfirmEmailScreen(): ReactNode {
  const user = useUser();
  return (
    <AuthenticationSheet title="Confirm your email" isDone={!user?.email || user.emailConfirmed}>
      <EmailCodeSteps purpose="confirm_email" fixedEmail={user?.email ?? ''} />
    </AuthenticationSheet>
  );
}
