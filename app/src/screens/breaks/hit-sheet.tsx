import { zodResolver } from '@hookform/resolvers/zod';
import { breakEndpoints, formatSpotName, hitInputSchema, type Hit, type Spot } from '@lca/contract/breaks';
import type { Card } from '@lca/contract/price-guide';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useApiMutation } from '../../api/queries';
import { useRuntime } from '../../api/runtime';
import { BREAK_QUERIES, useBreakMutation } from '../../features/breaks/use-breaks';
import { CardLink } from '../../features/price-guide/card-link';
import { Button } from '../../ui/button';
import { createSubmitHandler, FormTextField, SubmitButton } from '../../ui/form';
import { PhotoInput } from '../../ui/photo-input/photo-input';
import { usePhotoUploads } from '../../ui/photo-input/use-photo-uploads';
import { Sheet, SheetDiscardGuard } from '../../ui/sheet';

interface HitSheetProps {
  spot: Spot;
  /** A logged hit to edit. */
  hit?: Hit;
  onClose: () => void;
}

/** Every field is optional, so a tap on the spot and one on "Log hit" are enough. */
export function HitSheet({ spot, hit, onClose }: HitSheetProps): ReactNode {
  const { device } = useRuntime();
  const [params] = useState(() => ({ id: hit?.id ?? device.createId() }));
  const photos = usePhotoUploads(1, hit?.photoUrl ? [hit.photoUrl] : []);
  const saveHit = useApiMutation(breakEndpoints.saveHit, { invalidates: BREAK_QUERIES, onSuccess: onClose });
  const removeHit = useBreakMutation(breakEndpoints.removeHit, onClose);
  const form = useForm({
    resolver: zodResolver(hitInputSchema),
    defaultValues: { spotId: spot.id, title: hit?.title ?? '', cardId: hit?.cardId ?? null },
  });
  const { control } = form;
  const cardId = useWatch({ control, name: 'cardId' });
  const submit = createSubmitHandler(form, (values) =>
    saveHit.mutateAsync({ params, body: { ...values, photoUrl: photos.urls[0] ?? null } }),
  );

  function linkCard(card: Card): void {
    form.setValue('cardId', card.id);
    // The server names a hit without a title after its card.
    if (form.getValues('title') === hit?.title) form.setValue('title', '');
  }

  return (
    <Sheet
      title={[formatSpotName(spot), spot.ownerHandle].join(' · ')}
      onClose={onClose}
      footer={
        <SubmitButton
          control={control}
          label={hit ? 'Save hit' : 'Log hit'}
          disabled={!photos.isComplete}
          onPress={submit}
        />
      }
    >
      <CardLink
        cardId={cardId}
        hint="Optional. You can also add it later."
        onLink={linkCard}
        onUnlink={() => form.setValue('cardId', null)}
      />
      <FormTextField
        control={control}
        name="title"
        label="Description (optional)"
        placeholder="Gold auto /50"
      />
      <PhotoInput label="Photo (optional)" photos={photos} />
      {hit && (
        <Button
          variant="danger"
          label="Remove hit"
          isBusy={removeHit.isPending}
          onPress={() => removeHit.mutate({ params })}
        />
      )}
      <SheetDiscardGuard hasUnsavedChanges={form.formState.isDirty || photos.isDirty} />
    </Sheet>
  );
}
