import { expect, test } from 'vitest';
import { buildTypedBid, getAmountRule } from './typed-bid';

const LOT = { id: 'lot', startCents: 100, currentCents: 2000 };

test('an exact bid has no maximum', () => {
  expect(buildTypedBid(LOT, 'exact', 4000)).toEqual({ lotId: 'lot', amountCents: 4000 });
});

test('a maximum starts at the minimum bid', () => {
  expect(buildTypedBid(LOT, 'maximum', 4000)).toMatchObject({ amountCents: 2500, maxCents: 4000 });
});

test('a pre-bid starts at the starting price', () => {
  expect(buildTypedBid({ ...LOT, currentCents: null }, 'maximum', 4000).amountCents).toBe(100);
});

test("a leader's raise by less than an increment does not bid above the maximum", () => {
  expect(buildTypedBid(LOT, 'maximum', 2200)).toMatchObject({ amountCents: 2200, maxCents: 2200 });
});

test('a leader must exceed their own maximum', () => {
  expect(getAmountRule(LOT, 9000)).toEqual({ lowestCents: 9001, message: 'Enter more than $90.' });
});
