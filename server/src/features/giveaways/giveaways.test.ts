import { randomUUID } from 'node:crypto';
import { verifyDraw } from '@lca/contract/draws';
import { giveawayEndpoints } from '@lca/contract/giveaways';
import { orderEndpoints } from '@lca/contract/orders';
import { showEndpoints } from '@lca/contract/shows';
import { socialEndpoints } from '@lca/contract/social';
import { bidOnLot, signUp, signUpBuyer } from '@lca/dev/api-actions';
import { drawGiveaway, enterGiveaway, openGiveaway } from '@lca/dev/giveaway-actions';
import { closeLot, openLiveLot } from '@lca/dev/testing/live-lot';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { afterAll, describe, expect, test } from 'vitest';

const environment = await startTestEnvironment();
afterAll(environment.close);
const { db, scheduler } = environment.server;
const viewers = await Promise.all(Array.from({ length: 30 }, () => signUp(environment.url)));
const [viewer, otherViewer] = viewers;

async function startGiveaway(input) {
  const liveLot = await openLiveLot(environment);
  return { ...liveLot, giveaway: await openGiveaway(liveLot.host, liveLot.show.id, input) };
}

async function buyLot(lot) {
  const buyer = await signUpBuyer(environment.url);
  await bidOnLot(buyer, lot.id, 100);
  await closeLot(environment, lot);
  return buyer;
}

const getGiveaway = (account, id) => account.call(giveawayEndpoints.getGiveaway, { params: { id } });
const getDrawRecord = (account, id) => account.call(giveawayEndpoints.getDrawRecord, { params: { id } });
const listSales = async (host) =>
  (await host.call(orderEndpoints.listOrders, { query: { side: 'sales' } })).items;
const endShow = (host, id) => host.call(showEndpoints.endShow, { params: { id } });
const expectRefusal = (promise, code) => expect(promise).rejects.toMatchObject({ body: { code } });

describe('opening', () => {
  test('the room receives the giveaway with its seed hash', async () => {
    const { giveaway, room } = await startGiveaway();
    expect(giveaway.seedHash).toMatch(/^[0-9a-f]{64}$/);
    expect((await room.waitForEvent('giveaway_open')).giveaway).toEqual(giveaway);
  });

  test('only the host can start a giveaway', async () => {
    const { show } = await openLiveLot(environment);
    await expectRefusal(openGiveaway(viewer, show.id), 'forbidden');
  });

  test('a show has one open giveaway at a time', async () => {
    const { host, show } = await openLiveLot(environment);
    const results = await Promise.allSettled([1, 2, 3].map(() => openGiveaway(host, show.id)));
    expect(results.map((result) => result.reason?.status ?? 200).sort()).toEqual([200, 409, 409]);
  });

  test('the seed is withheld, also from the host, while entries are open', async () => {
    const { host, giveaway, room } = await startGiveaway();
    const { seed } = await db
      .selectFrom('giveaways')
      .select('seed')
      .where('id', '=', giveaway.id)
      .executeTakeFirst();
    await scheduler.runSweep('send-giveaway-updates');
    await room.waitForEvent('giveaway_updated');
    expect(JSON.stringify([giveaway, room.events, await getGiveaway(host, giveaway.id)])).not.toContain(seed);
    await expectRefusal(getDrawRecord(host, giveaway.id), 'not_drawn');
  });

  test("a show's giveaways are paged newest first", async () => {
    const { host, show, giveaway } = await startGiveaway({ prize: 'First' });
    await drawGiveaway(host, giveaway.id);
    await openGiveaway(host, show.id, { prize: 'Second' });
    const fetchPage = (cursor) =>
      viewer.call(giveawayEndpoints.listGiveaways, { params: { id: show.id }, query: { limit: 1, cursor } });
    const firstPage = await fetchPage();
    expect(firstPage.items).toMatchObject([{ prize: 'Second' }]);
    expect(await fetchPage(firstPage.nextCursor)).toMatchObject({
      items: [{ prize: 'First' }],
      nextCursor: null,
    });
  });
});

