import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createServerClock } from './server-clock';

let clock;

beforeEach(() => {
  vi.spyOn(performance, 'now').mockReturnValue(1000);
  clock = createServerClock();
  clock.addSample(960, 50_000);
});
afterEach(() => vi.restoreAllMocks());

test('half the round trip is added to the server time', () => {
  expect(clock.getTimeMs()).toBe(50_020);
});

test('a slower sample that agrees is ignored', () => {
  clock.addSample(0, 49_900);
  expect(clock.getTimeMs()).toBe(50_020);
});

test('a slower sample that contradicts the offset replaces it', () => {
  clock.addSample(800, 650_000);
  expect(clock.getTimeMs()).toBe(650_100);
});
