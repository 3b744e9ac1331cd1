import { ApiError } from '@lca/contract/errors';

// Every `message` here is shown to the user as it is.

export function createFieldError(field: string, message: string): ApiError {
  return new ApiError(400, { code: 'invalid_input', message, fields: { [field]: message } });
}

export function createSignInRequiredError(): ApiError {
  return new ApiError(401, { code: 'sign_in_required', message: 'Sign in to continue.' });
}

export function createForbiddenError(message: string, code = 'forbidden'): ApiError {
  return new ApiError(403, { code, message });
}

export function createNotFoundError(noun: string): ApiError {
  return new ApiError(404, { code: 'not_found', message: `We couldn't find that ${noun}.` });
}

/** A valid request that a rule of the market refuses. */
export function createConflictError(code: string, message: string): ApiError {
  return new ApiError(409, { code, message });
}

export function createUnavailableError(message = "We're busy right now. Please try again."): ApiError {
  return new ApiError(503, { code: 'unavailable', message });
}

export class RateLimitError extends ApiError {
  readonly retryAfterSec: number;

  constructor(message: string, retryAfterSec: number) {
    super(429, { code: 'rate_limited', message });
    this.retryAfterSec = Math.max(1, retryAfterSec);
  }
}
