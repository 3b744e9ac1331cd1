import { formatCents } from '@lca/contract/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../ui/format';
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
      {totals && (
        <Text variant="label" isNumeric>{`${formatCents(totals.itemCents)} · ${totals.soldCount} sold`}</Text>
      )}
      {totals && totals.failedPaymentCount > 0 && (
        <Text variant="captionStrong" color="red">
          {formatCount(totals.failedPaymentCount, 'failed payment')}
        </Text>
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
  },
});
