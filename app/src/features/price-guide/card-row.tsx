import { formatCents } from '@lca/contract/money';
import { formatCardDetails, type Card } from '@lca/contract/price-guide';
import type { ReactNode } from 'react';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Thumbnail } from '../../ui/photo';
import { PriceChange } from '../../ui/price-change';
import { Text } from '../../ui/text';

export interface CardRowPrice {
  valueCents: number;
  changeRatio: number | null;
  /** The grade and the sales behind the price. */
  caption: string;
  isSample: boolean;
}

interface CardRowProps {
  card: Card;
  price: CardRowPrice | null;
  onPress: () => void;
}

function CardPrice({ price }: { price: CardRowPrice }): ReactNode {
  return (
    <Column align="flex-end">
      <Text variant="label" isNumeric>
        {formatCents(price.valueCents)}
      </Text>
      <PriceChange ratio={price.changeRatio} />
      {price.isSample && (
        <Text variant="caption" color="muted">
          Sample data
        </Text>
      )}
    </Column>
  );
}

export function CardRow({ card, price, onPress }: CardRowProps): ReactNode {
  return (
    <ListRow
      leading={<Thumbnail url={card.imageUrl} name={card.name} />}
      title={card.name}
      subtitle={`${formatCardDetails(card)}\n${price?.caption ?? 'No sales yet'}`}
      value={price && <CardPrice price={price} />}
      onPress={onPress}
    />
  );
}
