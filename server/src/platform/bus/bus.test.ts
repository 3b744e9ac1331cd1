import { createTemporaryDatabase } from '@lca/dev/databases';
import { afterAll, expect, test } from 'vitest';
import { connectAtStartup } from '../database/errors';
import { createLogger } from '../logger';
import { createBus } from './bus';
import { createPostgresTransport } from './postgres-transport';

const database = await createTemporaryDatabase();
const logger = createLogger('silent');
const publisher = await createBus(createPostgresTransport(database.url, logger), logger);
const subscriber = await createBus(createPostgresTransport(database.url, logger), logger);

afterAll(async () => {
  await Promise.all([publisher.close(), subscriber.close()]);
  await database.drop();
});

function recordEvents(bus, expectedChannel) {
  const events = [];
  bus.subscribe((channel, event) => channel === expectedChannel && events.push(event));
  return events;
}

test('a burst far above the NOTIFY size limit reaches each process once, in order', async () => {
  const [localEvents, remoteEvents] = [recordEvents(publisher, 'burst'), recordEvents(subscriber, 'burst')];
  const expected = Array.from({ length: 500 }, (_, index) => ({
    type: 'chat',
    index,
    text: 'é'.repeat(200),
  }));
  for (const event of expected) publisher.publish('burst', event);
  await expect.poll(() => remoteEvents).toEqual(expected);
  expect(localEvents).toEqual(expected);
});

test('delivery resumes after the connections are cut', async () => {
  const events = recordEvents(subscriber, 'resumed');
  const client = await connectAtStartup(database.url);
  await client.query(
    'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
  );
  await client.end();
  await expect
    .poll(() => {
      publisher.publish('resumed', { type: 'ping' });
      return events;
    })
    .not.toEqual([]);
});
