import { X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { Environment } from '@apple/app-store-server-library';
import type { LegalLinks } from '@lca/contract/vip';
import { importPKCS8 } from 'jose';
import * as z from 'zod';
import { httpUrlSchema } from '../../platform/settings';
import { StartupError } from '../../platform/startup-error';
import { createAppStoreVerifier, type AppStoreVerifier } from './app-store';
import { APPLE_ID_URL, createAppleSignIn, type AppleSignIn } from './sign-in';

export interface AppleServices {
  signIn: AppleSignIn;
  appStore: AppStoreVerifier;
  legalLinks: LegalLinks;
}

const environmentSchema = z.enum(
  [Environment.PRODUCTION, Environment.SANDBOX],
  'must be Production or Sandbox; the Xcode and LocalTesting environments accept unsigned purchases',
);

export const appleSettingsSchema = z.object({
  APPLE_BUNDLE_ID: z.string(),
  APPLE_APP_ID: z.coerce.number("must be the app's numeric Apple ID").int().positive(),
  APPLE_ROOT_CERTIFICATE_FILE: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY_FILE: z.string(),
  TERMS_URL: httpUrlSchema,
  PRIVACY_URL: httpUrlSchema,
  APPLE_ENVIRONMENT: environmentSchema.optional(),
});
type AppleSettings = z.infer<typeof appleSettingsSchema>;

async function loadSettingFile<Value>(
  name: keyof AppleSettings,
  filePath: string,
  parse: (bytes: Buffer) => Value | Promise<Value>,
): Promise<Value> {
  try {
    return await parse(await readFile(filePath));
  } catch (error) {
    throw new StartupError(`${name} (${filePath}) could not be loaded: ${String(error)}`);
  }
}

export async function createAppleServices(settings: AppleSettings): Promise<AppleServices> {
  return {
    signIn: createAppleSignIn({
      apiUrl: APPLE_ID_URL,
      bundleId: settings.APPLE_BUNDLE_ID,
      teamId: settings.APPLE_TEAM_ID,
      keyId: settings.APPLE_KEY_ID,
      privateKey: await loadSettingFile('APPLE_PRIVATE_KEY_FILE', settings.APPLE_PRIVATE_KEY_FILE, (bytes) =>
        importPKCS8(bytes.toString(), 'ES256'),
      ),
    }),
    appStore: createAppStoreVerifier({
      rootCertificate: await loadSettingFile(
        'APPLE_ROOT_CERTIFICATE_FILE',
        settings.APPLE_ROOT_CERTIFICATE_FILE,
        (bytes) => new X509Certificate(bytes).raw,
      ),
      bundleId: settings.APPLE_BUNDLE_ID,
      appAppleId: settings.APPLE_APP_ID,
      isSandboxOnly: settings.APPLE_ENVIRONMENT === Environment.SANDBOX,
      enableOnlineChecks: true,
    }),
    legalLinks: { termsUrl: settings.TERMS_URL, privacyUrl: settings.PRIVACY_URL },
  };
}
