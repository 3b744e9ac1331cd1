import { isUnopened } from '@lca/contract/breaks';
import { showEndpoints } from '@lca/contract/shows';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import List from 'lucide-react-native/icons/list';
import Pencil from 'lucide-react-native/icons/pencil';
import MonitorUp from 'lucide-react-native/icons/monitor-up';
import Pin from 'lucide-react-native/icons/pin';
import Share from 'lucide-react-native/icons/share';
import Video from 'lucide-react-native/icons/video';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { useApiMutation } from '../../api/queries';
import { useOpenBreak } from '../../features/breaks/show-breaks';
import { useShowBreaks } from '../../features/breaks/use-breaks';
import { ChatFeed } from '../../features/chat/chat-feed';
import { ChatInput } from '../../features/chat/chat-input';
import { PinSheet } from '../../features/chat/pin-sheet';
import { HostGiveawayButton, StartGiveawaySheet } from '../../features/giveaways/start-giveaway';
import { EndShowButton, LotControls } from '../../features/room/host-controls';
import { ShortcutLegend, useHostShortcut } from '../../features/room/host-shortcuts';
import { LotPanel } from '../../features/room/lot-panel';
import { RoomLayout } from '../../features/room/room-layout';
import { useRoomShow } from '../../features/room/room-store';
import { ShowStatusBadge } from '../../features/room/show-status-badge';
import { EditShowSheet } from '../../features/shows/edit-show-sheet';
import { RunningTotals } from '../../features/shows/running-totals';
import { useCameraShowId } from '../../features/video/camera-role';
import { CameraControls, CameraView } from '../../features/video/camera-view';
import { EncoderSheet } from '../../features/video/encoder-sheet';
import { Publisher } from '../../features/video/publisher';
import { useCamera, type Camera } from '../../features/video/use-camera';
import { VideoNotice } from '../../features/video/video-notice';
import { Button } from '../../ui/button';
import { HorizontalScroller } from '../../ui/chips';
import { useConfirm } from '../../ui/confirm';
import { Column, Row } from '../../ui/layout';
import { BackButton } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { useIsWide } from '../../ui/theme';
import { showErrorToast } from '../../ui/toast';
import { useShareLink } from '../../ui/use-share-link';
import { ConsoleQuickLotSheet, SoldSheet } from './console-sheets';
import { CurrentLotGuideValue } from './current-lot-guide-value';
import { AddLotToShowSheet, HostLots } from './host-lots';
import { RoomOverlays } from './room-overlays';
import { ShowSummary } from './show-summary';
import { ShowVideo } from './show-video';

type SheetName =
  | 'lots'
  | 'add-lot'
  | 'quick-lot'
  | 'quick-lot-by-key'
  | 'sold'
  | 'edit-show'
  | 'giveaway'
  | 'pin'
  | 'encoder';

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

function GoLiveButtons(): ReactNode {
  const { id } = useRoomShow();
  const isOnline = useIsOnline();
  const [, setCameraShowId] = useCameraShowId();
  const startShow = useApiMutation(showEndpoints.startShow, { onError: showErrorToast });
  function goLive(cameraShowId: string | null): void {
    setCameraShowId(cameraShowId);
    startShow.mutate({ params: { id } });
  }
  return (
    <>
      <Button
        label="Go live now"
        disabled={!isOnline}
        isBusy={startShow.isPending}
        onPress={() => goLive(id)}
      />
      <Button
        isCompact
        variant="plain"
        label="Go live with another camera"
        disabled={!isOnline || startShow.isPending}
        onPress={() => goLive(null)}
      />
    </>
  );
}

function ShareShowButton(): ReactNode {
  const { id, title } = useRoomShow();
  const shareShow = useShareLink(title, `/shows/${id}`);
  return <Button isCompact variant="secondary" icon={Share} label="Share" onPress={shareShow} />;
}

/** A mouse cannot drag a row sideways, so on a wide screen the buttons wrap. */
function ToolbarButtons({ children }: { children: ReactNode }): ReactNode {
  return useIsWide() ? (
    <Row wrap gap={8}>
      {children}
    </Row>
  ) : (
    <HorizontalScroller>{children}</HorizontalScroller>
  );
}

/** The picture that another device or an encoder is sending. */
function RemoteVideo(): ReactNode {
  const { status, isStreaming } = useRoomShow();
  if (status === 'live' && !isStreaming)
    return <VideoNotice message="Waiting for your other camera or OBS." />;
  return <ShowVideo isMuted />;
}

