// `npm test` runs this file over PostgreSQL alone. `npm run test:services` runs it again over Redis.
import { accountEndpoints } from '@lca/contract/accounts';
import { chatEndpoints } from '@lca/contract/chat';
import { orderEndpoints } from '@lca/contract/orders';
import { showEndpoints } from '@lca/contract/shows';
import { CLOSE_CODES } from '@lca/contract/socket';
import { bidOnLot, createAccountClient, signUp, signUpBuyer } from '@lca/dev/api-actions';
import { connectSocket } from '@lca/dev/socket-client';
import { openLiveLot } from '@lca/dev/testing/live-lot';
import { findFreePort, startService } from '@lca/dev/testing/service-process';
import { startTwoServers } from '@lca/dev/testing/several-servers';
import { setAuctionTimeLeft } from '@lca/dev/testing/test-environment';
import { afterAll, expect, inject, test } from 'vitest';
import * as z from 'zod';
import { createRequestLimiter, MAX_REQUESTS_PER_WINDOW } from './platform/http/request-limiter';
import { defineJob, enqueueJob } from './platform/jobs/job';

async function startRedis() {
  const port = await findFreePort();
  afterAll(
    await startService('redis-server', ['--bind', '127.0.0.1', '--port', String(port), '--save', ''], port),
  );
  return `redis://127.0.0.1:${port}`;
}

const { first, second, close } = await startTwoServers({
  REDIS_URL: inject('hasServices') ? await startRedis() : undefined,
});
afterAll(close);

const moveToSecond = (account) => createAccountClient(second.url, { token: account.token, user: account });

test("a bid on one server reaches the other's viewers", async () => {
  const { lot, room } = await openLiveLot(first);
  await bidOnLot(await signUpBuyer(second.url), lot.id, 700);
  expect(await room.waitForEvent('bid')).toMatchObject({ amountCents: 700 });
});

test('equal bids on both servers give one accepted bid', async () => {
  const { lot } = await openLiveLot(first);
  const bidders = await Promise.all([first, second, first, second].map(({ url }) => signUpBuyer(url)));
  const results = await Promise.allSettled(bidders.map((bidder) => bidOnLot(bidder, lot.id, 500)));
  expect(results.filter((result) => result.status === 'fulfilled')).toHaveLength(1);
});

test('a lot that both servers try to close gives one order', async () => {
  const { lot, room } = await openLiveLot(first);
  const buyer = await signUpBuyer(second.url);
  await bidOnLot(buyer, lot.id, 100);
  await setAuctionTimeLeft(first, lot.id, 0.3);
  await second.server.scheduler.runSweep('schedule-auction-closes');
  await room.waitForEvent('lot_closed');
  expect((await buyer.call(orderEndpoints.listOrders)).items).toHaveLength(1);
});

test('the viewer count is the sum over both servers', async () => {
  const { host, show } = await openLiveLot(first);
  await connectSocket(second.url, { channel: `show:${show.id}` });
  for (const { server } of [first, second]) await server.scheduler.runSweep('send-show-heartbeats');
  expect(await host.call(showEndpoints.getShow, { params: { id: show.id } })).toMatchObject({
    viewerCount: 2,
  });
});

test('a sign-out on one server ends the token and the socket on the other', async () => {
  const account = await signUp(first.url);
  const socket = await connectSocket(second.url, { token: account.token, channel: `user:${account.id}` });
  await account.call(accountEndpoints.signOut);
  expect(await socket.closed).toBe(CLOSE_CODES.sessionEnded);
  await expect(moveToSecond(account).call(accountEndpoints.getMe)).rejects.toMatchObject({ status: 401 });
});

test('the chat limit spans both servers', async () => {
  const { host, show } = await openLiveLot(first);
  const input = { params: { id: show.id }, body: { text: 'hello' } };
  const results = await Promise.allSettled(
    [host, moveToSecond(host)].map((client) => client.call(chatEndpoints.sendMessage, input)),
  );
  expect(results.map((result) => result.reason?.status ?? 200).sort()).toEqual([200, 429]);
});

test('requests counted on one server give a 429 with Retry-After on the other', async () => {
  const account = await signUp(first.url);
  const countRequest = createRequestLimiter(first.server.bus);
  for (let count = 0; count < MAX_REQUESTS_PER_WINDOW.user; count++) countRequest('user', account.id);
  async function fetchRefusal() {
    const response = await fetch(`${second.url}/api/me`, {
      headers: { authorization: `Bearer ${account.token}` },
    });
    return [response.status, response.headers.has('retry-after')];
  }
  await expect.poll(fetchRefusal).toEqual([429, true]);
});

test('each job runs on exactly one server', async () => {
  const job = defineJob('count', z.number());
  const expected = Array.from({ length: 40 }, (_, index) => index);
  const payloads = [];
  for (const { server } of [first, second])
    server.jobs.handle(job, async (payload) => payloads.push(payload));
  await first.server.db.transact(async (tx) => {
    for (const payload of expected) await enqueueJob(tx, job, payload);
  });
  await Promise.all([first.server.jobs.drain(), second.server.jobs.drain()]);
  expect(payloads.sort((left, right) => left - right)).toEqual(expected);
});
