import { formatExactCents } from '@lca/contract/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { Text } from './text';

/** One line of a summary. */
export function FigureRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row gap={12} justify="space-between">
      <Text color="muted" style={styles.text}>
        {label}
      </Text>
      <Text variant="label" align="right" isNumeric style={styles.text}>
        {value}
      </Text>
    </Row>
  );
}

/** One line of a receipt. */
export function AmountRow({
  label,
  cents,
  isTotal,
}: {
  label: string;
  cents: number;
  isTotal?: boolean;
}): ReactNode {
  const variant = isTotal ? 'label' : 'body';
  return (
    <Row gap={12}>
      <Text grow variant={variant} color={isTotal ? 'text' : 'muted'}>
        {label}
      </Text>
      <Text variant={variant} isNumeric>
        {formatExactCents(cents)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
