import {
  CLOSE_CODES,
  type ChannelKind,
  type ChannelName,
  type ControlEvent,
  type SocketEvent,
} from '@lca/contract/socket';
import { createConflictError, createNotFoundError } from '../http/errors';
import type { Session } from '../session';
import { createRoom, type Room, type Viewer } from './room';

const MAX_CHANNELS_PER_CONNECTION = 200;

export interface Connection extends Viewer {
  session: Session | null;
  channels: Set<string>;
  sendControlEvent: (event: ControlEvent) => void;
  close: (code: number) => void;
}

interface ChannelPolicy {
  /** Throws an `ApiError` to refuse the subscription. `id` is unvalidated client input. */
  authorize?: (id: string, session: Session | null) => Promise<void> | void;
  /** Event types that may be thinned in a flood. */
  droppableTypes?: string[];
}

/** The sockets of this process, and the channels that they subscribe to. */
export interface SocketHub {
  defineChannel: (kind: ChannelKind, policy: ChannelPolicy) => void;
  /** Sends `event` to this process's subscribers only. `tx.publish` reaches every process. */
  deliverLocally: (channel: string, event: SocketEvent) => void;
  /** The ids of the channels of `kind` that have a subscriber in this process. */
  listChannelIds: (kind: ChannelKind) => string[];
  listSubscribers: (channel: ChannelName) => Connection[];
  listChannelKinds: () => string[];
  countConnections: () => number;
  listSessionIds: () => string[];
  closeSessions: (sessionIds: ReadonlySet<string>) => void;
  addConnection: (connection: Connection) => void;
  removeConnection: (connection: Connection) => void;
  subscribe: (connection: Connection, channel: string) => Promise<void>;
  unsubscribe: (connection: Connection, channel: string) => void;
}

function parseChannel(channel: string): { kind: string; id: string } {
  const [, kind = '', id = ''] = /^(\w+):(.+)$/.exec(channel) ?? [];
  return { kind, id };
}

export function createSocketHub(): SocketHub {
  const policies = new Map<string, ChannelPolicy>();
  const rooms = new Map<string, Room<Connection>>();
  const connections = new Set<Connection>();

  function unsubscribe(connection: Connection, channel: string): void {
    connection.channels.delete(channel);
    const room = rooms.get(channel);
    room?.removeViewer(connection);
    if (room?.cursors.size === 0) rooms.delete(channel);
  }

  return {
    defineChannel: (kind, policy) => void policies.set(kind, policy),
    deliverLocally(channel, event) {
      const room = rooms.get(channel);
      if (!room) return;
      const isDroppable =
        policies.get(parseChannel(channel).kind)?.droppableTypes?.includes(event.type) ?? false;
      room.appendEvent({ json: JSON.stringify({ ...event, channel }), isDroppable });
    },
    listChannelIds: (kind) =>
      [...rooms.keys()]
        .map(parseChannel)
        .filter((channel) => channel.kind === kind)
        .map((channel) => channel.id),
    listSubscribers: (channel) => [...(rooms.get(channel)?.cursors.keys() ?? [])],
    listChannelKinds: () => [...policies.keys()],
    countConnections: () => connections.size,
    listSessionIds: () => [...connections].flatMap(({ session }) => (session ? [session.id] : [])),
    closeSessions(sessionIds) {
      for (const connection of connections) {
        if (connection.session && sessionIds.has(connection.session.id))
          connection.close(CLOSE_CODES.sessionEnded);
      }
    },
    addConnection: (connection) => void connections.add(connection),
    removeConnection(connection) {
      connections.delete(connection);
      for (const channel of connection.channels) unsubscribe(connection, channel);
    },
    async subscribe(connection, channel) {
      const { kind, id } = parseChannel(channel);
      const policy = policies.get(kind);
      if (!policy) throw createNotFoundError('channel');
      if (connection.channels.size >= MAX_CHANNELS_PER_CONNECTION) {
        throw createConflictError(
          'too_many_channels',
          `A socket can follow at most ${MAX_CHANNELS_PER_CONNECTION} channels.`,
        );
      }
      await policy.authorize?.(id, connection.session);
      if (!connections.has(connection)) return;

      const room = rooms.get(channel) ?? createRoom<Connection>();
      rooms.set(channel, room);
      room.addViewer(connection);
      connection.channels.add(channel);
      connection.sendControlEvent({ type: 'subscribed', channel });
    },
    unsubscribe,
  };
}
