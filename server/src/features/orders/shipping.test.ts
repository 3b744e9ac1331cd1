import { randomUUID } from 'node:crypto';
import { checkoutSetupEndpoints } from '@lca/contract/checkout-setup';
import { orderEndpoints } from '@lca/contract/orders';
import { parcelEndpoints } from '@lca/contract/parcels';
import { signUpBuyer, TAX_FREE_ADDRESS } from '@lca/dev/api-actions';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { createWonOrder, shipOrder, UPS_TRACKING_NUMBER, winNextLot } from '@lca/dev/testing/won-orders';
import { afterAll, describe, expect, test } from 'vitest';
import { createOrder } from '.';

const environment = await startTestEnvironment();
afterAll(environment.close);

const USPS_TRACKING_NUMBER = '9400100000000000000006';
const getOrder = (account, { id }) => account.call(orderEndpoints.getOrder, { params: { id } });
const listParcels = async (seller, query = {}) =>
  (await seller.call(parcelEndpoints.listParcelsToShip, { query })).items;
const refundOrder = (seller, { id }) => seller.call(orderEndpoints.refundOrder, { params: { id } });
const correctTracking = (seller, order, body) =>
  seller.call(parcelEndpoints.correctTracking, { params: { id: order.parcelId }, body });

async function createTwoOrderParcel() {
  const sale = await createWonOrder(environment);
  return { ...sale, secondOrder: await winNextLot(environment, sale) };
}

describe('shipping', () => {
  test('one pasted tracking number ships every order in the parcel', async () => {
    const { seller, buyer, order, secondOrder } = await createTwoOrderParcel();
    await shipOrder(seller, order, ' 1z 999 aa1 01 2345 6784 ');
    expect(await getOrder(buyer, secondOrder)).toMatchObject({
      status: 'shipped',
      carrier: 'UPS',
      tracking: UPS_TRACKING_NUMBER,
    });
    expect(await listParcels(seller)).toEqual([]);
  });

  test('a refunded order does not ship with its parcel', async () => {
    const { seller, order, secondOrder } = await createTwoOrderParcel();
    await refundOrder(seller, secondOrder);
    await shipOrder(seller, order);
    expect(await getOrder(seller, secondOrder)).toMatchObject({
      status: 'refunded',
      carrier: null,
      tracking: null,
    });
  });

  test('a parcel that gained an order after it was packed is refused', async () => {
    const { seller, order } = await createTwoOrderParcel();
    const body = { tracking: UPS_TRACKING_NUMBER, orderIds: [order.id] };
    await expect(
      seller.call(parcelEndpoints.shipParcel, { params: { id: order.parcelId }, body }),
    ).rejects.toMatchObject({ body: { code: 'parcel_changed' } });
  });

  test('a retry ships once', async () => {
    const { seller, order } = await createWonOrder(environment);
    await Promise.all([shipOrder(seller, order), shipOrder(seller, order)]);
    expect((await getOrder(seller, order)).timeline).toHaveLength(1);
  });

  test('a second shipment does not overwrite the tracking number', async () => {
    const { seller, order } = await createWonOrder(environment);
    await shipOrder(seller, order);
    await expect(shipOrder(seller, order, USPS_TRACKING_NUMBER)).rejects.toMatchObject({
      body: { code: 'already_shipped' },
    });
  });

  test('the buyer cannot ship', async () => {
    const { buyer, order } = await createWonOrder(environment);
    await expect(shipOrder(buyer, order)).rejects.toMatchObject({ status: 404 });
  });

  test.each([
    [undefined, 'USPS'],
    ['DHL', 'DHL'],
  ])('a correction with the carrier %s stores %s', async (carrier, expected) => {
    const { seller, buyer, order } = await createWonOrder(environment);
    await shipOrder(seller, order);
    await correctTracking(seller, order, { tracking: USPS_TRACKING_NUMBER, carrier });
    expect(await getOrder(buyer, order)).toMatchObject({ carrier: expected, tracking: USPS_TRACKING_NUMBER });
  });

  test('an unshipped parcel has no tracking number to correct', async () => {
    const { seller, order } = await createWonOrder(environment);
    await expect(correctTracking(seller, order, { tracking: USPS_TRACKING_NUMBER })).rejects.toMatchObject({
      status: 409,
    });
  });
});

