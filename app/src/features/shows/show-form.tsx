import { zodResolver } from '@hookform/resolvers/zod';
import { CATEGORY_OPTIONS } from '@lca/contract/categories';
import { createTypedAmountSchema, shippingCentsSchema } from '@lca/contract/money';
import { showInputSchema, type LotInput, type ShowInput } from '@lca/contract/shows';
import type { ReactNode } from 'react';
import { Controller, useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { FormAmountField, FormChipField, FormTextField } from '../../ui/form';
import { Row } from '../../ui/layout';
import { DraftLots } from './draft-lots';
import { ScheduleField } from './schedule-field';

/** A shipping price left blank is $0. */
const typedShippingSchema = z
  .string()
  .transform((text) => text.trim() || '0')
  .pipe(createTypedAmountSchema(shippingCentsSchema));

const showFormSchema = showInputSchema.extend({
  firstItemShippingCents: typedShippingSchema,
  furtherItemShippingCents: typedShippingSchema,
  // Each lot has been validated by its own sheet.
  lots: z.custom<LotInput[]>(),
});

type ShowForm = UseFormReturn<z.input<typeof showFormSchema>, unknown, ShowInput>;

export function useShowForm(): ShowForm {
  return useForm({
    resolver: zodResolver(showFormSchema),
    defaultValues: {
      title: '',
      category: 'sports_cards',
      scheduledAt: null,
      firstItemShippingCents: '',
      furtherItemShippingCents: '',
      lots: [],
    },
  });
}

export function ShowFields({ control }: Pick<ShowForm, 'control'>): ReactNode {
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Show title"
        placeholder="$1 starts: rookie slabs"
      />
      <FormChipField control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
      <Controller
        control={control}
        name="scheduledAt"
        render={({ field, fieldState }) => (
          <ScheduleField
            value={field.value ?? null}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Row gap={8} align="flex-start">
        <FormAmountField grow control={control} name="firstItemShippingCents" label="Shipping, first item" />
        <FormAmountField grow control={control} name="furtherItemShippingCents" label="Each further item" />
      </Row>
      <Controller
        control={control}
        name="lots"
        render={({ field }) => <DraftLots lots={field.value} onChange={field.onChange} />}
      />
    </>
  );
}
