import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';
import { SkeletonRows } from '../../ui/states';

export function StatementScreen(): ReactNode {
  return (
    <Screen title="Statement">
      <SkeletonRows />
    </Screen>
  );
}
