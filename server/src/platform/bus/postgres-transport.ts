import pg from 'pg';
import type { Logger } from '../logger';
import type { BusTransport } from './bus';

const NOTIFY_CHANNEL = 'events';
const MAX_NOTIFY_BYTES = 7999;
const RECONNECT_DELAY_MS = 500;

/** LISTEN and NOTIFY on one dedicated connection, so that no business transaction waits for the NOTIFY lock. */
export function createPostgresTransport(databaseUrl: string, logger: Logger): BusTransport {
  let client: pg.Client | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isListening = false;
  let isClosed = false;
  const logFailure = (error: unknown): void => logger.warn({ err: error }, 'bus connection failed');

  async function listen(onPayload: (payload: string) => void): Promise<void> {
    client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: 10_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
      options: '-c synchronous_commit=off',
    });
    client.on('error', logFailure);
    client.on('notification', ({ payload }) => {
      if (payload) onPayload(payload);
    });
    client.once('end', () => {
      isListening = false;
      if (!isClosed)
        reconnectTimer = setTimeout(() => void listen(onPayload).catch(logFailure), RECONNECT_DELAY_MS);
    });
    await client.connect();
    await client.query(`listen ${NOTIFY_CHANNEL}`);
    isListening = true;
  }

  return {
    maxPayloadBytes: MAX_NOTIFY_BYTES,
    listen,
    async send(payloads) {
      // `pg` has deprecated queueing a query behind another, as a send during a reconnect would.
      if (!isListening) throw new Error('The bus connection is not established');
      await client?.query('select pg_notify($1, payload) from unnest($2::text[]) as payload', [
        NOTIFY_CHANNEL,
        payloads,
      ]);
    },
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await client?.end();
    },
  };
}
