import type { FastifyInstance } from 'fastify';

/** Longer than a call to the payment gateway may take. */
const DRAIN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Calls `close`, and gives the open requests and sockets `DRAIN_TIMEOUT_MS` to finish. */
export async function drainAndClose({
  http,
  close,
}: {
  http: FastifyInstance;
  close: () => Promise<void>;
}): Promise<void> {
  // Node closes only the connections that are idle now. A busy one would stay open for its keep-alive timeout.
  const idleTimer = setInterval(() => http.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const drainTimer = setTimeout(() => {
    http.server.closeAllConnections();
    for (const socket of http.websocketServer.clients) socket.terminate();
  }, DRAIN_TIMEOUT_MS);
  try {
    await close();
  } finally {
    clearInterval(idleTimer);
    clearTimeout(drainTimer);
  }
}
