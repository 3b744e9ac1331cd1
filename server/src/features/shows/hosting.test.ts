import { randomUUID } from 'node:crypto';
import { lotImportEndpoints } from '@lca/contract/lot-imports';
import { priceGuideEndpoints } from '@lca/contract/price-guide';
import { copyLot, showResultEndpoints } from '@lca/contract/show-results';
import { showEndpoints } from '@lca/contract/shows';
import { bidOnLot, signUp, signUpBuyer, startShow } from '@lca/dev/api-actions';
import { TEST_CARDS } from '@lca/dev/stand-ins/gateway/test-cards';
import { closeLot, openLiveLot } from '@lca/dev/testing/live-lot';
import { addCatalogCard } from '@lca/dev/testing/market-data';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { afterAll, describe, expect, test } from 'vitest';

const environment = await startTestEnvironment();
const { url, server } = environment;
afterAll(environment.close);
const buyer = await signUpBuyer(url);

const ENDPOINTS = { ...showEndpoints, ...showResultEndpoints };
const LOT = { title: 'Added', startCents: 500, durationSec: 30 };
const callOn = (account, name, { id }, body) => account.call(ENDPOINTS[name], { params: { id }, body });
const listQueue = async (show) =>
  (await callOn(buyer, 'getShow', show)).lots.map((lot) => `${lot.order} ${lot.title} ${lot.status}`);
const expectRefusal = (request, code) => expect(request).rejects.toMatchObject({ body: { code } });

describe('a lot linked to a card', () => {
  test('records its sale in the price guide, in its grade', async () => {
    const card = await addCatalogCard(environment, {});
    const { lot } = await openLiveLot(environment, { lots: [{ ...LOT, cardId: card.id, grade: 'psa9' }] });
    await bidOnLot(buyer, lot.id, 700);
    await closeLot(environment, lot);
    await server.jobs.drain();
    const { recentSales } = await buyer.call(priceGuideEndpoints.getCard, { params: { id: card.id } });
    expect(recentSales).toMatchObject([{ priceCents: 700, grade: 'PSA 9', source: 'internal' }]);
  });

  test('is refused when the card is unknown', async () => {
    await expectRefusal(startShow(buyer, { lots: [{ ...LOT, cardId: 'missing' }] }), 'invalid_input');
  });

  test('is read from a file only when the guide has its id', async () => {
    const card = await addCatalogCard(environment, {});
    const formData = new FormData();
    formData.append('file', new Blob([`Title,Guide card id\nKnown,${card.id}\nUnknown,(none)`]), 'lots.csv');
    const { lots } = await buyer.call(lotImportEndpoints.readFile, { formData });
    expect(lots.map((lot) => lot.cardId)).toEqual([card.id, null]);
  });
});

describe('lots in bulk', () => {
  test('are added once for a repeated request', async () => {
    const host = await signUp(url);
    const show = await startShow(host, { lots: [] });
    const body = { requestId: randomUUID(), lots: Array(1000).fill({ ...LOT, title: 'é'.repeat(80) }) };
    const responses = await Promise.all([1, 2].map(() => callOn(host, 'addLots', show, body)));
    expect(responses.map((response) => response.lotCount)).toEqual([1000, 1000]);
  });

  test('are cleared, except those opened or with a pre-bid', async () => {
    const { host, show } = await openLiveLot(environment);
    await bidOnLot(buyer, show.lots[2].id, 100, 500);
    await callOn(host, 'clearQueue', show);
    expect(await listQueue(show)).toEqual(['1 Card #1 open', '2 Card #3 queued']);
  });
});

