import { expect, test } from 'vitest';
import { createSampleDataset } from './sample-dataset';

const now = new Date('2026-03-01T12:00:00Z');
const dataset = createSampleDataset(now);
const getSaleKey = (sale) => [sale.cardId, sale.gradeKey, sale.priceCents, sale.soldAt.getTime()].join();

test('sample cards have distinct ids', () => {
  expect(new Set(dataset.cards.map((card) => card.id)).size).toBe(dataset.cards.length);
});

test('a later start invents no new sales for the past', () => {
  const knownKeys = new Set(dataset.sales.map(getSaleKey));
  const addedSales = createSampleDataset(new Date('2026-03-04')).sales.filter(
    (sale) => !knownKeys.has(getSaleKey(sale)),
  );
  expect(addedSales.length).toBeGreaterThan(0);
  expect(addedSales.filter((sale) => sale.soldAt <= now)).toEqual([]);
});
