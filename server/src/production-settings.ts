import { existsSync, lstatSync, mkdtempSync, rmdirSync, statSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod';
import { adapterSettingsSchema } from './outside/adapters';
import { appleSettingsSchema } from './outside/apple';
import { mediaMtxSettingsSchema } from './outside/mediamtx';
import { s3SettingsSchema } from './outside/s3-photo-store';
import { parseSettings, PLACEHOLDER_PATTERN, settingsSchema } from './platform/settings';

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const INSECURE_URL =
  'must be an https:// URL unless its host is loopback; the camera needs HTTPS, and an HTTPS page cannot load HTTP';

function isSecureUrl(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || LOOPBACK_HOST_PATTERN.test(hostname);
}

function isDirectory(directory: string): boolean {
  return existsSync(directory) && statSync(directory).isDirectory();
}

/** Tries a write in `directory` or, if it does not exist yet, in its nearest existing ancestor. */
function canWriteDirectory(directory: string): boolean {
  try {
    if (!lstatSync(directory, { throwIfNoEntry: false }))
      return canWriteDirectory(path.resolve(directory, '..'));
    rmdirSync(mkdtempSync(path.join(directory, '.write-check-')));
    return true;
  } catch {
    return false;
  }
}

const requiredSettingsSchema = settingsSchema.extend({
  ...adapterSettingsSchema.shape,
  ...mediaMtxSettingsSchema.shape,
  PUBLIC_URL: settingsSchema.shape.PUBLIC_URL.refine(isSecureUrl, INSECURE_URL),
  CARD_FORM_URL: settingsSchema.shape.CARD_FORM_URL.refine(isSecureUrl, INSECURE_URL),
  MEDIAMTX_WEBRTC_URL: mediaMtxSettingsSchema.shape.MEDIAMTX_WEBRTC_URL.refine(isSecureUrl, INSECURE_URL),
  MEDIAMTX_HLS_URL: mediaMtxSettingsSchema.shape.MEDIAMTX_HLS_URL.refine(isSecureUrl, INSECURE_URL),
  SMTP_URL: settingsSchema.shape.SMTP_URL.refine(
    (url) => !PLACEHOLDER_PATTERN.test(URL.parse(url)?.password ?? ''),
    'has a placeholder or a guessable value as its password',
  ),
  MARKET_DATA_DIR: z.string().refine(isDirectory, 'must name a directory that exists').optional(),
  WEB_DIR: z
    .string()
    .refine(
      (directory) => existsSync(path.join(directory, 'index.html')),
      'holds no browser build; run `npm run build`',
    )
    .prefault(path.join(import.meta.dirname, '../../app/dist')),
});

const withoutAppleSchema = z.object({ APPLE_BUNDLE_ID: z.never().optional() });
const withS3Schema = s3SettingsSchema.extend({
  S3_SECRET_ACCESS_KEY: s3SettingsSchema.shape.S3_SECRET_ACCESS_KEY.refine(
    (key) => !PLACEHOLDER_PATTERN.test(key),
    'is a placeholder or a guessable value',
  ),
});
const withoutS3Schema = z.object({
  S3_BUCKET_URL: z.never().optional(),
  PHOTO_DIR: z
    .string('must name a directory outside the checkout, unless S3_BUCKET_URL is set')
    .refine(canWriteDirectory, 'must name a directory that this user can create and write to'),
});

type ProductionSettings = z.output<typeof requiredSettingsSchema> &
  z.output<typeof appleSettingsSchema | typeof withoutAppleSchema> &
  z.output<typeof withS3Schema | typeof withoutS3Schema>;

/** Apple and S3 are optional, but one `APPLE_` or `S3_` variable makes the rest of its group required. */
export function parseProductionSettings(variables: NodeJS.ProcessEnv): ProductionSettings {
  const hasGroup = (prefix: string): boolean =>
    Object.entries(variables).some(([name, value]) => name.startsWith(prefix) && value);
  const schema = requiredSettingsSchema
    .and(hasGroup('APPLE_') ? appleSettingsSchema : withoutAppleSchema)
    .and(hasGroup('S3_') ? withS3Schema : withoutS3Schema);
  return parseSettings(schema, variables);
}
