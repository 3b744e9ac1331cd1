import { subscribe } from 'node:diagnostics_channel';
import { moderationEndpoints } from '@lca/contract/moderation';
import { CLOSE_CODES } from '@lca/contract/socket';
import { signUp, signUpBuyer, startShow } from '@lca/dev/api-actions';
import { publishListing } from '@lca/dev/listing-actions';
import { connectSocket } from '@lca/dev/socket-client';
import { addCatalogCard } from '@lca/dev/testing/market-data';
import { signUpModerator } from '@lca/dev/testing/moderation';
import { ROUTE_TABLE } from '@lca/dev/testing/route-table/index';
import { sendRouteRequest } from '@lca/dev/testing/route-table/row';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { afterAll, describe, expect, test } from 'vitest';

/** Public routes that are not endpoints of the contract. */
const PLAIN_ROUTES = [
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /api/health',
  'GET /api/ready',
  'GET /api/openapi.json',
  'GET /api/socket',
  'GET /photos/:fileName',
];

const routeNamesByInstance = new Map();
subscribe('fastify.initialization', ({ fastify }) => {
  routeNamesByInstance.set(fastify, []);
  fastify.addHook(
    'onRoute',
    ({ method, url }) => method !== 'HEAD' && routeNamesByInstance.get(fastify).push(`${method} ${url}`),
  );
});

const environment = await startTestEnvironment();
const { url } = environment;
afterAll(environment.close);

const [suspendedUser, moderator] = await Promise.all([signUpBuyer(url), signUpModerator(environment)]);
await moderator.call(moderationEndpoints.applyAction, {
  body: { action: 'suspend_user', targetId: suspendedUser.id, reason: 'Counterfeit cards' },
});

test('every route has a row', () => {
  const expected = [...PLAIN_ROUTES, ...ROUTE_TABLE.map((row) => row.name)];
  expect(routeNamesByInstance.get(environment.server.http).sort()).toEqual(expected.sort());
});

const ADMITTED = expect.toBeOneOf([200, 400, 409]);
const EXPECTED_STATUSES = {
  anyone: { stranger: 200, suspendedUser: 200, otherUser: 200, owner: 200 },
  // The other user sends the owner's input, so a rule of the market may still refuse it.
  user: { stranger: 401, suspendedUser: 401, owner: 200, otherUser: ADMITTED },
  owner: { stranger: 401, suspendedUser: 401, otherUser: expect.toBeOneOf([403, 404]), owner: 200 },
};

test.each(ROUTE_TABLE)('$name admits $audience', async ({ endpoint, audience, prepare }) => {
  const otherUser = await signUp(url);
  const statuses = {};
  let request;
  for (const caller of Object.keys(EXPECTED_STATUSES[audience])) {
    const isConsumed = audience === 'anyone' && endpoint.method !== 'GET';
    if (!request || isConsumed) request = await prepare(environment);
    const account = { suspendedUser, otherUser, owner: request.owner }[caller];
    statuses[caller] = await sendRouteRequest(url, endpoint, request, account?.token);
  }
  expect(statuses).toEqual(EXPECTED_STATUSES[audience]);
});

describe('channels', async () => {
  const [owner, otherUser] = await Promise.all([signUp(url), signUp(url)]);
  const channelRows = [
    { kind: 'show', id: (await startShow(owner)).id, othersGet: 'subscribed' },
    { kind: 'listing', id: (await publishListing(owner)).id, othersGet: 'subscribed' },
    { kind: 'card', id: (await addCatalogCard(environment, {})).id, othersGet: 'subscribed' },
    { kind: 'user', id: owner.id, othersGet: 'refused' },
  ];

  test('every kind of channel has a row', () => {
    expect(environment.server.sockets.listChannelKinds().sort()).toEqual(
      channelRows.map((row) => row.kind).sort(),
    );
  });

  test.each(channelRows)(
    'on $kind, the owner is subscribed and others are $othersGet',
    async ({ kind, id, othersGet }) => {
      const sockets = await Promise.all(
        [undefined, otherUser.token, owner.token].map((token) =>
          connectSocket(url, { token, channel: `${kind}:${id}` }),
        ),
      );
      expect(sockets.map((socket) => socket.events[0].type)).toEqual([othersGet, othersGet, 'subscribed']);
    },
  );

  test.each(channelRows)("on $kind, a suspended user's token closes the socket", async ({ kind, id }) => {
    const socket = await connectSocket(url, { channel: `${kind}:${id}` });
    socket.send({ type: 'authenticate', token: suspendedUser.token });
    expect(await socket.closed).toBe(CLOSE_CODES.sessionEnded);
  });
});
