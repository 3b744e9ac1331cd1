import { formatCents } from '@lca/contract/money';
import { lotInputSchema } from '@lca/contract/shows';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import * as z from 'zod';
import { typedPriceSchema } from '../../ui/amount-schemas';
import { FormAmountField, FormSwitchField, FormTextField } from '../../ui/form';
import { joinFacts } from '../../ui/format';
import { Column, Row } from '../../ui/layout';

export const lotTermsSchema = z.object({
  startCents: typedPriceSchema,
  durationSec: z.string().transform(Number).pipe(lotInputSchema.shape.durationSec),
  suddenDeath: z.boolean(),
});
export type LotTerms = z.output<typeof lotTermsSchema>;
type TypedLotTerms = z.input<typeof lotTermsSchema>;

export const DEFAULT_LOT_TERMS: LotTerms = { startCents: 100, durationSec: 30, suddenDeath: false };

export function toTypedTerms({
  startCents,
  durationSec,
  suddenDeath,
}: LotTerms = DEFAULT_LOT_TERMS): TypedLotTerms {
  return { startCents: formatCents(startCents), durationSec: String(durationSec), suddenDeath };
}

/** "PSA 9 · Starts at $1 · 30 s". */
export function describeLotTerms(lot: LotTerms & { grade: string | null }): string {
  return joinFacts([
    lot.grade,
    `Starts at ${formatCents(lot.startCents)}`,
    `${lot.durationSec} s`,
    lot.suddenDeath && 'Sudden death',
  ]);
}

/** Render it inside the `FormProvider` of a form whose schema includes `lotTermsSchema`. */
export function LotTermsFields({ onSubmit }: { onSubmit?: () => void }): ReactNode {
  const { control } = useFormContext<TypedLotTerms, unknown>();
  return (
    <Column>
      <Row gap={8} align="flex-start">
        <FormAmountField
          grow
          control={control}
          name="startCents"
          label="Starting price"
          onSubmitEditing={onSubmit}
        />
        <FormTextField
          grow
          control={control}
          name="durationSec"
          label="Seconds (10–120)"
          inputMode="numeric"
          selectTextOnFocus
          onSubmitEditing={onSubmit}
        />
      </Row>
      <FormSwitchField
        control={control}
        name="suddenDeath"
        label="Sudden death"
        hint="Late bids don't add time."
      />
    </Column>
  );
}
