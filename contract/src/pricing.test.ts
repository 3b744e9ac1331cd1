import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_PRICE_CENTS } from './money';
import { calculatePrice } from './pricing';

test('tax applies to item plus shipping, and half a cent rounds up', () => {
  expect(calculatePrice(150, 50, 0.0725)).toEqual({
    itemCents: 150,
    shippingCents: 50,
    taxCents: 15,
    totalCents: 215,
  });
});

test('tax equals exact integer arithmetic for every price and rate', () => {
  fc.assert(
    fc.property(fc.nat(MAX_PRICE_CENTS), fc.nat(30_000), (itemCents, ratePer100000) => {
      const expected = (BigInt(itemCents) * BigInt(ratePer100000) + 50_000n) / 100_000n;
      expect(calculatePrice(itemCents, 0, ratePer100000 / 100_000).taxCents).toBe(Number(expected));
    }),
  );
});