describe('entering', () => {
  test('simultaneous and later entries of one user all return one stored entry', async () => {
    const { giveaway } = await startGiveaway();
    const entries = await Promise.all([1, 2, 3].map(() => enterGiveaway(viewer, giveaway.id)));
    const laterEntry = await enterGiveaway(viewer, giveaway.id);
    expect(entries).toEqual([laterEntry, laterEntry, laterEntry]);
    expect(await getGiveaway(viewer, giveaway.id)).toMatchObject({ entryCount: 1, hasEntered: true });
  });

  test('the host cannot enter', async () => {
    const { host, giveaway } = await startGiveaway();
    await expectRefusal(enterGiveaway(host, giveaway.id), 'own_giveaway');
  });

  test("another user's entry id is refused", async () => {
    const { giveaway } = await startGiveaway();
    const body = await enterGiveaway(viewer, giveaway.id);
    await expectRefusal(
      otherViewer.call(giveawayEndpoints.enterGiveaway, { params: { id: giveaway.id }, body }),
      'entry_id_taken',
    );
  });

  test('a user whom the host has blocked cannot enter', async () => {
    const { host, giveaway } = await startGiveaway();
    await host.call(socialEndpoints.blockUser, { params: { id: viewer.id } });
    await expectRefusal(enterGiveaway(viewer, giveaway.id), 'blocked');
  });

  test('an unknown giveaway is not found', async () => {
    await expectRefusal(enterGiveaway(viewer, randomUUID()), 'not_found');
  });

  test("a followers giveaway admits only the host's followers", async () => {
    const { host, giveaway } = await startGiveaway({ eligibility: 'followers' });
    await viewer.call(socialEndpoints.followUser, { params: { id: host.id } });
    await host.call(socialEndpoints.followUser, { params: { id: otherViewer.id } });
    await expect(enterGiveaway(viewer, giveaway.id)).resolves.toHaveProperty('id');
    await expectRefusal(enterGiveaway(otherViewer, giveaway.id), 'followers_only');
  });

  test('a buyers giveaway admits only those who bought in its show', async () => {
    const buyerInOtherShow = await buyLot((await openLiveLot(environment)).lot);
    const { lot, giveaway } = await startGiveaway({ eligibility: 'buyers' });
    await expect(enterGiveaway(await buyLot(lot), giveaway.id)).resolves.toHaveProperty('id');
    await expectRefusal(enterGiveaway(buyerInOtherShow, giveaway.id), 'buyers_only');
  });

  test('winning a prize does not make a viewer a buyer', async () => {
    const { host, show, giveaway } = await startGiveaway();
    await enterGiveaway(viewer, giveaway.id);
    await drawGiveaway(host, giveaway.id);
    const buyersGiveaway = await openGiveaway(host, show.id, { eligibility: 'buyers' });
    await expectRefusal(enterGiveaway(viewer, buyersGiveaway.id), 'buyers_only');
  });

  test('entry 50,001 is refused', async () => {
    const { giveaway } = await startGiveaway();
    await db.updateTable('giveaways').set({ entryCount: 49_999 }).where('id', '=', giveaway.id).execute();
    await enterGiveaway(viewer, giveaway.id);
    await expectRefusal(enterGiveaway(otherViewer, giveaway.id), 'giveaway_full');
  });

  test('the entry count reaches the room at most once a second', async () => {
    const startMs = Date.now();
    const { giveaway, room } = await startGiveaway();
    for (const entrant of viewers) await enterGiveaway(entrant, giveaway.id);
    const listUpdates = () => room.events.filter(({ type }) => type === 'giveaway_updated');
    await expect
      .poll(() => listUpdates().at(-1)?.giveaway.entryCount, { timeout: 10_000 })
      .toBe(viewers.length);
    expect(listUpdates().length).toBeLessThanOrEqual(1 + (Date.now() - startMs) / 1000);
  });
});

