import fc from 'fast-check';
import { expect, test } from 'vitest';
import { INITIAL_ROOM_STATE, isRoomBehind, reduceRoom, selectCurrentLot } from './room-state';

const buildLot = (order) => ({ id: `lot-${order}`, order, version: 2, status: 'open', currentCents: null });
const buildBid = (order, version, currentCents) => ({
  type: 'bid',
  lotId: `lot-${order}`,
  auction: { status: 'open', version, currentCents },
});
const reduceAll = (actions) => actions.reduce(reduceRoom, INITIAL_ROOM_STATE);

const ACTIONS = [
  { type: 'snapshot', show: { id: 'show', version: 3, lots: [buildLot(1)] } },
  buildBid(1, 3, 100),
  { type: 'lot_open', lotId: 'lot-2', lot: buildLot(2) },
  buildBid(2, 3, 500),
  buildBid(2, 4, 600),
];

test('repeated and reordered events give the same current lot', () => {
  fc.assert(
    fc.property(
      fc.shuffledSubarray([...ACTIONS, ...ACTIONS], { minLength: ACTIONS.length * 2 }),
      (actions) => {
        expect(selectCurrentLot(reduceAll(actions))).toMatchObject({ id: 'lot-2', currentCents: 600 });
      },
    ),
  );
});

test("a late receipt does not undo another bidder's higher bid", () => {
  const receipt = { isLeading: true, version: 3, currentCents: 500 };
  const state = reduceAll([
    ...ACTIONS,
    { type: 'bid_accepted', lotId: 'lot-2', bidderHandle: 'ann', receipt },
  ]);
  expect(selectCurrentLot(state).currentCents).toBe(600);
});

test.each([
  [{ show: 3, 'lot-2': 4 }, false],
  [{ show: 4, 'lot-2': 4 }, true],
  [{ show: 3, 'lot-2': 5 }, true],
  [{ show: 3, 'lot-3': 2 }, true],
])('with the heartbeat %j, the room is behind: %s', (versions, expected) => {
  expect(isRoomBehind(reduceAll(ACTIONS), versions)).toBe(expected);
});

test("a room that has a lot's latest bid but missed its opening is behind", () => {
  const state = reduceAll(ACTIONS.filter((action) => action.type !== 'lot_open'));
  expect(isRoomBehind(state, { show: 3, 'lot-2': 4 })).toBe(true);
});
