export const registerTrades: (dependencies: object) => void = () => undefined;
export const endSharingAndOffers: (...parameters: unknown[]) => Promise<null> = () => Promise.resolve(null);
