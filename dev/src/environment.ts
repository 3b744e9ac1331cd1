import { createSmtpMailer } from '@lca/server/outside/mailer';
import { createDirectoryPhotoStore } from '@lca/server/outside/photo-store';
import { regionalTaxService } from '@lca/server/outside/tax-service';
import { parseSettings, settingsSchema, type Settings } from '@lca/server/platform/settings';
import { createServer, type Outside, type Server } from '@lca/server/server';
import Fastify from 'fastify';
import { startFrontServer } from './front-server';
import { createAppleStandIn, type AppleStandIn } from './stand-ins/apple';
import { createFakeGateway, type FakeGateway } from './stand-ins/gateway/fake-gateway';
import { CARD_FORM_PATH, registerGatewayRoutes } from './stand-ins/gateway/routes';
import { registerInboxRoutes, startInbox, type Inbox } from './stand-ins/inbox';
import { createFakeNotifier, type FakeNotifier } from './stand-ins/notifier';
import { createRelay, type Relay } from './stand-ins/relay/relay';
import { createStandInPool, loadJwtSecret } from './stand-ins/storage';

export interface EnvironmentOptions {
  databaseUrl: string;
  host?: string;
  /** Defaults to a free port. */
  port?: number;
  /** Screens are proxied to this Metro server. Without it, the server serves `settings.WEB_DIR`, if set. */
  metroUrl?: string;
  /** Environment variables that override the stand-ins' settings. */
  variables?: NodeJS.ProcessEnv;
  settings?: Partial<Settings>;
  outside?: Partial<Outside>;
}

/** The real server with every stand-in handed in, on one address. `npm run dev` and the tests share it. */
export interface Environment {
  url: string;
  server: Server;
  apple: AppleStandIn;
  gateway: FakeGateway;
  inbox: Inbox;
  notifier: FakeNotifier;
  relay: Relay;
  close: () => Promise<void>;
}

export async function startEnvironment(options: EnvironmentOptions): Promise<Environment> {
  const { databaseUrl, host = '127.0.0.1', port = 0, metroUrl } = options;
  const front = await startFrontServer(host, port);
  const pool = createStandInPool(databaseUrl);
  const standInHttp = Fastify();

  const gateway = await createFakeGateway(pool);
  registerGatewayRoutes(standInHttp, gateway);
  const inbox = await startInbox();
  registerInboxRoutes(standInHttp, inbox);
  const relay = createRelay(standInHttp, front.url, front.ipAddress);
  const standInContext = { http: standInHttp, pool, publicUrl: front.url };
  const apple = await createAppleStandIn(standInContext);
  const notifier = await createFakeNotifier(standInContext);
  if (metroUrl)
    await standInHttp.register(import('@fastify/http-proxy'), { upstream: metroUrl, websocket: true });

  const settings = {
    ...parseSettings(settingsSchema, {
      LOG_LEVEL: 'error',
      PUBLIC_URL: front.url,
      JWT_SECRET: await loadJwtSecret(pool),
      SMTP_URL: inbox.smtpUrl,
      MAIL_FROM: 'Live Card Auction <no-reply@example.com>',
      CARD_FORM_URL: front.url + CARD_FORM_PATH,
      ...options.variables,
      DATABASE_URL: databaseUrl,
    }),
    ...options.settings,
  };
  const server = await createServer(settings, {
    apple: apple.services,
    gateway,
    notifier,
    mailer: createSmtpMailer(settings),
    photoStore: createDirectoryPhotoStore(settings.PHOTO_DIR),
    streamProvider: relay,
    taxService: regionalTaxService,
    ...options.outside,
  });

  await standInHttp.ready();
  const serverPaths = metroUrl ? /^\/(api|photos)\// : /^(?!\/dev\/)/;
  front.startRouting(({ url = '' }) => (serverPaths.test(url) ? server.http.server : standInHttp.server));

  return {
    url: front.url,
    server,
    apple,
    gateway,
    inbox,
    notifier,
    relay,
    async close() {
      front.close();
      await server.close();
      relay.close();
      inbox.close();
      await standInHttp.close();
      await pool.end();
    },
  };
}
