import { zodResolver } from '@hookform/resolvers/zod';
import { showEndpoints } from '@lca/contract/shows';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useApiMutation } from '../../api/queries';
import { Button } from '../../ui/button';
import { createSubmitHandler, FormTextField, SubmitButton } from '../../ui/form';
import { Sheet, SheetDiscardGuard } from '../../ui/sheet';
import { showErrorToast } from '../../ui/toast';

export function PinSheet({
  showId,
  pinnedMessage,
  onClose,
}: {
  showId: string;
  pinnedMessage: string | null;
  onClose: () => void;
}): ReactNode {
  const params = { id: showId };
  const pin = useApiMutation(showEndpoints.pinMessage, { onSuccess: onClose });
  const unpin = useApiMutation(showEndpoints.pinMessage, { onSuccess: onClose, onError: showErrorToast });
  const form = useForm({
    resolver: zodResolver(showEndpoints.pinMessage.body),
    defaultValues: { text: pinnedMessage ?? '' },
  });
  const submit = createSubmitHandler(form, (body) => pin.mutateAsync({ params, body }));

  return (
    <Sheet title="Pin a message" onClose={onClose}>
      <FormTextField
        autoFocus
        control={form.control}
        name="text"
        label="Pinned message"
        hint="Stays on screen for everyone in the room."
        onSubmitEditing={submit}
      />
      <SubmitButton control={form.control} label="Pin message" onPress={submit} />
      {pinnedMessage !== null && (
        <Button
          variant="secondary"
          label="Unpin"
          onPress={() => unpin.mutate({ params, body: { text: null } })}
        />
      )}
      <SheetDiscardGuard hasUnsavedChanges={form.formState.isDirty} />
    </Sheet>
  );
}
