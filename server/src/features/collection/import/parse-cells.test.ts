import { expect, test } from 'vitest';
import { parseCostCell, parseQuantityCell } from './parse-cells';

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

test.each([
  ['', 1],
  ['2x', 2],
  ['2.0', 2],
  ['1,200', 1200],
  ['1.000', null],
  ['1.5', null],
  ['0', null],
  ['-1', null],
])('the quantity "%s" is %s', (cell, expected) => {
  expect(parseQuantityCell(cell)).toBe(expected);
});
