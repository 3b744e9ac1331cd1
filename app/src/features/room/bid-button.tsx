import { useRef, type ReactNode } from 'react';
import { Row } from '../../ui/layout';
import type { BidButtonState } from './bid-button-state';
import { LotActionButton } from './lot-action-button';

/** A press acts on what the button said when the finger went down, even if the price has moved since. */
export function BidButton({
  state,
  onPress,
}: {
  state: BidButtonState;
  onPress: (state: BidButtonState) => void;
}): ReactNode {
  const stateAtTouchStart = useRef<BidButtonState>(null);
  const idleColor = state.action === null && state.isWinning ? 'green' : 'raised';

  // The capture phase runs at the touch itself; `onPressIn` is delayed in browsers.
  function captureState(): boolean {
    stateAtTouchStart.current = state.action ? state : null;
    return false;
  }

  function handlePress(): void {
    // A keyboard or screen reader presses without a touch.
    onPress(stateAtTouchStart.current ?? state);
    stateAtTouchStart.current = null;
  }

  return (
    <Row grow onStartShouldSetResponderCapture={captureState}>
      <LotActionButton
        label={state.label}
        detail={state.detail}
        color={state.action ? 'gold' : idleColor}
        onPress={handlePress}
      />
    </Row>
  );
}
