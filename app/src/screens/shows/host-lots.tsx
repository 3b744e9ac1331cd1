import { showEndpoints, type Lot } from '@lca/contract/shows';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/queries';
import { LotBidHistory } from '../../features/room/lot-bid-history';
import { LotList, useShowWithLots } from '../../features/room/lot-list';
import { useRoomShow } from '../../features/room/room-store';
import { QueueButtons, type QueueSheetName } from '../../features/shows/queue-buttons';
import { AddLotSheet, EditLotSheet } from '../../features/shows/queue-sheets';
import { ReorderSheet } from '../../features/shows/reorder-sheet';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { showErrorToast } from '../../ui/toast';
import { BulkLotsSheet } from './bulk-lots-sheet';
import { LotCardFields } from './lot-card-fields';

export function AddLotToShowSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <AddLotSheet
      showId={useRoomShow().id}
      previousLot={useShowWithLots().data?.lots.at(-1)}
      CardFields={LotCardFields}
      onClose={onClose}
    />
  );
}

/** The lot list, where the host can edit what is still queued and read the bids of the rest. */
export function HostLots(): ReactNode {
  const params = { id: useRoomShow().id };
  const lots = useShowWithLots().data?.lots ?? [];
  const queuedLots = lots.filter((lot) => lot.status === 'queued');
  const addLots = useApiMutation(showEndpoints.addLots);
  const moveLot = useApiMutation(showEndpoints.moveLot, { onError: showErrorToast });
  const clearQueue = useApiMutation(showEndpoints.clearQueue, { onError: showErrorToast });
  const [editedLot, setEditedLot] = useState<Lot | null>(null);
  const [historyLot, setHistoryLot] = useState<Lot | null>(null);
  const [sheet, setSheet] = useState<QueueSheetName | null>(null);
  const closeSheet = (): void => setSheet(null);

  function getLotAction(lot: Lot): (() => void) | undefined {
    if (lot.status !== 'queued') return () => setHistoryLot(lot);
    return lot.isSpot ? undefined : () => setEditedLot(lot);
  }

  return (
    <>
      <Column grow>
        <LotList getLotAction={getLotAction} />
      </Column>
      <Column padding={16}>
        <QueueButtons queuedCount={queuedLots.length} onOpen={setSheet} />
      </Column>
      {editedLot && (
        <EditLotSheet lot={editedLot} CardFields={LotCardFields} onClose={() => setEditedLot(null)} />
      )}
      {historyLot && (
        <Sheet title={historyLot.title} onClose={() => setHistoryLot(null)}>
          <LotBidHistory lot={historyLot} />
        </Sheet>
      )}
      {sheet === 'add' && <AddLotToShowSheet onClose={closeSheet} />}
      {sheet === 'bulk' && (
        <BulkLotsSheet
          existingLots={lots}
          onAdd={(body) => addLots.mutateAsync({ params, body })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'reorder' && (
        <ReorderSheet
          lots={queuedLots}
          onMove={({ id }, queueIndex) => moveLot.mutate({ params: { id }, body: { queueIndex } })}
          onClear={() => clearQueue.mutate({ params })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
