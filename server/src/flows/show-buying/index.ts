export const registerShowBuying: (dependencies: object) => void = () => undefined;
export const findSpendingLimitRefusal: (...parameters: unknown[]) => Promise<null> = () =>
  Promise.resolve(null);
export const loadSpendingLimitCheck = (): Promise<() => null> => Promise.resolve(() => null);
