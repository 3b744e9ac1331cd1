import { orderEndpoints } from '@lca/contract/orders';
import { parcelEndpoints } from '@lca/contract/parcels';
import { signUp } from '@lca/dev/api-actions';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { createWonOrder, shipOrder, UPS_TRACKING_NUMBER, winNextLot } from '@lca/dev/testing/won-orders';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { addSecondsToNow } from '../../platform/database/database';
import { getPublicUser } from '../accounts';
import { refundOrder } from '.';

const environment = await startTestEnvironment();
const { server, gateway } = environment;
afterAll(environment.close);

const callOrder = (account, name, order, body) =>
  account.call(orderEndpoints[name], { params: { id: order.id }, body });

async function listRefundedCents(order) {
  await server.jobs.drain();
  return (await gateway.listSuccessfulPayments())
    .filter((payment) => payment.refundedPaymentRef === order.paymentRef)
    .map((payment) => payment.amountCents);
}

async function createShippedOrder() {
  const sale = await createWonOrder(environment);
  await shipOrder(sale.seller, sale.order);
  return sale;
}

describe('access', async () => {
  const sale = await createWonOrder(environment);
  const stranger = await signUp(environment.url);

  test.each(['getOrder', 'refundOrder', 'confirmReceipt', 'requestCancellation'])(
    '%s is 404 for a stranger',
    async (name) => {
      await expect(callOrder(stranger, name, sale.order)).rejects.toMatchObject({ status: 404 });
    },
  );

  test.each([
    ['buyer', 'refundOrder', 403],
    ['buyer', 'acceptCancellation', 403],
    ['seller', 'confirmReceipt', 403],
    ['seller', 'requestCancellation', 403],
    ['buyer', 'confirmReceipt', 409],
    ['seller', 'acceptCancellation', 409],
  ])('on a paid order, the %s calling %s gets %i', async (party, name, status) => {
    await expect(callOrder(sale[party], name, sale.order)).rejects.toMatchObject({ status });
  });
});

describe('delivery', () => {
  test('confirming one order delivers its whole parcel', async () => {
    const sale = await createWonOrder(environment);
    const secondOrder = await winNextLot(environment, sale);
    await shipOrder(sale.seller, sale.order);
    await callOrder(sale.buyer, 'confirmReceipt', sale.order);
    expect(await callOrder(sale.buyer, 'getOrder', secondOrder)).toMatchObject({
      status: 'delivered',
      timeline: [
        { action: 'ship', actor: 'seller' },
        { action: 'deliver', actor: 'buyer' },
      ],
    });
  });

  test.each([
    [20.99, 'shipped'],
    [21, 'delivered'],
  ])('%d days after shipping, an order is %s', async (dayCount, status) => {
    const { buyer, order } = await createShippedOrder();
    await server.db
      .updateTable('parcels')
      .set({ shippedAt: addSecondsToNow(-dayCount * 86_400 - 1) })
      .where('id', '=', order.parcelId)
      .execute();
    await server.scheduler.runSweep('deliver-overdue-orders');
    expect(await callOrder(buyer, 'getOrder', order)).toMatchObject({ status });
  });
});

