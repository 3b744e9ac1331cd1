import type { ReactNode } from 'react';
import { Text } from './text';

/** "+6.4%" in green, "−1.8%" in red, or "—" when there is nothing to compare with. */
export function PriceChange({ ratio }: { ratio: number | null }): ReactNode {
  const percent = (Math.abs(ratio ?? 0) * 100).toFixed(1);
  if (ratio === null || percent === '0.0') {
    return (
      <Text variant="caption" color="muted" isNumeric>
        {ratio === null ? '—' : '0.0%'}
      </Text>
    );
  }
  return (
    <Text variant="caption" color={ratio > 0 ? 'green' : 'red'} isNumeric>
      {`${ratio > 0 ? '+' : '−'}${percent}%`}
    </Text>
  );
}

/** "+6.4% in 30 days · ", to start a line of facts. Renders nothing without a `ratio`. */
export function MonthlyChangePrefix({ ratio }: { ratio: number | null }): ReactNode {
  if (ratio === null) return null;
  return (
    <>
      <PriceChange ratio={ratio} />
      {' in 30 days · '}
    </>
  );
}
