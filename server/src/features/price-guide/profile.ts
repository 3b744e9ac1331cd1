import {
  ALL_GRADES_KEY,
  UNGRADED_KEY,
  type Card,
  type CardChart,
  type CardProfile,
  type ChartRange,
  type GradeSeries,
  type SaleRecord,
} from '@lca/contract/price-guide';
import { readDatabaseTime, type Queryable } from '../../platform/database/database';
import { loadHistories } from './card-stats';
import { calculateStats, toEpochDay } from './price-history';
import { buildEstimate, valueHoldings } from './valuation';

const RECENT_SALE_COUNT = 20;
const CHART_SALE_COUNT = 200;
const COMPARED_GRADE_COUNT = 5;
const STATS_DAYS = 365;

const gradeCollator = new Intl.Collator('en', { numeric: true });

/** The grade keys in which the card has sold, most traded first. */
async function listSoldGradeKeys(db: Queryable, cardId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('cardStats')
    .select('gradeKey')
    .where('cardId', '=', cardId)
    .where('gradeKey', '<>', ALL_GRADES_KEY)
    .orderBy('saleCount', 'desc')
    .orderBy('gradeKey')
    .execute();
  return rows.map((row) => row.gradeKey);
}

async function listLatestSales(
  db: Queryable,
  cardId: string,
  gradeKey: string,
  limit: number,
): Promise<SaleRecord[]> {
  const rows = await db
    .selectFrom('cardSales')
    .select(['id', 'priceCents', 'gradeKey', 'orderId', 'isSample', 'soldAt'])
    .where('cardId', '=', cardId)
    .$if(gradeKey !== ALL_GRADES_KEY, (query) => query.where('gradeKey', '=', gradeKey))
    .orderBy('soldAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => ({
    id: row.id,
    priceCents: row.priceCents,
    grade: row.gradeKey === UNGRADED_KEY ? null : row.gradeKey,
    source: row.orderId ? 'internal' : 'external_market',
    isSample: row.isSample,
    soldAt: row.soldAt.toISOString(),
  }));
}

function sortGradeTabs(gradeKeys: string[]): string[] {
  const grades = [...new Set(gradeKeys)].filter((key) => key !== UNGRADED_KEY && key !== ALL_GRADES_KEY);
  const ungraded = gradeKeys.includes(UNGRADED_KEY) ? [UNGRADED_KEY] : [];
  return [...ungraded, ...grades.sort(gradeCollator.compare), ALL_GRADES_KEY];
}

export async function getCardProfile(
  db: Queryable,
  card: Card,
  requestedGradeKey: string | undefined,
): Promise<CardProfile> {
  const soldGradeKeys = await listSoldGradeKeys(db, card.id);
  const gradeKey = requestedGradeKey ?? soldGradeKeys[0] ?? ALL_GRADES_KEY;
  const [stored = null] = await loadHistories(db, [{ cardId: card.id, gradeKey }], STATS_DAYS);
  const today = toEpochDay(await readDatabaseTime(db));
  return {
    ...card,
    gradeKey,
    gradeKeys: sortGradeTabs([...soldGradeKeys, gradeKey]),
    estimate: buildEstimate(stored, today),
    stats: calculateStats(stored && !stored.isAllGrades ? stored.history : [], today),
    recentSales: await listLatestSales(db, card.id, gradeKey, RECENT_SALE_COUNT),
  };
}

export async function getCardChart(
  db: Queryable,
  card: Card,
  gradeKey: string,
  range: ChartRange,
): Promise<CardChart> {
  const { points } = await valueHoldings(db, [{ cardId: card.id, grade: gradeKey, quantity: 1 }], range);
  const [firstPoint] = points;
  if (!firstPoint) return { points, sales: [] };
  const sales = await listLatestSales(db, card.id, gradeKey, CHART_SALE_COUNT);
  return {
    points,
    sales: sales
      .map((sale) => ({ date: sale.soldAt.slice(0, 10), valueCents: sale.priceCents }))
      .filter((sale) => sale.date >= firstPoint.date),
  };
}

export async function compareGrades(db: Queryable, card: Card, range: ChartRange): Promise<GradeSeries[]> {
  const gradeKeys = (await listSoldGradeKeys(db, card.id)).slice(0, COMPARED_GRADE_COUNT);
  const series: GradeSeries[] = [];
  for (const gradeKey of gradeKeys.sort(gradeCollator.compare)) {
    const { points } = await valueHoldings(db, [{ cardId: card.id, grade: gradeKey, quantity: 1 }], range);
    series.push({ gradeKey, points });
  }
  return series;
}
