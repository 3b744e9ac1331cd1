import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createBatchQueue } from './batch-queue';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('items that arrive within the interval form one batch, in order', () => {
  const batches = [];
  const enqueue = createBatchQueue(100, (batch) => batches.push(batch));
  for (const item of [1, 2, 3]) enqueue(item);
  vi.advanceTimersByTime(100);
  expect(batches).toEqual([[1], [2, 3]]);
});

test('an item that arrives after an empty interval is applied at once', () => {
  const batches = [];
  const enqueue = createBatchQueue(100, (batch) => batches.push(batch));
  enqueue(1);
  vi.advanceTimersByTime(100);
  enqueue(2);
  expect(batches).toEqual([[1], [2]]);
});
