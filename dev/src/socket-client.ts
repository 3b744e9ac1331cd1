import { once } from 'node:events';
import { SOCKET_PATH, type ClientMessage, type SocketEvent } from '@lca/contract/socket';
import { WebSocket } from 'ws';

const EVENT_TIMEOUT_MS = 30_000;

type ReceivedEvent = SocketEvent & Record<string, unknown>;

export interface RecordingSocket {
  events: ReceivedEvent[];
  /** Resolves to the close code. */
  closed: Promise<number>;
  send: (message: ClientMessage) => void;
  /** Resolves to the first event, past or future, that has one of `types`. */
  waitForEvent: (...types: string[]) => Promise<ReceivedEvent>;
  close: () => void;
}

/** Resolves once the server has accepted or refused the subscription to `channel`. */
export async function connectSocket(
  serverUrl: string,
  { token, channel }: { token?: string; channel: string },
): Promise<RecordingSocket> {
  const socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + SOCKET_PATH);
  const events: ReceivedEvent[] = [];
  socket.on('message', (data: Buffer) => events.push(...(JSON.parse(data.toString()) as ReceivedEvent[])));
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  const send = (message: ClientMessage): void => socket.send(JSON.stringify(message));

  async function waitForEvent(...types: string[]): Promise<ReceivedEvent> {
    const signal = AbortSignal.timeout(EVENT_TIMEOUT_MS);
    for (;;) {
      const event = events.find(({ type }) => types.includes(type));
      if (event) return event;
      await once(socket, 'message', { signal });
    }
  }

  await once(socket, 'open');
  if (token) send({ type: 'authenticate', token });
  send({ type: 'subscribe', channel });
  await waitForEvent('subscribed', 'refused');
  return { events, closed, send, waitForEvent, close: () => socket.close() };
}
