import type { ReactNode } from 'react';
import { useRunLotAgain } from '../../features/room/host-controls';
import { useCurrentLot, useRoomShow } from '../../features/room/room-store';
import { QuickLotSheet } from '../../features/shows/quick-lot-sheet';
import { SoldList } from '../../features/shows/sold-list';
import { Sheet } from '../../ui/sheet';

/** Separate from the console, so that a bid redraws only this sheet. */
export function ConsoleQuickLotSheet(props: { autoFocus: boolean; onClose: () => void }): ReactNode {
  return <QuickLotSheet showId={useRoomShow().id} currentLot={useCurrentLot()} {...props} />;
}

export function SoldSheet({ onClose }: { onClose: () => void }): ReactNode {
  const runLotAgain = useRunLotAgain();
  function runAgain(id: string): void {
    runLotAgain.mutate({ params: { id } });
    onClose();
  }
  return (
    <Sheet holdsList title="Sold" onClose={onClose}>
      <SoldList
        showId={useRoomShow().id}
        getSaleAction={({ lot }) =>
          lot?.canRunAgain ? { label: 'Tap to run again', onPress: () => runAgain(lot.id) } : null
        }
      />
    </Sheet>
  );
}
