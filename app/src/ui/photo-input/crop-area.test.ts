import { expect, test } from 'vitest';
import { FULL_AREA, moveCorner } from './crop-area';

test('a corner stops at the edge of the photo', () => {
  expect(moveCorner(FULL_AREA, { xEdge: 'right', yEdge: 'top' }, 0.5, -0.5)).toEqual(FULL_AREA);
});

test('a corner stops before the opposite corner', () => {
  expect(moveCorner(FULL_AREA, { xEdge: 'left', yEdge: 'bottom' }, 2, -2)).toEqual({
    left: 0.9,
    right: 1,
    top: 0,
    bottom: 0.1,
  });
});
