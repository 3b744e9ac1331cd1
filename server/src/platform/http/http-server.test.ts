import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { afterAll, expect, test } from 'vitest';

const { url, server, close } = await startTestEnvironment();
afterAll(close);

test('the OpenAPI document describes every endpoint', async () => {
  const { paths } = await (await fetch(`${url}/api/openapi.json`)).json();
  const summaries = server.router.endpoints.map(
    ({ path, method }) => paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()].summary,
  );
  expect(summaries).toEqual(server.router.endpoints.map((endpoint) => endpoint.summary));
});

test.each([
  ['malformed JSON', '{"email":'],
  ['no content', ''],
  ['an unpaired surrogate', '{"email":"a@example.com","password":"\\ud800"}'],
  ['deep nesting', '['.repeat(100_000) + ']'.repeat(100_000)],
])('a body with %s gets 400 with a code and a message', async (_description, body) => {
  const response = await fetch(`${url}/api/auth/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });
  expect(response.status).toBe(400);
  expect(await response.json()).toMatchObject({ code: expect.any(String), message: expect.any(String) });
});

test('an unknown route gets a JSON 404', async () => {
  expect(await (await fetch(`${url}/api/unknown`)).json()).toMatchObject({ code: 'not_found' });
});
