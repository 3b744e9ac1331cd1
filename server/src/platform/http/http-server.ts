import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Settings } from '../settings';
import { sendError } from './error-handler';
import { compileSerializer } from './serializer';
import { assertStorableInput } from './storable-input';

const MAX_JSON_BYTES = 1024 * 1024;
const MAX_SOCKET_MESSAGE_BYTES = 4096;

/** Many clients send `content-type: application/json` on calls that have no body. */
function acceptEmptyJsonBody(http: FastifyInstance): void {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else void parseJson(request, body, done);
  });
}

/** Compiles a schema to code at its first use, which keeps the start fast. */
const compileValidator: typeof validatorCompiler = (route) => {
  let validate: ReturnType<typeof validatorCompiler> | undefined;
  return (input) => (validate ??= validatorCompiler({ ...route, schema: z.compile(route.schema) }))(input);
};

export async function createHttpServer(
  settings: Settings,
  logger: FastifyBaseLogger,
): Promise<FastifyInstance> {
  const http = Fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    // A request logs at most one line, so it needs no logger of its own.
    childLoggerFactory: () => logger,
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    bodyLimit: MAX_JSON_BYTES,
    routerOptions: { maxParamLength: 500 },
    frameworkErrors: sendError,
  });
  http.setValidatorCompiler(compileValidator);
  http.setSerializerCompiler(compileSerializer);
  http.setErrorHandler(sendError);
  acceptEmptyJsonBody(http);
  http.addHook('preValidation', (request, _reply, done) => {
    for (const part of [request.params, request.query, request.body]) assertStorableInput(part);
    done();
  });

  await http.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Live Card Auction', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
    transform: jsonSchemaTransform,
  });
  http.get('/api/openapi.json', { schema: { hide: true } }, () => http.swagger());
  return http;
}
