import { beforeAll, describe, expect, test } from 'vitest';
import { runExpo } from './expo';

async function introspectConfig(project) {
  const output = await runExpo(project, ['config', '--type', 'introspect', '--json'], {
    EXPO_PUBLIC_SERVER_URL: 'https://cards.example.com',
  });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  return { infoPlist: ios.infoPlist, entitlements: ios.entitlements, manifest: android.manifest.manifest };
}

let release;
let development;

beforeAll(async () => {
  [release, development] = await Promise.all([introspectConfig('app'), introspectConfig('dev')]);
});

describe('iOS', () => {
  test('asks only for the camera, the microphone and the photo library', () => {
    const usageKeys = Object.keys(release.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test("is entitled only to push, Sign in with Apple and the server's links", () => {
    expect(release.entitlements).toEqual({
      'aps-environment': 'development',
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.associated-domains': ['applinks:cards.example.com'],
    });
  });

  test('has no background mode', () => {
    expect(release.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('allows plain HTTP only in the dev project', () => {
    expect(release.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
    expect(development.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
  });
});

describe('Android', () => {
  test('requests only the permissions that the app uses', () => {
    const permissions = release.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);
    expect(permissions.sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
      // The photo picker requires it on Android 10 and earlier.
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('refuses plain HTTP', () => {
    expect(release.manifest.application[0].$['android:usesCleartextTraffic']).toBe('false');
  });

  test("opens its own scheme and the server's links", () => {
    const intentFilters = release.manifest.application[0].activity[0]['intent-filter'];
    expect(intentFilters.flatMap((filter) => filter.data ?? []).map(({ $ }) => $)).toEqual([
      { 'android:scheme': 'livecardauction' },
      { 'android:scheme': 'https', 'android:host': 'cards.example.com' },
    ]);
  });

  test('has the same permissions in the dev project', () => {
    expect(development.manifest['uses-permission']).toEqual(release.manifest['uses-permission']);
  });
});
