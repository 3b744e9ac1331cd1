import type { ChannelName, SocketEvent } from '@lca/contract/socket';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useRuntime, useUser } from './runtime';

type EventHandlers<Event extends SocketEvent> = {
  [Type in Event['type']]?: (event: Extract<Event, { type: Type }>) => void;
} & {
  /** Events may have been missed before this point, so refetch here. Also runs after each reconnect. */
  subscribed?: () => void;
};

/** Handles the events of `channel`, by type, while the component is mounted. */
export function useChannel<Event extends SocketEvent>(
  channel: ChannelName | null,
  handlers: EventHandlers<Event>,
): void {
  const { socket } = useRuntime();
  const handleEvent = useEffectEvent((event: SocketEvent) => {
    (handlers as Record<string, ((event: SocketEvent) => void) | undefined>)[event.type]?.(event);
  });
  useEffect(
    () => (channel ? socket.subscribe(channel, (event) => handleEvent(event)) : undefined),
    [socket, channel],
  );
}

/** `useChannel` for the signed-in user's private channel. */
export function useUserChannel<Event extends SocketEvent>(handlers: EventHandlers<Event>): void {
  const user = useUser();
  useChannel(user && `user:${user.id}`, handlers);
}

export function useIsSocketConnected(): boolean {
  return useStore(useRuntime().socket.status, (status) => status.isConnected);
}
