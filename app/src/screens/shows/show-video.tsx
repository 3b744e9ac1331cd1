import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRoomShow } from '../../features/room/room-store';
import { StreamPlayer } from '../../features/video/stream-player';
import { VideoNotice } from '../../features/video/video-notice';
import { formatDayAndTime } from '../../ui/format';

/** A link or an alert opens a show above the current one, which stays mounted and would remain audible. */
function useIsTopmostShow(): boolean {
  const { key, name } = useRoute();
  return useNavigationState(
    ({ routes }) => routes.filter((route) => route.name === name).at(-1)?.key === key,
  );
}

/** The broadcast as viewers receive it. */
export function ShowVideo({ isMuted }: { isMuted: boolean }): ReactNode {
  const show = useRoomShow();
  const isTopmostShow = useIsTopmostShow();
  if (show.status === 'live') return isTopmostShow && <StreamPlayer show={show} isMuted={isMuted} />;
  return (
    <VideoNotice
      message={show.status === 'ended' ? 'Stream ended.' : `Starts ${formatDayAndTime(show.scheduledAt)}`}
    />
  );
}
