import {
  CLOSE_CODES,
  SOCKET_PATH,
  type ClientMessage,
  type ControlEvent,
  type SocketEvent,
} from '@lca/contract/socket';
import { createStore, type StoreApi } from 'zustand';
import type { ServerClock } from './server-clock';

const PING_INTERVAL_MS = 5000;
const MAX_UNANSWERED_PINGS = 2;
const MIN_RECONNECT_DELAY_MS = 250;
const MAX_RECONNECT_DELAY_MS = 5000;

type ChannelListener = (event: SocketEvent) => void;

/** The app's one socket. After a reconnect it subscribes again, and each listener receives `subscribed`. */
export interface AppSocket {
  /** `isConnected` turns true once the server's clock has been measured. */
  status: StoreApi<{ isConnected: boolean }>;
  subscribe: (channel: string, listener: ChannelListener) => () => void;
  /** True from `subscribe`, or from a lost connection, until the server accepts or refuses the subscription. */
  isSubscribing: (channel: string) => boolean;
  /** Replaces the connection at once, for example after the token or the network has changed. */
  reconnect: () => void;
  close: () => void;
}

interface SocketOptions {
  serverUrl: string;
  clock: ServerClock;
  getToken: () => string | undefined;
  onSessionEnded: () => void;
  onDisconnected: () => void;
}

function isPong(event: SocketEvent): event is Extract<ControlEvent, { type: 'pong' }> {
  return event.type === 'pong';
}

function isSubscriptionAnswer({ type }: SocketEvent): boolean {
  return type === 'subscribed' || type === 'refused';
}

export function createSocket({
  serverUrl,
  clock,
  getToken,
  onSessionEnded,
  onDisconnected,
}: SocketOptions): AppSocket {
  const status = createStore(() => ({ isConnected: false }));
  const listenersByChannel = new Map<string, Set<ChannelListener>>();
  const answeredChannels = new Set<string>();
  let socket: WebSocket | undefined;
  let pingTimer: ReturnType<typeof setInterval> | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let unansweredPingCount = 0;

  function send(message: ClientMessage): void {
    if (socket?.readyState === WebSocket.OPEN) socket.send(JSON.stringify(message));
  }

  function sendPing(): void {
    if (unansweredPingCount++ >= MAX_UNANSWERED_PINGS) scheduleReconnect();
    else send({ type: 'ping', clientTimeMs: performance.now() });
  }

  function handleOpen(): void {
    sendPing();
    const token = getToken();
    if (token) send({ type: 'authenticate', token });
    for (const channel of listenersByChannel.keys()) send({ type: 'subscribe', channel });
  }

  function handleEvent(event: SocketEvent): void {
    unansweredPingCount = 0;
    if (isPong(event)) {
      clock.addSample(event.clientTimeMs, event.serverTimeMs);
      failureCount = 0;
      status.setState({ isConnected: true });
    }
    const { channel = '' } = event;
    const listeners = listenersByChannel.get(channel);
    if (listeners && isSubscriptionAnswer(event)) answeredChannels.add(channel);
    for (const listener of listeners ?? []) listener(event);
  }

  function close(): void {
    clearInterval(pingTimer);
    clearTimeout(reconnectTimer);
    if (socket) Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
    socket = undefined;
    answeredChannels.clear();
    status.setState({ isConnected: false });
  }

  function scheduleReconnect(): void {
    close();
    onDisconnected();
    // The jitter spreads out the viewers of a restarted server.
    const delayMs =
      Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount++, MAX_RECONNECT_DELAY_MS) * (0.5 + Math.random());
    reconnectTimer = setTimeout(reconnect, delayMs);
  }

  function reconnect(): void {
    close();
    unansweredPingCount = 0;
    pingTimer = setInterval(sendPing, PING_INTERVAL_MS);
    socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + SOCKET_PATH);
    socket.onopen = handleOpen;
    socket.onmessage = ({ data }: MessageEvent<string>) =>
      (JSON.parse(data) as SocketEvent[]).forEach(handleEvent);
    socket.onclose = ({ code }) =>
      code === CLOSE_CODES.sessionEnded ? onSessionEnded() : scheduleReconnect();
  }

  function subscribe(channel: string, listener: ChannelListener): () => void {
    const listeners = listenersByChannel.get(channel) ?? new Set();
    listenersByChannel.set(channel, listeners.add(listener));
    if (listeners.size === 1) send({ type: 'subscribe', channel });
    return () => {
      listeners.delete(listener);
      if (listeners.size > 0) return;
      listenersByChannel.delete(channel);
      answeredChannels.delete(channel);
      send({ type: 'unsubscribe', channel });
    };
  }

  function isSubscribing(channel: string): boolean {
    return listenersByChannel.has(channel) && !answeredChannels.has(channel);
  }

  reconnect();
  return { status, subscribe, isSubscribing, reconnect, close };
}
