import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useUser } from '../../api/runtime';
import { ShowAccessGate } from '../../features/chat/show-access-gate';
import { RoomProvider, useRoomShow } from '../../features/room/room-store';
import { useScreenTitle } from '../../ui/use-screen-title';
import { HostConsole } from './host-console';
import { LiveRoom } from './live-room';

function RoomForRole(): ReactNode {
  const show = useRoomShow();
  useScreenTitle(show.title);
  return show.hostId === useUser()?.id ? <HostConsole /> : <LiveRoom />;
}

/** One URL per show: its host gets the console, and everyone else the room. */
export function ShowScreen({ route }: StaticScreenProps<{ showId: string }>): ReactNode {
  const { showId } = route.params;
  return (
    <ShowAccessGate showId={showId}>
      <RoomProvider key={showId} showId={showId}>
        <RoomForRole />
      </RoomProvider>
    </ShowAccessGate>
  );
}
