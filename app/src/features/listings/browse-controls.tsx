import { zodResolver } from '@hookform/resolvers/zod';
import { listingDetailsSchema, priceBoundSchema, type ListingQuery } from '@lca/contract/listings';
import { formatCents } from '@lca/contract/money';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { createOptionalAmountSchema } from '../../ui/amount-schemas';
import { Button, IconButton } from '../../ui/button';
import {
  createSubmitHandler,
  FormAmountField,
  FormChipField,
  FormSwitchField,
  SubmitButton,
} from '../../ui/form';
import { Row } from '../../ui/layout';
import { OptionSheet } from '../../ui/select-field';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { colors, TOUCH_TARGET } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { FORMAT_OPTIONS } from './labels';

export type ListingFilters = Pick<ListingQuery, 'format' | 'minPrice' | 'maxPrice' | 'exclusive'>;

interface ControlProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

/** Names every filter, so that merging it into the route's params clears them. */
export const NO_FILTERS: ListingFilters = {
  format: undefined,
  minPrice: undefined,
  maxPrice: undefined,
  exclusive: undefined,
};

export const SORT_OPTIONS = [
  { value: 'newest', label: 'Newest' },
  { value: 'ending_soon', label: 'Ending soon' },
  { value: 'price', label: 'Lowest price' },
  { value: 'price_desc', label: 'Highest price' },
] as const;

const typedBoundSchema = createOptionalAmountSchema(priceBoundSchema).transform(
  (cents) => cents ?? undefined,
);
const filterFormSchema = z
  .object({
    format: listingDetailsSchema.shape.format.nullable().transform((format) => format ?? undefined),
    minPrice: typedBoundSchema,
    maxPrice: typedBoundSchema,
    exclusive: z.boolean().transform((isExclusive) => isExclusive || undefined),
  })
  .refine(({ minPrice = 0, maxPrice = Infinity }) => minPrice <= maxPrice, {
    path: ['maxPrice'],
    error: "This can't be below the lowest price.",
  });

function formatBound(cents: number | undefined): string {
  return cents === undefined ? '' : formatCents(cents);
}

export function countFilters({ format, minPrice, maxPrice, exclusive }: ListingFilters): number {
  return [format, (minPrice ?? maxPrice) !== undefined, exclusive].filter(Boolean).length;
}

function FilterSheet({
  value,
  onChange,
  onClose,
}: ControlProps<ListingFilters> & { onClose: () => void }): ReactNode {
  const form = useForm({
    resolver: zodResolver(filterFormSchema),
    defaultValues: {
      format: value.format ?? null,
      minPrice: formatBound(value.minPrice),
      maxPrice: formatBound(value.maxPrice),
      exclusive: value.exclusive ?? false,
    },
  });
  const { control } = form;

  function applyFilters(filters: ListingFilters): void {
    onChange(filters);
    onClose();
  }

  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={
        <SubmitButton
          worksOffline
          control={control}
          label="Show results"
          onPress={createSubmitHandler(form, applyFilters)}
        />
      }
    >
      <FormChipField
        control={control}
        name="format"
        label="Format"
        options={[{ value: null, label: 'Any' }, ...FORMAT_OPTIONS]}
      />
      <Row gap={8} align="flex-start">
        <FormAmountField grow control={control} name="minPrice" label="Lowest price" />
        <FormAmountField grow control={control} name="maxPrice" label="Highest price" placeholder="Any" />
      </Row>
      <FormSwitchField
        control={control}
        name="exclusive"
        label="Only sold here"
        hint="Items that are listed nowhere else."
      />
      {countFilters(value) > 0 && (
        <Button variant="plain" label="Clear filters" onPress={() => applyFilters(NO_FILTERS)} />
      )}
    </Sheet>
  );
}

export function FilterButton(props: ControlProps<ListingFilters>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const filterCount = countFilters(props.value);
  const buttonProps = { icon: SlidersHorizontal, onPress: () => setIsOpen(true) };
  return (
    <>
      {filterCount === 0 ? (
        <IconButton {...buttonProps} label="Filters" />
      ) : (
        <Button
          {...buttonProps}
          isCompact
          variant="light"
          label={String(filterCount)}
          accessibilityLabel={`Filters, ${filterCount} set`}
        />
      )}
      {isOpen && <FilterSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function SortButton(props: ControlProps<ListingQuery['sort']>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { label } = SORT_OPTIONS.find((option) => option.value === props.value) ?? SORT_OPTIONS[0];
  return (
    <>
      <Touchable aria-label={`Sort by: ${label}`} onPress={() => setIsOpen(true)} style={styles.sortButton}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <ChevronDown size={16} color={colors.muted} />
      </Touchable>
      {isOpen && (
        <OptionSheet {...props} label="Sort by" options={SORT_OPTIONS} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sortButton: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
});
