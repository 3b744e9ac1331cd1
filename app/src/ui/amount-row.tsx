import { formatExactCents } from '@lca/contract/money';
import type { ReactNode } from 'react';
import { Row } from './layout';
import { Text } from './text';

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
