import { zodResolver } from '@hookform/resolvers/zod';
import { CATEGORY_OPTIONS } from '@lca/contract/categories';
import { formatCents } from '@lca/contract/money';
import { showInputSchema, type NewLot } from '@lca/contract/shows';
import type { ReactNode } from 'react';
import { Controller, useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { typedShippingSchema } from '../../ui/amount-schemas';
import { FormAmountField, FormChipField, FormTextField } from '../../ui/form';
import { Row } from '../../ui/layout';
import { ScheduleField } from './schedule-field';

/** A lot of an unsaved show. Its `id` exists only on this device. */
export type DraftLot = NewLot & { id: string };

const showFormSchema = showInputSchema.extend({
  firstItemShippingCents: typedShippingSchema,
  furtherItemShippingCents: typedShippingSchema,
  // Each lot has been validated by its own sheet.
  lots: z.custom<DraftLot[]>(),
});

type ShowFormOutput = z.output<typeof showFormSchema>;
type ShowForm = UseFormReturn<z.input<typeof showFormSchema>, unknown, ShowFormOutput>;

export function useShowForm({
  title = '',
  category = 'sports_cards',
  scheduledAt = null,
  firstItemShippingCents,
  furtherItemShippingCents,
  lots = [],
}: Partial<ShowFormOutput>): ShowForm {
  return useForm({
    resolver: zodResolver(showFormSchema),
    defaultValues: {
      title,
      category,
      scheduledAt,
      firstItemShippingCents: firstItemShippingCents ? formatCents(firstItemShippingCents) : '',
      furtherItemShippingCents: furtherItemShippingCents ? formatCents(furtherItemShippingCents) : '',
      lots,
    },
  });
}

export function ShowFields({
  control,
  canStartNow,
}: Pick<ShowForm, 'control'> & { canStartNow: boolean }): ReactNode {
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
            canStartNow={canStartNow}
            onChange={field.onChange}
          />
        )}
      />
      <Row gap={8} align="flex-start">
        <FormAmountField grow control={control} name="firstItemShippingCents" label="Shipping, first item" />
        <FormAmountField grow control={control} name="furtherItemShippingCents" label="Each further item" />
      </Row>
    </>
  );
}
