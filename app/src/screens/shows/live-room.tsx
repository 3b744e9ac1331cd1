import { isCheckoutSetupComplete } from '@lca/contract/checkout-setup';
import type { Lot } from '@lca/contract/shows';
import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import Share from 'lucide-react-native/icons/share';
import Store from 'lucide-react-native/icons/store';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChatFeed } from '../../features/chat/chat-feed';
import { ChatInput } from '../../features/chat/chat-input';
import { useCheckoutSetup } from '../../features/checkout-setup/use-checkout-setup';
import { GuideValue } from '../../features/price-guide/guide-value';
import { BidControls } from '../../features/room/bid-controls';
import { LotDetailsSheet } from '../../features/room/lot-details-sheet';
import { LotList } from '../../features/room/lot-list';
import { LotPanel } from '../../features/room/lot-panel';
import { MyWinsShortcut } from '../../features/room/my-wins-shortcut';
import { RoomLayout } from '../../features/room/room-layout';
import { RoomShortcut } from '../../features/room/room-shortcut';
import { useRoomShow } from '../../features/room/room-store';
import { ShowStatusBadge } from '../../features/room/show-status-badge';
import { useLiveBuyerState } from '../../features/room/use-buyer-state';
import { FollowButton } from '../../features/social/follow-button';
import { Button, IconButton } from '../../ui/button';
import { formatRating } from '../../ui/format';
import { Column, Row } from '../../ui/layout';
import { Avatar } from '../../ui/photo';
import { BackButton } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { TOUCH_TARGET, useIsWide } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useOpenTab } from '../../ui/use-open-tab';
import { useShareLink } from '../../ui/use-share-link';
import { CurrentLotGuideValue } from './current-lot-guide-value';
import { RoomOverlays } from './room-overlays';
import { ShowVideo } from './show-video';

function RoomHeader(): ReactNode {
  const { host } = useRoomShow();
  const navigation = useNavigation();
  return (
    <>
      <BackButton />
      <Touchable
        role="link"
        onPress={() => navigation.navigate('User', { handle: host.handle })}
        style={styles.host}
      >
        <Avatar handle={host.handle} url={host.avatarUrl} />
        <Column grow>
          <Text variant="label" numberOfLines={1}>
            {host.handle}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {formatRating(host)}
          </Text>
        </Column>
      </Touchable>
      <FollowButton userId={host.id} />
      <ShowStatusBadge />
    </>
  );
}

export function LiveRoom(): ReactNode {
  const show = useRoomShow();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const isWide = useIsWide();
  const shareShow = useShareLink(show.title, `/shows/${show.id}`);
  const setup = useCheckoutSetup().data;
  const [isMuted, setIsMuted] = useState(false);
  const [areLotsOpen, setAreLotsOpen] = useState(false);
  const [selectedLot, setSelectedLot] = useState<Lot | null>(null);
  const needsCheckoutSetup = setup !== undefined && !isCheckoutSetupComplete(setup);
  useLiveBuyerState(show.id);

  const lotList = <LotList getLotAction={(lot) => () => setSelectedLot(lot)} />;
  const lotSheet = selectedLot && (
    <LotDetailsSheet
      lot={selectedLot}
      guideValue={<GuideValue cardId={selectedLot.cardId} grade={selectedLot.grade} />}
      needsCheckoutSetup={needsCheckoutSetup}
      onNavigate={(routeName) => {
        setSelectedLot(null);
        setAreLotsOpen(false);
        navigation.navigate(routeName);
      }}
      onClose={() => setSelectedLot(null)}
    />
  );
  const shortcuts = (
    <>
      {!isWide && <RoomShortcut icon={List} label="Lots" onPress={() => setAreLotsOpen(true)} />}
      <RoomShortcut
        icon={Store}
        label="Shop"
        onPress={() => navigation.navigate('Shop', { sellerId: show.hostId })}
      />
      <MyWinsShortcut showId={show.id} />
      {isWide && (
        <RoomShortcut icon={Share} label="Share" accessibilityLabel="Share this show" onPress={shareShow} />
      )}
    </>
  );

  return (
    <>
      <RoomLayout
        header={<RoomHeader />}
        video={<ShowVideo isMuted={isMuted} />}
        overlay={<RoomOverlays showId={show.id} needsAddress={setup?.address === null} />}
        lots={lotList}
        shortcuts={shortcuts}
        chat={<ChatFeed showId={show.id} pinnedMessage={show.pinnedMessage} />}
        toolbar={
          show.status !== 'ended' && (
            <Row>
              <ChatInput showId={show.id} />
              {!isWide && <IconButton icon={Share} label="Share this show" onPress={shareShow} />}
              <IconButton
                icon={isMuted ? VolumeX : Volume2}
                label={isMuted ? 'Turn sound on' : 'Turn sound off'}
                onPress={() => setIsMuted(!isMuted)}
              />
            </Row>
          )
        }
        lotPanel={
          <LotPanel guideValue={<CurrentLotGuideValue />}>
            {show.status === 'ended' ? (
              <Button label="Find another show" onPress={() => openTab('Home')} />
            ) : (
              <BidControls needsCheckoutSetup={needsCheckoutSetup} onOpenLot={setSelectedLot} />
            )}
          </LotPanel>
        }
      />
      {/* iOS presents a second modal only from inside the first. */}
      {areLotsOpen ? (
        <Sheet holdsList title="Lots" onClose={() => setAreLotsOpen(false)}>
          {lotList}
          {lotSheet}
        </Sheet>
      ) : (
        lotSheet
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the header's gap: the Back button's own padding already separates them.
  host: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    marginLeft: -8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
});
