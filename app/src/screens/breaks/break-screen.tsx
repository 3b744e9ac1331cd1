import { CARRY_DEADLINE_DAYS, isUnopened, type Board, type Spot } from '@lca/contract/breaks';
import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useUser } from '../../api/runtime';
import { FORMAT_LABELS, formatBreakStatus } from '../../features/breaks/break-text';
import { DealDetails } from '../../features/breaks/deal-check';
import { HitList } from '../../features/breaks/hit-list';
import { AdvanceBreakButton } from '../../features/breaks/host-actions';
import { BreakSwitcher } from '../../features/breaks/show-breaks';
import { SpotGrid } from '../../features/breaks/spot-grid';
import { useLiveBoard } from '../../features/breaks/use-breaks';
import { useGoBack } from '../../ui/screen';
import { SheetScreen } from '../../ui/sheet';
import { QueryView, Skeleton } from '../../ui/states';
import { Text } from '../../ui/text';
import { HostBoard } from './host-board';

function ViewerBoard({ board }: { board: Board }): ReactNode {
  const navigation = useNavigation();
  const isSelling = board.status === 'selling' && board.showStatus !== 'ended';
  function getSpotAction(spot: Spot): (() => void) | undefined {
    if (!isSelling || spot.status !== 'available' || spot.priceCents === null) return undefined;
    return () => navigation.navigate('SpotCheckout', { breakId: board.id, spotId: spot.id });
  }
  return (
    <>
      <SpotGrid board={board} getSpotAction={getSpotAction} />
      <HitList board={board} />
    </>
  );
}

function BreakSheet({ breakId }: { breakId: string }): ReactNode {
  const navigation = useNavigation();
  const query = useLiveBoard(breakId);
  const userId = useUser()?.id;
  const hostedBoard = query.data?.hostId === userId ? query.data : undefined;
  const canAdvance = hostedBoard?.showStatus === 'live' && isUnopened(hostedBoard);
  return (
    <SheetScreen
      title={query.data?.title ?? 'Break'}
      onClose={useGoBack()}
      footer={canAdvance && <AdvanceBreakButton board={hostedBoard} />}
    >
      <QueryView query={query} skeleton={<Skeleton height={320} />}>
        {(board) => (
          <>
            <BreakSwitcher
              current={board}
              onChange={(id) => navigation.dispatch(CommonActions.setParams({ breakId: id }))}
            />
            <Text isNumeric color="muted">
              {FORMAT_LABELS[board.format]} · {formatBreakStatus(board)}
            </Text>
            {board.showStatus === 'ended' && isUnopened(board) && (
              <Text color="gold">
                The show ended before this break was opened. Unless it is carried to another show within{' '}
                {CARRY_DEADLINE_DAYS} days, every spot is refunded.
              </Text>
            )}
            {hostedBoard ? <HostBoard board={board} /> : <ViewerBoard board={board} />}
            <DealDetails board={board} />
          </>
        )}
      </QueryView>
    </SheetScreen>
  );
}

export function BreakScreen({ route }: StaticScreenProps<{ breakId: string }>): ReactNode {
  return <BreakSheet key={route.params.breakId} breakId={route.params.breakId} />;
}
