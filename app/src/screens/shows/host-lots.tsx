import type { Lot } from '@lca/contract/shows';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { LotList, useShowWithLots } from '../../features/room/lot-list';
import { useRoomShow } from '../../features/room/room-store';
import { AddLotSheet, EditLotSheet } from '../../features/shows/queue-sheets';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';

export function AddLotToShowSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <AddLotSheet
      showId={useRoomShow().id}
      previousLot={useShowWithLots().data?.lots.at(-1)}
      onClose={onClose}
    />
  );
}

/** The lot list, where the host can edit what is still queued. */
export function HostLots(): ReactNode {
  const { status } = useRoomShow();
  const [editedLot, setEditedLot] = useState<Lot | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <LotList getLotAction={(lot) => (lot.status === 'queued' ? () => setEditedLot(lot) : undefined)} />
      {status !== 'ended' && (
        <Column padding={16}>
          <Button variant="secondary" icon={Plus} label="Add to queue" onPress={() => setIsAdding(true)} />
        </Column>
      )}
      {editedLot && <EditLotSheet lot={editedLot} onClose={() => setEditedLot(null)} />}
      {isAdding && <AddLotToShowSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}
