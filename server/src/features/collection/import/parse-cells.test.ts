import { expect, test } from 'vitest';
import { parseCostCell } from './parse-cells';

test.each([
  ['$1,250.50', 125_050],
  ['1.250,50', 125_050],
  ['1 250,5', 125_050],
  ['0,25', 25],
  ['4.5000 USD', 450],
  ['1.250', null],
  ['€2.50', null],
  ['-3', null],
  ['99999999999', null],
])('the cost "%s" is %s cents', (cell, expected) => {
  expect(parseCostCell(cell)).toBe(expected);
});
