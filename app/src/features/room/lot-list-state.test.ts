import { expect, test } from 'vitest';
import { isLotListBehind } from './lot-list-state';

const LOT_LIST = {
  id: 'show',
  version: 3,
  lots: [
    { id: 'earlier', version: 6 },
    { id: 'current', version: 2 },
    { id: 'queued', version: 1 },
  ],
};
const HEARTBEAT = { versions: { show: 3, current: 9 }, otherLotVersionSum: 7 };

test('bids on the current lot do not put the list behind', () => {
  expect(isLotListBehind(LOT_LIST, {}, HEARTBEAT)).toBe(false);
});

test('a missed change to another lot puts the list behind', () => {
  expect(isLotListBehind(LOT_LIST, {}, { ...HEARTBEAT, otherLotVersionSum: 8 })).toBe(true);
});

test('a change that the room has received does not put the list behind', () => {
  expect(
    isLotListBehind(LOT_LIST, { earlier: { version: 7 } }, { ...HEARTBEAT, otherLotVersionSum: 8 }),
  ).toBe(false);
});

test('a missed change to the queue puts the list behind', () => {
  expect(isLotListBehind(LOT_LIST, {}, { ...HEARTBEAT, versions: { show: 4, current: 9 } })).toBe(true);
});
