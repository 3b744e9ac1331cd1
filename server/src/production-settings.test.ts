import { expect, test } from 'vitest';
import { parseProductionSettings } from './production-settings';

function listRefusedNames(variables) {
  try {
    parseProductionSettings(variables);
    return [];
  } catch (error) {
    return error.message.match(/(?<=^ {2})\w+(?=:)/gm);
  }
}

test('one list names the problems of every group of settings', () => {
  const variables = { JWT_SECRET: 'a'.repeat(64), S3_ACCESS_KEY_ID: 'key', APPLE_TEAM_ID: 'TEAM' };
  expect(listRefusedNames(variables)).toEqual(
    expect.arrayContaining([
      'JWT_SECRET',
      'DATABASE_URL',
      'ADAPTERS_MODULE',
      'MEDIAMTX_HLS_URL',
      'S3_BUCKET_URL',
      'S3_SECRET_ACCESS_KEY',
      'APPLE_KEY_ID',
      'TERMS_URL',
    ]),
  );
});

test('empty Apple and S3 variables require nothing of their groups', () => {
  expect(listRefusedNames({ APPLE_BUNDLE_ID: '', S3_BUCKET_URL: '' }).join()).not.toMatch(/APPLE_|S3_/);
});

test.each([
  ['ADAPTERS_MODULE', 'no-such-module.ts'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['MEDIAMTX_RTMP_URL', 'https://video.example.com'],
  ['WEB_DIR', 'no-such-directory'],
])('%s=%s is refused', (name, value) => {
  expect(listRefusedNames({ [name]: value })).toContain(name);
});

test('TRUSTED_PROXIES accepts a list of addresses and ranges', () => {
  expect(listRefusedNames({ TRUSTED_PROXIES: '127.0.0.1, ::1,10.0.0.0/8' })).not.toContain('TRUSTED_PROXIES');
});
