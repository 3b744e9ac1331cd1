import { setImmediate as yieldToEventLoop, setTimeout as sleep } from 'node:timers/promises';
import { createUnavailableError } from './http/errors';

/** A crowd is this many items within a second. */
const CROWD_ITEM_COUNT = 100;

interface QueuedItem<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

interface BatcherLimits {
  /** An item beyond this is refused with 503. */
  maxQueueLength: number;
  /** The pause between batches in a crowd, so that it costs a few large batches instead of many small ones. */
  pauseMs?: number;
}

/**
 * Keeps one call of `processBatch` in flight per key. The items of one turn of the event loop form the first batch,
 * and those that arrive during a batch form the next. `processBatch` returns one result per item, in order; if it
 * rejects, so does every item of that batch.
 */
export function createBatcher<Item, Result>(
  { maxQueueLength, pauseMs = 100 }: BatcherLimits,
  processBatch: (key: string, items: Item[]) => Promise<Result[]>,
): (key: string, item: Item) => Promise<Result> {
  const queues = new Map<string, QueuedItem<Item, Result>[]>();
  const arrivalTimesMs = new Array<number>(CROWD_ITEM_COUNT).fill(-Infinity);
  const isCrowded = (): boolean => performance.now() - (arrivalTimesMs[0] ?? 0) < 1000;

  async function drainQueue(key: string, queue: QueuedItem<Item, Result>[]): Promise<void> {
    queues.set(key, queue);
    await yieldToEventLoop();
    while (queue.length > 0) {
      const batch = queue.splice(0);
      try {
        const results = await processBatch(
          key,
          batch.map(({ item }) => item),
        );
        results.forEach((result, index) => batch[index]?.resolve(result));
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
      if (pauseMs > 0 && isCrowded()) await sleep(pauseMs);
    }
    queues.delete(key);
  }

  return (key, item) =>
    new Promise((resolve, reject) => {
      arrivalTimesMs.shift();
      arrivalTimesMs.push(performance.now());
      const queue = queues.get(key);
      if (!queue) void drainQueue(key, [{ item, resolve, reject }]);
      else if (queue.length < maxQueueLength) queue.push({ item, resolve, reject });
      else reject(createUnavailableError());
    });
}

const MAX_WAITING_READERS = 50_000;

/** Reads for simultaneous callers with one call of `readBatch` per key, so that a crowd takes one connection. */
export function createBatchReader<Item, Result>(
  readBatch: (items: Item[], key: string) => Promise<Result[]>,
): (item: Item, key?: string) => Promise<Result> {
  const queueRead = createBatcher({ maxQueueLength: MAX_WAITING_READERS }, (key, items: Item[]) =>
    readBatch(items, key),
  );
  return (item, key = '') => queueRead(key, item);
}

/**
 * Lets simultaneous callers with one key share one `read`, as when a crowd opens the same room. Unlike a cache it is
 * never stale: each caller gets the result of a read that started after its call.
 */
export function createReadCoalescer<Result>(): (key: string, read: () => Promise<Result>) => Promise<Result> {
  return createBatcher({ maxQueueLength: MAX_WAITING_READERS }, async (_key, reads) => {
    const sharedResult = reads.at(-1)?.();
    return sharedResult ? new Array<Result>(reads.length).fill(await sharedResult) : [];
  });
}
