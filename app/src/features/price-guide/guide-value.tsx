import { formatCents } from '@lca/contract/money';
import { UNGRADED_KEY } from '@lca/contract/price-guide';
import type { ReactNode } from 'react';
import { Text } from '../../ui/text';
import { describeBasis } from './describe-estimate';
import { useEstimate } from './use-price-guide';

/** "PSA 9 guide $182 · 23 sales". Renders nothing without an estimate. */
export function GuideValue({ cardId, grade }: { cardId: string | null; grade: string | null }): ReactNode {
  const estimate = useEstimate(cardId, grade);
  if (!estimate) return null;
  return (
    <Text variant="caption" color="muted">
      {`${estimate.isAllGrades ? 'All grades' : (estimate.grade ?? UNGRADED_KEY)} guide `}
      <Text variant="captionStrong" isNumeric>
        {formatCents(estimate.valueCents)}
      </Text>
      {` · ${describeBasis(estimate)}${estimate.isSample ? ' · Sample data' : ''}`}
    </Text>
  );
}
