import { constants } from 'node:os';
import path from 'node:path';
import { REPOSITORY_ROOT } from '@lca/dev/expo';
import { expect, test } from 'vitest';
import { createWorkerProcess } from './worker-process';

const callWorker = createWorkerProcess(path.join(REPOSITORY_ROOT, 'dev/src/testing/echo-worker.ts'), {
  concurrency: 2,
  maxQueuedCalls: 2,
});

test('concurrent calls each get their own output', async () => {
  const outputs = await Promise.all([callWorker({ delayMs: 50 }), callWorker({ delayMs: 1 })]);
  expect(outputs).toMatchObject([{ delayMs: 50 }, { delayMs: 1 }]);
});

test('the child runs at low priority', async () => {
  expect(await callWorker({})).toMatchObject({ priority: constants.priority.PRIORITY_LOW });
});

test('a call beyond maxQueuedCalls is refused with 503', async () => {
  const outcomes = await Promise.allSettled(Array.from({ length: 5 }, () => callWorker({})));
  expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([{ reason: { status: 503 } }]);
});

test('a crash fails its call with 503, and the next call starts a new child', async () => {
  await expect(callWorker({ exitCode: 1 })).rejects.toMatchObject({ status: 503 });
  expect(await callWorker({ delayMs: 1 })).toMatchObject({ delayMs: 1 });
});
