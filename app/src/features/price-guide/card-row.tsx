import { formatCents } from '@lca/contract/money';
import { formatCardDetails, type Card } from '@lca/contract/price-guide';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../ui/layout';
import { Thumbnail } from '../../ui/photo';
import { PriceChange } from '../../ui/price-change';
import { Text } from '../../ui/text';
import { colors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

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

export function CardRow({ card, price, onPress }: CardRowProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Thumbnail url={card.imageUrl} name={card.name} />
      <Column grow>
        <Text variant="label" numberOfLines={2}>
          {card.name}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {formatCardDetails(card)}
        </Text>
        <Text variant="caption" color="muted">
          {price?.caption ?? 'No sales yet'}
        </Text>
      </Column>
      {price && (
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
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
});
