import { existsSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod';
import { adapterSettingsSchema } from './outside/adapters';
import { appleSettingsSchema } from './outside/apple';
import { mediaMtxSettingsSchema } from './outside/mediamtx';
import { s3SettingsSchema } from './outside/s3-photo-store';
import { parseSettings, settingsSchema } from './platform/settings';

const requiredSettingsSchema = settingsSchema.extend({
  ...adapterSettingsSchema.shape,
  ...mediaMtxSettingsSchema.shape,
  WEB_DIR: z
    .string()
    .refine(
      (directory) => existsSync(path.join(directory, 'index.html')),
      'holds no browser build; run `npm run build`',
    )
    .prefault(path.join(import.meta.dirname, '../../app/dist')),
});

const withoutAppleSchema = z.object({ APPLE_BUNDLE_ID: z.never().optional() });
const withoutS3Schema = z.object({ S3_BUCKET_URL: z.never().optional() });

type ProductionSettings = z.output<typeof requiredSettingsSchema> &
  z.output<typeof appleSettingsSchema | typeof withoutAppleSchema> &
  z.output<typeof s3SettingsSchema | typeof withoutS3Schema>;

/** Apple and S3 are optional, but one `APPLE_` or `S3_` variable makes the rest of its group required. */
export function parseProductionSettings(variables: NodeJS.ProcessEnv): ProductionSettings {
  const hasGroup = (prefix: string): boolean =>
    Object.entries(variables).some(([name, value]) => name.startsWith(prefix) && value);
  const schema = requiredSettingsSchema
    .and(hasGroup('APPLE_') ? appleSettingsSchema : withoutAppleSchema)
    .and(hasGroup('S3_') ? s3SettingsSchema : withoutS3Schema);
  return parseSettings(schema, variables);
}
