import { expect, test } from 'vitest';
import { selectHostBreak } from './break-text';

test.each([
  [29, 'opened'],
  [30, 'selling'],
])(
  "with %i of the next break's 30 spots sold, the host's button leads to the %s break",
  (soldCount, expected) => {
    const breaks = [
      { status: 'opened', soldCount: 30, spotCount: 30 },
      { status: 'selling', soldCount, spotCount: 30 },
    ];
    expect(selectHostBreak(breaks).status).toBe(expected);
  },
);
