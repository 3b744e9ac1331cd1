export const registerAlerts: (dependencies: object) => void = () => undefined;
export const alertListingPublished: (...parameters: unknown[]) => Promise<void> = () => Promise.resolve();
export const alertOrderUpdate: (...parameters: unknown[]) => Promise<void> = () => Promise.resolve();
export const alertOutbid: (...parameters: unknown[]) => Promise<void> = () => Promise.resolve();
export const alertShowStarted: (...parameters: unknown[]) => Promise<void> = () => Promise.resolve();
export const alertWinDeclined: (...parameters: unknown[]) => Promise<void> = () => Promise.resolve();
