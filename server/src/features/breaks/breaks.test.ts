import { randomUUID } from 'node:crypto';
import { alertEndpoints } from '@lca/contract/alerts';
import { breakEndpoints, sortTeamsForDeal } from '@lca/contract/breaks';
import { collectionEndpoints } from '@lca/contract/collection';
import { verifyDraw } from '@lca/contract/draws';
import { moderationEndpoints } from '@lca/contract/moderation';
import { orderEndpoints } from '@lca/contract/orders';
import { parcelEndpoints } from '@lca/contract/parcels';
import { showResultEndpoints } from '@lca/contract/show-results';
import { showEndpoints } from '@lca/contract/shows';
import { signUp, signUpBuyer, startShow } from '@lca/dev/api-actions';
import { buySpot, createBreak, logHit } from '@lca/dev/break-actions';
import { connectSocket } from '@lca/dev/socket-client';
import { addCatalogCard } from '@lca/dev/testing/market-data';
import { signUpModerator } from '@lca/dev/testing/moderation';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { shipOrder, winNextLot } from '@lca/dev/testing/won-orders';
import { afterAll, describe, expect, test } from 'vitest';
import { addSecondsToNow } from '../../platform/database/database';

const environment = await startTestEnvironment();
afterAll(environment.close);
const { url } = environment;
const { db, jobs, scheduler } = environment.server;
const moderator = await signUpModerator(environment);

async function startBreak(input) {
  const [host, buyer] = await Promise.all([signUp(url), signUpBuyer(url)]);
  const show = await startShow(host);
  const board = await createBreak(host, show.id, input);
  const callBreak = (name, body) => host.call(breakEndpoints[name], { params: { id: board.id }, body });
  return { host, buyer, show, board, callBreak };
}

async function fillBreak(input) {
  const started = await startBreak(input);
  const orders = [];
  for (const spot of started.board.spots) orders.push(await buySpot(started.buyer, spot.id));
  return { ...started, order: orders[0], spotId: started.board.spots[0].id };
}

async function openFullBreak() {
  const filled = await fillBreak();
  await filled.callBreak('openBreak');
  return filled;
}

const callOrder = (account, name, { id }) => account.call(orderEndpoints[name], { params: { id } });
const applyModeratorAction = (action, targetId) =>
  moderator.call(moderationEndpoints.applyAction, { body: { action, targetId, reason: 'Reported' } });
const endShow = (host, { id }) => host.call(showEndpoints.endShow, { params: { id } });
const joinRoom = (show) => connectSocket(url, { channel: `show:${show.id}` });
const expectRefusal = (promise, code) => expect(promise).rejects.toMatchObject({ body: { code } });

describe('set-up', () => {
  test('a repeated request creates one break', async () => {
    const { host, show, board } = await startBreak();
    expect(await createBreak(host, show.id, { id: board.id })).toEqual(board);
  });

  test('only the host can add a break', async () => {
    const { buyer, show } = await startBreak();
    await expectRefusal(createBreak(buyer, show.id), 'forbidden');
  });

  test.each(['dealTeams', 'openBreak', 'callOffBreak'])('only the host can call %s', async (name) => {
    const { buyer, board } = await startBreak();
    await expectRefusal(buyer.call(breakEndpoints[name], { params: { id: board.id } }), 'forbidden');
  });
});

describe('the deal', () => {
  test('is refused until every spot is paid for', async () => {
    const { host, order, callBreak } = await fillBreak({ format: 'random' });
    await callOrder(host, 'refundOrder', order);
    await expectRefusal(callBreak('dealTeams'), 'break_not_full');
  });

  test('must precede the opening of a random break', async () => {
    const { callBreak } = await fillBreak({ format: 'random' });
    await expectRefusal(callBreak('openBreak'), 'not_dealt');
  });

  test('keeps its seed secret beforehand', async () => {
    const { callBreak } = await fillBreak({ format: 'random' });
    await expectRefusal(callBreak('getDrawRecord'), 'not_drawn');
  });

  test("can be recomputed from the published hash and a buyer's random value", async () => {
    const { buyer, board, callBreak } = await startBreak({
      format: 'random',
      teams: ['Mets', 'Cubs', 'Rays', 'Angels', 'Twins'],
    });
    const entries = board.spots.map(({ id }) => ({ id, randomValue: randomUUID() }));
    for (const { id, randomValue } of entries) await buySpot(buyer, id, randomValue);
    await callBreak('dealTeams');

    const { spots } = await callBreak('getBoard');
    const announcedIds = sortTeamsForDeal(board.teams).map(
      (team) => spots.find(({ name }) => name === team).id,
    );
    const receipt = { seedHash: board.seedHash, entry: entries[0] };
    expect(verifyDraw(await callBreak('getDrawRecord'), announcedIds, receipt).isValid).toBe(true);
  });

  test("puts the team in the order's title", async () => {
    const { buyer, order, callBreak } = await fillBreak({ format: 'random' });
    await callBreak('dealTeams');
    const { spots } = await callBreak('getBoard');
    expect((await callOrder(buyer, 'getOrder', order)).title).toBe(`${spots[0].name} · Hobby box`);
  });
});

