import { expect, test, vi } from 'vitest';
import { createBatcher } from './batcher';

const createDoubler = () => vi.fn(async (_key, items) => items.map((item) => item * 2));

test('items that arrive during a batch form the next batch of their key', async () => {
  const processBatch = createDoubler();
  const submit = createBatcher(10, processBatch);
  expect(await Promise.all([submit('a', 1), submit('a', 2), submit('b', 3), submit('a', 4)])).toEqual([
    2, 4, 6, 8,
  ]);
  expect(processBatch.mock.calls).toEqual([
    ['a', [1]],
    ['b', [3]],
    ['a', [2, 4]],
  ]);
});

test('a failed batch does not affect the next one', async () => {
  const submit = createBatcher(10, createDoubler().mockRejectedValueOnce(new Error('failure')));
  expect(await Promise.allSettled([submit('a', 1), submit('a', 2)])).toMatchObject([
    { status: 'rejected' },
    { value: 4 },
  ]);
});

test('an item beyond the queue limit is refused with 503', async () => {
  const submit = createBatcher(1, createDoubler());
  const results = await Promise.allSettled([submit('a', 1), submit('a', 2), submit('a', 3)]);
  expect(results).toMatchObject([{ value: 2 }, { value: 4 }, { reason: { status: 503 } }]);
});
