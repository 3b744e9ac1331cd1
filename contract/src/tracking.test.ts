import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getTrackingUrl, trackingNumberSchema } from './tracking';

test('separators and letter case do not change a tracking number', () => {
  const separators = fc.array(fc.constantFrom('', ' ', '-', '\u00A0', '\u200B', '\u202C', '\n'), {
    minLength: 18,
  });
  fc.assert(
    fc.property(separators, (gaps) => {
      const pastedText = Array.from('1z999aa10123456784', (character, index) => character + gaps[index]).join(
        '',
      );
      expect(trackingNumberSchema.parse(pastedText)).toBe('1Z999AA10123456784');
    }),
  );
});

test('a LaserShip number keeps its piece count', () => {
  expect(trackingNumberSchema.parse('1ls7 2201 0155 0001 - 1')).toBe('1LS7220101550001-1');
});

test.each(['', '   ', '12345', 'shipped today', '<b>123456</b>', '9'.repeat(41)])(
  '%j is not a tracking number',
  (text) => {
    expect(trackingNumberSchema.safeParse(text).success).toBe(false);
  },
);

test.each([null, 'Other', 'constructor'])('the carrier %j has no tracking page', (carrier) => {
  expect(getTrackingUrl(carrier, '123456')).toBeNull();
});
