import { formatCents } from '@lca/contract/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../ui/badge';
import { Text } from '../../ui/text';
import { TOUCH_TARGET } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useShowTotals } from './use-show-totals';

interface RunningTotalsProps {
  showId: string;
  /** The totals wrap below it when the header is crowded. */
  badge: ReactNode;
  onPress: () => void;
}

export function RunningTotals({ showId, badge, onPress }: RunningTotalsProps): ReactNode {
  const totals = useShowTotals(showId).data;
  return (
    <Touchable accessibilityHint="Opens the sold list" onPress={onPress} style={styles.totals}>
      {badge}
      {totals && totals.failedPaymentCount > 0 && (
        <Badge label={`${totals.failedPaymentCount} declined`} color="red" />
      )}
      {totals && (
        <Text variant="label" isNumeric>{`${formatCents(totals.itemCents)} · ${totals.soldCount} sold`}</Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  totals: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    paddingVertical: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 8,
    rowGap: 2,
  },
});
