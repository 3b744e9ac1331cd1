import { UNGRADED_KEY, type ChartRange, type Estimate, type ValuePoint } from '@lca/contract/price-guide';
import { readDatabaseTime, type Queryable } from '../../platform/database/database';
import { loadHistories, type StoredHistory } from './card-stats';
import { estimateOnDay, formatEpochDay, toEpochDay } from './price-history';

const CHANGE_DAYS = 30;
/** A value reads 90 days of sales, or else the last sale before them. */
const LOOKBACK_DAYS = 91;
const MAX_CHART_INTERVALS = 122;
const RANGE_DAYS: Record<ChartRange, number> = { '30d': 30, '90d': 90, '1y': 365, all: 36_500 };

/** `grade` is in standard spelling, or null for an ungraded card. An item without `cardId` has no estimate. */
interface GradedCard {
  cardId: string | null;
  grade: string | null;
}

interface Holding extends GradedCard {
  quantity: number;
}

function loadRange(
  db: Queryable,
  cards: readonly GradedCard[],
  dayCount: number,
): Promise<(StoredHistory | null)[]> {
  const keys = cards.map(({ cardId, grade }) => ({ cardId, gradeKey: grade ?? UNGRADED_KEY }));
  return loadHistories(db, keys, dayCount + LOOKBACK_DAYS);
}

export function buildEstimate(stored: StoredHistory | null, today: number): Estimate | null {
  const current = stored && estimateOnDay(stored.history, today);
  if (!current) return null;
  return {
    valueCents: current.valueCents,
    previousCents: estimateOnDay(stored.history, today - CHANGE_DAYS)?.valueCents ?? null,
    basis: current.basis,
    saleCount: current.saleCount,
    isAllGrades: stored.isAllGrades,
    isSample: stored.isSample,
  };
}

/** Evenly spaced days that end today, and start no earlier than the range or the first sale. */
function listChartDays(histories: (StoredHistory | null)[], range: ChartRange, today: number): number[] {
  const firstSaleDay = histories.reduce(
    (earliest, stored) => Math.min(earliest, stored?.history[0]?.epochDay ?? Infinity),
    Infinity,
  );
  if (firstSaleDay > today) return [];
  const firstDay = Math.max(firstSaleDay, today - RANGE_DAYS[range]);
  const stepDays = Math.ceil((today - firstDay) / MAX_CHART_INTERVALS);
  const days: number[] = [];
  for (let day = firstDay; day < today; day += stepDays) days.push(day);
  return [...days, today];
}

/** The guide value of each of `cards`, in the same order. Null when the card has no sale. */
export async function estimateValues(
  db: Queryable,
  cards: readonly GradedCard[],
): Promise<(Estimate | null)[]> {
  const histories = await loadRange(db, cards, CHANGE_DAYS);
  const today = toEpochDay(await readDatabaseTime(db));
  return histories.map((stored) => buildEstimate(stored, today));
}

/** `estimateValues`, plus the holdings' total value over `range`. A holding counts from its first sale on. */
export async function valueHoldings(
  db: Queryable,
  holdings: readonly Holding[],
  range: ChartRange,
): Promise<{ estimates: (Estimate | null)[]; points: ValuePoint[] }> {
  const histories = await loadRange(db, holdings, RANGE_DAYS[range]);
  const today = toEpochDay(await readDatabaseTime(db));
  const totals = listChartDays(histories, range, today).map((epochDay) => ({ epochDay, valueCents: 0 }));
  for (const [index, { quantity }] of holdings.entries()) {
    const history = histories[index]?.history;
    if (!history) continue;
    for (const total of totals) {
      total.valueCents += quantity * (estimateOnDay(history, total.epochDay)?.valueCents ?? 0);
    }
  }
  return {
    estimates: histories.map((stored) => buildEstimate(stored, today)),
    points: totals.map(({ epochDay, valueCents }) => ({ date: formatEpochDay(epochDay), valueCents })),
  };
}
