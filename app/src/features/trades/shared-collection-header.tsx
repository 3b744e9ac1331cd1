import { formatCents } from '@lca/contract/money';
import type { SharedCollection } from '@lca/contract/sharing';
import type { ReactNode } from 'react';
import { formatCount, joinFacts } from '../../ui/format';
import { Column } from '../../ui/layout';
import { MonthlyChangePrefix } from '../../ui/price-change';
import { Text } from '../../ui/text';
import { TraderRow } from './trader-row';

export function SharedCollectionHeader({ collection }: { collection: SharedCollection }): ReactNode {
  const { owner, totalCents, totalQuantity, changeRatio, isSample } = collection;
  return (
    <Column gap={4}>
      <Column role="group" aria-label="Total value">
        <Text variant="display" isNumeric>
          {formatCents(totalCents)}
        </Text>
        <Text variant="caption" color="muted">
          <MonthlyChangePrefix ratio={changeRatio} />
          {joinFacts([formatCount(totalQuantity, 'item'), isSample && 'Sample data'])}
        </Text>
      </Column>
      <TraderRow user={owner} />
    </Column>
  );
}
