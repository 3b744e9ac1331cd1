export const recordCardSale: (...parameters: unknown[]) => Promise<void> = () => Promise.resolve();
