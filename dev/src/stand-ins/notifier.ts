import type { Notifier, PushMessage } from '@lca/server/outside/notifier';
import * as z from 'zod';
import type { StandInContext } from './context';
import { createStandInTables } from './storage';

const TABLES = `
  create table if not exists dev.notifications (
    device_token text not null, id text not null, message json not null, is_fetched boolean not null default false,
    created_at timestamptz not null default clock_timestamp(), primary key (device_token, id)
  );
`;

const fetchRequestSchema = z.object({ deviceToken: z.string() });

export interface FakeNotifier extends Notifier {
  /** Everything that was sent to a device, oldest first. */
  listMessages: (deviceToken: string) => Promise<PushMessage[]>;
}

/** Stores each push in a table. The dev app fetches its own, and shows them as local notifications. */
export async function createFakeNotifier({ http, pool }: StandInContext): Promise<FakeNotifier> {
  await createStandInTables(pool, TABLES);

  http.post('/dev/notifications/fetch', async (request, reply) => {
    const body = fetchRequestSchema.safeParse(request.body).data;
    if (!body) return reply.code(400).send({ message: 'deviceToken must be a string' });
    const { rows } = await pool.query<{ message: PushMessage }>(
      'update dev.notifications set is_fetched = true where device_token = $1 and not is_fetched returning message',
      [body.deviceToken],
    );
    return rows.map((row) => row.message);
  });

  return {
    async send(messages) {
      await pool.query(
        `insert into dev.notifications (device_token, id, message)
         select message ->> 'deviceToken', message ->> 'id', message from json_array_elements($1) as message
         on conflict do nothing`,
        [JSON.stringify(messages)],
      );
      return messages.map(() => 'sent');
    },
    async listMessages(deviceToken) {
      const { rows } = await pool.query<{ message: PushMessage }>(
        'select message from dev.notifications where device_token = $1 order by created_at',
        [deviceToken],
      );
      return rows.map((row) => row.message);
    },
  };
}
