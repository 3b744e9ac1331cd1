import type { AuctionEvent } from '@lca/contract/auctions';
import { showEndpoints, type Lot, type Show, type ShowEvent } from '@lca/contract/shows';
import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createBatchQueue } from '../../api/batch-queue';
import { useApiQuery } from '../../api/queries';
import { useRuntime } from '../../api/runtime';
import { useChannel } from '../../api/use-channel';
import { Screen } from '../../ui/screen';
import { QueryPlaceholder, Skeleton } from '../../ui/states';
import { mergeLiveLot } from './lot-list-state';
import {
  INITIAL_ROOM_STATE,
  isRoomBehind,
  reduceRoom,
  selectCurrentLot,
  type RoomAction,
  type RoomState,
} from './room-state';

/** An event may still be in transit when a heartbeat already names its version. */
export const HEARTBEAT_GRACE_MS = 750;
/** A lone bid is drawn at once. A burst is drawn at most this often, which a slow phone can sustain. */
const BID_RENDER_INTERVAL_MS = 150;

type RoomStore = StoreApi<RoomState> & { dispatch: (...actions: RoomAction[]) => void };

const RoomContext = createContext<RoomStore | null>(null);

function createRoomStore(): RoomStore {
  const store = createStore(() => INITIAL_ROOM_STATE);
  return {
    ...store,
    dispatch: (...actions) => store.setState((state) => actions.reduce(reduceRoom, state), true),
  };
}

/** Keeps one show's state current, and renders `children` once it has loaded. */
export function RoomProvider({ showId, children }: { showId: string; children: ReactNode }): ReactNode {
  const { keepAwake } = useRuntime().device;
  const [store] = useState(createRoomStore);
  const { dispatch } = store;
  const [queueBid] = useState(() =>
    createBatchQueue<RoomAction>(BID_RENDER_INTERVAL_MS, (bids) => dispatch(...bids)),
  );
  const query = useApiQuery(showEndpoints.getShow, { params: { id: showId }, query: { lots: 'current' } });
  // A snapshot cached on an earlier visit would show a lot that has long closed.
  const snapshot = query.isFetchedAfterMount ? query.data : undefined;

  useEffect(() => keepAwake(), [keepAwake]);
  useEffect(() => {
    if (snapshot) dispatch({ type: 'snapshot', show: snapshot });
  }, [dispatch, snapshot]);

  useChannel<ShowEvent | AuctionEvent>(`show:${showId}`, {
    subscribed: () => void query.refetch(),
    show_updated: dispatch,
    lot_open: dispatch,
    bid: queueBid,
    lot_updated: dispatch,
    lot_settling: dispatch,
    lot_closed: dispatch,
    heartbeat(event) {
      dispatch(event);
      setTimeout(() => {
        if (isRoomBehind(store.getState(), event.versions)) void query.refetch();
      }, HEARTBEAT_GRACE_MS);
    },
  });

  const isLoaded = useStore(store, (state) => state.details !== null);
  if (isLoaded) return <RoomContext value={store}>{children}</RoomContext>;
  return (
    <Screen title="">
      <QueryPlaceholder
        query={query}
        skeleton={
          <>
            <Skeleton flex={1} />
            <Skeleton height={190} />
          </>
        }
      />
    </Screen>
  );
}

export function useRoomStore(): RoomStore {
  const store = useContext(RoomContext);
  if (!store) throw new Error('useRoomStore must be called inside RoomProvider');
  return store;
}

/** Re-renders only when the selected value changes, so a bid redraws the lot but not the chat or the video. */
export function useRoom<Value>(selector: (state: RoomState) => Value): Value {
  return useStore(useRoomStore(), useShallow(selector));
}

export function useRoomShow(): Omit<Show, 'lots' | 'viewerCount'> {
  const [show, details] = useRoom((state) => [state.show, state.details] as const);
  if (!show || !details) throw new Error('RoomProvider rendered its children before the first snapshot');
  return useMemo(() => ({ ...show, ...details }), [show, details]);
}

export function useCurrentLot(): Lot | null {
  return useRoom(selectCurrentLot);
}

/** `fetchedLot` with whatever the room has received about it since. */
export function useLiveLot(fetchedLot: Lot): Lot {
  const auction = useRoom((state) => state.auctions[fetchedLot.id]);
  return mergeLiveLot(fetchedLot, auction);
}
