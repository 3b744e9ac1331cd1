import {
  calculateTotals,
  collectionEndpoints,
  type CollectionItem,
  type CollectionTotals,
} from '@lca/contract/collection';
import { formatCents } from '@lca/contract/money';
import { isVipRange, type ChartRange } from '@lca/contract/price-guide';
import { useMemo, useState, type ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { useUser } from '../../api/runtime';
import { ChartRangeChips } from '../../ui/chart-range';
import { formatCount, joinFacts } from '../../ui/format';
import { Column } from '../../ui/layout';
import { LineChart } from '../../ui/line-chart';
import { QueryView, Skeleton } from '../../ui/states';
import { Text } from '../../ui/text';
import { SignedAmount } from './signed-amount';

function Totals({
  totalCents,
  totalQuantity,
  changeCents,
  changeRatio,
  isSample,
}: CollectionTotals): ReactNode {
  return (
    <Column role="group" aria-label="Total value">
      <Text variant="display" isNumeric>
        {formatCents(totalCents)}
      </Text>
      <Text variant="caption" color="muted">
        {changeRatio !== null && (
          <>
            <SignedAmount cents={changeCents} suffix={`(${Math.abs(changeRatio * 100).toFixed(1)}%)`} />
            {' in 30 days · '}
          </>
        )}
        {joinFacts([formatCount(totalQuantity, 'item'), isSample && 'Sample data'])}
      </Text>
    </Column>
  );
}

/** The total and the chart. The server's total shows until `items`, which include unsent edits, have loaded. */
export function CollectionValue({ items }: { items: CollectionItem[] | undefined }): ReactNode {
  const isVip = useUser()?.vip ?? false;
  const [chosenRange, setChosenRange] = useState<ChartRange>('90d');
  const range = isVipRange(chosenRange) && !isVip ? '90d' : chosenRange;
  const summary = useApiQuery(collectionEndpoints.getSummary, { query: { range } });
  const totals = useMemo(() => items && calculateTotals(items), [items]) ?? summary.data;

  if (!totals) return summary.isLoading ? <Skeleton width={180} height={66} /> : null;
  return (
    <Column gap={8} style={{ marginBottom: 4 }}>
      <Totals {...totals} />
      {totals.totalCents > 0 && (
        <>
          <QueryView query={summary} skeleton={<Skeleton height={160} />}>
            {({ points }) => <LineChart label="Collection value" series={[{ points }]} />}
          </QueryView>
          <ChartRangeChips value={range} onChange={setChosenRange} />
        </>
      )}
    </Column>
  );
}
