import { randomUUID } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import type { Bus } from '../bus/bus';
import { RateLimitError } from './errors';

const WINDOW_MS = 60_000;
/** Signed-in requests count against their user, so a shop's customers behind one address do not share a limit. */
export const MAX_REQUESTS_PER_WINDOW = { user: 6000, address: 30_000 };
/** A process reports a subject's requests to the other processes in steps of this size. */
const REPORT_STEP = 50;
const LIMITER_CHANNEL = 'request-limits';

/** Counts one request, and throws a 429 above the limit. */
export type CountRequest = (kind: keyof typeof MAX_REQUESTS_PER_WINDOW, subject: string) => void;

interface RequestsCountedEvent {
  type: 'requests_counted';
  processId: string;
  subject: string;
}

/** The limit on every route. It counts in memory, because a query per request would cost more than most requests. */
export function createRequestLimiter(bus: Bus): CountRequest {
  const processId = randomUUID();
  const counters = new LRUCache<string, { localCount: number; remoteCount: number }>({
    max: 200_000,
    ttl: WINDOW_MS,
    memoMethod: () => ({ localCount: 0, remoteCount: 0 }),
  });

  bus.subscribe((channel, event) => {
    if (channel !== LIMITER_CHANNEL) return;
    const report = event as RequestsCountedEvent;
    if (report.processId !== processId) counters.memo(report.subject).remoteCount += REPORT_STEP;
  });

  return (kind, subject) => {
    const counter = counters.memo(subject);
    if (counter.localCount + counter.remoteCount >= MAX_REQUESTS_PER_WINDOW[kind]) {
      throw new RateLimitError(
        'Too many requests. Wait a moment and try again.',
        Math.ceil(counters.getRemainingTTL(subject) / 1000),
      );
    }
    if (++counter.localCount % REPORT_STEP !== 0) return;
    const report: RequestsCountedEvent = { type: 'requests_counted', processId, subject };
    bus.publish(LIMITER_CHANNEL, report);
  };
}
