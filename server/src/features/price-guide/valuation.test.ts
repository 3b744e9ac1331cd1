import { addCatalogCard } from '@lca/dev/testing/market-data';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { estimateValues, valueHoldings } from './valuation';

const environment = await startTestEnvironment();
afterAll(environment.close);
const { db } = environment.server;

const buildSale = (priceCents, daysAgo, grade?) => ({ priceCents, daysAgo, grade });

async function estimateFromSales(sales, grade = null) {
  const card = await addCatalogCard(environment, {}, sales);
  return (await estimateValues(db, [{ cardId: card.id, grade }]))[0];
}

test('the estimate is the average of the last 30 days', async () => {
  const estimate = await estimateFromSales([buildSale(3000, 0), buildSale(5000, 29), buildSale(9000, 30)]);
  expect(estimate).toMatchObject({ valueCents: 4000, previousCents: 9000, basis: 'avg30', saleCount: 2 });
});

test('without a sale in 30 days, the estimate is the 90-day average', async () => {
  const estimate = await estimateFromSales([buildSale(1000, 30), buildSale(2000, 89), buildSale(9000, 90)]);
  expect(estimate).toMatchObject({ valueCents: 1500, basis: 'avg90', saleCount: 2 });
});

test('without a sale in 90 days, the estimate is the last sale', async () => {
  const estimate = await estimateFromSales([buildSale(700, 400), buildSale(9000, 500)]);
  expect(estimate).toMatchObject({ valueCents: 700, basis: 'last_sale' });
});

test("an old sale in the item's grade outranks recent sales in other grades", async () => {
  const estimate = await estimateFromSales([buildSale(500, 1), buildSale(9000, 200, 'PSA 9')], 'PSA 9');
  expect(estimate).toMatchObject({ valueCents: 9000, isAllGrades: false });
});

test('a grade with no sale is valued from all grades, and says so', async () => {
  const estimate = await estimateFromSales([buildSale(1000, 1), buildSale(3000, 1, 'PSA 9')], 'BGS 8');
  expect(estimate).toMatchObject({ valueCents: 2000, isAllGrades: true });
});

test('a card first sold this month has no earlier value', async () => {
  expect((await estimateFromSales([buildSale(1000, 29)])).previousCents).toBeNull();
});

test('one invented sale marks the estimate as sample data', async () => {
  const estimate = await estimateFromSales([buildSale(1000, 1), { priceCents: 900, isSample: true }]);
  expect(estimate.isSample).toBe(true);
});

test('estimates keep the order of the items, with null for those that have no sale', async () => {
  const card = await addCatalogCard(environment, {}, [buildSale(1000, 1)]);
  const items = [null, card.id, 'unknown', card.id].map((cardId) => ({ cardId, grade: null }));
  expect(await estimateValues(db, items)).toMatchObject([
    null,
    { valueCents: 1000 },
    null,
    { valueCents: 1000 },
  ]);
});

test('every point of a value chart follows the valuation rule', async () => {
  function calculateExpectedCents(sales, daysAgo) {
    const earlierSales = sales.filter((sale) => sale.daysAgo >= daysAgo);
    for (const dayCount of [30, 90]) {
      const prices = earlierSales
        .filter((sale) => sale.daysAgo < daysAgo + dayCount)
        .map((sale) => sale.priceCents);
      if (prices.length > 0) return Math.round(prices.reduce((sum, price) => sum + price) / prices.length);
    }
    return earlierSales.sort((first, second) => first.daysAgo - second.daysAgo)[0].priceCents;
  }

  const sale = fc.record({ priceCents: fc.integer({ min: 1, max: 2e9 }), daysAgo: fc.nat(400) });
  const sales = fc.uniqueArray(sale, { selector: ({ daysAgo }) => daysAgo, minLength: 1 });
  await fc.assert(
    fc.asyncProperty(sales, fc.constantFrom('30d', '90d', '1y', 'all'), async (cardSales, range) => {
      const card = await addCatalogCard(environment, {}, cardSales);
      const { points } = await valueHoldings(db, [{ cardId: card.id, grade: null, quantity: 3 }], range);
      const todayMs = Date.parse(points.at(-1).date);
      expect(points.map((point) => point.valueCents)).toEqual(
        points.map(
          ({ date }) => 3 * calculateExpectedCents(cardSales, (todayMs - Date.parse(date)) / 86_400_000),
        ),
      );
    }),
    { numRuns: 25 },
  );
});
