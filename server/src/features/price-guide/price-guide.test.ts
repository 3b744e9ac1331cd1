import { priceGuideEndpoints } from '@lca/contract/price-guide';
import { signUp } from '@lca/dev/api-actions';
import { addCatalogCard } from '@lca/dev/testing/market-data';
import { startTestEnvironment } from '@lca/dev/testing/test-environment';
import { afterAll, describe, expect, test } from 'vitest';
import { addSecondsToNow } from '../../platform/database/database';

const environment = await startTestEnvironment();
afterAll(environment.close);
const collector = await signUp(environment.url);
const { searchCards, getCard, getChart, getTrends, compareGrades } = priceGuideEndpoints;

const repeatSale = (count, sale) => Array.from({ length: count }, () => sale);
const griffey = await addCatalogCard(environment, { id: 'griffey/1 #a' }, [
  { priceCents: 18_000, grade: 'PSA 9', daysAgo: 1 },
  { priceCents: 16_000, grade: 'PSA 9', daysAgo: 60 },
  { priceCents: 11_000, grade: 'PSA 9', daysAgo: 200 },
  { priceCents: 90_000, grade: 'PSA 10', daysAgo: 2 },
  { priceCents: 6000, daysAgo: 3 },
]);
const params = { id: griffey.id };

describe('search', () => {
  const searchIds = async (q) =>
    (await collector.call(searchCards, { query: { q } })).items.map((card) => card.id);

  test.each([
    '89 upper deck griffey',
    'GRIFFEY #1',
    'grifey 1989',
    '1989-90 griffey',
    '89-90 griffey',
    '1989 griffey rookie card',
    '1989 griffey RC psa10',
  ])('"%s" finds the card', async (q) => {
    await addCatalogCard(environment, { year: 1990, number: '156' });
    expect(await searchIds(q)).toEqual([griffey.id]);
  });

  test.each([
    ['psa 10', 'PSA 10'],
    ['sgc 3', 'All'],
  ])('a search with the grade "%s" values the card as its %s tab does', async (grade, gradeKey) => {
    const { items } = await collector.call(searchCards, { query: { q: `1989 griffey ${grade}` } });
    const { estimate } = await collector.call(getCard, { params, query: { grade: gradeKey } });
    expect(items).toMatchObject([{ gradeKey, estimate: { valueCents: estimate.valueCents } }]);
  });

  test('"2/3" finds card 2, first in the set of 3 cards', async () => {
    await addCatalogCard(environment, { id: 'promo-2', name: 'Charizard', set: 'Promo', number: '2' });
    for (const number of ['1', '2', '3']) {
      await addCatalogCard(environment, { id: `trio-${number}`, name: 'Charizard', set: 'Trio', number });
    }
    expect(await searchIds('charizard 2/3')).toEqual(['trio-2', 'promo-2']);
  });

  test('pages list each match once, most traded first', async () => {
    for (const [id, saleCount] of [
      ['mew-a', 0],
      ['mew-b', 1],
      ['mew-c', 0],
    ]) {
      await addCatalogCard(environment, { id, name: 'Mew' }, repeatSale(saleCount, { priceCents: 100 }));
    }
    const first = await collector.call(searchCards, { query: { q: 'mew', limit: 2 } });
    const second = await collector.call(searchCards, { query: { q: 'mew', cursor: first.nextCursor } });
    expect([...first.items, ...second.items].map((card) => card.id)).toEqual(['mew-b', 'mew-a', 'mew-c']);
  });

  test('an empty search lists the most traded cards', async () => {
    expect((await searchIds(''))[0]).toBe(griffey.id);
  });
});

describe('profile', () => {
  test('it opens on the most traded grade, with the sale count of each average', async () => {
    expect(await collector.call(getCard, { params, query: {} })).toMatchObject({
      gradeKey: 'PSA 9',
      gradeKeys: ['Ungraded', 'PSA 9', 'PSA 10', 'All'],
      stats: {
        avg30: 18_000,
        avg90: 17_000,
        avg365: 15_000,
        saleCount30: 1,
        saleCount90: 2,
        saleCount365: 3,
      },
    });
  });

  test.each([
    ['psa10', [90_000]],
    ['raw', [6000]],
    ['All', [18_000, 90_000, 6000, 16_000, 11_000]],
  ])('grade "%s" selects its own sales, newest first', async (grade, expectedPrices) => {
    const { recentSales } = await collector.call(getCard, { params, query: { grade } });
    expect(recentSales.map((sale) => sale.priceCents)).toEqual(expectedPrices);
  });

  test('an unknown card is a 404', async () => {
    await expect(collector.call(getCard, { params: { id: 'unknown' }, query: {} })).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('VIP tools', () => {
  async function signUpMember(secondsLeft) {
    const member = await signUp(environment.url);
    await environment.server.db
      .insertInto('vipMemberships')
      .values({ userId: member.id, expiresAt: addSecondsToNow(secondsLeft) })
      .execute();
    return member;
  }

  test.each([
    ['a chart of a year', getChart],
    ['the grade comparison', compareGrades],
  ])('%s is refused once VIP has expired', async (_name, endpoint) => {
    const member = await signUpMember(-1);
    await expect(member.call(endpoint, { params, query: { range: '1y' } })).rejects.toMatchObject({
      status: 403,
      body: { code: 'vip_required' },
    });
  });

  test('a member charts sales older than 90 days', async () => {
    const member = await signUpMember(3600);
    const { sales } = await member.call(getChart, { params, query: { grade: 'PSA 9', range: '1y' } });
    expect(sales.map((sale) => sale.valueCents)).toEqual([18_000, 16_000, 11_000]);
  });
});

describe('trends', () => {
  const lastMonthSales = repeatSale(5, { priceCents: 1000, daysAgo: 45 });
  async function getTrendsOf(category, recentSales) {
    await addCatalogCard(environment, { category, name: 'Trend' }, [...lastMonthSales, ...recentSales]);
    return collector.call(getTrends, { query: { category } });
  }

  test('a higher median makes a riser', async () => {
    const trends = await getTrendsOf('tcg', repeatSale(5, { priceCents: 1200 }));
    expect(trends).toMatchObject({ risers: [{ changeRatio: 0.2, medianCents: 1200 }], fallers: [] });
  });

  test('a lower median makes a faller', async () => {
    const trends = await getTrendsOf('other', repeatSale(5, { priceCents: 500 }));
    expect(trends).toMatchObject({ risers: [], fallers: [{ changeRatio: -0.5 }] });
  });

  test('one outlier does not make a riser', async () => {
    const trends = await getTrendsOf('figures', [
      ...repeatSale(4, { priceCents: 1000 }),
      { priceCents: 900_000 },
    ]);
    expect(trends).toMatchObject({ risers: [], mostTraded: [{ saleCount: 5 }] });
  });

  test('fewer than five recent sales do not make a riser', async () => {
    expect((await getTrendsOf('memorabilia', repeatSale(4, { priceCents: 5000 }))).risers).toEqual([]);
  });

  test('sales in a higher grade do not make a riser', async () => {
    expect(
      (await getTrendsOf('game_systems', repeatSale(5, { priceCents: 9000, grade: 'PSA 10' }))).risers,
    ).toEqual([]);
  });
});
