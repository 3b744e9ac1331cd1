import { formatCents } from '@lca/contract/money';
import type { ReactNode } from 'react';
import { Text } from '../../ui/text';

/** "+$612" in green or "−$12" in red, followed by `suffix`. */
export function SignedAmount({ cents, suffix }: { cents: number; suffix: string }): ReactNode {
  const signColor = cents > 0 ? 'green' : 'red';
  return (
    <Text variant="caption" color={cents === 0 ? 'muted' : signColor} isNumeric>
      {`${cents > 0 ? '+' : ''}${formatCents(cents)} ${suffix}`}
    </Text>
  );
}
