import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { afterAll, expect, test } from 'vitest';
import { appLinkSettingsSchema } from './app-links';

const FINGERPRINT = Array(32).fill('A7').join(':');
const IOS_APP_ID = 'AB12CD34EF.com.example.cards';

const environment = await startTestEnvironment({
  variables: { IOS_APP_ID, ANDROID_APP_ID: `com.example.cards/${FINGERPRINT}` },
});
afterAll(environment.close);

async function fetchWellKnownFile(fileName) {
  return (await fetch(`${environment.url}/.well-known/${fileName}`)).json();
}

test('the iOS app may open every path', async () => {
  const { applinks } = await fetchWellKnownFile('apple-app-site-association');
  expect(applinks.details).toEqual([{ appIDs: [IOS_APP_ID], components: [{ '/': '*' }] }]);
});

test('the Android app is named by its package and certificate', async () => {
  expect(await fetchWellKnownFile('assetlinks.json')).toMatchObject([
    { target: { package_name: 'com.example.cards', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});

test('an Android package without a fingerprint is refused', () => {
  expect(() => appLinkSettingsSchema.parse({ ANDROID_APP_ID: 'com.example.cards' })).toThrow(
    'PACKAGE/FINGERPRINT',
  );
});
