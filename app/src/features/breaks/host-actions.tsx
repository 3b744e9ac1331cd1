import { breakEndpoints, isUnopened, type Board } from '@lca/contract/breaks';
import { showEndpoints } from '@lca/contract/shows';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { useApiQuery } from '../../api/queries';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';
import { formatCount, formatDayAndTime } from '../../ui/format';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { QueryView } from '../../ui/states';
import { Text } from '../../ui/text';
import { useBreakMutation } from './use-breaks';

function describeOpening({ spotCount, soldCount }: Board): string {
  const unsoldNotice =
    soldCount < spotCount ? `You keep ${formatCount(spotCount - soldCount, 'unsold spot')}. ` : '';
  return `${unsoldNotice}After this you can't sell or refund a spot, or call the break off.`;
}

/** The host's next step in an unopened break of a live show: deal, then open. */
export function AdvanceBreakButton({ board }: { board: Board }): ReactNode {
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const needsDeal = board.format === 'random' && board.status === 'selling';
  const mutation = useBreakMutation(needsDeal ? breakEndpoints.dealTeams : breakEndpoints.openBreak);
  const onConfirm = (): void => mutation.mutate({ params: { id: board.id } });
  const confirmation = needsDeal
    ? {
        title: 'Deal the teams?',
        message: "The deal is final, and you can't call the break off afterwards.",
        confirmLabel: 'Deal',
      }
    : { title: 'Open this break?', message: describeOpening(board), confirmLabel: 'Open' };
  const isWaitingToFill = needsDeal && board.soldCount < board.spotCount;
  return (
    <Button
      label={needsDeal ? 'Deal teams' : 'Open break'}
      isBusy={mutation.isPending}
      disabled={!isOnline || isWaitingToFill}
      onPress={() => confirm({ ...confirmation, onConfirm })}
    />
  );
}

export function CallOffButton({ board }: { board: Board }): ReactNode {
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const callOff = useBreakMutation(breakEndpoints.callOffBreak);
  if (board.status !== 'selling') return null;
  function confirmCallOff(): void {
    confirm({
      title: 'Call off this break?',
      message: `Every buyer gets a full refund (${formatCount(board.soldCount, 'spot')} sold). This can't be undone.`,
      confirmLabel: 'Refund everyone',
      isDestructive: true,
      onConfirm: () => callOff.mutate({ params: { id: board.id } }),
    });
  }
  return (
    <Button
      isCompact
      variant="danger"
      label="Call off"
      isBusy={callOff.isPending}
      disabled={!isOnline}
      onPress={confirmCallOff}
    />
  );
}

function CarrySheet({ board, onClose }: { board: Board; onClose: () => void }): ReactNode {
  const navigation = useNavigation();
  const carry = useBreakMutation(breakEndpoints.carryBreak, onClose);
  const { hostId } = board;
  const liveShows =
    useApiQuery(showEndpoints.listShows, { query: { hostId, status: 'live' } }).data?.items ?? [];
  const scheduledQuery = useApiQuery(showEndpoints.listShows, { query: { hostId, status: 'scheduled' } });
  function scheduleShow(): void {
    onClose();
    navigation.navigate('GoLive');
  }
  return (
    <Sheet title="Carry to which show?" onClose={onClose}>
      <Text color="muted">Buyers keep their spots, which then ship with that show.</Text>
      <QueryView query={scheduledQuery}>
        {({ items }) => (
          <Column>
            {[...liveShows, ...items]
              .filter((show) => show.id !== board.showId)
              .map((show) => (
                <ListRow
                  key={show.id}
                  title={show.title}
                  subtitle={show.status === 'live' ? 'Live now' : formatDayAndTime(show.scheduledAt)}
                  onPress={() => carry.mutate({ params: { id: board.id }, body: { showId: show.id } })}
                />
              ))}
            <ListRow icon={CalendarClock} title="Schedule a new show first" onPress={scheduleShow} />
          </Column>
        )}
      </QueryView>
    </Sheet>
  );
}

export function CarryButton({ board }: { board: Board }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (!isUnopened(board)) return null;
  return (
    <>
      <Button
        isCompact
        variant={board.showStatus === 'ended' ? 'primary' : 'secondary'}
        label="Carry"
        accessibilityLabel="Carry to another show"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CarrySheet board={board} onClose={() => setIsOpen(false)} />}
    </>
  );
}
