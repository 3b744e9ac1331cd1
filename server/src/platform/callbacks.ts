type Callback<Parameters extends unknown[]> = (...parameters: Parameters) => Promise<unknown>;

/** Combines callbacks into one that runs them in order. They share a transaction, so they cannot run concurrently. */
export function combineCallbacks<Parameters extends unknown[]>(
  callbacks: NoInfer<Callback<Parameters>>[],
): (...parameters: Parameters) => Promise<void> {
  return async (...parameters) => {
    for (const callback of callbacks) await callback(...parameters);
  };
}
