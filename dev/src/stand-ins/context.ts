import type { FastifyInstance } from 'fastify';
import type pg from 'pg';

export interface StandInContext {
  /** Serves the paths under /dev/. */
  http: FastifyInstance;
  pool: pg.Pool;
  publicUrl: string;
}
