import pg from 'pg';
import { getErrorCode, StartupError } from '../startup-error';

const NETWORK_ERROR_CODES = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH)$/;
/** SQLSTATE classes: connection exception, insufficient resources, operator intervention (includes timeouts). */
const UNAVAILABLE_SQL_STATES = /^(08|53|57|25P03)/;
/** The `pg` driver reports these conditions by message alone. */
const DRIVER_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect|timeout expired|Query read timeout|Client .* not queryable)/;

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError)
    return error.severity === 'FATAL' || UNAVAILABLE_SQL_STATES.test(error.code ?? '');
  return (
    NETWORK_ERROR_CODES.test(getErrorCode(error)) ||
    (error instanceof Error && DRIVER_MESSAGES.test(error.message))
  );
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.code === '23505' && error.constraint === constraintName;
}

export function isDeadlock(error: unknown): boolean {
  return getErrorCode(error) === '40P01';
}

/** A migration by a newer process has changed the columns that a prepared statement returns. */
export function isStalePreparedStatement(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.routine === 'RevalidateCachedQuery';
}

/** Opens one connection at start-up, and turns each common failure into one sentence on what to do. */
export async function connectAtStartup(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const address = `${client.host}:${client.port}`;
    const code = getErrorCode(error);
    if (code.startsWith('28') || (error instanceof Error && error.message.startsWith('SASL'))) {
      throw new StartupError(
        `PostgreSQL at ${address} refused the user or password: set DATABASE_URL to postgres://USER:PASSWORD@${address}/live_card_auction.`,
      );
    }
    if (code === '3D000') {
      throw new StartupError(
        `PostgreSQL has no database "${client.database ?? ''}": create it, or correct DATABASE_URL.`,
      );
    }
    if (isDatabaseUnavailable(error)) {
      throw new StartupError(
        `PostgreSQL is not accepting connections at ${address}: start it, or set DATABASE_URL to its address.`,
      );
    }
    throw error;
  }
}
