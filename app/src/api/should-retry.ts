import { isTransientError } from '@lca/contract/errors';

const MAX_RETRY_COUNT = 2;

/** The `retry` option of a query, and of a mutation that the server applies once however often it is sent. */
export function shouldRetry(failureCount: number, error: Error): boolean {
  return failureCount < MAX_RETRY_COUNT && isTransientError(error);
}
