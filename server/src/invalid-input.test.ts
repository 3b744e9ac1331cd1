import { createFileForm } from '@lca/dev/api-actions';
import { connectSocket } from '@lca/dev/socket-client';
import { ROUTE_TABLE } from '@lca/dev/testing/route-table/index';
import { sendRouteRequest } from '@lca/dev/testing/route-table/row';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import * as z from 'zod';

const environment = await startTestEnvironment();
afterAll(environment.close);

const GENERATED_VALUE_COUNT = 3;
const DEEP_ARRAY = JSON.parse('['.repeat(200) + ']'.repeat(200));
const BROKEN_TEXTS = ['', 'a\0b', '\ud800', '%_\\\'":*&|!(', 'é'.repeat(1000)];
const BROKEN_NUMBERS = [-1, 0.5, 2 ** 31, 1e308];
const BROKEN_TIMES = ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'];
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const BROKEN_CURSORS = [2 ** 53 - 1, -(2 ** 53 - 1), 'a\0b', null]
  .flatMap((key) => [key, [key, UNKNOWN_ID], [1, key], [true, key, UNKNOWN_ID], ['newest', key, UNKNOWN_ID]])
  .map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

/** Values that satisfy a JSON schema, including its bounds. */
function createArbitrary(schema) {
  if (schema.anyOf ?? schema.oneOf) return fc.oneof(...(schema.anyOf ?? schema.oneOf).map(createArbitrary));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'uuid') return fc.uuid();
  if (schema.format === 'date-time') return fc.constantFrom(...BROKEN_TIMES);
  switch (schema.type) {
    case 'string':
      return fc.string({
        unit: 'binary',
        minLength: schema.minLength,
        maxLength: Math.min(schema.maxLength ?? 40, 40),
        size: 'max',
      });
    case 'integer':
    case 'number':
      return fc.constantFrom(schema.minimum ?? -1e15, schema.maximum ?? 1e15);
    case 'boolean':
      return fc.boolean();
    case 'array':
      return fc.array(createArbitrary(schema.items), { maxLength: 3 });
    case 'object':
      return fc.record(
        Object.fromEntries(
          Object.entries(schema.properties).map(([name, child]) => [name, createArbitrary(child)]),
        ),
        { requiredKeys: schema.required ?? [] },
      );
    default:
      return fc.constant(null);
  }
}

function listReplacements(name, schema) {
  if (name === 'cursor') return BROKEN_CURSORS;
  const isNumeric = /"(integer|number)"/.test(JSON.stringify(schema.anyOf ?? schema.type));
  return [
    ...fc.sample(createArbitrary(schema), GENERATED_VALUE_COUNT),
    ...(isNumeric ? BROKEN_NUMBERS : BROKEN_TEXTS),
    DEEP_ARRAY,
  ];
}

/** The valid request with one field at a time replaced, so that each value gets past the other fields' checks. */
function listMutations(endpoint, request) {
  return ['params', 'query', 'body']
    .filter((part) => endpoint[part])
    .flatMap((part) =>
      Object.entries(
        z.toJSONSchema(endpoint[part], { io: 'input', unrepresentable: 'any' }).properties,
      ).flatMap(([name, schema]) =>
        listReplacements(name, schema).map((value) => ({ [part]: { ...request[part], [name]: value } })),
      ),
    );
}

function listUploadMutations() {
  const contents = [
    ...BROKEN_TEXTS,
    '"',
    'Name,Quantity\nx,1e400',
    ...fc.sample(fc.uint8Array({ maxLength: 500, size: 'max' }), GENERATED_VALUE_COUNT),
  ];
  return [
    { formData: new FormData() },
    { formData: undefined, body: {} },
    ...contents.map((content) => ({ formData: createFileForm(Buffer.from(content)) })),
  ];
}

const rowsWithInput = ROUTE_TABLE.filter(
  ({ endpoint }) => endpoint.params ?? endpoint.query ?? endpoint.body ?? endpoint.consumes,
);

test.each(rowsWithInput)('$name answers no input with a server error', async ({ endpoint, prepare }) => {
  const request = await prepare(environment);
  const failures = [];
  for (const mutation of endpoint.consumes ? listUploadMutations() : listMutations(endpoint, request)) {
    const status = await sendRouteRequest(
      environment.url,
      endpoint,
      { ...request, ...mutation },
      request.owner.token,
    );
    if (status >= 500) failures.push(JSON.stringify(mutation));
  }
  expect(failures).toEqual([]);
});

test('a socket answers every broken message, and stays open', async () => {
  const socket = await connectSocket(environment.url, { channel: 'unknown' });
  const channels = ['show', 'listing', 'card', 'user'].flatMap((kind) =>
    [...BROKEN_TEXTS, UNKNOWN_ID].map((id) => `${kind}:${id}`),
  );
  const messages = [
    null,
    DEEP_ARRAY,
    { type: 'unknown' },
    ...channels.map((channel) => ({ type: 'subscribe', channel })),
  ];
  messages.forEach(socket.send);
  socket.send({ type: 'ping', clientTimeMs: 0 });
  await socket.waitForEvent('pong');
  expect(socket.events.filter((event) => ['subscribed', 'refused'].includes(event.type))).toHaveLength(
    messages.length + 1,
  );
});
