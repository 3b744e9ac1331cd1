import { createUnavailableError } from './http/errors';

interface QueuedItem<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Keeps one call of `processBatch` in flight per key. An item that finds its key idle starts at once; items that
 * arrive meanwhile form the next batch. `processBatch` returns one result per item, in order; if it rejects, so does
 * every item of that batch. An item beyond `maxQueueLength` is refused with 503.
 */
export function createBatcher<Item, Result>(
  maxQueueLength: number,
  processBatch: (key: string, items: Item[]) => Promise<Result[]>,
): (key: string, item: Item) => Promise<Result> {
  const queues = new Map<string, QueuedItem<Item, Result>[]>();

  async function drainQueue(key: string, queue: QueuedItem<Item, Result>[]): Promise<void> {
    queues.set(key, queue);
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
    }
    queues.delete(key);
  }

  return (key, item) =>
    new Promise((resolve, reject) => {
      const queue = queues.get(key);
      if (!queue) void drainQueue(key, [{ item, resolve, reject }]);
      else if (queue.length < maxQueueLength) queue.push({ item, resolve, reject });
      else reject(createUnavailableError());
    });
}

const MAX_WAITING_READERS = 50_000;

/**
 * Lets simultaneous callers with one key share one `read`, as when a crowd opens the same room. Unlike a cache it is
 * never stale: each caller gets the result of a read that started after its call.
 */
export function createReadCoalescer<Result>(): (key: string, read: () => Promise<Result>) => Promise<Result> {
  return createBatcher(MAX_WAITING_READERS, async (_key, reads) => {
    const sharedResult = reads.at(-1)?.();
    return sharedResult ? new Array<Result>(reads.length).fill(await sharedResult) : [];
  });
}
