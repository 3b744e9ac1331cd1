import { zodResolver } from '@hookform/resolvers/zod';
import { accountEndpoints } from '@lca/contract/accounts';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useRuntime } from '../../api/runtime';
import { createSubmitHandler, FormTextField, SubmitButton } from '../../ui/form';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { EMAIL_INPUT, HANDLE_INPUT, NEW_PASSWORD_INPUT } from './input-props';
import { useStartSession } from './use-authentication';

export function SignUpForm(): ReactNode {
  const { api } = useRuntime();
  const startSession = useStartSession();
  const form = useForm({
    resolver: zodResolver(accountEndpoints.signUp.body),
    defaultValues: { handle: '', email: '', password: '' },
  });
  const submit = createSubmitHandler(form, (body) =>
    startSession(api.call(accountEndpoints.signUp, { body })),
  );

  return (
    <Column gap={16}>
      <FormTextField control={form.control} name="handle" {...HANDLE_INPUT} />
      <FormTextField control={form.control} name="email" {...EMAIL_INPUT} />
      <FormTextField
        control={form.control}
        name="password"
        {...NEW_PASSWORD_INPUT}
        onSubmitEditing={submit}
      />
      <Text variant="caption" color="muted">
        You must be 18 or older to create an account.
      </Text>
      <SubmitButton worksOffline control={form.control} label="Create account" onPress={submit} />
    </Column>
  );
}
