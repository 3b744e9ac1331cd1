import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { writeCsv } from './write-csv';

const writeAndParseCell = (cell) => parse(writeCsv(['Value'], [[cell]]))[1][0];

test.each(['=1+1', '+1', '-1+2', '@SUM(A1)', '\t=1'])('the text %j cannot run as a formula', (text) => {
  expect(writeAndParseCell(text)).toBe(`'${text}`);
});

test.each(['Acuña, "RC"', 'two\nlines', 'a;b'])('the text %j stays one cell', (text) => {
  expect(writeAndParseCell(text)).toBe(text);
});

test('cents are written as dollars with two decimals', () => {
  expect(writeAndParseCell({ cents: 125_050 })).toBe('1250.50');
});
