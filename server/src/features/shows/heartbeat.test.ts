import { showEndpoints } from '@lca/contract/shows';
import { signUp, startShow } from '@lca/dev/api-actions';
import { connectSocket } from '@lca/dev/socket-client';
import { closeLot, openLiveLot } from '@lca/dev/testing/live-lot';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { afterAll, expect, test } from 'vitest';

const environment = await startTestEnvironment();
afterAll(environment.close);

async function receiveHeartbeat(show) {
  const socket = await connectSocket(environment.url, { channel: `show:${show.id}` });
  await environment.server.scheduler.runSweep('send-show-heartbeats');
  return socket.waitForEvent('heartbeat');
}

test("before the first lot opens, a heartbeat sums every lot's version", async () => {
  const show = await startShow(await signUp(environment.url));
  const [first, second, third] = show.lots;

  expect((await receiveHeartbeat(show)).otherLotVersionSum).toBe(
    first.version + second.version + third.version,
  );
});

test('a heartbeat names the current lot, and sums the versions of the closed and queued lots', async () => {
  const { host, show, lot } = await openLiveLot(environment);
  const params = { id: show.id };
  await closeLot(environment, lot);
  await host.call(showEndpoints.openNextLot, { params });
  const [closed, current, queued] = (await host.call(showEndpoints.getShow, { params })).lots;

  expect(await receiveHeartbeat(show)).toMatchObject({
    versions: { [current.id]: current.version },
    otherLotVersionSum: closed.version + queued.version,
  });
});
