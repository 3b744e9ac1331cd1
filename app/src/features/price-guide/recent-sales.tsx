import { formatCents } from '@lca/contract/money';
import { UNGRADED_KEY, type SaleRecord } from '@lca/contract/price-guide';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatDate } from '../../ui/format';
import { Column, Row } from '../../ui/layout';
import { formatChartDate } from '../../ui/line-chart';
import { Heading, Text } from '../../ui/text';
import { colors } from '../../ui/theme';

function describeSource({ source, isSample }: SaleRecord): string {
  if (isSample) return 'Sample data';
  return source === 'internal' ? 'Sold here' : 'Outside market';
}

/** Datasets often give only a day, as midnight UTC, which local time would move to the day before. */
function formatSaleDate({ source, soldAt }: SaleRecord): string {
  return source === 'internal' ? formatDate(soldAt) : formatChartDate(soldAt.slice(0, 10));
}

export function RecentSales({ sales }: { sales: SaleRecord[] }): ReactNode {
  return (
    <Column>
      <Heading>Recent sales</Heading>
      {sales.length === 0 && <Text color="muted">No sales yet. They show here as they happen.</Text>}
      <Column role="list" aria-label="Recent sales">
        {sales.map((sale) => (
          <Row key={sale.id} role="listitem" gap={12} style={styles.row}>
            <Text style={styles.date}>{formatSaleDate(sale)}</Text>
            <Text
              grow
              variant="caption"
              color="muted"
            >{`${sale.grade ?? UNGRADED_KEY} · ${describeSource(sale)}`}</Text>
            <Text variant="label" isNumeric>
              {formatCents(sale.priceCents)}
            </Text>
          </Row>
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12, borderBottomWidth: 1, borderBottomColor: colors.line },
  date: { minWidth: 100 },
});
