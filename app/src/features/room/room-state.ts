import type { AuctionEvent, AuctionState, BidReceipt } from '@lca/contract/auctions';
import type { Lot, Show, ShowEvent, ShowState } from '@lca/contract/shows';

export interface RoomState {
  show: ShowState | null;
  /** The parts of the show that no event changes. Null until the first snapshot. */
  details: Pick<Show, 'host' | 'ingestUrl'> | null;
  viewerCount: number;
  /** The most recently opened lot. `auctions` holds its latest auction state. */
  lot: Lot | null;
  /** The lots that have arrived whole. A bid can arrive for a lot whose `lot_open` was lost. */
  openedLotIds: ReadonlySet<string>;
  auctions: Record<string, AuctionState>;
}

export type RoomAction =
  | ShowEvent
  | AuctionEvent
  | { type: 'snapshot'; show: Show }
  | { type: 'bid_accepted'; lotId: string; bidderHandle: string; receipt: BidReceipt };

export const INITIAL_ROOM_STATE: RoomState = {
  show: null,
  details: null,
  viewerCount: 0,
  lot: null,
  openedLotIds: new Set(),
  auctions: {},
};

function applyShow(state: RoomState, show: ShowState): RoomState {
  return show.version > (state.show?.version ?? 0) ? { ...state, show } : state;
}

function applyAuction(state: RoomState, lotId: string, auction: AuctionState): RoomState {
  return auction.version > (state.auctions[lotId]?.version ?? 0)
    ? { ...state, auctions: { ...state.auctions, [lotId]: auction } }
    : state;
}

function applyOpenedLot(state: RoomState, lot: Lot): RoomState {
  const latestLot = lot.order > (state.lot?.order ?? 0) ? lot : state.lot;
  const openedLotIds = new Set(state.openedLotIds).add(lot.id);
  return applyAuction({ ...state, lot: latestLot, openedLotIds }, lot.id, lot);
}

/** A leading bid's receipt can arrive before its event, and says the same. */
function applyReceipt(state: RoomState, lotId: string, leaderHandle: string, receipt: BidReceipt): RoomState {
  const auction = state.auctions[lotId];
  if (!auction || !receipt.isLeading) return state;
  const { version, currentCents, bidCount, endsAt } = receipt;
  return applyAuction(state, lotId, {
    ...auction,
    version,
    currentCents,
    bidCount,
    endsAt,
    leaderHandle,
  });
}

/** Actions may be repeated or arrive in any order: an older version never replaces a newer one. */
export function reduceRoom(state: RoomState, action: RoomAction): RoomState {
  switch (action.type) {
    case 'snapshot': {
      const { lots, host, ingestUrl, viewerCount, ...show } = action.show;
      return lots.reduce(
        applyOpenedLot,
        applyShow({ ...state, details: { host, ingestUrl }, viewerCount }, show),
      );
    }
    case 'show_updated':
      return applyShow(state, action.show);
    case 'heartbeat':
      return { ...state, viewerCount: action.viewerCount };
    case 'lot_open':
      return applyOpenedLot(state, action.lot);
    case 'bid_accepted':
      return applyReceipt(state, action.lotId, action.bidderHandle, action.receipt);
    default:
      return applyAuction(state, action.lotId, action.auction);
  }
}

export function selectCurrentLot({ lot, auctions }: RoomState): Lot | null {
  return lot && { ...lot, ...auctions[lot.id] };
}

/** True when a heartbeat's `versions` name a change that this room has not received. */
export function isRoomBehind(
  { show, openedLotIds, auctions }: RoomState,
  versions: Record<string, number>,
): boolean {
  return Object.entries(versions).some(([id, version]) =>
    id === show?.id
      ? version > show.version
      : !openedLotIds.has(id) || version > (auctions[id]?.version ?? 0),
  );
}
