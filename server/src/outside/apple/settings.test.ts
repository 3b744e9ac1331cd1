import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createRootAuthority } from '@lca/dev/stand-ins/apple/certificates';
import { afterAll, expect, test } from 'vitest';
import { appleSettingsSchema, createAppleServices } from '.';
import { parseSettings } from '../../platform/settings';

const directory = await mkdtemp(path.join(tmpdir(), 'lca-apple-'));
afterAll(() => rm(directory, { recursive: true }));

const VARIABLES = {
  APPLE_BUNDLE_ID: 'com.example.app',
  APPLE_APP_ID: '123',
  APPLE_ROOT_CERTIFICATE_FILE: path.join(directory, 'root.cer'),
  APPLE_TEAM_ID: 'TEAM',
  APPLE_KEY_ID: 'KEY',
  APPLE_PRIVATE_KEY_FILE: path.join(directory, 'key.p8'),
  TERMS_URL: 'https://example.com/terms',
  PRIVACY_URL: 'https://example.com/privacy',
};
const root = await createRootAuthority();
await writeFile(VARIABLES.APPLE_ROOT_CERTIFICATE_FILE, root.certificatePem);
await writeFile(VARIABLES.APPLE_PRIVATE_KEY_FILE, root.privateKeyPem);

const loadServices = async (variables) => createAppleServices(parseSettings(appleSettingsSchema, variables));

test('a complete configuration gives the services', async () => {
  expect((await loadServices(VARIABLES)).legalLinks.termsUrl).toBe(VARIABLES.TERMS_URL);
});

test.each(['Xcode', 'LocalTesting'])('the %s environment is refused', async (name) => {
  await expect(loadServices({ ...VARIABLES, APPLE_ENVIRONMENT: name })).rejects.toThrow(
    'accept unsigned purchases',
  );
});

test('a file of the wrong kind names its setting', async () => {
  const variables = { ...VARIABLES, APPLE_ROOT_CERTIFICATE_FILE: VARIABLES.APPLE_PRIVATE_KEY_FILE };
  await expect(loadServices(variables)).rejects.toThrow(
    /^APPLE_ROOT_CERTIFICATE_FILE .* could not be loaded/,
  );
});
