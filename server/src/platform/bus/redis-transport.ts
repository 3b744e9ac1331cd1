import { Redis } from 'ioredis';
import type { Logger } from '../logger';
import { StartupError } from '../startup-error';
import type { BusTransport } from './bus';

const REDIS_CHANNEL = 'live-card-auction:events';
const MAX_PAYLOAD_BYTES = 256 * 1024;

/** Redis pub/sub. ioredis reconnects and resubscribes by itself; events published meanwhile are dropped. */
export function createRedisTransport(redisUrl: string, logger: Logger): BusTransport {
  const publisher = new Redis(redisUrl, {
    lazyConnect: true,
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
  });
  const subscriber = publisher.duplicate();
  const connections = [publisher, subscriber];
  for (const connection of connections)
    connection.on('error', (error) => logger.warn({ err: error }, 'bus connection failed'));

  return {
    maxPayloadBytes: MAX_PAYLOAD_BYTES,
    async listen(onPayload) {
      await Promise.all(connections.map((connection) => connection.connect())).catch(() => {
        throw new StartupError(
          `Redis is not accepting connections at ${new URL(redisUrl).host}: start it, or correct REDIS_URL.`,
        );
      });
      subscriber.on('message', (_channel, payload) => onPayload(payload));
      await subscriber.subscribe(REDIS_CHANNEL);
    },
    async send(payloads) {
      await Promise.all(payloads.map((payload) => publisher.publish(REDIS_CHANNEL, payload)));
    },
    close() {
      for (const connection of connections) connection.disconnect();
      return Promise.resolve();
    },
  };
}
