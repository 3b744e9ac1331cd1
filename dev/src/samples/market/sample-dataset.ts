import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { categorySchema } from '@lca/contract/categories';
import { UNGRADED_KEY, type Card } from '@lca/contract/price-guide';
import { DAY_MS, type DatasetSale, type MarketDataset } from '@lca/server/features/price-guide/index';
import { parse } from 'csv-parse/sync';
import * as z from 'zod';

const HISTORY_MS = 365 * DAY_MS;
/** The first rows of the catalogue trade often enough to have trends. */
const POPULAR_CARD_COUNT = 36;
const POPULAR_SALE_INTERVAL_DAYS = 2;
const ORDINARY_SALE_INTERVAL_DAYS = 24;
const GRADES = [
  { gradeKey: UNGRADED_KEY, priceFactor: 0.35, intervalFactor: 2.4 },
  { gradeKey: 'PSA 8', priceFactor: 0.5, intervalFactor: 4 },
  { gradeKey: 'PSA 9', priceFactor: 1, intervalFactor: 1 },
  { gradeKey: 'PSA 10', priceFactor: 5, intervalFactor: 6 },
];

const catalogRowSchema = z.object({
  category: categorySchema,
  sport: z.string(),
  year: z.coerce.number(),
  set: z.string(),
  number: z.string(),
  name: z.string(),
  variant: z.string().transform((text) => text || null),
  inventedDollars: z.coerce.number(),
});

type SampleCard = Card & { inventedDollars: number };

function readSampleCards(): SampleCard[] {
  const records = parse(readFileSync(path.join(import.meta.dirname, 'catalog.csv')), { columns: true });
  return z
    .array(catalogRowSchema)
    .parse(records)
    .map((row) => ({
      ...row,
      id: `sample ${row.year} ${row.set} ${row.number || row.name}`.toLowerCase().replace(/\W+/g, '-'),
      imageUrl: null,
    }));
}

/** Three fractions in [0, 1) that depend only on `seed`, so that every start generates the same past sales. */
function hashToFractions(seed: string): [number, number, number] {
  const digest = createHash('sha256').update(seed).digest();
  return [
    digest.readUInt32BE(0) / 2 ** 32,
    digest.readUInt32BE(4) / 2 ** 32,
    digest.readUInt32BE(8) / 2 ** 32,
  ];
}

/** One sale at a random time in each interval, priced on a slow wave with noise. */
function* generateSales(
  card: SampleCard,
  grade: (typeof GRADES)[number],
  intervalDays: number,
  now: Date,
): Generator<Omit<DatasetSale, 'lineNumber'>> {
  const [phase, wavelength, pace] = hashToFractions(card.id);
  const intervalMs = intervalDays * grade.intervalFactor * (0.6 + 0.8 * pace) * DAY_MS;
  for (let interval = Math.ceil((now.getTime() - HISTORY_MS) / intervalMs); ; interval++) {
    const [offset, noise] = hashToFractions(`${card.id} ${grade.gradeKey} ${interval}`);
    const soldAt = new Date((interval + offset) * intervalMs);
    if (soldAt > now) return;
    const wave = Math.sin(2 * Math.PI * (phase + soldAt.getTime() / ((150 + 300 * wavelength) * DAY_MS)));
    const dollars = card.inventedDollars * grade.priceFactor * (1 + 0.18 * wave) * (0.93 + 0.14 * noise);
    yield { cardId: card.id, gradeKey: grade.gradeKey, priceCents: Math.ceil(dollars) * 100, soldAt };
  }
}

/** Well-known cards with a year of invented sales that ends at `now`. */
export function createSampleDataset(now: Date): MarketDataset {
  const cards = readSampleCards();
  const sales = cards.flatMap((card, index) => {
    const intervalDays =
      index < POPULAR_CARD_COUNT ? POPULAR_SALE_INTERVAL_DAYS : ORDINARY_SALE_INTERVAL_DAYS;
    return GRADES.flatMap((grade) => [...generateSales(card, grade, intervalDays, now)]);
  });
  return { cards, sales: sales.map((sale, index) => ({ lineNumber: index + 1, ...sale })), isSample: true };
}
