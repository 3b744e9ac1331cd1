import { formatCents, MIN_PRICE_CENTS } from '@lca/contract/money';
import { formatCardDetails, priceGuideEndpoints, type Card } from '@lca/contract/price-guide';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { Button, IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Thumbnail } from '../../ui/photo';
import { ErrorText } from '../../ui/text';
import { CardPickerSheet } from './card-picker-sheet';
import { GuideValue } from './guide-value';
import { useEstimate } from './use-price-guide';

// The price guide's part in the forms that offer an item for sale.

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

interface CardLinkProps {
  cardId: string | null | undefined;
  error?: string;
  hint?: string;
  onLink: (card: Card) => void;
  onUnlink: () => void;
}

export function CardLink({
  cardId,
  error,
  hint = 'Optional. Fills in the title and suggests a price.',
  onLink,
  onUnlink,
}: CardLinkProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  function pickCard(card: Card): void {
    onLink(card);
    setIsPickerOpen(false);
  }
  return (
    <Column gap={4}>
      {cardId ? (
        <LinkedCardRow cardId={cardId} onUnlink={onUnlink} />
      ) : (
        <ListRow
          icon={Search}
          title="Find the card in the price guide"
          subtitle={hint}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <ErrorText message={error} />
      {isPickerOpen && <CardPickerSheet onPick={pickCard} onClose={() => setIsPickerOpen(false)} />}
    </Column>
  );
}

interface SuggestedPriceProps {
  cardId: string | null;
  grade: string | null;
  /** Receives the price as an amount field holds it. */
  onAccept: (price: string) => void;
}

export function SuggestedPrice({ cardId, grade, onAccept }: SuggestedPriceProps): ReactNode {
  const estimate = useEstimate(cardId, grade);
  if (!estimate) return null;
  const price = formatCents(Math.max(MIN_PRICE_CENTS, estimate.valueCents));
  return (
    <Row gap={8}>
      <Column grow>
        <GuideValue cardId={cardId} grade={grade} />
      </Column>
      <Button isCompact variant="secondary" label={`Use ${price}`} onPress={() => onAccept(price)} />
    </Row>
  );
}
