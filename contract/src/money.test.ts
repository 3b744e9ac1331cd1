import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createTypedAmountSchema,
  formatCents,
  MAX_PRICE_CENTS,
  parseAmount,
  priceCentsSchema,
} from './money';

test.each([
  ['25', 2500],
  ['$1,250.5', 125_050],
  [' 19.99 ', 1999],
  ['.5', 50],
  ['1.', 100],
])('the typed amount "%s" is %i cents', (text, cents) => {
  expect(parseAmount(text)).toEqual({ cents });
});

test.each(['1,25', '0,250', '12,34,567'])(
  'the ambiguous comma in "%s" is refused with the reason',
  (text) => {
    expect(parseAmount(text).error).toContain('comma');
  },
);

test.each(['', '.', '-5', '1e3', '1.234', '1.2.3', '9'.repeat(30)])('"%s" is not an amount', (text) => {
  expect(parseAmount(text)).toHaveProperty('error');
});

test('a formatted amount parses to the same cents', () => {
  fc.assert(
    fc.property(fc.nat(MAX_PRICE_CENTS), (cents) => {
      expect(parseAmount(formatCents(cents))).toEqual({ cents });
    }),
  );
});

test.each([
  [0, '$0'],
  [5, '$0.05'],
  [125_000, '$1,250'],
  [-1999, '−$19.99'],
])('%i cents is formatted as %s', (cents, expected) => {
  expect(formatCents(cents)).toBe(expected);
});

test('a typed price below $1 is refused', () => {
  const result = createTypedAmountSchema(priceCentsSchema).safeParse('0.99');
  expect(result.error.issues[0].message).toBe('Enter at least $1.');
});
