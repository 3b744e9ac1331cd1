import fc from 'fast-check';
import { expect, test } from 'vitest';
import { detectCarrier } from './detect-carrier';

test.each([
  ['1Z999AA10123456784', 'UPS'],
  ['9400100000000000000006', 'USPS'],
  ['420972059261200000000000000001', 'USPS'],
  ['LZ000000014CA', 'Canada Post'],
  ['1LS7220101550001-1', 'LaserShip'],
  ['ZZ123456', null],
])('the carrier of %s is %s', (tracking, expected) => {
  expect(detectCarrier(tracking)).toBe(expected);
});

test('no well-formed number makes detection throw', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Z]{0,3}\d{6,34}[A-Z]{0,2}$/), (tracking) => {
      expect(() => detectCarrier(tracking)).not.toThrow();
    }),
  );
});
