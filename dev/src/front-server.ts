import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { rethrowListenError } from '@lca/server/platform/startup-error';

const LISTEN_BACKLOG = 8192;

type SelectTarget = (request: IncomingMessage) => Server;

/** The one listening address. It hands each request to another HTTP server in this process, with no proxy hop. */
export interface FrontServer {
  url: string;
  ipAddress: string;
  startRouting: (selectTarget: SelectTarget) => void;
  close: () => void;
}

export async function startFrontServer(host: string, port: number): Promise<FrontServer> {
  let selectTarget: SelectTarget | undefined;
  const server = createServer({ keepAliveTimeout: 72_000 }, (request, response) => {
    if (selectTarget) selectTarget(request).emit('request', request, response);
    else response.writeHead(503, { refresh: '1', 'content-type': 'text/plain' }).end('Starting...');
  });
  server.on('upgrade', (request, socket, head) => {
    if (!selectTarget?.(request).emit('upgrade', request, socket, head)) socket.destroy();
  });

  await once(server.listen(port, host, LISTEN_BACKLOG), 'listening').catch((error: unknown) =>
    rethrowListenError(error, host, port),
  );
  const address = server.address() as AddressInfo;
  return {
    url: `http://${host}:${address.port}`,
    ipAddress: address.address,
    startRouting(select) {
      selectTarget = select;
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
