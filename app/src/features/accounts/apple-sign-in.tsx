import { zodResolver } from '@hookform/resolvers/zod';
import { appleSignInEndpoints } from '@lca/contract/apple-sign-in';
import { ApiError, isTransientError } from '@lca/contract/errors';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useApiMutation, useApiQuery } from '../../api/queries';
import { useRuntime } from '../../api/runtime';
import { Button } from '../../ui/button';
import { createSubmitHandler, FormTextField, SubmitButton } from '../../ui/form';
import { Column } from '../../ui/layout';
import { ErrorText, Text } from '../../ui/text';
import { HANDLE_INPUT } from './input-props';
import { useStartSession } from './use-authentication';

function HandleForm({ signUpToken, onCancel }: { signUpToken: string; onCancel: () => void }): ReactNode {
  const { api } = useRuntime();
  const startSession = useStartSession();
  const form = useForm({
    resolver: zodResolver(appleSignInEndpoints.signUp.body),
    defaultValues: { signUpToken, handle: '' },
  });
  const submit = createSubmitHandler(form, (body) =>
    startSession(api.call(appleSignInEndpoints.signUp, { body })),
  );

  return (
    <Column gap={16}>
      <Text>One last step: choose your handle.</Text>
      <FormTextField
        control={form.control}
        name="handle"
        {...HANDLE_INPUT}
        autoFocus
        onSubmitEditing={submit}
      />
      <Text variant="caption" color="muted">
        You must be 18 or older to create an account.
      </Text>
      <SubmitButton worksOffline control={form.control} label="Create account" onPress={submit} />
      <Button variant="plain" label="Start again" onPress={onCancel} />
    </Column>
  );
}

/** Apple's button, where available, above the email forms in `children`. A new Apple user gets a handle form instead. */
export function AppleSignInSteps({ children }: { children: ReactNode }): ReactNode {
  const { device, session } = useRuntime();
  const { SignInButton } = device.apple;
  const [signUpToken, setSignUpToken] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const availability = useApiQuery(
    appleSignInEndpoints.getAvailability,
    {},
    { enabled: SignInButton !== null },
  );

  function showError(error: unknown): void {
    const isRefusal = error instanceof ApiError && !isTransientError(error);
    setErrorMessage(isRefusal ? error.message : "Can't sign in right now.");
  }
  const signIn = useApiMutation(appleSignInEndpoints.signIn, {
    onSuccess(result) {
      setErrorMessage(null);
      if (result.status === 'signed_in') session.setState({ credentials: result.credentials });
      else setSignUpToken(result.signUpToken);
    },
    onError: showError,
  });

  if (signUpToken) return <HandleForm signUpToken={signUpToken} onCancel={() => setSignUpToken(null)} />;
  return (
    <>
      {SignInButton && availability.data?.isAvailable !== false && (
        <Column gap={12}>
          <SignInButton onCredential={(body) => signIn.mutate({ body })} onError={showError} />
          <ErrorText message={errorMessage} />
          <Text variant="caption" color="muted" align="center" aria-live="polite">
            {signIn.isPending ? 'Signing in…' : 'or'}
          </Text>
        </Column>
      )}
      {children}
    </>
  );
}
