import { zodResolver } from '@hookform/resolvers/zod';
import { accountEndpoints } from '@lca/contract/accounts';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useRuntime } from '../../api/runtime';
import { createSubmitHandler, FormTextField, SubmitButton } from '../../ui/form';
import { Column } from '../../ui/layout';
import { EMAIL_INPUT } from './input-props';
import { useStartSession } from './use-authentication';

export function SignInForm(): ReactNode {
  const { api } = useRuntime();
  const startSession = useStartSession();
  const form = useForm({
    resolver: zodResolver(accountEndpoints.signIn.body),
    defaultValues: { email: '', password: '' },
  });
  const submit = createSubmitHandler(form, (body) =>
    startSession(api.call(accountEndpoints.signIn, { body })),
  );

  return (
    <Column gap={16}>
      <FormTextField control={form.control} name="email" {...EMAIL_INPUT} />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        onSubmitEditing={submit}
      />
      <SubmitButton worksOffline control={form.control} label="Sign in" onPress={submit} />
    </Column>
  );
}
