/** The server's time, as an offset from the monotonic clock. Once measured, the device's date plays no part. */
export interface ServerClock {
  getTimeMs: () => number;
  /** `sentAtMs` is the `performance.now()` at which the ping was sent. */
  addSample: (sentAtMs: number, serverTimeMs: number) => void;
}

export function createServerClock(): ServerClock {
  let best = { offsetMs: Date.now() - performance.now(), uncertaintyMs: Infinity };
  return {
    getTimeMs: () => performance.now() + best.offsetMs,
    addSample(sentAtMs, serverTimeMs) {
      const uncertaintyMs = (performance.now() - sentAtMs) / 2;
      const offsetMs = serverTimeMs - (sentAtMs + uncertaintyMs);
      // The monotonic clock pauses while a phone sleeps, so a sample that contradicts the best one replaces it.
      const isContradiction = Math.abs(offsetMs - best.offsetMs) > uncertaintyMs + best.uncertaintyMs;
      if (uncertaintyMs <= best.uncertaintyMs || isContradiction) best = { offsetMs, uncertaintyMs };
    },
  };
}
