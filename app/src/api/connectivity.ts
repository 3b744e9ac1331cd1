import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { System } from '../device/system/types';

const PROBE_INTERVAL_MS = 2000;
const PROBE_TIMEOUT_MS = 10_000;

/**
 * Keeps TanStack Query's `onlineManager` true to whether the server can be reached.
 * Returns the function to call when a request or the socket has failed.
 */
export function trackConnectivity({
  serverUrl,
  subscribeToNetwork,
  subscribeToForeground,
}: System): () => void {
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let isProbing = false;

  async function probeServer(): Promise<void> {
    if (isProbing) return;
    isProbing = true;
    clearTimeout(probeTimer);
    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), PROBE_TIMEOUT_MS);
    const response = await fetch(`${serverUrl}/api/health`, { signal: controller.signal }).catch(() => null);
    clearTimeout(timeout);
    isProbing = false;

    onlineManager.setOnline(response?.ok ?? false);
    if (!response?.ok) probeTimer = setTimeout(() => void probeServer(), PROBE_INTERVAL_MS);
  }

  onlineManager.setEventListener((setOnline) =>
    subscribeToNetwork((hasNetwork) => {
      if (hasNetwork) void probeServer();
      else setOnline(false);
    }),
  );
  focusManager.setEventListener(subscribeToForeground);
  return () => void probeServer();
}

const subscribeToOnline = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnline, () => onlineManager.isOnline());
}
