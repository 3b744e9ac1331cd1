export const loadSampleMarket: (...parameters: unknown[]) => Promise<void> = () => Promise.resolve();
