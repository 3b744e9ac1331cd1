import { CATEGORY_OPTIONS } from '@lca/contract/categories';
import { MAX_AUCTION_DAYS, type ListingSummary } from '@lca/contract/listings';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { toOptions } from '../../ui/chips';
import {
  FormAmountField,
  FormChipField,
  FormSelectField,
  FormSwitchField,
  FormTextField,
} from '../../ui/form';
import { formatCount, formatDayAndTime } from '../../ui/format';
import { Row } from '../../ui/layout';
import { CONDITION_LABELS, FORMAT_OPTIONS } from './labels';
import type { ListingFormState } from './listing-form-values';

const CONDITION_OPTIONS = toOptions(CONDITION_LABELS);
const DURATION_OPTIONS = Array.from({ length: MAX_AUCTION_DAYS }, (_, index) => ({
  value: index + 1,
  label: `In ${formatCount(index + 1, 'day')}`,
}));

type FieldsProps = Pick<ListingFormState, 'control'>;

export function ItemFields({ control }: FieldsProps): ReactNode {
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="1989 Upper Deck Griffey #1"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Row gap={8} align="flex-start">
        <FormSelectField grow control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
        <FormSelectField
          grow
          control={control}
          name="condition"
          label="Condition"
          options={CONDITION_OPTIONS}
        />
      </Row>
      <FormTextField
        control={control}
        name="grade"
        label="Grade (optional)"
        placeholder="PSA 9"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}

/** A published listing keeps its format, so `editedListing` hides that choice. */
export function SaleFields({
  control,
  editedListing,
}: FieldsProps & { editedListing?: ListingSummary }): ReactNode {
  const isAuction = useWatch({ control, name: 'format' }) === 'auction';
  const currentEndOptions = editedListing?.endsAt
    ? [{ value: null, label: formatDayAndTime(editedListing.endsAt) }]
    : [];
  return (
    <>
      {!editedListing && (
        <FormChipField control={control} name="format" label="Format" options={FORMAT_OPTIONS} />
      )}
      <Row gap={8} align="flex-start">
        <FormAmountField grow control={control} name="price" label={isAuction ? 'Starting bid' : 'Price'} />
        <FormAmountField grow control={control} name="shippingCents" label="Shipping" placeholder="Free" />
      </Row>
      {isAuction && (
        <FormSelectField
          control={control}
          name="durationDays"
          label="Ends"
          options={[...currentEndOptions, ...DURATION_OPTIONS]}
        />
      )}
      <FormSwitchField
        control={control}
        name="exclusive"
        label="Only sold here"
        hint="Earns a badge. Don't list it anywhere else."
      />
    </>
  );
}
