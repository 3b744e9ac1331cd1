import { calculateTotals, formatItemName, type DescribedItem } from '@lca/contract/collection';
import { formatCents } from '@lca/contract/money';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/button';
import { Column, Panel, Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { ItemSummary } from './item-summary';

interface TradeSideProps {
  title: string;
  items: DescribedItem[];
  onRemoveItem?: (item: DescribedItem) => void;
  children?: ReactNode;
}

function describeValue(items: DescribedItem[]): string {
  const unvaluedCount = items.filter((item) => !item.estimate).length;
  if (unvaluedCount === items.length) return '';
  const { totalCents } = calculateTotals(items.map(({ estimate }) => ({ estimate, quantity: 1 })));
  return `Guide ${formatCents(totalCents)}${unvaluedCount > 0 ? ` + ${unvaluedCount} with no estimate` : ''}`;
}

/** What one side of a trade hands over, with its guide value. */
export function TradeSide({ title, items, onRemoveItem, children }: TradeSideProps): ReactNode {
  return (
    <Panel role="group" aria-label={title}>
      <Column>
        <Row wrap gap={8} justify="space-between">
          <Heading>{title}</Heading>
          <Text variant="captionStrong" color="muted" isNumeric>
            {describeValue(items)}
          </Text>
        </Row>
        {items.map((item) => (
          <ItemSummary key={item.id} item={item}>
            {onRemoveItem && (
              <IconButton
                icon={X}
                color="muted"
                label={`Remove ${formatItemName(item)}`}
                onPress={() => onRemoveItem(item)}
              />
            )}
          </ItemSummary>
        ))}
      </Column>
      {children}
    </Panel>
  );
}
