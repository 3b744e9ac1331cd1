import { alertEndpoints } from '@lca/contract/alerts';
import { orderEndpoints } from '@lca/contract/orders';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { createWonOrder } from '@lca/dev/testing/won-orders';
import { afterAll, expect, test } from 'vitest';

const environment = await startTestEnvironment();
afterAll(environment.close);

async function listCancellationAlerts(account) {
  await environment.server.jobs.drain();
  const { items } = await account.call(alertEndpoints.listAlerts, { query: {} });
  return items.filter(({ title }) => title.includes('cancel'));
}

async function createCancellationRequest() {
  const sale = await createWonOrder(environment);
  await sale.buyer.call(orderEndpoints.requestCancellation, { params: { id: sale.order.id } });
  return sale;
}

test("a buyer's request to cancel alerts the seller", async () => {
  const { seller, order } = await createCancellationRequest();
  expect(await listCancellationAlerts(seller)).toMatchObject([
    { title: 'A buyer asked to cancel', data: { type: 'order_update', orderId: order.id } },
  ]);
});

test('a declined request to cancel alerts the buyer', async () => {
  const { seller, buyer, order } = await createCancellationRequest();
  await seller.call(orderEndpoints.declineCancellation, { params: { id: order.id } });
  expect(await listCancellationAlerts(buyer)).toMatchObject([{ title: 'The seller declined to cancel' }]);
});
