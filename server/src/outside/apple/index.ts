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

const requiredSettingsSchema = z.object({
  APPLE_BUNDLE_ID: z.string(),
  APPLE_APP_ID: z.coerce.number("must be the app's numeric Apple ID").int().positive(),
  APPLE_ROOT_CERTIFICATE_FILE: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY_FILE: z.string(),
  TERMS_URL: httpUrlSchema,
  PRIVACY_URL: httpUrlSchema,
});

const environmentSchema = z.enum(
  [Environment.PRODUCTION, Environment.SANDBOX],
  'must be Production or Sandbox; the Xcode and LocalTesting environments accept unsigned purchases',
);

export const appleSettingsSchema = requiredSettingsSchema.partial().extend({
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

/** Returns null when no `APPLE_` setting is present. Throws a `StartupError` for a partial configuration. */
export async function createAppleServices(settings: AppleSettings): Promise<AppleServices | null> {
  if (!Object.keys(settings).some((name) => name.startsWith('APPLE_'))) return null;
  const { data, error } = requiredSettingsSchema.safeParse(settings);
  if (error) {
    const missingNames = error.issues.map((issue) => issue.path.join('.')).join(', ');
    throw new StartupError(`Apple is partly configured: set ${missingNames}, or unset every APPLE_ setting.`);
  }

  return {
    signIn: createAppleSignIn({
      apiUrl: APPLE_ID_URL,
      bundleId: data.APPLE_BUNDLE_ID,
      teamId: data.APPLE_TEAM_ID,
      keyId: data.APPLE_KEY_ID,
      privateKey: await loadSettingFile('APPLE_PRIVATE_KEY_FILE', data.APPLE_PRIVATE_KEY_FILE, (bytes) =>
        importPKCS8(bytes.toString(), 'ES256'),
      ),
    }),
    appStore: createAppStoreVerifier({
      rootCertificate: await loadSettingFile(
        'APPLE_ROOT_CERTIFICATE_FILE',
        data.APPLE_ROOT_CERTIFICATE_FILE,
        (bytes) => new X509Certificate(bytes).raw,
      ),
      bundleId: data.APPLE_BUNDLE_ID,
      appAppleId: data.APPLE_APP_ID,
      isSandboxOnly: settings.APPLE_ENVIRONMENT === Environment.SANDBOX,
      enableOnlineChecks: true,
    }),
    legalLinks: { termsUrl: data.TERMS_URL, privacyUrl: data.PRIVACY_URL },
  };
}
