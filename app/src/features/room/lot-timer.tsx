import type { Lot } from '@lca/contract/shows';
import { memo, useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { useRuntime } from '../../api/runtime';
import { useIsSocketConnected } from '../../api/use-channel';
import { useSecondsLeft } from '../../api/use-seconds-left';
import { formatTimeLeft } from '../../ui/format';
import { Text } from '../../ui/text';
import { colors } from '../../ui/theme';
import { useLiveLot } from './room-store';

const URGENT_SECONDS = 10;

/** Null unless the lot is open and the server's clock is known. */
function useRunningEnd(lot: Lot): string | null {
  const { status, endsAt } = useLiveLot(lot);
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

interface FillProps {
  endsAt: string;
  durationSec: number;
  backgroundColor: string;
}

function NativeDriverFill({ endsAt, durationSec, backgroundColor }: FillProps): ReactNode {
  const { clock } = useRuntime();
  const [fractionLeft] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const timeLeftMs = Math.max(0, Date.parse(endsAt) - clock.getTimeMs());
    fractionLeft.setValue(Math.min(1, timeLeftMs / (durationSec * 1000)));
    const animation = Animated.timing(fractionLeft, {
      toValue: 0,
      duration: timeLeftMs,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [clock, endsAt, fractionLeft, durationSec]);

  return <Animated.View style={[styles.fill, { backgroundColor, transform: [{ scaleX: fractionLeft }] }]} />;
}

/** Each second, starts a transition to the length that the bar has one second later. */
function CssTransitionFill({ endsAt, durationSec, backgroundColor }: FillProps): ReactNode {
  const scaleX = Math.min(1, Math.max(0, useSecondsLeft(endsAt) - 1) / durationSec);
  return <View style={[styles.fill, styles.transition, { backgroundColor, transform: [{ scaleX }] }]} />;
}

/** Both animate off the JavaScript thread. In a browser, `Animated` would re-render on every frame. */
const Fill = memo(Platform.OS === 'web' ? CssTransitionFill : NativeDriverFill);

export function LotProgressBar({ lot }: { lot: Lot }): ReactNode {
  const endsAt = useRunningEnd(lot);
  const backgroundColor = useSecondsLeft(endsAt) <= URGENT_SECONDS ? colors.red : colors.gold;
  return (
    <View style={styles.track}>
      {endsAt !== null && (
        <Fill endsAt={endsAt} durationSec={lot.durationSec} backgroundColor={backgroundColor} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: colors.line },
  fill: { flex: 1, transformOrigin: 'left' },
  transition: {
    transitionProperty: 'transform',
    transitionDuration: '1s',
    transitionTimingFunction: 'linear',
  },
});
