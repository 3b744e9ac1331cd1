import type { ReactNode } from 'react';
import { useRoomShow } from '../../features/room/room-store';
import { StreamPlayer } from '../../features/video/stream-player';
import { VideoNotice } from '../../features/video/video-notice';
import { formatDayAndTime } from '../../ui/format';

/** The broadcast as viewers receive it. */
export function ShowVideo({ isMuted }: { isMuted: boolean }): ReactNode {
  const show = useRoomShow();
  if (show.status === 'live') return <StreamPlayer show={show} isMuted={isMuted} />;
  return (
    <VideoNotice
      message={show.status === 'ended' ? 'Stream ended.' : `Starts ${formatDayAndTime(show.scheduledAt)}`}
    />
  );
}
