import type { ReactNode } from 'react';
import { Badge, LiveBadge } from '../../ui/badge';
import { useRoom, useRoomShow } from './room-store';

export function ShowStatusBadge(): ReactNode {
  const { status } = useRoomShow();
  const viewerCount = useRoom((state) => state.viewerCount);
  return status === 'live' ? (
    <LiveBadge viewerCount={viewerCount} />
  ) : (
    <Badge label={status === 'ended' ? 'ENDED' : 'UPCOMING'} />
  );
}
