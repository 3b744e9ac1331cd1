import { showEndpoints } from '@lca/contract/shows';
import { bidOnLot, signUp, signUpBuyer, startShow } from '@lca/dev/api-actions';
import { connectSocket } from '@lca/dev/socket-client';
import { closeLot, openLiveLot } from '@lca/dev/testing/live-lot';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { afterAll, describe, expect, test } from 'vitest';
import { addSecondsToNow } from '../../platform/database/database';

const environment = await startTestEnvironment();
const { url, server } = environment;
afterAll(environment.close);
const viewer = await signUpBuyer(url);

const LOT_INPUT = { title: 'Edited', startCents: 500, durationSec: 30 };
const callOn = (account, name, { id }, body) => account.call(showEndpoints[name], { params: { id }, body });
const getShow = (show) => callOn(viewer, 'getShow', show);
const listLotLabels = async (show) => (await getShow(show)).lots.map((lot) => `${lot.order}:${lot.title}`);

describe('the ingest URL', () => {
  test('reaches nobody but the host', async () => {
    const { show, room } = await openLiveLot(environment);
    await room.waitForEvent('show_updated');
    const publicData = [await getShow(show), await viewer.call(showEndpoints.listShows), room.events];
    expect(JSON.stringify(publicData)).not.toContain(new URL(show.ingestUrl).searchParams.get('token'));
  });

  test('stops working when the show ends', async () => {
    const { host, show } = await openLiveLot(environment);
    await callOn(host, 'endShow', show);
    const response = await fetch(show.ingestUrl, {
      method: 'POST',
      headers: { 'content-type': 'application/sdp' },
      body: 'v=0',
    });
    expect(response.status).toBe(401);
  });
});

describe('the lot queue', () => {
  test('can be extended, edited, reordered and shortened during the show', async () => {
    const { host, show } = await openLiveLot(environment);
    const { lots } = await callOn(host, 'addLots', show, { lots: [{ ...LOT_INPUT, title: 'Added' }] });
    await callOn(host, 'updateLot', lots[2], LOT_INPUT);
    await callOn(host, 'moveLot', lots[3], { queueIndex: 0 });
    await callOn(host, 'removeLot', lots[1]);
    expect(await listLotLabels(show)).toEqual(['1:Card #1', '2:Added', '3:Edited']);
  });

  test('opens one lot for a double tap on Next lot', async () => {
    const host = await signUp(url);
    const show = await startShow(host);
    await Promise.allSettled([callOn(host, 'openNextLot', show), callOn(host, 'openNextLot', show)]);
    expect((await getShow(show)).lots.map((lot) => lot.status)).toEqual(['open', 'queued', 'queued']);
  });

  test('refuses to withdraw a lot with a pre-bid', async () => {
    const { host, show } = await openLiveLot(environment);
    await bidOnLot(viewer, show.lots[1].id, 100, 500);
    await expect(callOn(host, 'removeLot', show.lots[1])).rejects.toMatchObject({
      body: { code: 'has_bids' },
    });
  });
});

test.each(['startShow', 'openNextLot', 'endShow'])('only the host may call %s', async (name) => {
  const { show } = await openLiveLot(environment);
  await expect(callOn(viewer, name, show)).rejects.toMatchObject({ status: 403 });
});

describe('ending a show', () => {
  test('lets an open lot with bids run out first, and leaves queued lots unsold', async () => {
    const { host, show, lot } = await openLiveLot(environment);
    await bidOnLot(viewer, lot.id, 100);
    expect(await callOn(host, 'endShow', show)).toMatchObject({ status: 'live', isEnding: true });
    await closeLot(environment, lot);
    await server.scheduler.runSweep('end-due-shows');
    expect(await getShow(show)).toMatchObject({
      status: 'ended',
      lots: [{ status: 'sold' }, { status: 'unsold' }, { status: 'unsold' }],
    });
  });

  test.each([
    [540, 'live'],
    [601, 'ended'],
  ])('after the host has been absent for %i s, the show is %s', async (absenceSec, expected) => {
    const show = await startShow(await signUp(url));
    await server.db
      .updateTable('shows')
      .set({ hostSeenAt: addSecondsToNow(-absenceSec) })
      .where('id', '=', show.id)
      .execute();
    await server.scheduler.runSweep('end-due-shows');
    expect((await getShow(show)).status).toBe(expected);
  });
});

test('the heartbeat carries the committed versions, and counts viewers without the host', async () => {
  const { host, show, lot } = await openLiveLot(environment);
  const { version } = await bidOnLot(viewer, lot.id, 100);
  await server.scheduler.runSweep('send-show-heartbeats');
  const hostSocket = await connectSocket(url, { token: host.token, channel: `show:${show.id}` });
  await server.scheduler.runSweep('send-show-heartbeats');
  expect(await hostSocket.waitForEvent('heartbeat')).toMatchObject({
    viewerCount: 1,
    versions: { [lot.id]: version },
  });
});

test('an account with several sockets counts as one viewer', async () => {
  const show = await startShow(await signUp(url));
  const options = { token: viewer.token, channel: `show:${show.id}` };
  await Promise.all([connectSocket(url, options), connectSocket(url, options)]);
  await server.scheduler.runSweep('send-show-heartbeats');
  expect(await viewer.call(showEndpoints.getShow, { params: { id: show.id } })).toMatchObject({
    viewerCount: 1,
  });
});

test('scheduled shows are paged by start time', async () => {
  const host = await signUp(url);
  for (const dayCount of [3, 1, 2]) {
    const scheduledAt = new Date(Date.now() + dayCount * 86_400_000).toISOString();
    await host.call(showEndpoints.createShow, {
      body: { title: `Day ${dayCount}`, category: 'tcg', scheduledAt },
    });
  }
  const query = { status: 'scheduled', hostId: host.id, limit: 2 };
  const firstPage = await viewer.call(showEndpoints.listShows, { query });
  const secondPage = await viewer.call(showEndpoints.listShows, {
    query: { ...query, cursor: firstPage.nextCursor },
  });
  expect([...firstPage.items, ...secondPage.items].map((show) => show.title)).toEqual([
    'Day 1',
    'Day 2',
    'Day 3',
  ]);
});

test('a show cannot be scheduled in the past', async () => {
  const body = { title: 'Late', category: 'tcg', scheduledAt: '2001-01-01T00:00:00Z' };
  await expect(viewer.call(showEndpoints.createShow, { body })).rejects.toMatchObject({
    message: 'Choose a time in the future.',
  });
});
