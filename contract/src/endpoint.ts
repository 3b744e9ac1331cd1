import type * as z from 'zod';

/** One HTTP call. The server validates and documents its route from this value; clients infer their types. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: `/api/${string}`;
  summary: string;
  /** A `public` endpoint still receives the session when the request carries a valid token. */
  access: 'public' | 'user' | 'moderator';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Set instead of `body` for a file upload. */
  consumes?: 'multipart/form-data';
  /** Set when the response is text rather than JSON. `response` is then `z.string()`. */
  produces?: 'text/csv' | 'text/html';
  response: z.ZodType;
}

type RequestPart = 'params' | 'query' | 'body';

/** What a client sends, before parsing. */
export type EndpointInput<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: z.input<E[Part]>;
} & (E extends {
  consumes: string;
}
  ? { formData: FormData }
  : unknown);

/** What a route handler receives, after parsing. */
export type ParsedEndpointInput<E extends Endpoint> = { [Part in RequestPart & keyof E]: z.output<E[Part]> };

export type EndpointOutput<E extends Endpoint> = z.output<E['response']>;

export function defineEndpoints<const Endpoints extends Record<string, Endpoint>>(
  endpoints: Endpoints,
): Endpoints {
  return endpoints;
}
