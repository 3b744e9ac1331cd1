import { ApiError } from '@lca/contract/errors';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { isDatabaseUnavailable } from '../database/errors';
import { createUnavailableError, RateLimitError } from './errors';

function convertValidationIssues(issues: { instancePath: string; message?: string }[]): ApiError {
  const fields: Record<string, string> = {};
  for (const { instancePath, message = 'Check this value.' } of issues) {
    fields[instancePath.slice(1).replaceAll('/', '.') || 'body'] ??= message;
  }
  return new ApiError(400, {
    code: 'invalid_input',
    message: Object.values(fields)[0] ?? 'Check your input.',
    fields,
  });
}

/** Maps any thrown value to the refusal that the client receives. Unknown errors reveal nothing. */
export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) return convertValidationIssues(error.validation);

  const statusCode = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
  if (statusCode === 413)
    return new ApiError(413, { code: 'too_large', message: 'That is too large to send.' });
  if (statusCode < 500)
    return new ApiError(400, { code: 'invalid_request', message: "We couldn't read that request." });
  if (isDatabaseUnavailable(error)) return createUnavailableError();
  return new ApiError(500, {
    code: 'internal_error',
    message: 'Something went wrong on our side. Please try again.',
  });
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = convertToApiError(error);
  if (apiError.status >= 500 && apiError !== error)
    request.log.error({ err: error, req: request }, 'request failed');
  if (apiError.status === 503) reply.header('retry-after', 1);
  if (apiError instanceof RateLimitError) reply.header('retry-after', apiError.retryAfterSec);
  void reply.status(apiError.status).type('application/json').send(JSON.stringify(apiError.body));
}
