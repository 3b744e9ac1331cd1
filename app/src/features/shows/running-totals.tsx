import { formatCents } from '@lca/contract/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../ui/badge';
import { Text } from '../../ui/text';
import { TOUCH_TARGET } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useShowTotals } from './use-show-totals';

/** A summary longer than "$999 · 99 sold" is set smaller, to stay on one line on a narrow phone. */
const MAX_LARGE_SUMMARY_LENGTH = 14;

interface RunningTotalsProps {
  showId: string;
  /** The totals wrap below it when the header is crowded. */
  badge: ReactNode;
  onPress: () => void;
}

export function RunningTotals({ showId, badge, onPress }: RunningTotalsProps): ReactNode {
  const totals = useShowTotals(showId).data;
  const summary = totals && `${formatCents(totals.itemCents)} · ${totals.soldCount} sold`;
  return (
    <Touchable accessibilityHint="Opens the sold list" onPress={onPress} style={styles.totals}>
      {badge}
      {totals && totals.failedPaymentCount > 0 && (
        <Badge label={`${totals.failedPaymentCount} declined`} color="red" />
      )}
      {summary !== undefined && (
        <Text
          variant={summary.length > MAX_LARGE_SUMMARY_LENGTH ? 'captionStrong' : 'label'}
          isNumeric
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.8}
        >
          {summary}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  totals: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    // Cancels the header's gaps: the neighbouring icons have their own padding.
    marginHorizontal: -8,
    paddingVertical: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 8,
    rowGap: 2,
  },
});
