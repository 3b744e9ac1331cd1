import { useSyncExternalStore } from 'react';
import { useRuntime } from './runtime';

const TICK_INTERVAL_MS = 100;
const tickListeners = new Set<() => void>();
let tickTimer: ReturnType<typeof setInterval> | undefined;

/** All countdowns share one timer. */
function subscribeToTicks(listener: () => void): () => void {
  if (tickListeners.size === 0)
    tickTimer = setInterval(() => tickListeners.forEach((notify) => notify()), TICK_INTERVAL_MS);
  tickListeners.add(listener);
  return () => {
    tickListeners.delete(listener);
    if (tickListeners.size === 0) clearInterval(tickTimer);
  };
}

/** Whole seconds until `endsAt` on the server's clock, never negative. Re-renders only when the number changes. */
export function useSecondsLeft(endsAt: string | null): number {
  const { clock } = useRuntime();
  return useSyncExternalStore(subscribeToTicks, () =>
    endsAt ? Math.max(0, Math.ceil((Date.parse(endsAt) - clock.getTimeMs()) / 1000)) : 0,
  );
}
