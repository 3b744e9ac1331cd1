import {
  formatItemDetails,
  formatItemName,
  getItemIdentity,
  type DescribedItem,
} from '@lca/contract/collection';
import { formatCents } from '@lca/contract/money';
import type { SharedItem } from '@lca/contract/sharing';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { joinFacts } from '../../ui/format';
import { Column, Row } from '../../ui/layout';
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
  return lines.map(joinFacts).filter(Boolean).join('\n');
}

/** An item as other users see it, with the value of one copy. The name is never cut: it may end in "reprint". */
export function ItemSummary({ item, children }: ItemSummaryProps): ReactNode {
  const { estimate, quantity = 1 } = item;
  const details = describeItem(item);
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
    <Row gap={12} style={styles.row}>
      <Thumbnail url={item.card?.imageUrl ?? null} name={getItemIdentity(item).name} />
      <Column grow>
        <Text variant="label">{formatItemName(item)}</Text>
        {details ? (
          <Text variant="caption" color="muted">
            {details}
          </Text>
        ) : null}
      </Column>
      {value}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 8 } });
