import {
  formatItemDetails,
  formatItemName,
  getItemIdentity,
  type DescribedItem,
} from '@lca/contract/collection';
import { formatCents } from '@lca/contract/money';
import type { SharedItem } from '@lca/contract/sharing';
import type { ReactNode } from 'react';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Thumbnail } from '../../ui/photo';
import { Text } from '../../ui/text';

interface ItemSummaryProps {
  /** An item of a trade is one copy, and has no quantities. */
  item: DescribedItem & Partial<SharedItem>;
  /** Follows the value. */
  children?: ReactNode;
}

function describeItem({ quantity = 1, reservedQuantity = 0, ...item }: ItemSummaryProps['item']): string {
  const lines = [
    [formatItemDetails(item), item.condition, item.language, quantity > 1 && `×${quantity}`],
    [
      reservedQuantity > 0 && `${reservedQuantity} reserved for a trade`,
      item.estimate?.isAllGrades && 'Estimate from all grades',
      item.estimate?.isSample && 'Sample data',
    ],
  ];
  return lines
    .map((parts) => parts.filter(Boolean).join(' · '))
    .filter(Boolean)
    .join('\n');
}

/** An item as other users see it, with the guide value of one copy. */
export function ItemSummary({ item, children }: ItemSummaryProps): ReactNode {
  const { estimate, quantity = 1 } = item;
  const value = (
    <Column align="flex-end">
      {estimate && (
        <Text variant="label" isNumeric>
          {formatCents(estimate.valueCents)}
        </Text>
      )}
      {(!estimate || quantity > 1) && (
        <Text variant="caption" color="muted">
          {estimate ? 'each' : 'No estimate'}
        </Text>
      )}
    </Column>
  );
  return (
    <ListRow
      leading={<Thumbnail url={item.card?.imageUrl ?? null} name={getItemIdentity(item).name} />}
      title={formatItemName(item)}
      subtitle={describeItem(item)}
      trailing={
        <>
          {value}
          {children}
        </>
      }
    />
  );
}
