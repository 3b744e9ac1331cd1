import { zodResolver } from '@hookform/resolvers/zod';
import { lotInputSchema, showEndpoints, type Lot } from '@lca/contract/shows';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useRuntime } from '../../api/runtime';
import { createSubmitHandler, FormTextField, SubmitButton } from '../../ui/form';
import { Sheet } from '../../ui/sheet';
import { LotTermsFields, lotTermsSchema, toTypedTerms } from './lot-terms';

const quickLotSchema = lotTermsSchema.extend({ title: lotInputSchema.shape.title });

interface QuickLotSheetProps {
  showId: string;
  currentLot: Lot | null;
  /** Lets Enter start the lot. Leave it off where focus would raise an on-screen keyboard. */
  autoFocus: boolean;
  onClose: () => void;
}

/** Opens filled in, so that a lot takes two taps and no typing. */
export function QuickLotSheet({ showId, currentLot, autoFocus, onClose }: QuickLotSheetProps): ReactNode {
  const { api, device } = useRuntime();
  const [requestId] = useState(device.createId);
  const form = useForm({
    resolver: zodResolver(quickLotSchema),
    defaultValues: {
      title: `Lot #${(currentLot?.order ?? 0) + 1}`,
      ...toTypedTerms(currentLot ?? undefined),
    },
  });
  const submit = createSubmitHandler(form, async (lot) => {
    await api.call(showEndpoints.addQuickLot, { params: { id: showId }, body: { ...lot, requestId } });
    onClose();
  });
  const submitLabel = currentLot?.status === 'open' ? 'Run next' : 'Start now';

  return (
    <Sheet
      title="Quick lot"
      onClose={onClose}
      footer={<SubmitButton control={form.control} label={submitLabel} onPress={submit} />}
    >
      <FormTextField
        control={form.control}
        name="title"
        label="Item"
        autoFocus={autoFocus}
        selectTextOnFocus
        onSubmitEditing={submit}
      />
      <FormProvider {...form}>
        <LotTermsFields onSubmit={submit} />
      </FormProvider>
    </Sheet>
  );
}
