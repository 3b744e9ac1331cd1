import { zodResolver } from '@hookform/resolvers/zod';
import { accountEndpoints } from '@lca/contract/accounts';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useRuntime } from '../../api/runtime';
import { Button } from '../../ui/button';
import { createSubmitHandler, FormTextField, SubmitButton } from '../../ui/form';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CODE_INPUT, EMAIL_INPUT, NEW_PASSWORD_INPUT } from './input-props';
import { useStartSession } from './use-authentication';

function CodeSignInForm({ email }: { email: string }): ReactNode {
  const { api } = useRuntime();
  const startSession = useStartSession();
  const form = useForm({
    resolver: zodResolver(accountEndpoints.signInWithCode.body),
    defaultValues: { email, code: '' },
  });
  const submit = createSubmitHandler(form, (body) =>
    startSession(api.call(accountEndpoints.signInWithCode, { body })),
  );
  return (
    <>
      <FormTextField control={form.control} name="code" {...CODE_INPUT} onSubmitEditing={submit} />
      <SubmitButton control={form.control} label="Sign in" onPress={submit} />
    </>
  );
}

function ResetPasswordForm({ email }: { email: string }): ReactNode {
  const { api } = useRuntime();
  const startSession = useStartSession();
  const form = useForm({
    resolver: zodResolver(accountEndpoints.resetPassword.body),
    defaultValues: { email, code: '', password: '' },
  });
  const submit = createSubmitHandler(form, (body) =>
    startSession(api.call(accountEndpoints.resetPassword, { body })),
  );
  return (
    <>
      <FormTextField control={form.control} name="code" {...CODE_INPUT} />
      <FormTextField
        control={form.control}
        name="password"
        {...NEW_PASSWORD_INPUT}
        label="New password"
        onSubmitEditing={submit}
      />
      <SubmitButton control={form.control} label="Save password" onPress={submit} />
    </>
  );
}

function ConfirmEmailForm(): ReactNode {
  const { api } = useRuntime();
  const form = useForm({
    resolver: zodResolver(accountEndpoints.confirmEmail.body),
    defaultValues: { code: '' },
  });
  const submit = createSubmitHandler(form, (body) => api.call(accountEndpoints.confirmEmail, { body }));
  return (
    <>
      <FormTextField control={form.control} name="code" {...CODE_INPUT} onSubmitEditing={submit} />
      <SubmitButton control={form.control} label="Confirm email" onPress={submit} />
    </>
  );
}

const CODE_FORMS = {
  sign_in: CodeSignInForm,
  reset_password: ResetPasswordForm,
  confirm_email: ConfirmEmailForm,
};

/** Two steps: send a code to an address, then enter it. `fixedEmail` cannot be edited. */
export function EmailCodeSteps({
  purpose,
  fixedEmail,
}: {
  purpose: keyof typeof CODE_FORMS;
  fixedEmail?: string;
}): ReactNode {
  const { api } = useRuntime();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(accountEndpoints.requestCode.body),
    defaultValues: { email: fixedEmail ?? '', purpose },
  });
  const submit = createSubmitHandler(form, async (body) => {
    await api.call(accountEndpoints.requestCode, { body });
    setRecipient(body.email);
  });
  const skipToCode = createSubmitHandler(form, ({ email }) => setRecipient(email));

  if (recipient === null) {
    return (
      <Column gap={16}>
        <FormTextField
          control={form.control}
          name="email"
          {...EMAIL_INPUT}
          readOnly={fixedEmail !== undefined}
          onSubmitEditing={submit}
        />
        <SubmitButton control={form.control} label="Send code" onPress={submit} />
        <Button variant="plain" label="I already have a code" onPress={skipToCode} />
      </Column>
    );
  }
  const CodeForm = CODE_FORMS[purpose];
  return (
    <Column gap={16}>
      <Text color="muted">
        {fixedEmail
          ? `We sent a code to ${recipient}.`
          : `If ${recipient} has an account, we sent it a code.`}{' '}
        It works for 10 minutes.
      </Text>
      <CodeForm email={recipient} />
      <Button variant="plain" label="Get a new code" onPress={() => setRecipient(null)} />
    </Column>
  );
}
