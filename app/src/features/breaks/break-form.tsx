import { zodResolver } from '@hookform/resolvers/zod';
import { breakInputSchema } from '@lca/contract/breaks';
import { LEAGUE_TEAMS } from '@lca/contract/league-teams';
import { priceCentsSchema } from '@lca/contract/money';
import { listNumberedPacks, spotListSchema } from '@lca/contract/spot-lists';
import type { ReactNode } from 'react';
import { useForm, useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { createOptionalAmountSchema } from '../../ui/amount-schemas';
import { ChipGroup, toOptions } from '../../ui/chips';
import { FormAmountField, FormChipField, FormTextField } from '../../ui/form';
import { formatCount } from '../../ui/format';
import { SelectField } from '../../ui/select-field';
import { Field } from '../../ui/text-field';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { FORMAT_LABELS } from './break-text';

const DEFAULT_PACK_COUNT = 12;
const MAX_PRESET_PACK_COUNT = 60;
const FORMAT_OPTIONS = toOptions(FORMAT_LABELS);

// A preset's value is the text that it puts in the spots field, where the host can still edit it.
const LEAGUE_OPTIONS = Object.entries(LEAGUE_TEAMS).map(([label, teams]) => ({
  label,
  value: teams.join('\n'),
}));
const PACK_OPTIONS = Array.from({ length: MAX_PRESET_PACK_COUNT - 1 }, (_, index) => ({
  label: `${index + 2} packs`,
  value: listNumberedPacks(index + 2).join('\n'),
}));

/** An empty field means no fixed price. */
export const optionalPriceSchema = createOptionalAmountSchema(priceCentsSchema);

const breakFormSchema = breakInputSchema
  .omit({ id: true })
  .extend({ priceCents: optionalPriceSchema, spots: spotListSchema });
type BreakForm = UseFormReturn<z.input<typeof breakFormSchema>, unknown, z.output<typeof breakFormSchema>>;

export function useBreakForm(): BreakForm {
  return useForm({
    resolver: zodResolver(breakFormSchema),
    defaultValues: { title: '', format: 'pick', priceCents: '', spots: '' },
  });
}

export function BreakFields({ form }: { form: BreakForm }): ReactNode {
  const { control } = form;
  const [spotsText, format] = useWatch({ control, name: ['spots', 'format'] });
  useDiscardGuard(useFormState({ control }).isDirty);
  const spotCount = spotListSchema.safeParse(spotsText).data?.length;
  const isPackPreset = PACK_OPTIONS.some(({ value }) => value === spotsText);
  const packsOption = {
    label: 'Packs',
    value: isPackPreset ? spotsText : listNumberedPacks(DEFAULT_PACK_COUNT).join('\n'),
  };
  const applyPreset = (text: string): void =>
    form.setValue('spots', text, { shouldDirty: true, shouldValidate: true });
  const listHint =
    format === 'pick' ? 'One on each line, with its own price if you like: Yankees $40' : 'One on each line.';

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Sealed product"
        placeholder="2024 Topps Chrome hobby box"
      />
      <FormChipField control={control} name="format" label="Format" options={FORMAT_OPTIONS} />
      <Field label="Start from">
        <ChipGroup
          wrap
          label="Start from"
          options={[...LEAGUE_OPTIONS, packsOption]}
          value={spotsText}
          onChange={applyPreset}
        />
      </Field>
      {isPackPreset && (
        <SelectField
          label="Number of packs"
          options={PACK_OPTIONS}
          value={spotsText}
          onChange={applyPreset}
        />
      )}
      <FormTextField
        multiline
        control={control}
        name="spots"
        label="Spots"
        placeholder="Or paste your own list"
        hint={spotCount ? `${formatCount(spotCount, 'spot')}. ${listHint}` : listHint}
        autoCorrect={false}
        style={styles.list}
      />
      <FormAmountField
        control={control}
        name="priceCents"
        label="Price per spot"
        placeholder="$25"
        hint="Leave it empty to sell the spots by auction."
      />
    </>
  );
}

const styles = StyleSheet.create({ list: { height: 160, textAlignVertical: 'top' } });
