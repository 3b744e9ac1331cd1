/** Returns a function that queues an item. `applyBatch` runs at once when idle, then at most once per `intervalMs`. */
export function createBatchQueue<Item>(
  intervalMs: number,
  applyBatch: (batch: Item[]) => void,
): (item: Item) => void {
  const queuedItems: Item[] = [];
  let isIdle = true;

  function flushQueue(): void {
    isIdle = queuedItems.length === 0;
    if (isIdle) return;
    applyBatch(queuedItems.splice(0));
    setTimeout(flushQueue, intervalMs);
  }

  return (item) => {
    queuedItems.push(item);
    if (isIdle) flushQueue();
  };
}
