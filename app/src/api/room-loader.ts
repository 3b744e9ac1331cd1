import type { ApiClient } from '@lca/contract/client';
import type { Endpoint } from '@lca/contract/endpoint';
import { ROOM_PARTS, roomEndpoints, type RoomPart } from '@lca/contract/room';
import { hashKey } from '@tanstack/react-query';
import type { AppSocket } from './socket';

const SUBSCRIPTION_TIMEOUT_MS = 1000;
const POLL_INTERVAL_MS = 10;

interface ReadInput {
  params?: { id?: string; userId?: string };
  query?: object;
}

interface RoomLoaderOptions {
  api: ApiClient;
  socket: Pick<AppSocket, 'isSubscribing'>;
  getUserId: () => string | undefined;
}

/** The reads that have started and are not sent yet. */
interface Batch {
  showId?: string;
  partNames: Set<string>;
}

type Room = Record<string, unknown>;
type Call = (endpoint: Endpoint, input?: ReadInput) => Promise<unknown>;

function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** The same client as `api`, except that the reads of a room that start together travel as one request. */
export function createRoomLoader({ api, socket, getUserId }: RoomLoaderOptions): ApiClient {
  let pending: { batch: Batch; room: Promise<Room> } | undefined;

  function findPart(endpoint: Endpoint, { params, query }: ReadInput): RoomPart | undefined {
    if (params?.userId !== undefined && params.userId !== getUserId()) return undefined;
    return ROOM_PARTS.find(
      (part) => part.endpoint === endpoint && hashKey([part.query]) === hashKey([query]),
    );
  }

  /** A room reads again once it is subscribed, so a request before that would be wasted. */
  async function waitForSubscription(showId: string): Promise<void> {
    const deadlineMs = performance.now() + SUBSCRIPTION_TIMEOUT_MS;
    while (socket.isSubscribing(`show:${showId}`) && performance.now() < deadlineMs)
      await sleep(POLL_INTERVAL_MS);
  }

  async function sendBatch(batch: Batch): Promise<Room> {
    await sleep(0);
    if (batch.showId) await waitForSubscription(batch.showId);
    pending = undefined;
    const { showId, partNames } = batch;
    if (!showId || partNames.size === 1) return {};
    return api.call(roomEndpoints.getRoom, {
      params: { id: showId },
      query: { parts: [...partNames].join() },
    });
  }

  /** Resolves to undefined when the read needs a request of its own. */
  async function readInBatch({ name }: RoomPart, showId: string | undefined): Promise<unknown> {
    if (!pending) {
      const batch = { partNames: new Set<string>() };
      pending = { batch, room: sendBatch(batch) };
    }
    const { batch, room } = pending;
    batch.showId ??= showId;
    if (showId !== undefined && showId !== batch.showId) return undefined;
    batch.partNames.add(name);
    return (await room)[name];
  }

  const call: Call = async (endpoint, input = {}) => {
    const part = findPart(endpoint, input);
    return (part && (await readInBatch(part, input.params?.id))) ?? (api.call as Call)(endpoint, input);
  };
  return { call: call as ApiClient['call'] };
}