describe('a refund', () => {
  test('returns the whole charge once, however often it is sent', async () => {
    const { seller, order } = await createWonOrder(
      environment,
      { firstItemShippingCents: 450 },
      { address: { region: 'TX' } },
    );
    await Promise.allSettled([1, 2, 3].map(() => callOrder(seller, 'refundOrder', order)));
    expect(await listRefundedCents(order)).toEqual([584]);
    expect(await callOrder(seller, 'getOrder', order)).toMatchObject({
      status: 'refunded',
      refundStatus: 'succeeded',
    });
  });

  test('is refused after shipping', async () => {
    const { seller, order } = await createShippedOrder();
    await expect(callOrder(seller, 'refundOrder', order)).rejects.toMatchObject({
      message: 'This order is already on its way.',
    });
  });

  test('that the processor declines is shown as failed', async () => {
    const { seller, buyer, order } = await createWonOrder(environment);
    vi.spyOn(gateway, 'refund').mockResolvedValueOnce({
      status: 'declined',
      reason: 'The account is closed.',
    });
    await callOrder(seller, 'refundOrder', order);
    await server.jobs.drain();
    expect(await callOrder(buyer, 'getOrder', order)).toMatchObject({ refundStatus: 'failed' });
  });

  test('and a shipment at the same moment: exactly one happens', { repeats: 4 }, async () => {
    const { seller, order } = await createWonOrder(environment);
    const [shipment, refund] = await Promise.allSettled([
      seller.call(parcelEndpoints.shipParcel, {
        params: { id: order.parcelId },
        body: { tracking: UPS_TRACKING_NUMBER, orderIds: [order.id] },
      }),
      callOrder(seller, 'refundOrder', order),
    ]);
    const { status, tracking } = await callOrder(seller, 'getOrder', order);
    expect([
      ['fulfilled', 'rejected', 'shipped', UPS_TRACKING_NUMBER, []],
      ['rejected', 'fulfilled', 'refunded', null, [100]],
    ]).toContainEqual([shipment.status, refund.status, status, tracking, await listRefundedCents(order)]);
  });

  test('by a moderator calls onOrderStatusChanged and appears in the timeline', async () => {
    const { buyer, order } = await createWonOrder(environment);
    const onOrderStatusChanged = vi.fn();
    await server.db.transact((tx) => refundOrder(tx, { onOrderStatusChanged }, order.id, 'moderator'));
    expect(onOrderStatusChanged.mock.calls.map(([, { status }]) => status)).toEqual(['refunded']);
    expect(await callOrder(buyer, 'getOrder', order)).toMatchObject({
      timeline: [{ action: 'refund', actor: 'moderator' }],
    });
  });
});

describe('a request to cancel', () => {
  async function createCancellationRequest() {
    const sale = await createWonOrder(environment);
    await callOrder(sale.buyer, 'requestCancellation', sale.order);
    return sale;
  }

  test('returns the charge when the seller accepts', async () => {
    const { seller, order } = await createCancellationRequest();
    expect(await callOrder(seller, 'acceptCancellation', order)).toMatchObject({ status: 'cancelled' });
    expect(await listRefundedCents(order)).toEqual([100]);
  });

  test('leaves the order paid when the seller declines', async () => {
    const { seller, order } = await createCancellationRequest();
    expect(await callOrder(seller, 'declineCancellation', order)).toMatchObject({
      status: 'paid',
      cancellation: 'declined',
    });
    expect(await listRefundedCents(order)).toEqual([]);
  });

  test('cannot be repeated after a decline', async () => {
    const { seller, buyer, order } = await createCancellationRequest();
    await callOrder(seller, 'declineCancellation', order);
    await expect(callOrder(buyer, 'requestCancellation', order)).rejects.toMatchObject({ status: 409 });
  });

  test('cannot be accepted after shipping', async () => {
    const { seller, order } = await createCancellationRequest();
    await shipOrder(seller, order);
    await expect(callOrder(seller, 'acceptCancellation', order)).rejects.toMatchObject({ status: 409 });
  });
});

describe('a rating', () => {
  test('is refused before delivery', async () => {
    const { buyer, order } = await createShippedOrder();
    await expect(callOrder(buyer, 'rateOrder', order, { rating: 5 })).rejects.toMatchObject({ status: 409 });
  });

  test("counts once per order towards the seller's average", async () => {
    const sale = await createWonOrder(environment);
    const { seller, buyer, order } = sale;
    const secondOrder = await winNextLot(environment, sale);
    await shipOrder(seller, order);
    await callOrder(buyer, 'confirmReceipt', order);
    await Promise.allSettled([1, 2].map(() => callOrder(buyer, 'rateOrder', order, { rating: 5 })));
    await callOrder(buyer, 'rateOrder', secondOrder, { rating: 4 });
    expect(await getPublicUser(server.db, seller.id)).toMatchObject({ rating: 4.5, ratingCount: 2 });
  });
});