describe('a quick lot', () => {
  test('opens at once, ahead of the queue, and once for a repeated request', async () => {
    const host = await signUp(url);
    const show = await startShow(host, { lots: [LOT] });
    const body = { ...LOT, title: 'Quick', requestId: randomUUID() };
    await Promise.all([1, 2].map(() => callOn(host, 'addQuickLot', show, body)));
    expect(await listQueue(show)).toEqual(['1 Quick open', '2 Added queued']);
  });

  test('is next while another lot runs', async () => {
    const { host, show } = await openLiveLot(environment, { lots: [LOT, LOT] });
    await callOn(host, 'addQuickLot', show, { ...LOT, title: 'Quick' });
    expect(await listQueue(show)).toEqual(['1 Added open', '2 Quick queued', '3 Added queued']);
  });
});

describe('Run again', () => {
  test('opens one copy for a double tap', async () => {
    const { host, show, lot } = await openLiveLot(environment, { lots: [LOT, { ...LOT, title: 'Later' }] });
    await closeLot(environment, lot);
    await Promise.all([1, 2].map(() => callOn(host, 'runLotAgain', lot)));
    expect(await listQueue(show)).toEqual(['1 Added unsold', '2 Added open', '3 Later queued']);
  });

  test('leaves one lot to carry, not two', async () => {
    const { host, show, lot } = await openLiveLot(environment, { lots: [LOT] });
    await callOn(host, 'runLotAgain', lot);
    await callOn(host, 'endShow', show);
    expect((await callOn(host, 'listUnsoldLots', show)).items).toHaveLength(1);
  });
});

describe("a break's spot", () => {
  async function queueSpot() {
    const host = await signUp(url);
    const show = await startShow(host, { lots: [LOT] });
    await server.db.updateTable('lots').set({ isSpot: true }).where('showId', '=', show.id).execute();
    return { host, show };
  }

  test.each([['updateLot', LOT], ['removeLot'], ['runLotAgain']])('refuses %s', async (name, body) => {
    const { host, show } = await queueSpot();
    await expectRefusal(callOn(host, name, show.lots[0], body), 'lot_is_spot');
  });

  test('is not offered for carrying', async () => {
    const { host, show } = await queueSpot();
    await callOn(host, 'endShow', show);
    expect((await callOn(host, 'listUnsoldLots', show)).items).toEqual([]);
  });
});

describe('carrying', () => {
  async function endShowWithOneSale() {
    const { host, show, lot } = await openLiveLot(environment);
    await bidOnLot(buyer, lot.id, 100);
    await closeLot(environment, lot);
    await callOn(host, 'endShow', show);
    return { host, soldLot: lot, lots: (await callOn(host, 'listUnsoldLots', show)).items.map(copyLot) };
  }

  test('queues the unsold lots in the next show, in order', async () => {
    const { host, lots } = await endShowWithOneSale();
    expect(await listQueue(await startShow(host, { lots }))).toEqual([
      '1 Card #2 queued',
      '2 Card #3 queued',
    ]);
  });

  test('is offered only for the lots not yet carried', async () => {
    const { host, lots } = await endShowWithOneSale();
    await startShow(host, { lots: lots.slice(1) });
    const { items } = await host.call(showResultEndpoints.listShowsWithUnsoldLots);
    expect(items).toMatchObject([{ unsoldLotCount: 1 }]);
  });

  test('happens once when two shows ask at the same moment', async () => {
    const { host, lots } = await endShowWithOneSale();
    const results = await Promise.allSettled([startShow(host, { lots }), startShow(host, { lots })]);
    expect(results.flatMap((result) => result.reason?.body.code ?? [])).toEqual(['lot_not_carryable']);
  });

  test('is refused for a sold lot', async () => {
    const { host, soldLot } = await endShowWithOneSale();
    await expectRefusal(startShow(host, { lots: [copyLot(soldLot)] }), 'lot_not_carryable');
  });

  test("is refused for another host's lots", async () => {
    const { lots } = await endShowWithOneSale();
    await expectRefusal(startShow(buyer, { lots }), 'lot_not_carryable');
  });
});

