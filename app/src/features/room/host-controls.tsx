import { CARRY_DEADLINE_DAYS } from '@lca/contract/breaks';
import { formatCents } from '@lca/contract/money';
import { showEndpoints } from '@lca/contract/shows';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { useApiMutation, type ApiMutation } from '../../api/queries';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';
import { Row } from '../../ui/layout';
import { showErrorToast, showToast } from '../../ui/toast';
import { useHostShortcut } from './host-shortcuts';
import { LotActionButton } from './lot-action-button';
import { useShowWithLots } from './lot-list';
import { useCurrentLot, useRoomShow, useRoomStore } from './room-store';

export function useRunLotAgain(): ApiMutation<typeof showEndpoints.runLotAgain> {
  const { dispatch } = useRoomStore();
  return useApiMutation(showEndpoints.runLotAgain, {
    onSuccess(lot) {
      if (lot.status === 'queued') showToast({ title: 'Runs again next', detail: lot.title });
      else dispatch({ type: 'lot_open', lotId: lot.id, endsAt: lot.endsAt, lot });
    },
    onError: showErrorToast,
  });
}

function RunAgainButton({ isReady }: { isReady: boolean }): ReactNode {
  const lot = useCurrentLot();
  const runLotAgain = useRunLotAgain();
  const isEnabled = isReady && lot !== null && !lot.isSpot && !runLotAgain.isPending;
  function runAgain(): void {
    if (lot) runLotAgain.mutate({ params: { id: lot.id } });
  }
  useHostShortcut('runAgain', runAgain, isEnabled);
  return <Button variant="secondary" label="Run again" disabled={!isEnabled} onPress={runAgain} />;
}

export function LotControls({ onAddLot }: { onAddLot: () => void }): ReactNode {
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
  const canOpen = isReady && openedCount < lotCount && currentLot?.status !== 'open';
  const openLot = (): void => openNextLot.mutate({ params: { id } });
  useHostShortcut('nextLot', openLot, canOpen);

  return (
    <Row gap={8} align="stretch">
      <RunAgainButton isReady={isReady} />
      {openedCount < lotCount ? (
        <LotActionButton
          label="Next lot"
          detail={
            nextLot && `${formatCents(nextLot.startCents)} · ${nextLot.durationSec} s · ${nextLot.title}`
          }
          color={canOpen ? 'gold' : 'raised'}
          onPress={openLot}
        />
      ) : (
        <LotActionButton label="Add a lot" color={isReady ? 'gold' : 'raised'} onPress={onAddLot} />
      )}
    </Row>
  );
}

const END_MESSAGE = 'A lot that has bids runs out first. Lots still in the queue stay unsold.';
const UNOPENED_BREAK_WARNING = `A break isn't opened yet. Unless you carry it to another show within ${CARRY_DEADLINE_DAYS} days, its spots are refunded.`;

export function EndShowButton({ hasUnopenedBreak }: { hasUnopenedBreak: boolean }): ReactNode {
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
      message: hasUnopenedBreak ? `${UNOPENED_BREAK_WARNING}\n\n${END_MESSAGE}` : END_MESSAGE,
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
