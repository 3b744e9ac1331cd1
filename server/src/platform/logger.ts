import { pino, type Logger } from 'pino';
import type { Settings } from './settings';
import { getErrorCode } from './startup-error';

export type { Logger };

/** Keeps an allow-list of fields: database and SMTP errors carry row values and addresses in the others. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  return { type: error.name, code: getErrorCode(error), message: error.message, stack: error.stack };
}

export function createLogger(level: Settings['LOG_LEVEL']): Logger {
  return pino({
    level,
    serializers: {
      err: serializeError,
      // URLs and headers can hold tokens, so a request is logged by its route pattern.
      req: (request: { method: string; routeOptions?: { url?: string } }) => ({
        method: request.method,
        route: request.routeOptions?.url,
      }),
    },
  });
}
