import { formatCardTitle, type Card } from '@lca/contract/price-guide';
import { MAX_LOT_TITLE_LENGTH } from '@lca/contract/shows';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { CardLink, SuggestedPrice } from '../../features/price-guide/card-link';
import type { LotForm } from '../../features/shows/lot-sheet';
import { FormTextField } from '../../ui/form';

export function LotCardFields({ form }: { form: LotForm }): ReactNode {
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'cardId' });
  const grade = useWatch({ control, name: 'grade' }) ?? null;
  const cardId = field.value ?? null;
  const [filledTitle, setFilledTitle] = useState(cardId ? form.getValues('title') : '');

  function linkCard(card: Card): void {
    const title = formatCardTitle(card).slice(0, MAX_LOT_TITLE_LENGTH);
    field.onChange(card.id);
    // A title that the host typed is kept.
    if (['', filledTitle].includes(form.getValues('title')))
      form.setValue('title', title, { shouldValidate: true });
    setFilledTitle(title);
  }

  return (
    <>
      <CardLink
        cardId={cardId}
        error={fieldState.error?.message}
        onLink={linkCard}
        onUnlink={() => field.onChange(null)}
      />
      {(cardId !== null || grade !== null) && (
        <FormTextField
          control={control}
          name="grade"
          label="Grade (optional)"
          placeholder="PSA 9"
          autoCapitalize="characters"
        />
      )}
      <SuggestedPrice
        cardId={cardId}
        grade={grade}
        onAccept={(price) => form.setValue('startCents', price, { shouldValidate: true })}
      />
    </>
  );
}
