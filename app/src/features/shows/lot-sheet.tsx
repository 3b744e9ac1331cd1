import { zodResolver } from '@hookform/resolvers/zod';
import { lotInputSchema, type LotInput } from '@lca/contract/shows';
import type { ComponentType, ReactNode } from 'react';
import { FormProvider, useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { createSubmitHandler, FormTextField, SubmitButton } from '../../ui/form';
import { PhotoInput } from '../../ui/photo-input/photo-input';
import { usePhotoUploads } from '../../ui/photo-input/use-photo-uploads';
import { Sheet, SheetDiscardGuard } from '../../ui/sheet';
import { DEFAULT_LOT_TERMS, LotTermsFields, lotTermsSchema, toTypedTerms, type LotTerms } from './lot-terms';

const lotFormSchema = lotInputSchema.omit({ photoUrl: true }).extend(lotTermsSchema.shape);
export type LotForm = UseFormReturn<z.input<typeof lotFormSchema>, unknown, z.output<typeof lotFormSchema>>;

/** A new lot starts with the price and timing of the previous one. */
export function createBlankLot({
  startCents,
  durationSec,
  suddenDeath,
}: LotTerms = DEFAULT_LOT_TERMS): LotInput {
  return { title: '', photoUrl: null, cardId: null, grade: null, startCents, durationSec, suddenDeath };
}

export interface CardFieldsProp {
  /** Links the lot to a card. The screen supplies it, because it uses the price guide. */
  CardFields: ComponentType<{ form: LotForm }>;
}

interface LotSheetProps extends CardFieldsProp {
  title: string;
  lot: LotInput;
  onSave: (lot: LotInput) => unknown;
  onClose: () => void;
  /** Further actions on an existing lot. */
  children?: ReactNode;
}

export function LotSheet({ title, lot, CardFields, onSave, onClose, children }: LotSheetProps): ReactNode {
  const photos = usePhotoUploads(1, lot.photoUrl ? [lot.photoUrl] : []);
  const form: LotForm = useForm({
    resolver: zodResolver(lotFormSchema),
    defaultValues: { ...lot, ...toTypedTerms(lot) },
  });
  const { control } = form;
  const submit = createSubmitHandler(form, async (values) => {
    await onSave({ ...values, photoUrl: photos.urls[0] ?? null });
    onClose();
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <SubmitButton control={control} label="Save lot" disabled={!photos.isComplete} onPress={submit} />
      }
    >
      {children}
      <FormTextField
        control={control}
        name="title"
        label="Item"
        placeholder="1989 Upper Deck Griffey #1"
        autoFocus={lot.title === ''}
      />
      <CardFields form={form} />
      <FormProvider {...form}>
        <LotTermsFields />
      </FormProvider>
      <PhotoInput label="Photo (optional)" photos={photos} />
      <SheetDiscardGuard hasUnsavedChanges={form.formState.isDirty || photos.isDirty} />
    </Sheet>
  );
}
