import { formatCents } from '@lca/contract/money';
import { showEndpoints } from '@lca/contract/shows';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { useApiMutation } from '../../api/queries';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';
import { Row } from '../../ui/layout';
import { showErrorToast } from '../../ui/toast';
import { LotActionButton } from './lot-action-button';
import { useShowWithLots } from './lot-list';
import { useCurrentLot, useRoomShow, useRoomStore } from './room-store';

export function NextLotButton({ onAddLot }: { onAddLot: () => void }): ReactNode {
  const { id, isEnding, lotCount } = useRoomShow();
  const { dispatch } = useRoomStore();
  const currentLot = useCurrentLot();
  const openedCount = currentLot?.order ?? 0;
  const nextLot = useShowWithLots().data?.lots[openedCount];
  const openNextLot = useApiMutation(showEndpoints.openNextLot, {
    onSuccess: (lot) => dispatch({ type: 'lot_open', lotId: lot.id, endsAt: lot.endsAt, lot }),
    onError: showErrorToast,
  });
  const isReady = useIsOnline() && !isEnding && !openNextLot.isPending;

  return (
    <Row>
      {openedCount < lotCount ? (
        <LotActionButton
          label="Next lot"
          detail={
            nextLot && `${nextLot.title} · ${formatCents(nextLot.startCents)} · ${nextLot.durationSec} s`
          }
          color={isReady && currentLot?.status !== 'open' ? 'gold' : 'raised'}
          onPress={() => openNextLot.mutate({ params: { id } })}
        />
      ) : (
        <LotActionButton label="Add a lot" color={isReady ? 'gold' : 'raised'} onPress={onAddLot} />
      )}
    </Row>
  );
}

export function EndShowButton(): ReactNode {
  const { id, status, isEnding } = useRoomShow();
  const { dispatch } = useRoomStore();
  const confirm = useConfirm();
  const endShow = useApiMutation(showEndpoints.endShow, {
    onSuccess: (show) => dispatch({ type: 'show_updated', show }),
    onError: showErrorToast,
  });

  function confirmEnd(): void {
    confirm({
      title: status === 'live' ? 'End the show?' : 'Call off this show?',
      message: 'A lot that has bids runs out first. Lots still in the queue stay unsold.',
      confirmLabel: 'End show',
      isDestructive: true,
      onConfirm: () => endShow.mutate({ params: { id } }),
    });
  }
  return (
    <Button
      isCompact
      variant="danger"
      label={isEnding ? 'Ending…' : 'End'}
      disabled={isEnding}
      onPress={confirmEnd}
    />
  );
}
