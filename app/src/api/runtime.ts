import type { User } from '@lca/contract/accounts';
import { createApiClient, type ApiClient } from '@lca/contract/client';
import { isTransientError } from '@lca/contract/errors';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Device } from '../device/device';
import { trackConnectivity } from './connectivity';
import { startOfflineCache } from './offline-cache';
import { createRoomLoader } from './room-loader';
import { createServerClock, type ServerClock } from './server-clock';
import { loadSessionStore, type SessionStore } from './session';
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

/** Sends the current token. Only the server's refusal of that token signs the user out; a network failure never does. */
function createSessionApi(serverUrl: string, session: SessionStore, onUnreachable: () => void): ApiClient {
  return {
    call(endpoint, ...input) {
      const token = session.getState().credentials?.token;
      function onStatus(status: number): void {
        if (status === 0) onUnreachable();
        const isTokenRefused = status === 401 && endpoint.access !== 'public';
        if (isTokenRefused && session.getState().credentials?.token === token)
          session.setState({ credentials: null });
      }
      return createApiClient({ serverUrl, token, onStatus }).call(endpoint, ...input);
    },
  };
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: (failureCount, error) => failureCount < 2 && isTransientError(error) },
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
