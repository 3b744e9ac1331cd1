import * as z from 'zod';

export type AppleServices = object;
export const appleSettingsSchema = z.object({});
export const createAppleServices: (settings: object) => Promise<AppleServices | null> = () =>
  Promise.resolve(null);
