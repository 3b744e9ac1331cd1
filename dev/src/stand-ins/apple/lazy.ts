/** Defers `load` until the first call. Most test environments never need the stand-in's keys. */
export function createLazyLoader<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let value: Promise<Value> | undefined;
  return () =>
    (value ??= load().catch((error: unknown) => {
      value = undefined;
      throw error;
    }));
}
