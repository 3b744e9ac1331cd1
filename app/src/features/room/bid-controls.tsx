import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { useUser } from '../../api/runtime';
import { useIsSocketConnected } from '../../api/use-channel';
import { useSecondsLeft } from '../../api/use-seconds-left';
import { useStoredValue } from '../../api/use-stored-value';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { getBidButtonState, type BidButtonState } from './bid-button-state';
import { CustomBidSheet } from './custom-bid-sheet';
import { FirstBidSheet } from './first-bid-sheet';
import { LotActionButton } from './lot-action-button';
import { useCurrentLot } from './room-store';
import { usePlaceBid, type LotBid } from './use-place-bid';

/** A press acts on what the button said when the finger went down, even if the price has moved since. */
function BidButton({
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
      <LotActionButton label={state.label} color={state.action ? 'gold' : idleColor} onPress={handlePress} />
    </Row>
  );
}

export function BidControls({ needsCheckoutSetup }: { needsCheckoutSetup: boolean }): ReactNode {
  const navigation = useNavigation();
  const lot = useCurrentLot();
  const { placeBid, isSending } = usePlaceBid();
  const [acceptedTerms, setAcceptedTerms] = useStoredValue('accepted-bid-terms');
  const [firstBid, setFirstBid] = useState<LotBid | null>(null);
  const [customLotId, setCustomLotId] = useState<string | null>(null);

  const buttonState = getBidButtonState({
    lot,
    secondsLeft: useSecondsLeft(lot?.endsAt ?? null),
    handle: useUser()?.handle ?? null,
    needsCheckoutSetup,
    isOnline: useIsOnline(),
    isConnected: useIsSocketConnected(),
    isSending,
  });

  function closeSheets(): void {
    setFirstBid(null);
    setCustomLotId(null);
  }

  function acceptTermsAndBid(bid: LotBid): void {
    setAcceptedTerms('yes');
    closeSheets();
    placeBid(bid);
  }

  function handlePress(state: BidButtonState): void {
    if (state.action === 'sign_in') navigation.navigate('SignIn');
    if (state.action === 'set_up_checkout') navigation.navigate('CheckoutSetup');
    if (state.action !== 'bid') return;
    const bid = { lotId: state.lotId, amountCents: state.amountCents };
    if (acceptedTerms) placeBid(bid);
    else setFirstBid(bid);
  }

  return (
    <Row gap={8} align="stretch">
      <Button
        variant="secondary"
        label="Custom"
        disabled={buttonState.action !== 'bid'}
        onPress={() => setCustomLotId(lot?.id ?? null)}
      />
      <BidButton state={buttonState} onPress={handlePress} />
      {firstBid && <FirstBidSheet bid={firstBid} onBid={acceptTermsAndBid} onClose={closeSheets} />}
      {lot?.id === customLotId && (
        <CustomBidSheet lot={lot} onBid={acceptTermsAndBid} onClose={closeSheets} />
      )}
    </Row>
  );
}
