import { showEndpoints, type Lot, type LotInput } from '@lca/contract/shows';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/queries';
import { useRuntime } from '../../api/runtime';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';
import { Row } from '../../ui/layout';
import { showErrorToast } from '../../ui/toast';
import { createBlankLot, LotSheet, type CardFieldsProp } from './lot-sheet';

// These change the queue of a saved show. The room learns of each change from `show_updated`.

export function AddLotSheet({
  showId,
  previousLot,
  CardFields,
  onClose,
}: CardFieldsProp & {
  showId: string;
  previousLot?: LotInput;
  onClose: () => void;
}): ReactNode {
  const [requestId] = useState(useRuntime().device.createId);
  const addLots = useApiMutation(showEndpoints.addLots);
  return (
    <LotSheet
      title="Add a lot"
      lot={createBlankLot(previousLot)}
      CardFields={CardFields}
      onSave={(lot) => addLots.mutateAsync({ params: { id: showId }, body: { requestId, lots: [lot] } })}
      onClose={onClose}
    />
  );
}

function QueuedLotActions({ lot, onDone }: { lot: Lot; onDone: () => void }): ReactNode {
  const confirm = useConfirm();
  const params = { id: lot.id };
  const moveLot = useApiMutation(showEndpoints.moveLot, { onSuccess: onDone, onError: showErrorToast });
  const removeLot = useApiMutation(showEndpoints.removeLot, { onSuccess: onDone, onError: showErrorToast });
  const confirmRemoval = (): void =>
    confirm({
      title: 'Remove this lot?',
      message: lot.title,
      confirmLabel: 'Remove',
      isDestructive: true,
      onConfirm: () => removeLot.mutate({ params }),
    });
  return (
    <Row gap={8}>
      <Button
        grow
        variant="secondary"
        label="Run next"
        onPress={() => moveLot.mutate({ params, body: { queueIndex: 0 } })}
      />
      <Button grow variant="danger" label="Remove lot" onPress={confirmRemoval} />
    </Row>
  );
}

export function EditLotSheet({
  lot,
  CardFields,
  onClose,
}: CardFieldsProp & { lot: Lot; onClose: () => void }): ReactNode {
  const updateLot = useApiMutation(showEndpoints.updateLot);
  return (
    <LotSheet
      title={`Lot ${lot.order}`}
      lot={lot}
      CardFields={CardFields}
      onSave={(body) => updateLot.mutateAsync({ params: { id: lot.id }, body })}
      onClose={onClose}
    >
      <QueuedLotActions lot={lot} onDone={onClose} />
    </LotSheet>
  );
}