describe('the parcels to ship', async () => {
  const lots = ['<script>alert(1)</script>', 'Second card', 'Refunded card'].map((title) => ({
    title,
    startCents: 100,
    durationSec: 60,
  }));
  const { seller, buyer, show, order } = await createWonOrder(
    environment,
    { title: '<i>Show</i>', lots },
    { address: { name: '<b>Ann</b> Lee' } },
  );
  const otherOrder = await winNextLot(environment, {
    seller,
    show,
    buyer: await signUpBuyer(environment.url),
  });
  await refundOrder(
    seller,
    await winNextLot(environment, { seller, show, buyer: await signUpBuyer(environment.url) }),
  );

  test('leave out a parcel whose orders were all refunded', async () => {
    expect(await listParcels(seller, { showId: show.id })).toMatchObject([
      { id: otherOrder.parcelId },
      { id: order.parcelId },
    ]);
  });

  test('are counted per show', async () => {
    expect(await seller.call(parcelEndpoints.countParcelsToShip)).toMatchObject({
      parcelCount: 2,
      shows: [{ id: show.id, parcelCount: 2 }],
    });
  });

  test('leave out other shows', async () => {
    expect(await listParcels(seller, { showId: randomUUID() })).toEqual([]);
  });

  test("are found by the recipient's name", async () => {
    expect(await listParcels(seller, { q: 'LEE' })).toMatchObject([{ id: order.parcelId }]);
  });

  test('get one packing slip each', async () => {
    const html = await seller.call(parcelEndpoints.getPackingSlips, { query: {} });
    expect(html.match(/(?<=<h1>)\w+/g)).toEqual([otherOrder.buyerHandle, buyer.handle]);
  });

  test("have users' text escaped on the slip", async () => {
    const html = await seller.call(parcelEndpoints.getPackingSlip, { params: { id: order.parcelId } });
    expect(html).toContain('&lt;script&gt;alert(1)');
    expect(html).not.toMatch(/<(script|b|i)>/);
  });

  test('have no slip for anyone but their seller', async () => {
    await expect(
      buyer.call(parcelEndpoints.getPackingSlip, { params: { id: otherOrder.parcelId } }),
    ).rejects.toMatchObject({ status: 404 });
  });
});

describe('a prize without an address', () => {
  const createPrize = ({ seller, buyer, show }) =>
    environment.server.db.transact((tx) =>
      createOrder(tx, {
        id: randomUUID(),
        sourceType: 'prize',
        sourceId: randomUUID(),
        showId: show.id,
        buyerId: buyer.id,
        sellerId: seller.id,
        title: 'Blaster box',
        itemCents: 0,
        shippingCents: 0,
        taxCents: 0,
        address: null,
      }),
    );

  async function createWaitingPrize() {
    const sale = await createWonOrder(environment);
    await sale.buyer.call(checkoutSetupEndpoints.removeAddress);
    return { ...sale, prize: await createPrize(sale) };
  }

  test('cannot ship', async () => {
    const { seller, prize } = await createWaitingPrize();
    await expect(shipOrder(seller, prize)).rejects.toMatchObject({ body: { code: 'address_required' } });
  });

  test("joins the buyer's parcel of that show when the address is saved", async () => {
    const { seller, buyer, order, prize } = await createWaitingPrize();
    await buyer.call(checkoutSetupEndpoints.saveAddress, { body: TAX_FREE_ADDRESS });
    expect(await listParcels(seller)).toMatchObject([
      { address: TAX_FREE_ADDRESS, orders: [{ id: order.id }, { id: prize.id }] },
    ]);
  });

  test('takes an address that was saved during the draw', async () => {
    const sale = await createWonOrder(environment);
    expect(await createPrize(sale)).toMatchObject({ parcelId: sale.order.parcelId });
  });

  test('that was withdrawn does not reveal a later address', async () => {
    const { seller, buyer, prize } = await createWaitingPrize();
    await refundOrder(seller, prize);
    await buyer.call(checkoutSetupEndpoints.saveAddress, { body: TAX_FREE_ADDRESS });
    expect(await getOrder(seller, prize)).toMatchObject({ status: 'refunded', address: null });
  });
});