describe("a show's results", () => {
  async function sellToRunnerUp() {
    const { host, show, lot } = await openLiveLot(environment, { firstItemShippingCents: 450 });
    const declinedBuyer = await signUpBuyer(url, { cardNumber: TEST_CARDS.declinesWhenCharged });
    await bidOnLot(buyer, lot.id, 1000);
    await bidOnLot(declinedBuyer, lot.id, 1500);
    await closeLot(environment, lot);
    return { host, show, declinedBuyer };
  }

  test('total only what was paid', async () => {
    const { host, show } = await sellToRunnerUp();
    await callOn(host, 'endShow', show);
    expect(await callOn(host, 'getTotals', show)).toEqual({
      soldCount: 1,
      buyerCount: 1,
      itemCents: 1000,
      shippingCents: 450,
      taxCents: 0,
      refundedCents: 0,
      failedPaymentCount: 1,
      unshippedParcelCount: 1,
      shippableParcelCount: 1,
      unsoldLotCount: 2,
    });
  });

  test('leave a refunded order out of the totals', async () => {
    const { host, show } = await sellToRunnerUp();
    await server.db.updateTable('orders').set({ status: 'refunded' }).where('showId', '=', show.id).execute();
    expect(await callOn(host, 'getTotals', show)).toMatchObject({
      soldCount: 0,
      itemCents: 0,
      refundedCents: 1450,
      unshippedParcelCount: 0,
    });
  });

  test('flag a failed payment beside the sale to the runner-up', async () => {
    const { host, show, declinedBuyer } = await sellToRunnerUp();
    expect((await callOn(host, 'listSales', show)).items).toMatchObject([
      { status: 'paid', buyerHandle: buyer.handle, itemCents: 1000 },
      {
        status: 'failed',
        buyerHandle: declinedBuyer.handle,
        lot: { order: 1, status: 'sold', canRunAgain: false },
      },
    ]);
  });
});

test.each([
  ['getTotals'],
  ['listSales'],
  ['listUnsoldLots'],
  ['clearQueue'],
  ['addQuickLot', LOT],
  ['editShow', {}],
])('only the host may call %s', async (name, body) => {
  await expectRefusal(callOn(buyer, name, await startShow(await signUp(url)), body), 'forbidden');
});

describe('editing a show', () => {
  const getFutureTime = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();
  async function scheduleShow() {
    const host = await signUp(url);
    const body = {
      title: 'Friday',
      category: 'tcg',
      scheduledAt: getFutureTime(1),
      firstItemShippingCents: 400,
      lots: [LOT],
    };
    return { host, show: await host.call(showEndpoints.createShow, { body }) };
  }

  test('changes only the fields that were sent', async () => {
    const { host, show } = await scheduleShow();
    const changes = { title: 'Saturday', scheduledAt: getFutureTime(25), furtherItemShippingCents: 50 };
    expect(await callOn(host, 'editShow', show, changes)).toMatchObject({
      ...changes,
      firstItemShippingCents: 400,
    });
  });

  test('refuses new shipping prices after a pre-bid', async () => {
    const { host, show } = await scheduleShow();
    await bidOnLot(buyer, show.lots[0].id, 500, 900);
    await expectRefusal(callOn(host, 'editShow', show, { firstItemShippingCents: 900 }), 'shipping_locked');
  });

  test('accepts a new title with unchanged shipping after a pre-bid', async () => {
    const { host, show } = await scheduleShow();
    await bidOnLot(buyer, show.lots[0].id, 500, 900);
    const changes = { title: 'Saturday', firstItemShippingCents: 400 };
    expect(await callOn(host, 'editShow', show, changes)).toMatchObject(changes);
  });

  test('refuses a time in the past', async () => {
    const { host, show } = await scheduleShow();
    await expectRefusal(callOn(host, 'editShow', show, { scheduledAt: getFutureTime(-1) }), 'invalid_input');
  });

  test('is refused once the show is live', async () => {
    const { host, show } = await openLiveLot(environment);
    await expectRefusal(callOn(host, 'editShow', show, { title: 'Late' }), 'show_started');
  });
});
