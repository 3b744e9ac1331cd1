import { orderEndpoints } from '@lca/contract/orders';
import { statementEndpoints } from '@lca/contract/statement';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { createWonOrder, winNextLot } from '@lca/dev/testing/won-orders';
import { parse } from 'csv-parse/sync';
import { afterAll, expect, test } from 'vitest';
import { exportPayoutsCsv } from '.';

const environment = await startTestEnvironment();
const { db, jobs } = environment.server;
afterAll(environment.close);

// Two orders in March at 6.25% tax, of which the second is refunded in April. Another seller has a $1 order.
const lots = [2000, 1000].map((startCents) => ({ title: 'Card', startCents, durationSec: 60 }));
const showInput = { title: '=Rookies', lots, firstItemShippingCents: 450, furtherItemShippingCents: 50 };
const sale = await createWonOrder(environment, showInput, { address: { region: 'TX' } });
const { seller } = sale;
await seller.call(orderEndpoints.refundOrder, { params: { id: (await winNextLot(environment, sale)).id } });
await jobs.drain();
await db.updateTable('orders').set({ createdAt: '2026-03-31T23:59:59Z' }).execute();
await db
  .updateTable('paymentAttempts')
  .set({ createdAt: '2026-04-01T00:00:00Z' })
  .where('kind', '=', 'refund')
  .execute();
const { seller: otherSeller } = await createWonOrder(environment);

const getStatement = (account, groupBy) =>
  account.call(statementEndpoints.getStatement, { query: { groupBy } });
const exportStatement = async (groupBy) =>
  parse(await seller.call(statementEndpoints.exportStatement, { query: { groupBy } }), { columns: true });

test.each(['month', 'show'])(
  "by %s, the statements add up to the gateway's charges less refunds",
  async (groupBy) => {
    const payments = await environment.gateway.listSuccessfulPayments();
    const gatewayCents = payments.reduce(
      (sum, { kind, amountCents }) => sum + (kind === 'charge' ? amountCents : -amountCents),
      0,
    );
    const [first, second] = await Promise.all([
      getStatement(seller, groupBy),
      getStatement(otherSeller, groupBy),
    ]);
    expect(first.total.netCents + second.total.netCents).toBe(gatewayCents);
  },
);

test('a seller is owed the items and shipping that were not refunded', async () => {
  expect((await getStatement(seller, 'show')).total).toEqual({
    orderCount: 2,
    itemCents: 3000,
    shippingCents: 500,
    taxCents: 219,
    refundCents: 1116,
    netCents: 2603,
    withheldTaxCents: 153,
    heldRefundCents: 0,
    owedCents: 2450,
  });
});

test('a refund counts in the month in which it was made', async () => {
  expect((await getStatement(seller, 'month')).rows).toMatchObject([
    { label: 'April 2026', owedCents: -1050 },
    { label: 'March 2026', owedCents: 3500 },
  ]);
});

test('an account without sales has an empty statement', async () => {
  expect(await getStatement(sale.buyer, 'month')).toMatchObject({ rows: [], total: { owedCents: 0 } });
});

test('a negative amount stays a number in the CSV', async () => {
  expect(await exportStatement('month')).toMatchObject([
    { Month: '2026-04', Owed: '-10.50' },
    { Month: '2026-03', Owed: '35.00' },
  ]);
});

test("a show's title cannot run as a formula in the CSV", async () => {
  expect(await exportStatement('show')).toMatchObject([{ Show: "'=Rookies" }]);
});

test('the payout export lists what every seller is owed', async () => {
  const rows = parse(await exportPayoutsCsv(db), { columns: true });
  expect(Object.fromEntries(rows.map((row) => [row.Handle, row.Owed]))).toEqual({
    [seller.handle]: '24.50',
    [otherSeller.handle]: '1.00',
  });
});

test('the payout export can be limited to one month', async () => {
  expect(parse(await exportPayoutsCsv(db, '2026-03'), { columns: true })).toMatchObject([
    { Handle: seller.handle, Owed: '35.00' },
  ]);
});
