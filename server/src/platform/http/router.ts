import type { Readable } from 'node:stream';
import type { Endpoint, EndpointOutput, ParsedEndpointInput } from '@lca/contract/endpoint';
import { errorBodySchema, type ApiError } from '@lca/contract/errors';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema, RouteOptions } from 'fastify';
import type { Authenticate, Session } from '../session';
import { createForbiddenError, createSignInRequiredError } from './errors';
import type { CountRequest } from './request-limiter';
import { compileSerializer } from './serializer';
import { addUploadRoute } from './upload';

declare module 'fastify' {
  interface FastifyRequest {
    session: Session | null;
  }
}

export type RouteInput<E extends Endpoint> = ParsedEndpointInput<E> & {
  session: E['access'] extends 'public' ? Session | null : Session;
  request: FastifyRequest;
  reply: FastifyReply;
};

type ParsedRouteInput = Pick<FastifyRequest, 'params' | 'query' | 'session'> & {
  request: FastifyRequest;
  reply: FastifyReply;
};

type RouteOutput<E extends Endpoint> = E extends { produces: string } ? string | Readable : EndpointOutput<E>;

export interface Router {
  /**
   * Serves `endpoint`: checks access, validates the input, and strips fields that `endpoint.response` lacks.
   * `handler` throws a refusal or, where refusals come in thousands, returns it.
   */
  handle: <E extends Endpoint>(
    endpoint: E,
    handler: (input: RouteInput<E>) => Promise<NoInfer<RouteOutput<E>> | ApiError>,
  ) => void;
  /** Runs the handler of another GET endpoint, with its access check, and returns its response as JSON text. */
  readJson: (endpoint: Endpoint, input: ParsedRouteInput) => Promise<string>;
  endpoints: readonly Endpoint[];
}

function buildRouteSchema(endpoint: Endpoint): FastifySchema {
  const { summary, access, params, query, body, consumes, produces, response } = endpoint;
  return {
    summary,
    ...(access !== 'public' && { security: [{ bearer: [] }] }),
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(consumes && { description: `The request is ${consumes}, with the file in the part named \`file\`.` }),
    ...(produces && { produces: [produces] }),
    response: { 200: response, default: errorBodySchema },
  };
}

/** Sets `request.session` and applies the request limit, on every route. */
export function identifyAndLimitRequests(
  http: FastifyInstance,
  authenticate: Authenticate,
  countRequest: CountRequest,
): void {
  http.decorateRequest('session', null);
  http.addHook('onRequest', async (request) => {
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.session = token ? await authenticate(token) : null;
    if (request.session) countRequest('user', request.session.userId);
    else countRequest('address', request.ip);
  });
}

function assertAccess(session: Session | null, access: Endpoint['access']): void {
  if (access === 'public') return;
  if (!session) throw createSignInRequiredError();
  if (access === 'moderator' && session.role !== 'moderator')
    throw createForbiddenError('Only moderators can do that.');
}

export function createRouter(http: FastifyInstance): Router {
  const endpoints: Endpoint[] = [];
  const jsonReaders = new Map<Endpoint, (input: ParsedRouteInput) => Promise<string>>();
  return {
    endpoints,
    readJson(endpoint, input) {
      const readJson = jsonReaders.get(endpoint);
      if (!readJson) throw new Error(`${endpoint.path} has no handler`);
      assertAccess(input.session, endpoint.access);
      return readJson(input);
    },
    handle(endpoint, handler) {
      endpoints.push(endpoint);
      const serialize = compileSerializer({
        method: endpoint.method,
        url: endpoint.path,
        schema: endpoint.response,
      });
      jsonReaders.set(endpoint, async (input) =>
        serialize(await handler(input as RouteInput<typeof endpoint>)),
      );
      const route: RouteOptions = {
        method: endpoint.method,
        url: endpoint.path,
        schema: buildRouteSchema(endpoint),
        onRequest(request, _reply, done) {
          assertAccess(request.session, endpoint.access);
          done();
        },
        async handler(request, reply) {
          const { params, query, body, session } = request;
          // Fastify has parsed each part with the endpoint's schema.
          const input = { params, query, body, session, request, reply } as RouteInput<typeof endpoint>;
          const output = await handler(input);
          if (endpoint.produces) reply.type(`${endpoint.produces}; charset=utf-8`);
          return output;
        },
      };
      if (endpoint.consumes) addUploadRoute(http, route);
      else http.route(route);
    },
  };
}
