import { orderEndpoints } from '@lca/contract/orders';
import { statementEndpoints } from '@lca/contract/statement';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { createWonOrder } from '@lca/dev/testing/won-orders';
import { afterAll, expect, test, vi } from 'vitest';

const environment = await startTestEnvironment();
afterAll(environment.close);

// One $20 order at 6.25% tax, whose refund the processor declines.
vi.spyOn(environment.gateway, 'refund').mockResolvedValue({ status: 'declined', reason: 'Card closed.' });
const lots = [{ title: 'Card', startCents: 2000, durationSec: 60 }];
const { seller, buyer, order } = await createWonOrder(environment, { lots }, { address: { region: 'TX' } });
const params = { id: order.id };
await seller.call(orderEndpoints.refundOrder, { params });
await environment.server.jobs.drain();
const { total } = await seller.call(statementEndpoints.getStatement, { query: {} });

test("after a declined refund, the statement's net equals the gateway's only payment", async () => {
  expect(await environment.gateway.listSuccessfulPayments()).toMatchObject([{ amountCents: total.netCents }]);
});

test('a declined refund is held for the buyer, not owed to the seller', () => {
  expect(total).toMatchObject({ refundCents: 0, heldRefundCents: 2125, withheldTaxCents: 0, owedCents: 0 });
});

test('the buyer sees that a declined refund failed', async () => {
  expect(await buyer.call(orderEndpoints.getOrder, { params })).toMatchObject({ refundStatus: 'failed' });
});
