import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';

/** Longer than a call to the payment gateway may take. */
const DRAIN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Calls `close`, and gives the open requests and sockets `DRAIN_TIMEOUT_MS` to finish. */
export async function drainAndClose({
  http,
  logger,
  close,
}: {
  http: FastifyInstance;
  logger: Logger;
  close: () => Promise<void>;
}): Promise<void> {
  logger.info('shutdown started');
  // Node closes only the connections that are idle now. A busy one would stay open for its keep-alive timeout.
  const idleTimer = setInterval(() => http.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const drainTimer = setTimeout(() => {
    logger.warn({ timeoutMs: DRAIN_TIMEOUT_MS }, 'drain timed out; closing any open connections');
    http.server.closeAllConnections();
    for (const socket of http.websocketServer.clients) socket.terminate();
  }, DRAIN_TIMEOUT_MS);
  try {
    await close();
    logger.info('shutdown complete');
  } finally {
    clearInterval(idleTimer);
    clearTimeout(drainTimer);
  }
}
