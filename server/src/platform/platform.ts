import type { FastifyInstance } from 'fastify';
import { createBus, type Bus } from './bus/bus';
import { createPostgresTransport } from './bus/postgres-transport';
import { createRedisTransport } from './bus/redis-transport';
import { createClock, type Clock } from './clock';
import { createDatabase, type Database } from './database/database';
import { registerHealthRoutes } from './health';
import { createHttpServer } from './http/http-server';
import { createRequestLimiter } from './http/request-limiter';
import { createRouter, identifyAndLimitRequests, type Router } from './http/router';
import { addSecurityHeaders } from './http/security-headers';
import { createJobWorker, type JobWorker } from './jobs/worker';
import { createLogger, type Logger } from './logger';
import { deleteExpiredRateLimits } from './rate-limit';
import { createScheduler, type Scheduler } from './scheduler';
import type { Authenticate } from './session';
import type { Settings } from './settings';
import { createSocketHub, type SocketHub } from './sockets/hub';
import { registerSocketRoute } from './sockets/socket-route';

/** The part of the platform that admin commands need too. */
export interface Storage {
  logger: Logger;
  db: Database;
  bus: Bus;
}

/** A feature declares the members that it uses: `Pick<Platform, 'db' | 'router'>`. */
export interface Platform extends Storage {
  settings: Settings;
  clock: Clock;
  scheduler: Scheduler;
  jobs: JobWorker;
  sockets: SocketHub;
  router: Router;
  http: FastifyInstance;
}

export async function openStorage(
  settings: Pick<Settings, 'DATABASE_URL' | 'DATABASE_POOL_SIZE' | 'LOG_LEVEL' | 'REDIS_URL'>,
): Promise<Storage> {
  const logger = createLogger(settings.LOG_LEVEL);
  const transport = settings.REDIS_URL
    ? createRedisTransport(settings.REDIS_URL, logger)
    : createPostgresTransport(settings.DATABASE_URL, logger);
  const bus = await createBus(transport, logger);
  const db = createDatabase({
    url: settings.DATABASE_URL,
    poolSize: settings.DATABASE_POOL_SIZE,
    logger,
    publish: bus.publish,
  });
  return { logger, db, bus };
}

export async function closeStorage({ db, bus }: Storage): Promise<void> {
  await bus.close();
  await db.destroy();
}

export async function createPlatform(
  settings: Settings,
  storage: Storage,
  authenticate: Authenticate,
  streamOrigins: string[],
): Promise<Platform> {
  const { db, bus, logger } = storage;
  const scheduler = createScheduler(logger);
  const clock = createClock(db);
  await clock.synchronize();
  scheduler.addSweep('synchronize-clock', 60_000, clock.synchronize);
  scheduler.addSweep('delete-expired-rate-limits', 60_000, () => deleteExpiredRateLimits(db));

  const http = await createHttpServer(settings, logger);
  addSecurityHeaders(http, settings, streamOrigins);
  identifyAndLimitRequests(http, authenticate, createRequestLimiter(bus));
  registerHealthRoutes(http, db);
  const sockets = createSocketHub();
  bus.subscribe(sockets.deliverLocally);
  registerSocketRoute(http, { sockets, authenticate, clock, logger });

  const jobs = createJobWorker(db, bus, scheduler, logger);
  return {
    ...storage,
    settings,
    clock,
    scheduler,
    jobs,
    sockets,
    http,
    router: createRouter(http),
  };
}
