import { expect, test } from 'vitest';
import { getMinimumBidCents, isUnusuallyHighBid } from './increments';

test.each([
  [18, 19],
  [19, 20],
  [20, 25],
  [99, 104],
  [100, 110],
  [499, 509],
  [500, 525],
])('after a bid of %i dollars the minimum is %i dollars', (currentDollars, expectedDollars) => {
  expect(getMinimumBidCents({ startCents: 100, currentCents: currentDollars * 100 })).toBe(
    expectedDollars * 100,
  );
});

test('the first bid may equal the starting price', () => {
  expect(getMinimumBidCents({ startCents: 750, currentCents: null })).toBe(750);
});

test.each([
  [10_001, 2000, true],
  [10_000, 100, false],
  [25_000, 5000, false],
])(
  'a bid of %i cents at a minimum of %i cents needs confirmation: %s',
  (amountCents, minimumCents, expected) => {
    expect(isUnusuallyHighBid(amountCents, minimumCents)).toBe(expected);
  },
);
