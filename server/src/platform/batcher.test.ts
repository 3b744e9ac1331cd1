import { setImmediate } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createBatcher } from './batcher';

const createDoubler = () => vi.fn(async (_key, items) => items.map((item) => item * 2));

test('the items of one turn form one batch per key', async () => {
  const processBatch = createDoubler();
  const submit = createBatcher({ maxQueueLength: 10 }, processBatch);
  expect(await Promise.all([submit('a', 1), submit('b', 2), submit('a', 3)])).toEqual([2, 4, 6]);
  expect(processBatch.mock.calls).toEqual([
    ['a', [1, 3]],
    ['b', [2]],
  ]);
});

test('an item that arrives during a batch waits for its end', async () => {
  const processBatch = createDoubler();
  const submit = createBatcher({ maxQueueLength: 10 }, processBatch);
  let laterResult;
  processBatch.mockImplementationOnce(async () => {
    laterResult = submit('a', 2);
    await setImmediate();
    return [processBatch.mock.calls.length];
  });
  const callCountDuringFirstBatch = await submit('a', 1);
  expect([callCountDuringFirstBatch, await laterResult]).toEqual([1, 4]);
});

test('a failed batch does not affect the next one', async () => {
  const submit = createBatcher(
    { maxQueueLength: 10 },
    createDoubler().mockRejectedValueOnce(new Error('failure')),
  );
  await expect(submit('a', 1)).rejects.toThrow('failure');
  expect(await submit('a', 2)).toBe(4);
});

test('an item beyond the queue limit is refused with 503', async () => {
  const submit = createBatcher({ maxQueueLength: 2 }, createDoubler());
  const results = await Promise.allSettled([submit('a', 1), submit('a', 2), submit('a', 3)]);
  expect(results).toMatchObject([{ value: 2 }, { value: 4 }, { reason: { status: 503 } }]);
});

test('items that arrive quickly, but one at a time, come to share a batch', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => vi.useRealTimers());
  const processBatch = createDoubler();
  const submit = createBatcher({ maxQueueLength: 500 }, processBatch);
  const results = [];
  for (let item = 0; item < 500; item++) {
    results.push(submit('a', item));
    await setImmediate();
  }
  await Promise.all(results);
  expect(processBatch.mock.calls.length).toBeLessThan(250);
});
