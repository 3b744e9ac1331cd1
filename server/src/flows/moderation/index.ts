export const registerModeration: (dependencies: object) => void = () => undefined;
export const loadModerationCheck = (): Promise<() => null> => Promise.resolve(() => null);
