import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Fastify, { type FastifyInstance } from 'fastify';
import { completeCheckoutSetup, signUp, type Account } from '../../api-actions';
import { createTemporaryDatabase } from '../../databases';
import { createFakeGateway, type FakeGateway } from '../../stand-ins/gateway/fake-gateway';
import { CARD_FORM_PATH, registerGatewayRoutes } from '../../stand-ins/gateway/routes';
import { startInbox, type Inbox } from '../../stand-ins/inbox';
import { createStandInPool } from '../../stand-ins/storage';
import { findFreePort } from '../service-process';

interface ProductionServices {
  /** The settings of a production server that uses these services. */
  variables: NodeJS.ProcessEnv;
  gateway: FakeGateway;
  inbox: Inbox;
  signUpBuyer: () => Promise<Account>;
  close: () => Promise<void>;
}

interface ProductionServer {
  url: string;
  /** Sends SIGTERM to npm, and resolves to its exit code. */
  stop: () => Promise<number | null>;
}

function createProcessorHttp(gateway: FakeGateway): FastifyInstance {
  const http = Fastify({ forceCloseConnections: true });
  registerGatewayRoutes(http, gateway);
  for (const method of ['vault', 'charge', 'refund', 'lookup'] as const)
    http.post(`/${method}`, ({ body }) => gateway[method](body as never));
  return http;
}

/** What an operator supplies, except video: a database, a photo directory, SMTP and a payment processor. */
export async function startProductionServices(): Promise<ProductionServices> {
  const database = await createTemporaryDatabase();
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'lca-photos-'));
  const inbox = await startInbox();
  const pool = createStandInPool(database.url);
  const gateway = await createFakeGateway(pool);
  const processorHttp = createProcessorHttp(gateway);
  const processorUrl = await processorHttp.listen({ host: '127.0.0.1', port: 0 });
  const port = await findFreePort();
  const serverUrl = `http://127.0.0.1:${port}`;

  return {
    gateway,
    inbox,
    variables: {
      PORT: String(port),
      PUBLIC_URL: serverUrl,
      LOG_LEVEL: 'error',
      DATABASE_URL: database.url,
      JWT_SECRET: randomBytes(32).toString('hex'),
      SMTP_URL: inbox.smtpUrl,
      MAIL_FROM: 'no-reply@example.com',
      PHOTO_DIR: photoDirectory,
      ADAPTERS_MODULE: path.join(import.meta.dirname, 'adapters.ts'),
      PROCESSOR_URL: processorUrl,
      CARD_FORM_URL: processorUrl + CARD_FORM_PATH,
      // These answer 404. A test that needs video overrides them.
      MEDIAMTX_API_URL: processorUrl,
      MEDIAMTX_WEBRTC_URL: processorUrl,
      MEDIAMTX_HLS_URL: processorUrl,
    },
    async signUpBuyer() {
      const buyer = await signUp(serverUrl);
      await completeCheckoutSetup({ ...buyer, serverUrl: processorUrl });
      return buyer;
    },
    async close() {
      inbox.close();
      await processorHttp.close();
      await pool.end();
      await database.drop();
      await rm(photoDirectory, { recursive: true });
    },
  };
}

/** Runs `npm start` in `directory` with no settings but `variables`, and resolves when the server is ready. */
export async function startProductionServer(
  directory: string,
  variables: NodeJS.ProcessEnv,
): Promise<ProductionServer> {
  const url = variables.PUBLIC_URL ?? '';
  const child = spawn('npm', ['start', '--silent', '--no-update-notifier'], {
    cwd: directory,
    env: { PATH: process.env.PATH, HOME: process.env.HOME, ...variables },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exited = once(child, 'exit');
  while (!(await fetch(`${url}/api/ready`).catch(() => null))?.ok) {
    if (child.exitCode !== null) throw new Error(`npm start exited with code ${child.exitCode}`);
    await sleep(100);
  }
  return {
    url,
    async stop() {
      child.kill('SIGTERM');
      await exited;
      return child.exitCode;
    },
  };
}
