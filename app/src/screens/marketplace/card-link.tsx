import { MAX_LISTING_TITLE_LENGTH } from '@lca/contract/listings';
import { formatCents, MIN_PRICE_CENTS } from '@lca/contract/money';
import {
  formatCardDetails,
  formatCardTitle,
  priceGuideEndpoints,
  type Card,
} from '@lca/contract/price-guide';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useApiQuery } from '../../api/queries';
import type { ListingFormState, ListingFormValues } from '../../features/listings/listing-form-values';
import { CardPickerSheet } from '../../features/price-guide/card-picker-sheet';
import { GuideValue } from '../../features/price-guide/guide-value';
import { useEstimate } from '../../features/price-guide/use-price-guide';
import { Button, IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Thumbnail } from '../../ui/photo';
import { ErrorText } from '../../ui/text';

// The parts of the listing form that use the price guide.

const USER_EDIT = { shouldDirty: true, shouldValidate: true };

export function getCardValues(card: Card): Pick<ListingFormValues, 'cardId' | 'title' | 'category'> {
  return {
    cardId: card.id,
    title: formatCardTitle(card).slice(0, MAX_LISTING_TITLE_LENGTH),
    category: card.category,
  };
}

function LinkedCardRow({ cardId, onUnlink }: { cardId: string; onUnlink: () => void }): ReactNode {
  const { data: card } = useApiQuery(priceGuideEndpoints.getCard, { params: { id: cardId }, query: {} });
  return (
    <ListRow
      leading={card && <Thumbnail url={card.imageUrl} name={card.name} />}
      title={card?.name ?? 'Linked card'}
      subtitle={card && formatCardDetails(card)}
      trailing={<IconButton icon={X} label="Unlink card" color="muted" onPress={onUnlink} />}
    />
  );
}

export function CardLinkField({ form }: { form: ListingFormState }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'cardId' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [filledTitle, setFilledTitle] = useState(form.getValues('title'));

  function linkCard(card: Card): void {
    const { title, category } = getCardValues(card);
    field.onChange(card.id);
    form.setValue('category', category, USER_EDIT);
    // A title that the seller typed is kept.
    if (['', filledTitle].includes(form.getValues('title'))) form.setValue('title', title, USER_EDIT);
    setFilledTitle(title);
    setIsPickerOpen(false);
  }

  return (
    <Column gap={4}>
      {field.value ? (
        <LinkedCardRow cardId={field.value} onUnlink={() => field.onChange(null)} />
      ) : (
        <ListRow
          icon={Search}
          title="Find the card in the price guide"
          subtitle="Optional. Fills in the title and suggests a price."
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <ErrorText message={fieldState.error?.message} />
      {isPickerOpen && <CardPickerSheet onPick={linkCard} onClose={() => setIsPickerOpen(false)} />}
    </Column>
  );
}

export function PriceSuggestion({ form }: { form: ListingFormState }): ReactNode {
  const [cardId = null, grade = null] = useWatch({ control: form.control, name: ['cardId', 'grade'] });
  const estimate = useEstimate(cardId, grade);
  if (!estimate) return null;
  const price = formatCents(Math.max(MIN_PRICE_CENTS, estimate.valueCents));
  return (
    <Row gap={8}>
      <Column grow>
        <GuideValue cardId={cardId} grade={grade} />
      </Column>
      <Button
        isCompact
        variant="secondary"
        label={`Use ${price}`}
        onPress={() => form.setValue('price', price, USER_EDIT)}
      />
    </Row>
  );
}
