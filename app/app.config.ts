// Adds the operator's settings to app.json. Its paths start with ../app so that they also resolve from dev/.
import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Makes https links to `host` open the app. */
function addAppLinks(config: Partial<ExpoConfig>, host: string): Partial<ExpoConfig> {
  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host }],
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
}

export default function createConfig({ config: baseConfig }: ConfigContext): Partial<ExpoConfig> {
  const { EXPO_PUBLIC_SERVER_URL: serverUrl, GOOGLE_SERVICES_JSON: googleServicesFile } = process.env;
  const config = { ...baseConfig, android: { ...baseConfig.android, googleServicesFile } };

  if (serverUrl?.startsWith('https://')) return addAppLinks(config, new URL(serverUrl).hostname);
  if (process.env.EAS_BUILD)
    throw new Error('EXPO_PUBLIC_SERVER_URL must be an https:// URL in a release build');
  return config;
}
