import type { Lot } from '@lca/contract/shows';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { useRuntime } from '../../api/runtime';
import { useIsSocketConnected } from '../../api/use-channel';
import { useSecondsLeft } from '../../api/use-seconds-left';
import { formatTimeLeft } from '../../ui/format';
import { Text } from '../../ui/text';
import { colors } from '../../ui/theme';

const URGENT_SECONDS = 10;

/** Null unless the lot is open and the server's clock is known. */
function useRunningEnd({ status, endsAt }: Lot): string | null {
  return useIsSocketConnected() && status === 'open' ? endsAt : null;
}

export function LotCountdown({ lot }: { lot: Lot }): ReactNode {
  const endsAt = useRunningEnd(lot);
  const secondsLeft = useSecondsLeft(endsAt);
  if (!endsAt) return null;
  return (
    <Text role="timer" variant="label" isNumeric color={secondsLeft <= URGENT_SECONDS ? 'red' : 'muted'}>
      {formatTimeLeft(secondsLeft)}
    </Text>
  );
}

export function LotProgressBar({ lot }: { lot: Lot }): ReactNode {
  const { clock } = useRuntime();
  const endsAt = useRunningEnd(lot);
  const isUrgent = useSecondsLeft(endsAt) <= URGENT_SECONDS;
  const [fractionLeft] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const timeLeftMs = endsAt ? Math.max(0, Date.parse(endsAt) - clock.getTimeMs()) : 0;
    fractionLeft.setValue(Math.min(1, timeLeftMs / (lot.durationSec * 1000)));
    const animation = Animated.timing(fractionLeft, {
      toValue: 0,
      duration: timeLeftMs,
      easing: Easing.linear,
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [clock, endsAt, fractionLeft, lot.durationSec]);

  return (
    <View style={styles.track}>
      <Animated.View
        style={[
          styles.fill,
          { backgroundColor: isUrgent ? colors.red : colors.gold, transform: [{ scaleX: fractionLeft }] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: colors.line },
  fill: { flex: 1, transformOrigin: 'left' },
});
