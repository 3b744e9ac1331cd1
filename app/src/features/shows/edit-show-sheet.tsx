import { showEndpoints, type ShowState } from '@lca/contract/shows';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/queries';
import { createSubmitHandler, SubmitButton } from '../../ui/form';
import { Sheet, SheetDiscardGuard } from '../../ui/sheet';
import { ShowFields, useShowForm } from './show-form';

export function EditShowSheet({ show, onClose }: { show: ShowState; onClose: () => void }): ReactNode {
  const form = useShowForm(show);
  const editShow = useApiMutation(showEndpoints.editShow, {
    invalidates: [showEndpoints.listShows],
    onSuccess: onClose,
  });
  const submit = createSubmitHandler(form, ({ scheduledAt, ...details }) =>
    editShow.mutateAsync({
      params: { id: show.id },
      body: { ...details, scheduledAt: scheduledAt ?? undefined },
    }),
  );
  return (
    <Sheet
      title="Edit show"
      onClose={onClose}
      footer={<SubmitButton control={form.control} label="Save show" onPress={submit} />}
    >
      <ShowFields control={form.control} canStartNow={false} />
      <SheetDiscardGuard hasUnsavedChanges={form.formState.isDirty} />
    </Sheet>
  );
}
