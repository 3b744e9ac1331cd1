import { zodResolver } from '@hookform/resolvers/zod';
import { moderationEndpoints, type ReportInput } from '@lca/contract/moderation';
import type { StaticScreenProps } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useApiMutation } from '../../api/queries';
import { useUser } from '../../api/runtime';
import { REASON_LABELS } from '../../features/moderation/labels';
import { toOptions } from '../../ui/chips';
import { createSubmitHandler, FormChipField, FormTextField, SubmitButton } from '../../ui/form';
import { useGoBack } from '../../ui/screen';
import { SheetDiscardGuard, SheetScreen } from '../../ui/sheet';
import { EmptyState, SignInPrompt } from '../../ui/states';

type ReportTarget = Pick<ReportInput, 'targetType' | 'targetId'>;

function ReportForm({ target, onDone }: { target: ReportTarget; onDone: () => void }): ReactNode {
  const report = useApiMutation(moderationEndpoints.createReport);
  const form = useForm({
    resolver: zodResolver(moderationEndpoints.createReport.body),
    defaultValues: { ...target, details: '' },
  });
  const submit = createSubmitHandler(form, (body) => report.mutateAsync({ body }));

  if (report.isSuccess)
    return (
      <EmptyState
        icon={CircleCheck}
        title="Report sent"
        message="Thanks. A moderator will take a look."
        action={{ label: 'Done', onPress: onDone }}
      />
    );
  return (
    <>
      <FormChipField
        control={form.control}
        name="reason"
        label="What's wrong?"
        options={toOptions(REASON_LABELS)}
      />
      <FormTextField
        multiline
        control={form.control}
        name="details"
        label="Details (optional)"
        hint="Only moderators see your report and who sent it."
      />
      <SubmitButton control={form.control} label="Send report" onPress={submit} />
      <SheetDiscardGuard hasUnsavedChanges={form.formState.isDirty} />
    </>
  );
}

export function ReportScreen({ route }: StaticScreenProps<ReportTarget>): ReactNode {
  const user = useUser();
  const goBack = useGoBack();
  return (
    <SheetScreen title={`Report this ${route.params.targetType}`} onClose={goBack}>
      {user ? (
        <ReportForm target={route.params} onDone={goBack} />
      ) : (
        <SignInPrompt title="Sign in to send a report." />
      )}
    </SheetScreen>
  );
}
