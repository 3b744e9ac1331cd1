import type { User } from '@lca/contract/accounts';
import type { ApiClient } from '@lca/contract/client';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Device } from '../device/device';
import { trackConnectivity } from './connectivity';
import { startOfflineCache } from './offline-cache';
import { createRoomLoader } from './room-loader';
import { createServerClock, type ServerClock } from './server-clock';
import { loadSessionStore, type SessionStore } from './session';
import { createSessionApi } from './session-api';
import { shouldRetry } from './should-retry';
import { createSocket, type AppSocket } from './socket';

/** The app's long-lived objects, created once at start. */
export interface Runtime {
  device: Device;
  session: SessionStore;
  api: ApiClient;
  clock: ServerClock;
  socket: AppSocket;
  queryClient: QueryClient;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: shouldRetry },
      // A mutation fails at once while offline. Bids, purchases and chat must never be sent later.
      mutations: { networkMode: 'always' },
    },
  });
}

export async function createRuntime(device: Device): Promise<Runtime> {
  const session = await loadSessionStore(device.secureStorage);
  const checkConnectivity = trackConnectivity(device);
  const queryClient = createQueryClient();
  await startOfflineCache(queryClient, session, device);
  const clock = createServerClock();
  const socket = createSocket({
    serverUrl: device.serverUrl,
    clock,
    getToken: () => session.getState().credentials?.token,
    onSessionEnded: () => session.setState({ credentials: null }),
    onDisconnected: checkConnectivity,
  });

  // A socket that outlived a network change or a suspension of the app may be dead without having closed.
  const reconnectIfActive = (isActive: boolean): void => (isActive ? socket.reconnect() : undefined);
  onlineManager.subscribe(reconnectIfActive);
  device.subscribeToForeground(reconnectIfActive);

  session.subscribe(({ credentials }, previous) => {
    if (credentials?.token !== previous.credentials?.token) socket.reconnect();
  });

  return {
    device,
    session,
    api: createRoomLoader({
      api: createSessionApi(device.serverUrl, session, checkConnectivity),
      socket,
      getUserId: () => session.getState().credentials?.user.id,
    }),
    clock,
    socket,
    queryClient,
  };
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called inside RuntimeContext');
  return runtime;
}

/** Null while signed out. */
export function useUser(): User | null {
  return useStore(useRuntime().session, (state) => state.credentials?.user ?? null);
}
