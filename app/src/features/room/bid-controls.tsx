import type { Lot } from '@lca/contract/shows';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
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
import { BidButton } from './bid-button';
import { getBidButtonState, type BidButtonState, type BidContext } from './bid-button-state';
import { CustomBidSheet } from './custom-bid-sheet';
import { FirstBidSheet } from './first-bid-sheet';
import { useCurrentLot, useRoomShow } from './room-store';
import { useBuyerState } from './use-buyer-state';
import { usePlaceBid } from './use-place-bid';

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
  hasAcceptedTerms: boolean;
  onPress: (state: BidButtonState) => void;
  onOpenLot: (lot: Lot) => void;
}

/** The part of the controls that re-renders with every bid. */
function BidButtons({ hasAcceptedTerms, onPress, onOpenLot, ...bidder }: BidButtonsProps): ReactNode {
  const lot = useCurrentLot();
  const secondsLeft = useSecondsLeft(lot?.endsAt ?? null);
  const [customLotId, setCustomLotId] = useState<string | null>(null);
  const [firstBidLotId, setFirstBidLotId] = useState<string | null>(null);
  const isLeader = bidder.handle !== null && lot?.leaderHandle === bidder.handle;
  const buttonState = getBidButtonState({ ...bidder, lot, secondsLeft });

  function handleBidButtonPress(state: BidButtonState): void {
    if (state.action === 'bid' && !hasAcceptedTerms) setFirstBidLotId(state.lotId);
    else onPress(state);
  }

  function handleFirstBidPress(state: BidButtonState): void {
    setFirstBidLotId(null);
    onPress(state);
  }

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
      <BidButton state={buttonState} onPress={handleBidButtonPress} />
      {lot?.id === firstBidLotId && (
        <FirstBidSheet
          lot={lot}
          buttonState={buttonState}
          onPress={handleFirstBidPress}
          onClose={() => setFirstBidLotId(null)}
        />
      )}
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

  function handlePress(state: BidButtonState): void {
    if (state.action === 'sign_in') navigation.navigate('SignIn');
    if (state.action === 'set_up_checkout') navigation.navigate('CheckoutSetup');
    if (state.action === 'bid') placeBid({ lotId: state.lotId, amountCents: state.amountCents });
  }

  return (
    <Row gap={8} align="stretch">
      <BidButtons
        {...{ handle, buyerState, needsCheckoutSetup, isOnline, isConnected, isSending, hasAcceptedTerms }}
        onPress={handlePress}
        onOpenLot={onOpenLot}
      />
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
