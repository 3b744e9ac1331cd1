import { expect, test } from 'vitest';
import { applyBreakChange, mergeBreaks } from './board-state';

const board = {
  version: 3,
  spots: [
    { id: 'a', status: 'available' },
    { id: 'b', status: 'available' },
  ],
  hits: [{ id: 'h', title: 'Mets hit' }],
};
const createSale = (version) => ({ break: { version }, spots: [{ id: 'b', status: 'sold' }] });

test('the next change replaces only its spots', () => {
  expect(applyBreakChange(board, createSale(4))).toMatchObject({
    version: 4,
    spots: [{ status: 'available' }, { status: 'sold' }],
  });
});

test.each([
  ['a repeated change', 3],
  ['a change after a gap', 5],
])('%s is not applied', (_name, version) => {
  expect(applyBreakChange(board, createSale(version))).toBe(board);
});

test('a hit that the board already holds is replaced, not listed twice', () => {
  const hit = { id: 'h', title: 'Lindor auto' };
  expect(applyBreakChange(board, { break: { version: 4 }, spots: [], hit }).hits).toEqual([hit]);
});

test('a late event does not replace a newer version of a break', () => {
  const newer = { id: 'a', version: 2, createdAt: '2026-01-01' };
  expect(mergeBreaks([newer, { ...newer, version: 1 }])).toEqual([newer]);
});
