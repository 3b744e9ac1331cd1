import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_LISTING_PHOTOS, type Listing, type listingInputSchema } from '@lca/contract/listings';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type * as z from 'zod';
import { invalidateEndpoints } from '../../api/queries';
import { useRuntime } from '../../api/runtime';
import { ItemFields, SaleFields } from '../../features/listings/listing-fields';
import { listingFormSchema, type ListingFormValues } from '../../features/listings/listing-form-values';
import { LISTING_QUERIES } from '../../features/listings/use-listings';
import { createSubmitHandler, SubmitButton } from '../../ui/form';
import { PhotoInput } from '../../ui/photo-input/photo-input';
import { usePhotoUploads } from '../../ui/photo-input/use-photo-uploads';
import { Screen } from '../../ui/screen';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { CardLinkField, PriceSuggestion } from './card-link';

const DAY_MS = 86_400_000;

interface ListingFormProps {
  title: string;
  submitLabel: string;
  initialValues: ListingFormValues;
  editedListing?: Listing;
  saveListing: (input: z.input<typeof listingInputSchema>) => Promise<Listing>;
  onSaved: (listing: Listing, values: ListingFormValues) => void;
}

export function ListingForm({
  title,
  submitLabel,
  initialValues,
  editedListing,
  saveListing,
  onSaved,
}: ListingFormProps): ReactNode {
  const { clock, queryClient } = useRuntime();
  const form = useForm({ resolver: zodResolver(listingFormSchema), defaultValues: initialValues });
  const {
    control,
    formState: { isDirty, isSubmitted, errors },
  } = form;

  const photos = usePhotoUploads(MAX_LISTING_PHOTOS, initialValues.photos);
  useEffect(
    () => form.setValue('photos', photos.urls, { shouldDirty: true, shouldValidate: isSubmitted }),
    [form, photos.urls, isSubmitted],
  );

  // `onSaved` navigates away, so it runs after the render that turns the guard off.
  const [savedListing, setSavedListing] = useState<Listing>();
  useDiscardGuard((isDirty || !photos.isComplete) && !savedListing);
  const reportSaved = useEffectEvent((listing: Listing) => onSaved(listing, form.getValues()));
  useEffect(() => {
    if (savedListing) reportSaved(savedListing);
  }, [savedListing]);

  const submit = createSubmitHandler(form, async ({ durationDays, ...values }) => {
    const endsAt = durationDays
      ? new Date(clock.getTimeMs() + durationDays * DAY_MS).toISOString()
      : editedListing?.endsAt;
    setSavedListing(await saveListing({ ...values, endsAt }));
    void invalidateEndpoints(queryClient, LISTING_QUERIES);
  });

  return (
    <Screen
      title={title}
      footer={
        <SubmitButton
          control={control}
          label={photos.isComplete ? submitLabel : 'Waiting for photos'}
          disabled={!photos.isComplete}
          onPress={submit}
        />
      }
    >
      <PhotoInput label={`Photos (1–${MAX_LISTING_PHOTOS})`} error={errors.photos?.message} photos={photos} />
      <CardLinkField form={form} />
      <ItemFields control={control} />
      <PriceSuggestion form={form} />
      <SaleFields control={control} editedListing={editedListing} />
    </Screen>
  );
}
