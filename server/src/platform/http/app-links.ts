import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

const ANDROID_APP_PATTERN = /^[\w.]+\/([0-9A-F]{2}:){31}[0-9A-F]{2}$/;

export const appLinkSettingsSchema = z.object({
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be TEAM_ID.BUNDLE_ID')
    .optional(),
  ANDROID_APP_ID: z
    .string()
    .regex(
      ANDROID_APP_PATTERN,
      "must be PACKAGE/FINGERPRINT, with the signing certificate's SHA-256 as AB:CD:…",
    )
    .optional(),
});

function buildAndroidStatement(androidAppId: string): object {
  const [packageName, fingerprint] = androidAppId.split('/');
  return {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: { namespace: 'android_app', package_name: packageName, sha256_cert_fingerprints: [fingerprint] },
  };
}

/** The files from which iOS and Android learn that the phone app may open this server's links. */
export function serveAppLinkFiles(
  http: FastifyInstance,
  { IOS_APP_ID, ANDROID_APP_ID }: z.infer<typeof appLinkSettingsSchema>,
): void {
  const options = { schema: { hide: true } };
  http.get('/.well-known/apple-app-site-association', options, () => ({
    applinks: { details: IOS_APP_ID ? [{ appIDs: [IOS_APP_ID], components: [{ '/': '*' }] }] : [] },
  }));
  http.get('/.well-known/assetlinks.json', options, () =>
    ANDROID_APP_ID ? [buildAndroidStatement(ANDROID_APP_ID)] : [],
  );
}