describe("a spot's order", () => {
  test('ships only after the break is opened', async () => {
    const { host, order, callBreak } = await fillBreak();
    await expectRefusal(shipOrder(host, order), 'wrong_break_state');
    await callBreak('openBreak');
    expect((await shipOrder(host, order)).tracking).not.toBeNull();
  });

  test("keeps its whole parcel out of the show's shippable count until the break is opened", async () => {
    const { host, buyer, show, callBreak } = await fillBreak();
    await winNextLot(environment, { seller: host, buyer, show });
    const getTotals = () => host.call(showResultEndpoints.getTotals, { params: { id: show.id } });
    expect(await getTotals()).toMatchObject({ unshippedParcelCount: 1, shippableParcelCount: 0 });
    await callBreak('openBreak');
    expect(await getTotals()).toMatchObject({ unshippedParcelCount: 1, shippableParcelCount: 1 });
  });

  describe.each([
    ['dealTeams', 'random'],
    ['openBreak', 'pick'],
  ])('after %s', (action, format) => {
    test('cannot be refunded, cancelled or called off by the host', async () => {
      const { host, buyer, order, callBreak } = await fillBreak({ format });
      await callOrder(buyer, 'requestCancellation', order);
      await callBreak(action);
      await expectRefusal(callOrder(host, 'refundOrder', order), 'wrong_break_state');
      await expectRefusal(callOrder(host, 'acceptCancellation', order), 'wrong_break_state');
      await expectRefusal(callBreak('callOffBreak'), 'break_closed');
    });

    test('can be refunded by a moderator, and is not sold again', async () => {
      const { buyer, order, spotId, callBreak } = await fillBreak({ format });
      await callBreak(action);
      await applyModeratorAction('refund_order', order.id);
      await expectRefusal(buySpot(buyer, spotId), 'break_closed');
    });
  });
});

describe('an unopened break whose show has ended', () => {
  test("moves to the next show's parcel, which lets the first parcel ship", async () => {
    const { host, buyer, show, order, callBreak } = await fillBreak();
    const firstWin = await winNextLot(environment, { seller: host, buyer, show });
    await endShow(host, show);
    const nextShow = await startShow(host);
    await callBreak('carryBreak', { showId: nextShow.id });
    const nextWin = await winNextLot(environment, { seller: host, buyer, show: nextShow });

    expect((await shipOrder(host, firstWin)).orders).toMatchObject([{ id: firstWin.id }]);
    expect((await callOrder(buyer, 'getOrder', order)).parcelId).toBe(nextWin.parcelId);
  });

  test("cannot be carried to another host's show", async () => {
    const { buyer, callBreak } = await startBreak();
    await expectRefusal(callBreak('carryBreak', { showId: (await startShow(buyer)).id }), 'forbidden');
  });

  test('is refunded at once if its host is suspended', async () => {
    const { host, buyer, order } = await fillBreak();
    await applyModeratorAction('suspend_user', host.id);
    await scheduler.runSweep('refund-abandoned-breaks');
    expect((await callOrder(buyer, 'getOrder', order)).status).toBe('refunded');
  });

  test.each([
    [6, 'paid'],
    [8, 'refunded'],
  ])('has after %i days orders that are %s', async (days, expectedStatus) => {
    const { host, buyer, show, order, callBreak } = await fillBreak({ format: 'random' });
    await callBreak('dealTeams');
    await endShow(host, show);
    await db
      .updateTable('shows')
      .set({ endedAt: addSecondsToNow(-days * 86_400) })
      .where('id', '=', show.id)
      .execute();
    await scheduler.runSweep('refund-abandoned-breaks');
    expect((await callOrder(buyer, 'getOrder', order)).status).toBe(expectedStatus);
  });
});

