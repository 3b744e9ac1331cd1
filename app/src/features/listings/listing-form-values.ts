import { listingDetailsSchema, type ListingSummary } from '@lca/contract/listings';
import { formatCents } from '@lca/contract/money';
import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { useStoredValue } from '../../api/use-stored-value';
import { typedPriceSchema, typedShippingSchema } from '../../ui/amount-schemas';

export const listingFormSchema = listingDetailsSchema.extend({
  price: typedPriceSchema,
  shippingCents: typedShippingSchema,
  /** Null keeps the end time of the auction that is being edited. */
  durationDays: z.int().nullable(),
});
export type ListingFormValues = z.input<typeof listingFormSchema>;
export type ListingFormState = UseFormReturn<ListingFormValues, unknown, z.output<typeof listingFormSchema>>;

const BLANK_VALUES: ListingFormValues = {
  photos: [],
  title: '',
  category: 'sports_cards',
  condition: 'near_mint',
  grade: '',
  cardId: null,
  format: 'fixed',
  price: '',
  durationDays: 7,
  shippingCents: '',
  exclusive: false,
};

const rememberedValuesSchema = listingDetailsSchema
  .pick({ category: true, condition: true, format: true })
  .extend({ durationDays: z.int(), shippingCents: z.string() });

/** A blank form with the choices of the account's last listing on this device. Undefined until storage is read. */
export function useRememberedValues(): [ListingFormValues | undefined, (values: ListingFormValues) => void] {
  const [json, setJson] = useStoredValue('listing-defaults');
  const rememberValues = (values: ListingFormValues): void =>
    setJson(JSON.stringify(rememberedValuesSchema.parse(values)));
  if (json === undefined) return [undefined, rememberValues];
  return [
    { ...BLANK_VALUES, ...rememberedValuesSchema.safeParse(JSON.parse(json ?? 'null')).data },
    rememberValues,
  ];
}

export function toFormValues(listing: ListingSummary): ListingFormValues {
  const { photos, title, category, condition, cardId, format, exclusive } = listing;
  return {
    photos,
    title,
    category,
    condition,
    cardId,
    format,
    exclusive,
    grade: listing.grade ?? '',
    price: formatCents(listing.startBid ?? listing.price),
    shippingCents: formatCents(listing.shippingCents),
    durationDays: null,
  };
}
