import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { appLinkSettingsSchema, serveAppLinkFiles } from './app-links';

const FINGERPRINT = Array(32).fill('A7').join(':');

async function fetchWellKnownFile(fileName, variables) {
  const http = Fastify();
  serveAppLinkFiles(http, appLinkSettingsSchema.parse(variables));
  return (await http.inject(`/.well-known/${fileName}`)).json();
}

test('the iOS app may open every path', async () => {
  const file = await fetchWellKnownFile('apple-app-site-association', {
    IOS_APP_ID: 'AB12CD34EF.com.example.cards',
  });
  expect(file.applinks.details).toEqual([
    { appIDs: ['AB12CD34EF.com.example.cards'], components: [{ '/': '*' }] },
  ]);
});

test('the Android app is named by its package and certificate', async () => {
  const file = await fetchWellKnownFile('assetlinks.json', {
    ANDROID_APP_ID: `com.example.cards/${FINGERPRINT}`,
  });
  expect(file).toMatchObject([
    { target: { package_name: 'com.example.cards', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});

test('an Android package without a fingerprint is refused', () => {
  expect(() => appLinkSettingsSchema.parse({ ANDROID_APP_ID: 'com.example.cards' })).toThrow(
    'PACKAGE/FINGERPRINT',
  );
});
