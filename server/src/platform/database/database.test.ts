import { randomUUID } from 'node:crypto';
import { createTemporaryDatabase } from '@lca/dev/databases';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { createLogger } from '../logger';
import { createDatabase } from './database';
import { isDatabaseUnavailable } from './errors';

const { url, drop } = await createTemporaryDatabase();
const publish = vi.fn();
// One connection, so that each transaction finds what the one before it has left.
const db = createDatabase({ url, poolSize: 1, logger: createLogger('silent'), publish });
afterAll(() => db.destroy().then(drop));
await sql`create table notes (note_id uuid primary key)`.execute(db);

const insertNote = (tx, noteId) => tx.insertInto('notes').values({ noteId }).execute();
const findNote = (tx, noteId) => tx.selectFrom('notes').selectAll().where('noteId', '=', noteId).execute();

test('statements that start together run in the order of their start', async () => {
  const noteId = randomUUID();
  const [before, , after] = await db.transact((tx) =>
    Promise.all([
      findNote(tx, noteId),
      sql`insert into notes values (${noteId})`.execute(tx),
      findNote(tx, noteId),
    ]),
  );
  expect([before.length, after.length]).toEqual([0, 1]);
});

test('when one of several pipelined statements fails, its error is reported and none is stored', async () => {
  const noteId = randomUUID();
  const transaction = db.transact((tx) =>
    Promise.all([insertNote(tx, noteId), insertNote(tx, noteId), insertNote(tx, randomUUID())]),
  );
  await expect(transaction).rejects.toMatchObject({ constraint: 'notes_pkey' });
  expect(await findNote(db, noteId)).toEqual([]);
});

test('a transaction that has caught the error of a statement fails and publishes nothing', async () => {
  const transaction = db.transact(async (tx) => {
    tx.publish('notes', { type: 'note_added' });
    await insertNote(tx, 'not a uuid').catch(() => undefined);
  });
  await expect(transaction).rejects.toThrow();
  expect(publish).not.toHaveBeenCalled();
});

test('a statement cannot start after its transaction has ended', async () => {
  const { endedTx } = await db.transact(async (tx) => ({ endedTx: tx }));
  await expect(insertNote(endedTx, randomUUID())).rejects.toThrow('after its transaction had ended');
});

test('a prepared statement keeps working after a migration has added a column', async () => {
  const noteId = randomUUID();
  await insertNote(db, noteId);
  await db.transact((tx) => findNote(tx, noteId));
  await sql`alter table notes add column word_count integer default 0`.execute(db);
  expect(await db.transact((tx) => findNote(tx, noteId))).toEqual([{ noteId, wordCount: 0 }]);
});

test('a statement without an answer fails as unavailable, and its connection is replaced', async () => {
  onTestFinished(() => vi.useRealTimers());
  const transaction = db.transact((tx) => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    return Promise.all([sql`select pg_sleep(10)`.execute(tx), vi.advanceTimersByTimeAsync(17_000)]);
  });
  await expect(transaction).rejects.toSatisfy(isDatabaseUnavailable);
  vi.useRealTimers();
  expect(await findNote(db, randomUUID())).toEqual([]);
});