function Console(): ReactNode {
  const show = useRoomShow();
  const isWide = useIsWide();
  const [cameraShowId, setCameraShowId] = useCameraShowId();
  const isLive = show.status === 'live';
  const isCamera = cameraShowId === show.id;
  const camera = useCamera(isCamera);
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setSheet(null);
  const openBreak = useOpenBreak(show.id);
  const hasUnopenedBreak = useShowBreaks(show.id)?.some(isUnopened) ?? false;
  useHostShortcut('break', openBreak);
  useHostShortcut('quickLot', () => setSheet('quick-lot-by-key'), isLive);
  useHostShortcut('giveaway', () => setSheet('giveaway'), isLive);
  useHostShortcut('sold', () => setSheet('sold'));
  useHostShortcut('pin', () => setSheet('pin'));

  const header = (
    <>
      <BackButton />
      <RunningTotals showId={show.id} badge={<ShowStatusBadge />} onPress={() => setSheet('sold')} />
      {isCamera && (
        <Row>
          <CameraControls camera={camera} />
        </Row>
      )}
      <EndShowButton hasUnopenedBreak={hasUnopenedBreak} />
    </>
  );
  const toolbar = (
    <Column gap={8}>
      <Row>
        <ChatInput showId={show.id} />
      </Row>
      <ToolbarButtons>
        {!isWide && (
          <Button isCompact variant="secondary" icon={List} label="Lots" onPress={() => setSheet('lots')} />
        )}
        {isLive ? (
          <Button
            isCompact
            variant="secondary"
            icon={Zap}
            label="Quick lot"
            onPress={() => setSheet('quick-lot')}
          />
        ) : (
          <Button
            isCompact
            variant="secondary"
            icon={Pencil}
            label="Edit show"
            onPress={() => setSheet('edit-show')}
          />
        )}
        {!isLive && <ShareShowButton />}
        <Button isCompact variant="secondary" icon={Grid3x3} label="Break" onPress={openBreak} />
        {isLive && <HostGiveawayButton showId={show.id} onStart={() => setSheet('giveaway')} />}
        <Button isCompact variant="secondary" icon={Pin} label="Pin" onPress={() => setSheet('pin')} />
        {isLive && <ShareShowButton />}
        <Button
          isCompact
          variant="secondary"
          icon={Video}
          label={isCamera ? 'Stop this camera' : 'Use this camera'}
          onPress={() => setCameraShowId(isCamera ? null : show.id)}
        />
        <Button
          isCompact
          variant="secondary"
          icon={MonitorUp}
          label="Use OBS"
          onPress={() => setSheet('encoder')}
        />
      </ToolbarButtons>
    </Column>
  );

  return (
    <>
      <RoomLayout
        header={header}
        video={isCamera ? <Broadcast camera={camera} /> : <RemoteVideo />}
        overlay={<RoomOverlays showId={show.id} />}
        lots={<HostLots />}
        chat={<ChatFeed showId={show.id} pinnedMessage={show.pinnedMessage} />}
        toolbar={toolbar}
        lotPanel={
          <LotPanel guideValue={<CurrentLotGuideValue />}>
            {isLive ? <LotControls onAddLot={() => setSheet('add-lot')} /> : <GoLiveButtons />}
            {isLive && isWide && <ShortcutLegend />}
          </LotPanel>
        }
      />
      {sheet === 'lots' && (
        <Sheet holdsList title="Lots" onClose={closeSheet}>
          <HostLots />
        </Sheet>
      )}
      {sheet === 'add-lot' && <AddLotToShowSheet onClose={closeSheet} />}
      {sheet === 'quick-lot' && <ConsoleQuickLotSheet autoFocus={isWide} onClose={closeSheet} />}
      {sheet === 'quick-lot-by-key' && <ConsoleQuickLotSheet autoFocus onClose={closeSheet} />}
      {sheet === 'sold' && <SoldSheet onClose={closeSheet} />}
      {sheet === 'edit-show' && <EditShowSheet show={show} onClose={closeSheet} />}
      {sheet === 'giveaway' && <StartGiveawaySheet showId={show.id} onClose={closeSheet} />}
      {sheet === 'encoder' && <EncoderSheet showId={show.id} onClose={closeSheet} />}
      {sheet === 'pin' && (
        <PinSheet showId={show.id} pinnedMessage={show.pinnedMessage} onClose={closeSheet} />
      )}
    </>
  );
}

export function HostConsole(): ReactNode {
  return useRoomShow().status === 'ended' ? <ShowSummary /> : <Console />;
}
