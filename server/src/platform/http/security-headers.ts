import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

/** API responses are data for one caller; they need none of the page policies, which would triple a bid's response. */
const API_HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

export async function addSecurityHeaders(
  http: FastifyInstance,
  settings: Settings,
  streamOrigins: string[],
): Promise<void> {
  await http.register(helmet, {
    global: false,
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", 'blob:', ...streamOrigins],
        mediaSrc: ["'self'", 'blob:', ...streamOrigins],
        // Catalogue images come from the operator's dataset, which may name any host.
        imgSrc: ["'self'", 'blob:', 'data:', 'https:'],
        frameSrc: [new URL(settings.CARD_FORM_URL).origin],
        workerSrc: ['blob:'],
        upgradeInsecureRequests: settings.PUBLIC_URL.startsWith('https:') ? [] : null,
      },
    },
    // Link previews on other sites embed the photos.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  http.addHook('onRequest', (request, reply, done) => {
    if (request.url.startsWith('/api/')) reply.headers(API_HEADERS);
    else reply.helmet();
    done();
  });
}
