import type { FastifyInstance } from 'fastify';
import { readDatabaseTime, type Database } from './database/database';

export function registerHealthRoutes(http: FastifyInstance, db: Database): void {
  http.get('/api/health', { schema: { summary: 'Check that the process is running' } }, () => ({
    status: 'ok',
  }));
  // Answers 503 without a database. During a shutdown, Fastify answers 503 on every route.
  http.get('/api/ready', { schema: { summary: 'Check that the process can serve requests' } }, async () => {
    await readDatabaseTime(db);
    return { status: 'ok' };
  });
}
