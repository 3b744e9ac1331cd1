import { MAX_LISTING_TITLE_LENGTH } from '@lca/contract/listings';
import { formatCardTitle, type Card } from '@lca/contract/price-guide';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { ListingFormState, ListingFormValues } from '../../features/listings/listing-form-values';
import { CardLink, SuggestedPrice } from '../../features/price-guide/card-link';

// The parts of the listing form that use the price guide.

const USER_EDIT = { shouldDirty: true, shouldValidate: true };

export function getCardValues(card: Card): Pick<ListingFormValues, 'cardId' | 'title' | 'category'> {
  return {
    cardId: card.id,
    title: formatCardTitle(card).slice(0, MAX_LISTING_TITLE_LENGTH),
    category: card.category,
  };
}

export function CardLinkField({ form }: { form: ListingFormState }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'cardId' });
  const [filledTitle, setFilledTitle] = useState(form.getValues('title'));

  function linkCard(card: Card): void {
    const { title, category } = getCardValues(card);
    field.onChange(card.id);
    form.setValue('category', category, USER_EDIT);
    // A title that the seller typed is kept.
    if (['', filledTitle].includes(form.getValues('title'))) form.setValue('title', title, USER_EDIT);
    setFilledTitle(title);
  }

  return (
    <CardLink
      cardId={field.value}
      error={fieldState.error?.message}
      onLink={linkCard}
      onUnlink={() => field.onChange(null)}
    />
  );
}

export function PriceSuggestion({ form }: { form: ListingFormState }): ReactNode {
  const [cardId = null, grade = null] = useWatch({ control: form.control, name: ['cardId', 'grade'] });
  return (
    <SuggestedPrice
      cardId={cardId}
      grade={grade}
      onAccept={(price) => form.setValue('price', price, USER_EDIT)}
    />
  );
}
