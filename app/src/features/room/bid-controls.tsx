import type { Lot } from '@lca/contract/shows';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../api/connectivity';
import { useUser } from '../../api/runtime';
import { useIsSocketConnected } from '../../api/use-channel';
import { useSecondsLeft } from '../../api/use-seconds-left';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { colors, RADIUS } from '../../ui/theme';
import { showErrorToast } from '../../ui/toast';
import { Touchable } from '../../ui/touchable';
import { getBidButtonState, type BidButtonState, type BidContext } from './bid-button-state';
import { CustomBidSheet } from './custom-bid-sheet';
import { FirstBidSheet } from './first-bid-sheet';
import { LotActionButton } from './lot-action-button';
import { useCurrentLot, useRoomShow } from './room-store';
import { useBuyerState } from './use-buyer-state';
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
      <LotActionButton
        label={state.label}
        detail={state.detail}
        color={state.action ? 'gold' : idleColor}
        onPress={handlePress}
      />
    </Row>
  );
}

/** Its width is fixed, so that a new label does not move the bid button. */
function SideButton({
  label,
  disabled,
  onPress,
}: {
  label: string;
  disabled?: boolean;
  onPress: () => void;
}): ReactNode {
  return (
    <Touchable disabled={disabled} onPress={onPress} style={styles.sideButton}>
      <Text variant="label" color={disabled ? 'muted' : 'text'} align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

interface BidButtonsProps extends Omit<BidContext, 'lot' | 'secondsLeft'> {
  onPress: (state: BidButtonState) => void;
  onOpenLot: (lot: Lot) => void;
}

/** The part of the controls that re-renders with every bid. */
function BidButtons({ onPress, onOpenLot, ...bidder }: BidButtonsProps): ReactNode {
  const lot = useCurrentLot();
  const secondsLeft = useSecondsLeft(lot?.endsAt ?? null);
  const [customLotId, setCustomLotId] = useState<string | null>(null);
  const isLeader = bidder.handle !== null && lot?.leaderHandle === bidder.handle;
  const buttonState = getBidButtonState({ ...bidder, lot, secondsLeft });

  return (
    <>
      {lot && lot.status !== 'open' ? (
        <SideButton label="History" onPress={() => onOpenLot(lot)} />
      ) : (
        <SideButton
          label={isLeader ? 'Max bid' : 'Custom'}
          disabled={!isLeader && buttonState.action !== 'bid'}
          onPress={() => setCustomLotId(lot?.id ?? null)}
        />
      )}
      <BidButton state={buttonState} onPress={onPress} />
      {lot?.id === customLotId && lot.status === 'open' && (
        <CustomBidSheet lot={lot} isLeader={isLeader} onClose={() => setCustomLotId(null)} />
      )}
    </>
  );
}

export function BidControls({
  needsCheckoutSetup,
  onOpenLot,
}: Pick<BidButtonsProps, 'needsCheckoutSetup' | 'onOpenLot'>): ReactNode {
  const navigation = useNavigation();
  const handle = useUser()?.handle ?? null;
  const buyerState = useBuyerState(useRoomShow().id);
  const isOnline = useIsOnline();
  const isConnected = useIsSocketConnected();
  const { placeBid, isSending, hasAcceptedTerms } = usePlaceBid({ onError: showErrorToast });
  const [firstBid, setFirstBid] = useState<LotBid | null>(null);

  function placeFirstBid(bid: LotBid): void {
    setFirstBid(null);
    placeBid(bid);
  }

  function handlePress(state: BidButtonState): void {
    if (state.action === 'sign_in') navigation.navigate('SignIn');
    if (state.action === 'set_up_checkout') navigation.navigate('CheckoutSetup');
    if (state.action !== 'bid') return;
    const bid = { lotId: state.lotId, amountCents: state.amountCents };
    if (hasAcceptedTerms) placeBid(bid);
    else setFirstBid(bid);
  }

  return (
    <Row gap={8} align="stretch">
      <BidButtons
        {...{ handle, buyerState, needsCheckoutSetup, isOnline, isConnected, isSending }}
        onPress={handlePress}
        onOpenLot={onOpenLot}
      />
      {firstBid && (
        <FirstBidSheet
          bid={firstBid}
          buyerState={buyerState}
          onBid={placeFirstBid}
          onClose={() => setFirstBid(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  sideButton: {
    width: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: colors.line,
  },
});
