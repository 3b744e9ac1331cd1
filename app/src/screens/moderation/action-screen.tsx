import { zodResolver } from '@hookform/resolvers/zod';
import { moderationEndpoints, type ActionInput } from '@lca/contract/moderation';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useApiMutation } from '../../api/queries';
import { ACTION_LABELS } from '../../features/moderation/labels';
import { createSubmitHandler, FormTextField, SubmitButton } from '../../ui/form';
import { useGoBack } from '../../ui/screen';
import { SheetScreen } from '../../ui/sheet';
import { Text } from '../../ui/text';

const { applyAction, listReports, searchTargets, listPaymentProblems } = moderationEndpoints;

export function ActionScreen({ route }: StaticScreenProps<Omit<ActionInput, 'reason'>>): ReactNode {
  const goBack = useGoBack();
  const labels = ACTION_LABELS[route.params.action];
  const action = useApiMutation(applyAction, {
    invalidates: [listReports, searchTargets, listPaymentProblems],
    onSuccess: goBack,
  });
  const form = useForm({
    resolver: zodResolver(applyAction.body),
    defaultValues: { ...route.params, reason: '' },
  });
  const submit = createSubmitHandler(form, (body) => action.mutateAsync({ body }));

  return (
    <SheetScreen title={labels.button} onClose={goBack}>
      <Text color="muted">{labels.effect}</Text>
      <FormTextField
        autoFocus
        control={form.control}
        name="reason"
        label="Reason"
        hint="Goes in the log, which only moderators see."
        onSubmitEditing={submit}
      />
      <SubmitButton control={form.control} label={labels.button} onPress={submit} />
    </SheetScreen>
  );
}
