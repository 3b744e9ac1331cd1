import { showEndpoints } from '@lca/contract/shows';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import Pin from 'lucide-react-native/icons/pin';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { useApiMutation } from '../../api/queries';
import { ChatFeed } from '../../features/chat/chat-feed';
import { ChatInput } from '../../features/chat/chat-input';
import { PinSheet } from '../../features/chat/pin-sheet';
import { GiveawayOverlay } from '../../features/giveaways/giveaway-card';
import { HostGiveawayButton, StartGiveawaySheet } from '../../features/giveaways/start-giveaway';
import { EndShowButton, NextLotButton } from '../../features/room/host-controls';
import { LotPanel } from '../../features/room/lot-panel';
import { RoomLayout } from '../../features/room/room-layout';
import { useRoomShow } from '../../features/room/room-store';
import { ShowStatusBadge } from '../../features/room/show-status-badge';
import { useCameraShowId } from '../../features/video/camera-role';
import { CameraControls, CameraView } from '../../features/video/camera-view';
import { Publisher } from '../../features/video/publisher';
import { useCamera, type Camera } from '../../features/video/use-camera';
import { Button } from '../../ui/button';
import { HorizontalScroller } from '../../ui/chips';
import { useConfirm } from '../../ui/confirm';
import { Column, Row } from '../../ui/layout';
import { BackButton } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { useIsWide } from '../../ui/theme';
import { showErrorToast } from '../../ui/toast';
import { AddLotToShowSheet, HostLots } from './host-lots';
import { ShowVideo } from './show-video';

function Broadcast({ camera }: { camera: Camera }): ReactNode {
  const { status, ingestUrl } = useRoomShow();
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(status === 'live', ({ data }) =>
    confirm({
      title: 'Leave your show?',
      message: 'Your video stops until you come back. After 10 minutes away, the show ends.',
      confirmLabel: 'Leave',
      isDestructive: true,
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
  return (
    <>
      <CameraView camera={camera} />
      {status === 'live' && ingestUrl !== undefined && camera.stream && (
        <Publisher ingestUrl={ingestUrl} stream={camera.stream} />
      )}
    </>
  );
}

function MainAction({ onStart, onAddLot }: { onStart: () => void; onAddLot: () => void }): ReactNode {
  const { id, status } = useRoomShow();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const startShow = useApiMutation(showEndpoints.startShow, { onSuccess: onStart, onError: showErrorToast });
  if (status === 'live') return <NextLotButton onAddLot={onAddLot} />;
  if (status === 'ended')
    return <Button label="See your sales" onPress={() => navigation.navigate('Orders', { side: 'sales' })} />;
  return (
    <Button
      label="Go live now"
      disabled={!isOnline}
      isBusy={startShow.isPending}
      onPress={() => startShow.mutate({ params: { id } })}
    />
  );
}

export function HostConsole(): ReactNode {
  const show = useRoomShow();
  const isWide = useIsWide();
  const [cameraShowId, setCameraShowId] = useCameraShowId();
  const isOpen = show.status !== 'ended';
  const isCamera = isOpen && cameraShowId === show.id;
  const camera = useCamera(isCamera);
  const [sheet, setSheet] = useState<'lots' | 'add-lot' | 'giveaway' | 'pin' | null>(null);
  const closeSheet = (): void => setSheet(null);

  const header = (
    <>
      <BackButton />
      <ShowStatusBadge />
      <Row grow justify="flex-end">
        {isCamera && <CameraControls camera={camera} />}
      </Row>
      {isOpen && <EndShowButton />}
    </>
  );
  const toolbar = isOpen && (
    <Column gap={8}>
      <Row>
        <ChatInput showId={show.id} />
      </Row>
      <HorizontalScroller>
        {!isWide && (
          <Button isCompact variant="secondary" icon={List} label="Lots" onPress={() => setSheet('lots')} />
        )}
        {show.status === 'live' && (
          <HostGiveawayButton showId={show.id} onStart={() => setSheet('giveaway')} />
        )}
        <Button isCompact variant="secondary" icon={Pin} label="Pin" onPress={() => setSheet('pin')} />
        <Button
          isCompact
          variant="secondary"
          icon={Video}
          label={isCamera ? 'Stop this camera' : 'Use this camera'}
          onPress={() => setCameraShowId(isCamera ? null : show.id)}
        />
      </HorizontalScroller>
    </Column>
  );

  return (
    <>
      <RoomLayout
        header={header}
        video={isCamera ? <Broadcast camera={camera} /> : <ShowVideo isMuted />}
        overlay={<GiveawayOverlay showId={show.id} />}
        lots={<HostLots />}
        chat={<ChatFeed showId={show.id} pinnedMessage={show.pinnedMessage} />}
        toolbar={toolbar}
        lotPanel={
          <LotPanel>
            <MainAction onStart={() => setCameraShowId(show.id)} onAddLot={() => setSheet('add-lot')} />
          </LotPanel>
        }
      />
      {sheet === 'lots' && (
        <Sheet holdsList title="Lots" onClose={closeSheet}>
          <HostLots />
        </Sheet>
      )}
      {sheet === 'add-lot' && <AddLotToShowSheet onClose={closeSheet} />}
      {sheet === 'giveaway' && <StartGiveawaySheet showId={show.id} onClose={closeSheet} />}
      {sheet === 'pin' && (
        <PinSheet showId={show.id} pinnedMessage={show.pinnedMessage} onClose={closeSheet} />
      )}
    </>
  );
}
