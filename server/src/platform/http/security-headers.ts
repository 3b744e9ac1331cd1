import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../settings';

/** API responses are data for one caller; they need none of the page policies, which would triple a bid's response. */
const API_HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

export function addSecurityHeaders(http: FastifyInstance, settings: Settings, streamOrigins: string[]): void {
  const setPageHeaders = helmet({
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
    if (request.url.startsWith('/api/')) {
      reply.headers(API_HEADERS);
      done();
    } else {
      setPageHeaders(request.raw, reply.raw, (error) => done(error as Error | undefined));
    }
  });
}
