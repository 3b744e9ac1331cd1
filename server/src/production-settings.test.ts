import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, test } from 'vitest';
import { settingsSchema } from './platform/settings';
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
  ['MARKET_DATA_DIR', 'no-such-directory'],
  ['MARKET_DATA_DIR', 'package.json'],
  ['PHOTO_DIR', 'package.json'],
  ['PHOTO_DIR', 'package.json/photos'],
  ['JWT_SECRET', 'change-me-change-me-please-in-production'],
  ['JWT_SECRET', 'My5uperLongJwtSecretForTheAuction2027'],
  ['JWT_SECRET', 'nobody-will-ever-guess-this-signing-key-42'],
  ['JWT_SECRET', 'abcdefghijklmnopqrstuvwxyzABCDEF'],
  ['JWT_SECRET', 'k3Jd9xQ2mZ7'.repeat(3)],
  ['SMTP_URL', 'smtps://USER:PASSWORD@mail.example.com'],
  ['SMTP_URL', 'mail.example.com'],
  ['S3_SECRET_ACCESS_KEY', 'changeme'],
  ['PUBLIC_URL', 'cards.example.com'],
  ['PUBLIC_URL', 'https://example.com/cards'],
  ['PUBLIC_URL', 'https://cards.example.com?source=app'],
  ['PUBLIC_URL', 'https://cards.example.com/#home'],
  ['PUBLIC_URL', 'https://user@cards.example.com'],
  ['PUBLIC_URL', 'http://cards.example.com'],
  ['PUBLIC_URL', 'http://192.168.1.20:3000'],
  ['PUBLIC_URL', 'http://127.0.0.1.example.com'],
  ['CARD_FORM_URL', 'http://pay.example.com/card-form'],
  ['MEDIAMTX_WEBRTC_URL', 'http://video.example.com:8889'],
  ['MEDIAMTX_HLS_URL', 'http://video.example.com:8888'],
])('%s=%s is refused', (name, value) => {
  expect(listRefusedNames({ [name]: value })).toContain(name);
});

test('TRUSTED_PROXIES accepts a list of addresses and ranges', () => {
  expect(listRefusedNames({ TRUSTED_PROXIES: '127.0.0.1, ::1,10.0.0.0/8' })).not.toContain('TRUSTED_PROXIES');
});

test.each([
  ['JWT_SECRET', 'bb4fdbe41816343ef289e353d2847b6336e16703cb49dbeadff348fe790315e8'],
  ['JWT_SECRET', 'arbWtSwOupi4mFLHpRCQ8hcaDvWJiDmWcZWmGGfP9kE='],
  ['SMTP_URL', 'smtps://cards:k3Jd9xQ2mZ7@mail.example.com'],
  ['MARKET_DATA_DIR', 'server'],
  ['PUBLIC_URL', 'https://cards.example.com/'],
  ['PUBLIC_URL', 'https://cards.example.com:8443'],
  ['PUBLIC_URL', 'http://localhost:3000'],
  ['PUBLIC_URL', 'http://127.0.0.1:3000'],
  ['PUBLIC_URL', 'http://[::1]:3000'],
])('%s=%s is accepted', (name, value) => {
  expect(listRefusedNames({ [name]: value })).not.toContain(name);
});

test('PHOTO_DIR is required without S3', () => {
  expect(listRefusedNames({})).toContain('PHOTO_DIR');
});

test('PHOTO_DIR is not required with S3', () => {
  expect(listRefusedNames({ S3_BUCKET_URL: 'https://s3.example.com/photos' })).not.toContain('PHOTO_DIR');
});

test('PHOTO_DIR may name a directory that can be created', () => {
  expect(listRefusedNames({ PHOTO_DIR: path.join(tmpdir(), 'lca-absent/photos') })).not.toContain(
    'PHOTO_DIR',
  );
});

test('outside production, PUBLIC_URL may be plain HTTP on a LAN address', () => {
  expect(settingsSchema.shape.PUBLIC_URL.safeParse('http://192.168.1.20:3000').success).toBe(true);
});
