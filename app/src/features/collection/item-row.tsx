import {
  formatItemDetails,
  formatItemName,
  getItemIdentity,
  type CollectionItem,
} from '@lca/contract/collection';
import { formatCents } from '@lca/contract/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../ui/layout';
import { Thumbnail } from '../../ui/photo';
import { PriceChange } from '../../ui/price-change';
import { Text } from '../../ui/text';
import { colors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { getChangeRatio, getValueCents } from './item-view';
import { SignedAmount } from './signed-amount';

interface ItemValueProps {
  item: CollectionItem;
  /** Shows the gain or loss against the cost instead of the 30-day change. */
  showsGain: boolean;
}

function ItemChange({ item, showsGain }: ItemValueProps): ReactNode {
  if (!showsGain) return <PriceChange ratio={getChangeRatio(item)} />;
  if (item.gainCents !== null) return <SignedAmount cents={item.gainCents} suffix="vs. cost" />;
  return (
    <Text variant="caption" color="muted">
      No cost
    </Text>
  );
}

function ItemValue({ item, showsGain }: ItemValueProps): ReactNode {
  const valueCents = getValueCents(item);
  if (valueCents === null)
    return (
      <Text variant="caption" color="muted">
        No estimate
      </Text>
    );
  return (
    <Column align="flex-end">
      <Text variant="label" isNumeric>
        {formatCents(valueCents)}
      </Text>
      <ItemChange item={item} showsGain={showsGain} />
    </Column>
  );
}

export function ItemRow({
  item,
  showsGain,
  onPress,
}: ItemValueProps & { onPress: (item: CollectionItem) => void }): ReactNode {
  const details = formatItemDetails(item) || 'Added manually';
  const caveats = [
    item.reservedQuantity > 0 && `${item.reservedQuantity} reserved for a trade`,
    item.estimate?.isAllGrades && 'Estimate from all grades',
    item.estimate?.isSample && 'Sample data',
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable onPress={() => onPress(item)} style={styles.row}>
      <Thumbnail url={item.card?.imageUrl ?? null} name={getItemIdentity(item).name} />
      <Column grow>
        <Text variant="label" numberOfLines={1}>
          {formatItemName(item)}
        </Text>
        <Text variant="caption" color="muted">
          {item.quantity > 1 ? `${details} · ×${item.quantity}` : details}
        </Text>
        {caveats ? (
          <Text variant="caption" color="muted">
            {caveats}
          </Text>
        ) : null}
      </Column>
      <ItemValue item={item} showsGain={showsGain} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
});
