import { expect, test } from 'vitest';
import { formatCompactCount, formatPreciseTime, formatTimeLeft, truncateText } from './format';

test.each([
  [999, '999'],
  [1000, '1K'],
  [1299, '1.2K'],
  [999_999, '999.9K'],
  [3_400_000, '3.4M'],
])('the count %i is shown as %s', (count, expected) => {
  expect(formatCompactCount(count)).toBe(expected);
});

test.each([
  [4, '0:04'],
  [3599, '59:59'],
  [7800, '2h 10m'],
  [273_600, '3d 4h'],
])('%i seconds left is shown as %s', (seconds, expected) => {
  expect(formatTimeLeft(seconds)).toBe(expected);
});

test('a precise time has three digits of milliseconds', () => {
  expect(formatPreciseTime(new Date(2030, 0, 1, 21, 0, 7, 42))).toMatch(/^9:00:07\.042\sPM$/);
});

test.each([
  ['Slabs', 'Slabs'],
  ['Wax night', 'Wax…'],
  ['🔥🔥🔥🔥🔥🔥', '🔥🔥🔥🔥…'],
])('%s is truncated to five characters as %s', (text, expected) => {
  expect(truncateText(text, 5)).toBe(expected);
});
