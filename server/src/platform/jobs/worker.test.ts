import { once } from 'node:events';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import * as z from 'zod';
import { addSecondsToNow } from '../database/database';
import { defineJob, enqueueJob } from './job';

const { server, close } = await startTestEnvironment();
const { db, jobs } = server;
afterAll(close);

function registerJob(name) {
  const type = defineJob(name, z.string());
  const handler = vi.fn(async () => undefined);
  jobs.handle(type, handler);
  return { type, handler };
}

test('a job runs only if its transaction commits', async () => {
  const { type, handler } = registerJob('transactional');
  await db.transact((tx) => enqueueJob(tx, type, 'committed'));
  const rollback = db.transact((tx) =>
    enqueueJob(tx, type, 'rolled back').then(() => Promise.reject(new Error('rollback'))),
  );
  await expect(rollback).rejects.toThrow('rollback');
  await jobs.drain();
  expect(handler.mock.calls).toEqual([['committed']]);
});

test('a failed job runs again', async () => {
  const { type, handler } = registerJob('retried');
  handler.mockRejectedValueOnce(new Error('temporary failure'));
  await db.transact((tx) => enqueueJob(tx, type, ''));
  await expect.poll(() => handler).toHaveBeenCalledTimes(2);
});

test('waiting jobs with one deduplication key run once', async () => {
  const { type, handler } = registerJob('deduplicated');
  await db.transact(async (tx) => {
    await enqueueJob(tx, type, '', { deduplicationKey: 'key' });
    await enqueueJob(tx, type, '', { deduplicationKey: 'key' });
  });
  await jobs.drain();
  expect(handler).toHaveBeenCalledTimes(1);
});

test('a running job is due again within 30 s unless its lease is renewed', async () => {
  const { type, handler } = registerJob('leased');
  const leasedJobs = db
    .selectFrom('jobs')
    .select('name')
    .where((eb) => eb.between('runAt', addSecondsToNow(1), addSecondsToNow(29)));
  handler.mockImplementation(() => leasedJobs.execute());
  await db.transact((tx) => enqueueJob(tx, type, ''));
  await jobs.drain();
  expect(handler).toHaveResolvedWith([{ name: 'leased' }]);
});

test('jobs that hang do not delay a job of another type', async () => {
  const hanging = registerJob('hanging');
  const other = registerJob('other');
  const release = new AbortController();
  const released = once(release.signal, 'abort');
  hanging.handler.mockReturnValue(released);
  onTestFinished(() => release.abort());

  for (let index = 0; index < 20; index++) await db.transact((tx) => enqueueJob(tx, hanging.type, ''));
  await db.transact((tx) => enqueueJob(tx, other.type, ''));
  await expect.poll(() => other.handler).toHaveBeenCalled();
});
