import { formatCents } from '@lca/contract/money';
import { showEndpoints, type Lot, type Show, type ShowEvent } from '@lca/contract/shows';
import { LegendList } from '@legendapp/list/react-native';
import type { UseQueryResult } from '@tanstack/react-query';
import List from 'lucide-react-native/icons/list';
import { useEffect, type ReactNode } from 'react';
import { getQueryKey, useApiQuery } from '../../api/queries';
import { useRuntime } from '../../api/runtime';
import { useChannel } from '../../api/use-channel';
import { ListRow } from '../../ui/list-row';
import { Thumbnail } from '../../ui/photo';
import { EmptyState, QueryPlaceholder } from '../../ui/states';
import { Text } from '../../ui/text';
import { EDGE } from '../../ui/theme';
import { isLotListBehind } from './lot-list-state';
import { describeLotStatus, describePreBid } from './lot-status';
import { HEARTBEAT_GRACE_MS, useLiveLot, useRoom, useRoomShow, useRoomStore } from './room-store';
import { useOwnBid } from './use-buyer-state';

/** The show with all its lots. Every change to the queue raises the show's version, which refetches it. */
export function useShowWithLots(): UseQueryResult<Show> {
  const { id, version } = useRoomShow();
  const { queryClient } = useRuntime();
  const store = useRoomStore();
  const input = { params: { id }, query: { lots: 'all' } } as const;
  const query = useApiQuery(showEndpoints.getShow, input);
  const { refetch } = query;
  const loadedVersion = query.data?.version ?? version;
  useEffect(() => {
    if (loadedVersion < version) void refetch({ cancelRefetch: false });
  }, [loadedVersion, version, refetch]);

  useChannel<ShowEvent>(`show:${id}`, {
    heartbeat(event) {
      setTimeout(() => {
        const show = queryClient.getQueryData<Show>(getQueryKey(showEndpoints.getShow, input));
        if (show && isLotListBehind(show, store.getState().auctions, event))
          void refetch({ cancelRefetch: false });
      }, HEARTBEAT_GRACE_MS);
    },
  });
  return query;
}

interface LotListProps {
  /** Returns what a tap on `lot` does, if anything. */
  getLotAction?: (lot: Lot) => (() => void) | undefined;
}

function LotRow({ fetchedLot, getLotAction }: LotListProps & { fetchedLot: Lot }): ReactNode {
  const lot = useLiveLot(fetchedLot);
  const ownBid = useOwnBid(lot);
  return (
    <ListRow
      leading={<Thumbnail url={lot.photoUrl} name={lot.title} />}
      overline={lot.status === 'open' ? 'On now' : describePreBid(lot, ownBid)}
      title={`${lot.order}. ${lot.title}`}
      subtitle={describeLotStatus(lot)}
      value={
        lot.currentCents !== null && (
          <Text variant="label" isNumeric>
            {formatCents(lot.currentCents)}
          </Text>
        )
      }
      onPress={getLotAction?.(lot)}
    />
  );
}

export function LotList({ getLotAction }: LotListProps): ReactNode {
  const query = useShowWithLots();
  const currentOrder = useRoom((state) => state.lot?.order ?? 0);
  if (!query.data) return <QueryPlaceholder query={query} />;
  if (query.data.lots.length === 0)
    return <EmptyState icon={List} title="No lots yet" message="Lots appear here as the host adds them." />;
  return (
    <LegendList
      data={query.data.lots}
      keyExtractor={(lot) => lot.id}
      renderItem={({ item }) => <LotRow fetchedLot={item} getLotAction={getLotAction} />}
      recycleItems={false}
      estimatedItemSize={81}
      initialScrollIndex={Math.max(0, currentOrder - 2)}
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingLeft: EDGE, paddingRight: EDGE }}
    />
  );
}
