import {
  formatItemDetails,
  formatItemName,
  getItemIdentity,
  type CollectionItem,
} from '@lca/contract/collection';
import { formatCents } from '@lca/contract/money';
import type { ReactNode } from 'react';
import { joinFacts } from '../../ui/format';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Thumbnail } from '../../ui/photo';
import { PriceChange } from '../../ui/price-change';
import { Text } from '../../ui/text';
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
  const details = joinFacts([
    formatItemDetails(item) || 'Added manually',
    item.quantity > 1 && `×${item.quantity}`,
  ]);
  const caveats = joinFacts([
    item.reservedQuantity > 0 && `${item.reservedQuantity} reserved for a trade`,
    item.estimate?.isAllGrades && 'Estimate from all grades',
    item.estimate?.isSample && 'Sample data',
  ]);
  return (
    <ListRow
      leading={<Thumbnail url={item.card?.imageUrl ?? null} name={getItemIdentity(item).name} />}
      title={formatItemName(item)}
      subtitle={caveats ? `${details}\n${caveats}` : details}
      value={<ItemValue item={item} showsGain={showsGain} />}
      onPress={() => onPress(item)}
    />
  );
}
