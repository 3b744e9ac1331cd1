import { formatExactCents } from '@lca/contract/money';
import {
  STATEMENT_AMOUNTS,
  type Statement,
  type StatementRow,
  type StatementTotals,
} from '@lca/contract/statement';
import { LegendList } from '@legendapp/list/react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AmountRow } from '../../ui/amount-row';
import { formatCount, formatDate } from '../../ui/format';
import { Column, Panel } from '../../ui/layout';
import { LIST_PROPS } from '../../ui/list-props';
import { Heading, Text } from '../../ui/text';
import { EDGE } from '../../ui/theme';

function StatementTotal({ total }: { total: StatementTotals }): ReactNode {
  return (
    <Column style={styles.block}>
      <Text variant="display" isNumeric numberOfLines={1} adjustsFontSizeToFit>
        {formatExactCents(total.owedCents)}
      </Text>
      <Text
        variant="caption"
        color="muted"
      >{`Owed on ${formatCount(total.orderCount, 'order')} in all, before any payouts`}</Text>
    </Column>
  );
}

function StatementPanel({ row }: { row: StatementRow }): ReactNode {
  const orderCountText = formatCount(row.orderCount, 'order');
  const amounts = STATEMENT_AMOUNTS.filter(({ field }) => field !== 'heldRefundCents' || row[field] > 0);
  return (
    <Panel gap={8} style={styles.block}>
      <Column>
        <Heading>{row.label}</Heading>
        <Text variant="caption" color="muted">
          {row.showStartedAt ? `${formatDate(row.showStartedAt)} · ${orderCountText}` : orderCountText}
        </Text>
      </Column>
      {amounts.map(({ field, label, sign }) => (
        <AmountRow
          key={field}
          label={label}
          cents={sign * row[field]}
          isTotal={field === 'netCents' || field === 'owedCents'}
        />
      ))}
    </Panel>
  );
}

export function StatementList({ statement }: { statement: Statement }): ReactNode {
  return (
    <LegendList
      {...LIST_PROPS}
      data={statement.rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item }) => <StatementPanel row={item} />}
      recycleItems={false}
      estimatedItemSize={286}
      ListHeaderComponent={<StatementTotal total={statement.total} />}
    />
  );
}

const styles = StyleSheet.create({
  block: { marginBottom: EDGE },
});
