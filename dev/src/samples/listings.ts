export const publishSampleListings: (...parameters: unknown[]) => Promise<void> = () => Promise.resolve();
