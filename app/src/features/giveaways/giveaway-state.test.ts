import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeGiveaway, selectNewerGiveaway } from './giveaway-state';

const createGiveaway = (position, version) => ({ id: `giveaway-${position}`, position, version });

test('events in any order end at the newest version of the newest giveaway', () => {
  const states = [createGiveaway(1, 1), createGiveaway(1, 9), createGiveaway(2, 1), createGiveaway(2, 2)];
  fc.assert(
    fc.property(fc.shuffledSubarray([...states, ...states], { minLength: 8 }), (events) => {
      expect(events.reduce(selectNewerGiveaway, undefined)).toEqual(createGiveaway(2, 2));
    }),
  );
});

test('an entry survives an update of its giveaway', () => {
  const fetched = { ...createGiveaway(1, 1), hasEntered: true };
  expect(mergeGiveaway(fetched, createGiveaway(1, 2))).toMatchObject({ version: 2, hasEntered: true });
});

test('an entry does not carry over to the next giveaway', () => {
  const fetched = { ...createGiveaway(1, 5), hasEntered: true };
  expect(mergeGiveaway(fetched, createGiveaway(2, 1))).toMatchObject({ position: 2, hasEntered: false });
});