describe('drawing', () => {
  test('only the host can draw', async () => {
    const { giveaway } = await startGiveaway();
    await expectRefusal(drawGiveaway(viewer, giveaway.id), 'forbidden');
  });

  test('the announced winner follows from the public record', async () => {
    const { host, giveaway, room } = await startGiveaway();
    const entries = await Promise.all(viewers.map((entrant) => enterGiveaway(entrant, giveaway.id)));
    await drawGiveaway(host, giveaway.id);
    const { winnerHandle, winningEntryId } = (await room.waitForEvent('giveaway_drawn')).giveaway;
    const entry = entries[viewers.findIndex(({ handle }) => handle === winnerHandle)];
    const record = await getDrawRecord(viewer, giveaway.id);
    expect(verifyDraw(record, [winningEntryId], { seedHash: giveaway.seedHash, entry })).toMatchObject({
      isValid: true,
      ownPosition: 1,
    });
  });

  test('when entries race the draw, the frozen list holds exactly the accepted ones', async () => {
    const { host, giveaway } = await startGiveaway();
    const submitEntry = (entrant) => enterGiveaway(entrant, giveaway.id).catch((error) => error.body.code);
    await submitEntry(viewer);
    const earlyEntries = viewers.slice(0, 15).map(submitEntry);
    const draw = drawGiveaway(host, giveaway.id);
    const results = await Promise.all([...earlyEntries, ...viewers.slice(15).map(submitEntry)]);
    const acceptedEntries = results.filter((result) => result !== 'giveaway_ended');

    expect((await draw).entryCount).toBe(acceptedEntries.length);
    expect(new Set((await getDrawRecord(viewer, giveaway.id)).entries)).toEqual(new Set(acceptedEntries));
  });

  test('an entry after the draw is refused', async () => {
    const { host, giveaway } = await startGiveaway();
    await enterGiveaway(viewer, giveaway.id);
    await drawGiveaway(host, giveaway.id);
    await expectRefusal(enterGiveaway(otherViewer, giveaway.id), 'giveaway_ended');
  });

  test('repeated draws and the end of the show create one prize order', async () => {
    const { host, show, giveaway } = await startGiveaway();
    await Promise.all(viewers.map((entrant) => enterGiveaway(entrant, giveaway.id)));
    const [first, second] = await Promise.all([
      drawGiveaway(host, giveaway.id),
      drawGiveaway(host, giveaway.id),
      endShow(host, show.id),
    ]);
    expect(second).toEqual(first);
    expect(await listSales(host)).toMatchObject([{ buyerId: first.winnerId, address: null }]);
  });

  test("the prize joins the winner's parcel at no charge", async () => {
    const { host, lot, giveaway } = await startGiveaway();
    await enterGiveaway(await buyLot(lot), giveaway.id);
    await drawGiveaway(host, giveaway.id);
    const [prize, purchase] = await listSales(host);
    expect(prize).toMatchObject({
      sourceType: 'prize',
      title: 'Blaster box',
      totalCents: 0,
      paymentRef: null,
      parcelId: purchase.parcelId,
    });
  });

  test.each(['suspendedAt', 'deletedAt'])('an entrant with %s set is left off the list', async (column) => {
    const { host, giveaway } = await startGiveaway();
    const inactiveEntrant = await signUp(environment.url);
    await enterGiveaway(inactiveEntrant, giveaway.id);
    const activeEntry = await enterGiveaway(viewer, giveaway.id);
    await db.updateTable('users').set(column, new Date()).where('id', '=', inactiveEntrant.id).execute();
    await drawGiveaway(host, giveaway.id);
    expect((await getDrawRecord(viewer, giveaway.id)).entries).toEqual([activeEntry]);
  });

  test('the end of the show draws its open giveaway', async () => {
    const { host, show, giveaway } = await startGiveaway();
    await enterGiveaway(viewer, giveaway.id);
    await endShow(host, show.id);
    expect(await getGiveaway(viewer, giveaway.id)).toMatchObject({ status: 'drawn', winnerId: viewer.id });
  });

  test('a giveaway with no entries closes without an order', async () => {
    const { host, giveaway } = await startGiveaway();
    expect(await drawGiveaway(host, giveaway.id)).toMatchObject({ status: 'closed', winnerId: null });
    expect(await listSales(host)).toEqual([]);
  });

  test('a change whose event was lost still reaches the room', async () => {
    const { giveaway, room } = await startGiveaway();
    await scheduler.runSweep('send-giveaway-updates');
    await db
      .updateTable('giveaways')
      .set({ status: 'closed', version: 2 })
      .where('id', '=', giveaway.id)
      .execute();
    await scheduler.runSweep('send-giveaway-updates');
    await expect.poll(() => room.events.map((event) => event.giveaway?.status)).toContain('closed');
  });
});
