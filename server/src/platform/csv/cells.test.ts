import { expect, test } from 'vitest';
import { parseQuantityCell, quoteCell } from './cells';

test.each([
  ['', 1],
  ['2x', 2],
  ['2.0', 2],
  ['1,200', 1200],
  ['1.000', null],
  ['1.5', null],
  ['1201', null],
  ['0', null],
  ['-1', null],
])('the quantity "%s" is %s', (cell, expected) => {
  expect(parseQuantityCell(cell, 1200)).toBe(expected);
});

test('a quoted cell is truncated to 60 characters', () => {
  expect(quoteCell('a'.repeat(61))).toBe(`“${'a'.repeat(60)}”`);
});