describe('a hit', () => {
  test('cannot be logged before the break is opened', async () => {
    const { host, spotId } = await fillBreak();
    await expectRefusal(logHit(host, spotId), 'break_not_opened');
  });

  test('can be logged only by the host', async () => {
    const { buyer, spotId } = await openFullBreak();
    await expectRefusal(logHit(buyer, spotId), 'forbidden');
  });

  test('reaches the room', async () => {
    const { host, buyer, show, spotId } = await openFullBreak();
    const room = await joinRoom(show);
    await logHit(host, spotId);
    expect((await room.waitForEvent('break_changed')).hit).toMatchObject({
      title: 'Cubs hit',
      ownerHandle: buyer.handle,
    });
  });

  test('alerts its owner once, even if it is saved again', async () => {
    const { host, buyer, order, spotId } = await openFullBreak();
    const { id } = await logHit(host, spotId);
    await host.call(breakEndpoints.saveHit, { params: { id }, body: { spotId, title: 'Gold auto' } });
    await jobs.drain();
    const { items } = await buyer.call(alertEndpoints.listAlerts, { query: {} });
    expect(items.filter(({ data }) => data.type === 'break_hit')).toMatchObject([
      { data: { orderId: order.id } },
    ]);
  });

  test('is printed on the packing slip as text', async () => {
    const { host, order, spotId } = await openFullBreak();
    await logHit(host, spotId, { title: '<b>Gold</b>' });
    const slip = await host.call(parcelEndpoints.getPackingSlip, { params: { id: order.parcelId } });
    expect(slip).toContain('Hit: &lt;b&gt;Gold&lt;/b&gt;');
  });

  test("goes into its owner's collection once, as its card and with no cost", async () => {
    const { host, buyer, spotId } = await openFullBreak();
    const card = await addCatalogCard(environment, {});
    const { id } = await logHit(host, spotId, { cardId: card.id });
    const addHit = () => buyer.call(breakEndpoints.addHitToCollection, { params: { id } });
    await Promise.all([addHit(), addHit()]);
    const { items } = await buyer.call(collectionEndpoints.listItems, { query: {} });
    expect(items).toMatchObject([{ cardId: card.id, quantity: 1, costCents: null }]);
  });

  test("cannot go into another user's collection", async () => {
    const { host, spotId } = await openFullBreak();
    const { id } = await logHit(host, spotId);
    await expectRefusal(host.call(breakEndpoints.addHitToCollection, { params: { id } }), 'not_found');
  });

  test('records no sale of its card', async () => {
    const { host, order, spotId } = await openFullBreak();
    const card = await addCatalogCard(environment, {});
    await logHit(host, spotId, { cardId: card.id });
    await shipOrder(host, order);
    await jobs.drain();
    expect(await db.selectFrom('cardSales').selectAll().where('cardId', '=', card.id).execute()).toEqual([]);
  });

  test('can be removed only in its first five minutes', async () => {
    const { host, spotId, callBreak } = await openFullBreak();
    const [oldHit, newHit] = [await logHit(host, spotId), await logHit(host, spotId)];
    await db
      .updateTable('breakHits')
      .set({ createdAt: addSecondsToNow(-301) })
      .where('id', '=', oldHit.id)
      .execute();
    const removeHit = ({ id }) => host.call(breakEndpoints.removeHit, { params: { id } });
    await removeHit(newHit);
    await expectRefusal(removeHit(oldHit), 'hit_final');
    expect((await callBreak('getBoard')).hits).toMatchObject([{ id: oldHit.id }]);
  });
});

describe('events', () => {
  test('a change of every spot arrives in consecutive events under 7 KB', async () => {
    const teams = Array.from({ length: 500 }, (_, index) => String(index).padEnd(40, '球'));
    const { show, board, callBreak } = await startBreak({ teams });
    const room = await joinRoom(show);
    await callBreak('callOffBreak');
    const listChanges = () => room.events.filter(({ type }) => type === 'break_changed');
    await expect.poll(() => listChanges().flatMap(({ spots }) => spots)).toHaveLength(500);
    for (const [index, event] of listChanges().entries()) {
      expect(event.break.version).toBe(board.version + index + 1);
      expect(Buffer.byteLength(JSON.stringify(event))).toBeLessThan(7000);
    }
  });

  test('the room learns of a version whose event was lost', async () => {
    const { show, board } = await startBreak();
    const room = await joinRoom(show);
    await db.updateTable('breaks').set({ version: 99 }).where('id', '=', board.id).execute();
    await expect
      .poll(() => room.events.findLast(({ type }) => type === 'break_synced')?.break.version)
      .toBe(99);
  });
});
