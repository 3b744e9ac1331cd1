import { randomUUID } from 'node:crypto';
import { createTemporaryDatabase } from '@lca/dev/databases';
import { createFakeGateway } from '@lca/dev/stand-ins/gateway/fake-gateway';
import { TEST_CARDS } from '@lca/dev/stand-ins/gateway/test-cards';
import { createStandInPool } from '@lca/dev/stand-ins/storage';
import { afterAll, expect, test } from 'vitest';
import { checkGatewayConformance } from './conformance';

const database = await createTemporaryDatabase();
const pool = createStandInPool(database.url);
const fake = await createFakeGateway(pool);
afterAll(async () => {
  await pool.end();
  await database.drop();
});

async function listBrokenRules(overrides) {
  const results = await checkGatewayConformance(
    { ...fake, ...overrides },
    {
      payingToken: await fake.createFormToken(TEST_CARDS.pays),
      decliningToken: await fake.createFormToken(TEST_CARDS.declinesWhenCharged),
    },
  );
  return results.filter(({ failure }) => failure).map(({ rule }) => rule);
}

const ignoreKey = (method) => (request) => method({ ...request, key: randomUUID() });

function cacheCompletedResults(method) {
  const resultsByKey = new Map();
  return async (request) => {
    const result = resultsByKey.get(request.key) ?? (await method(request));
    resultsByKey.set(request.key, result);
    return result;
  };
}

const throwOnDecline = (method) => async (request) => {
  const result = await method(request);
  if (result.status === 'declined') throw new Error(result.reason);
  return result;
};

test('the fake gateway conforms', async () => {
  expect(await listBrokenRules({})).toEqual([]);
});

const forgetfulLookup = { lookup: async () => ({ status: 'not_found' }) };

test.each([
  [
    'vault saves a card',
    { vault: async (request) => ({ ...(await fake.vault(request)), last4: TEST_CARDS.pays }) },
  ],
  ['vault declines an unknown token', { vault: throwOnDecline(fake.vault) }],
  [
    'equal charges under two keys are two payments',
    { charge: (request) => fake.charge({ ...request, key: request.processorToken }) },
  ],
  ['a repeated charge returns the first result', { charge: ignoreKey(fake.charge) }],
  [
    'concurrent charges under one key are one payment',
    { charge: cacheCompletedResults(ignoreKey(fake.charge)) },
  ],
  ['a declined charge resolves with a reason', { charge: throwOnDecline(fake.charge) }],
  ['a repeated refund returns the first result', { refund: ignoreKey(fake.refund) }],
  [
    'a refund above the charge is declined',
    { refund: (request) => fake.refund({ ...request, amountCents: 1 }) },
  ],
  ['lookup finds a charge', forgetfulLookup],
  ['lookup finds a decline', forgetfulLookup],
  ['lookup finds a refund', forgetfulLookup],
  [
    'lookup answers not_found for an unused key',
    { lookup: async () => ({ status: 'declined', reason: 'Unknown' }) },
  ],
])('a gateway that breaks "%s" fails that rule', async (rule, overrides) => {
  expect(await listBrokenRules(overrides)).toContain(rule);
});
