import { AbortedTransactionError, type Kysely, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { createQueryBuilder } from './query-builder';
import type { DB } from './schema.generated';
import { getStatementName } from './statement-names';

/**
 * Runs `work` between BEGIN and COMMIT on `client`, and releases it. Kysely's own transactions send one statement at a
 * time. Here statements are prepared and pipelined: those that start together run in order, in one round trip.
 */
export async function runTransaction<Result>(
  client: pg.PoolClient,
  work: (tx: Kysely<DB>) => Promise<Result>,
): Promise<Result> {
  let hasEnded = false;
  // It lacks the overload of `query` for cursors, which cannot be pipelined.
  const connection = {
    query(text: string, values: unknown[]): Promise<pg.QueryResult> {
      // One branch of a failed `Promise.all` can outlive `work`, and by then `client` may serve another transaction.
      if (hasEnded) throw new Error('A statement was started after its transaction had ended');
      return client.query({ name: getStatementName(text, values.length), text, values });
    },
    release: (): void => undefined,
  } as unknown as PostgresPoolClient;
  const tx = createQueryBuilder({ connect: () => Promise.resolve(connection), end: () => Promise.resolve() });

  try {
    const [, result] = await Promise.all([client.query('begin'), work(tx)]).finally(() => {
      hasEnded = true;
    });
    // PostgreSQL answers ROLLBACK when `work` has caught the error of a statement.
    if ((await client.query('commit')).command !== 'COMMIT') throw new AbortedTransactionError();
    client.release();
    return result;
  } catch (error) {
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}
