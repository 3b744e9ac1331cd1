import { zodResolver } from '@hookform/resolvers/zod';
import { alertEndpoints, alertRuleInputSchema } from '@lca/contract/alerts';
import { CATEGORY_OPTIONS } from '@lca/contract/categories';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useApiMutation } from '../../api/queries';
import { useRequestNotificationPermission } from '../../api/use-notification-permission';
import { createSubmitHandler, FormChipField, FormTextField, SubmitButton } from '../../ui/form';
import { Sheet, SheetDiscardGuard } from '../../ui/sheet';

const RULE_CATEGORY_OPTIONS = [{ value: null, label: 'Any' }, ...CATEGORY_OPTIONS];

export function RuleSheet({ onClose }: { onClose: () => void }): ReactNode {
  const requestPermission = useRequestNotificationPermission();
  const createRule = useApiMutation(alertEndpoints.createRule, {
    invalidates: [alertEndpoints.getAlertSettings],
  });
  const form = useForm({
    resolver: zodResolver(alertRuleInputSchema),
    defaultValues: { keyword: '', category: null },
  });
  const submit = createSubmitHandler(form, async (body) => {
    await createRule.mutateAsync({ body });
    onClose();
    requestPermission();
  });

  return (
    <Sheet title="New alert" onClose={onClose}>
      <FormTextField
        autoFocus
        autoCorrect={false}
        control={form.control}
        name="keyword"
        label="Keywords"
        placeholder="Charizard PSA 10"
        hint="A title must have all of these words. Leave it empty for a whole category."
        onSubmitEditing={submit}
      />
      <FormChipField
        control={form.control}
        name="category"
        label="Category"
        options={RULE_CATEGORY_OPTIONS}
      />
      <SubmitButton control={form.control} label="Save alert" onPress={submit} />
      <SheetDiscardGuard hasUnsavedChanges={form.formState.isDirty} />
    </Sheet>
  );
}
