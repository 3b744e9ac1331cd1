import * as z from 'zod';

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string().describe('Fit to show to the user.'),
  fields: z
    .record(z.string(), z.string())
    .optional()
    .describe('A message per invalid field, by dotted path.'),
  minimumCents: z.int().optional().describe('The lowest acceptable bid, when a bid was too low.'),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** A refusal: thrown by route handlers, and rethrown by the client. `status` is 0 when no response arrived. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.body = body;
  }
}

/** True when the outcome of a call is unknown or temporary, so that an idempotent call may be retried. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 0 || error.status >= 500);
}
