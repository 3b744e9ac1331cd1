import path from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { createNotFoundError } from './errors';

/** Serves the browser build in `webDirectory`. Every screen's URL gets index.html; anything else gets a 404. */
export async function serveWebApp(http: FastifyInstance, webDirectory: string | undefined): Promise<void> {
  if (webDirectory) await http.register(staticFiles, { root: path.resolve(webDirectory), wildcard: false });

  http.setNotFoundHandler((request, reply) => {
    const isScreen = request.method === 'GET' && !/^\/(api|photos|assets|_expo)\//.test(request.url);
    if (!webDirectory || !isScreen) throw createNotFoundError('page');
    return reply.sendFile('index.html');
  });
}
