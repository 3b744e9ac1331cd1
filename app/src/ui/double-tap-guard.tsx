import { useLayoutEffect, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { createStore, useStore } from 'zustand';
import { TOUCH_TARGET } from './theme';

const GUARD_DURATION_MS = 500;
const GUARD_SIZE = 2 * TOUCH_TARGET;

/** A browser would take the focus from the sheet's field on an absorbed tap. */
const BROWSER_PROPS = Platform.select({ web: { onMouseDown: (event: Event) => event.preventDefault() } });

interface TapPosition {
  left: number;
  top: number;
}

const guardStore = createStore<{ position: TapPosition | null }>(() => ({ position: null }));
let lastTapPosition: TapPosition | null = null;
let guardTimer: ReturnType<typeof setTimeout> | undefined;

/** A press by a keyboard or a screen reader has no position. */
export function recordTapPosition(event: GestureResponderEvent | undefined): void {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  lastTapPosition = pageX && pageY ? { left: pageX, top: pageY } : null;
}

function startGuard(): void {
  guardStore.setState({ position: lastTapPosition });
  clearTimeout(guardTimer);
  if (lastTapPosition)
    guardTimer = setTimeout(() => guardStore.setState({ position: null }), GUARD_DURATION_MS);
}

/**
 * A sheet or dialog that opens or closes puts another control under the finger, which may be one that spends money.
 * Whenever a guard mounts or unmounts, every guard absorbs taps around the last one, until they pause for
 * `GUARD_DURATION_MS`. Render it last in a parent that fills the window.
 */
export function DoubleTapGuard(): ReactNode {
  const position = useStore(guardStore, (state) => state.position);
  useLayoutEffect(() => {
    startGuard();
    return startGuard;
  }, []);

  return (
    position && (
      <View
        {...BROWSER_PROPS}
        onStartShouldSetResponder={() => true}
        onResponderGrant={startGuard}
        style={[styles.guard, position]}
      />
    )
  );
}

const styles = StyleSheet.create({
  guard: {
    position: 'absolute',
    width: GUARD_SIZE,
    height: GUARD_SIZE,
    margin: -GUARD_SIZE / 2,
    userSelect: 'none',
  },
});
