import type { SocketEvent } from '@lca/contract/socket';
import { sql, type Kysely, type RawBuilder } from 'kysely';
import retry from 'p-retry';
import pg from 'pg';
import type { Logger } from '../logger';
import { isDatabaseUnavailable, isDeadlock, isStalePreparedStatement } from './errors';
import { createQueryBuilder } from './query-builder';
import type { DB } from './schema.generated';
import { resetStatementNames } from './statement-names';
import { runTransaction } from './transaction';

/** The pool or an open transaction. Functions that only read accept this. */
export type Queryable = Kysely<DB>;

/** Statements started together, as by `Promise.all`, run in the order of their start and share a round trip. */
export type Transaction = Queryable & {
  /** Publishes `event` after the commit. A rollback discards it. */
  publish: (channel: string, event: SocketEvent) => void;
  /** Runs `callback` after the commit. A rollback discards it. */
  afterCommit: (callback: () => void) => void;
};

export type Database = Queryable & {
  /** Runs `work` in a transaction, again after a deadlock. `work` must use `tx` only and call no outside service. */
  transact: <Result>(work: (tx: Transaction) => Promise<Result>) => Promise<Result>;
};

interface DatabaseOptions {
  url: string;
  poolSize: number;
  logger: Logger;
  publish: Transaction['publish'];
}

const MAX_TRANSACTION_ATTEMPTS = 3;

// Counts and sums of cents stay far below 2^53, so they are read as numbers rather than strings.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
// A calendar date has no time zone, so it stays "YYYY-MM-DD".
pg.types.setTypeParser(pg.types.builtins.DATE, String);

function createPool({ url, poolSize, logger }: DatabaseOptions): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    pipeline: true,
    connectionTimeoutMillis: 2000,
    idleTimeoutMillis: 60_000,
    statement_timeout: 15_000,
    // For a server that has frozen, or vanished without a reset. The driver then discards the connection.
    query_timeout: 17_000,
    idle_in_transaction_session_timeout: 30_000,
    // JIT compilation costs more than these short queries take, and the default page cost assumes spinning disks.
    options: '-c TimeZone=UTC -c jit=off -c random_page_cost=1.1',
  });
  // Without listeners, a lost connection (idle or checked out) terminates the process.
  const logLostConnection = (error: Error): void => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logLostConnection);
  pool.on('connect', (client) => client.on('error', logLostConnection));
  return pool;
}

export function createDatabase(options: DatabaseOptions): Database {
  const pool = createPool(options);

  function connect(): Promise<pg.PoolClient> {
    return retry(() => pool.connect(), {
      retries: 2,
      minTimeout: 100,
      shouldRetry: ({ error }) => isDatabaseUnavailable(error),
    });
  }

  async function transact<Result>(
    work: (tx: Transaction) => Promise<Result>,
    attemptNumber = 1,
  ): Promise<Result> {
    const callbacks: (() => void)[] = [];
    const effects: Omit<Transaction, keyof Queryable> = {
      afterCommit(callback) {
        callbacks.push(callback);
      },
      publish(channel, event) {
        callbacks.push(() => options.publish(channel, event));
      },
    };
    try {
      const result = await runTransaction(await connect(), (tx) => work(Object.assign(tx, effects)));
      for (const callback of callbacks) callback();
      return result;
    } catch (error) {
      const isStale = isStalePreparedStatement(error);
      if (isStale) resetStatementNames();
      if ((isStale || isDeadlock(error)) && attemptNumber < MAX_TRANSACTION_ATTEMPTS)
        return transact(work, attemptNumber + 1);
      throw error;
    }
  }

  return Object.assign(createQueryBuilder({ connect, end: () => pool.end() }), { transact });
}

/** The database's current time. Read it after taking a row lock: `now()` is frozen at the transaction's start. */
export async function readDatabaseTime(db: Queryable): Promise<Date> {
  const row = await db.selectNoFrom(sql<Date>`clock_timestamp()`.as('time')).executeTakeFirstOrThrow();
  return row.time;
}

export const NOW = sql<Date>`statement_timestamp()`;

/** An SQL expression for the database's time plus `seconds`, which may be negative. */
export function addSecondsToNow(seconds: number): RawBuilder<Date> {
  return sql<Date>`${NOW} + make_interval(secs => ${seconds})`;
}
