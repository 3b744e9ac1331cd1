import { zodResolver } from '@hookform/resolvers/zod';
import { createTypedAmountSchema, formatCents, priceCentsSchema } from '@lca/contract/money';
import { lotInputSchema, type LotInput } from '@lca/contract/shows';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import {
  createSubmitHandler,
  FormAmountField,
  FormSwitchField,
  FormTextField,
  SubmitButton,
} from '../../ui/form';
import { Row } from '../../ui/layout';
import { PhotoInput } from '../../ui/photo-input/photo-input';
import { usePhotoUploads } from '../../ui/photo-input/use-photo-uploads';
import { Sheet } from '../../ui/sheet';

const lotFormSchema = lotInputSchema.omit({ photoUrl: true }).extend({
  startCents: createTypedAmountSchema(priceCentsSchema),
  durationSec: z.string().transform(Number).pipe(lotInputSchema.shape.durationSec),
});

/** A new lot starts with the price and timing of the previous one. */
export function createBlankLot(previousLot?: LotInput): LotInput {
  const { startCents = 100, durationSec = 30, suddenDeath = false } = previousLot ?? {};
  return { title: '', photoUrl: null, cardId: null, grade: null, startCents, durationSec, suddenDeath };
}

interface LotSheetProps {
  title: string;
  lot: LotInput;
  onSave: (lot: LotInput) => unknown;
  onClose: () => void;
  /** Further actions on an existing lot. */
  children?: ReactNode;
}

export function LotSheet({ title, lot, onSave, onClose, children }: LotSheetProps): ReactNode {
  const photos = usePhotoUploads(1, lot.photoUrl ? [lot.photoUrl] : []);
  const form = useForm({
    resolver: zodResolver(lotFormSchema),
    defaultValues: { ...lot, startCents: formatCents(lot.startCents), durationSec: String(lot.durationSec) },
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
      <FormTextField
        control={control}
        name="title"
        label="Item"
        placeholder="1989 Upper Deck Griffey #1"
        autoFocus={lot.title === ''}
      />
      <Row gap={8} align="flex-start">
        <FormAmountField grow control={control} name="startCents" label="Starting price" />
        <FormTextField
          grow
          control={control}
          name="durationSec"
          label="Seconds (10–120)"
          inputMode="numeric"
          selectTextOnFocus
        />
      </Row>
      <PhotoInput label="Photo (optional)" photos={photos} />
      <FormSwitchField
        control={control}
        name="suddenDeath"
        label="Sudden death"
        hint="Late bids don't add time."
      />
      {children}
    </Sheet>
  );
}
