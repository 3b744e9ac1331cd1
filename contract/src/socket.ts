import * as z from 'zod';

export const SOCKET_PATH = '/api/socket';

/** Application close codes of the socket. */
export const CLOSE_CODES = { sessionEnded: 4401, rateLimited: 4429 } as const;

export type ChannelKind = 'show' | 'listing' | 'card' | 'user';
export type ChannelName = `${ChannelKind}:${string}`;

const channelSchema = z.string().max(250);

export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), token: z.string().max(2000) }),
  z.object({ type: z.literal('subscribe'), channel: channelSchema }),
  z.object({ type: z.literal('unsubscribe'), channel: channelSchema }),
  z.object({ type: z.literal('ping'), clientTimeMs: z.number() }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

/** Each frame from the server is an array of events. An event published on a channel also carries `channel`. */
export interface SocketEvent {
  type: string;
  channel?: string;
}

export type ControlEvent =
  | { type: 'subscribed'; channel: string }
  | { type: 'refused'; channel?: string; code: string; message: string }
  | { type: 'pong'; clientTimeMs: number; serverTimeMs: number };
