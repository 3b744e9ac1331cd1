import { expect, test } from 'vitest';
import { parseQuantityCell } from './cells';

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
