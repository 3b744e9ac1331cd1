import type { CardStats, Estimate } from '@lca/contract/price-guide';

export const DAY_MS = 86_400_000;

/** A UTC day on which there were sales. The running totals make any window a subtraction. */
interface SalesDay {
  epochDay: number;
  lastSaleCents: number;
  runningCount: number;
  runningCents: number;
}

/** The sales of one card and grade key, oldest day first. */
export type PriceHistory = SalesDay[];

export interface DailyTotal {
  epochDay: number;
  saleCount: number;
  totalCents: number;
  lastSaleCents: number;
}

export function toEpochDay(time: Date): number {
  return Math.floor(time.getTime() / DAY_MS);
}

export function formatEpochDay(epochDay: number): string {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

/** `total.epochDay` must not precede the last day of `history`. */
export function appendSales(history: PriceHistory, total: DailyTotal): void {
  const previous = history.at(-1);
  history.push({
    epochDay: total.epochDay,
    lastSaleCents: total.lastSaleCents,
    runningCount: (previous?.runningCount ?? 0) + total.saleCount,
    runningCents: (previous?.runningCents ?? 0) + total.totalCents,
  });
}

/** Binary search for the last entry on or before `epochDay`. */
function findLatestDay(history: PriceHistory, epochDay: number): SalesDay | undefined {
  let latest: SalesDay | undefined;
  let low = 0;
  let high = history.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    const candidate = history[middle];
    if (candidate && candidate.epochDay <= epochDay) {
      latest = candidate;
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return latest;
}

/** The mean price over the `dayCount` days that end with `epochDay`, or null when they hold no sale. */
function averageWindow(
  history: PriceHistory,
  epochDay: number,
  dayCount: number,
): { valueCents: number; saleCount: number } | null {
  const end = findLatestDay(history, epochDay);
  if (!end || end.epochDay <= epochDay - dayCount) return null;
  const start = findLatestDay(history, epochDay - dayCount);
  const saleCount = end.runningCount - (start?.runningCount ?? 0);
  return { valueCents: Math.round((end.runningCents - (start?.runningCents ?? 0)) / saleCount), saleCount };
}

/** The valuation rule: the 30-day average, else the 90-day average, else the last sale. */
export function estimateOnDay(
  history: PriceHistory,
  epochDay: number,
): Pick<Estimate, 'valueCents' | 'basis' | 'saleCount'> | null {
  const month = averageWindow(history, epochDay, 30);
  if (month) return { basis: 'avg30', valueCents: month.valueCents, saleCount: month.saleCount };
  const quarter = averageWindow(history, epochDay, 90);
  if (quarter) return { basis: 'avg90', valueCents: quarter.valueCents, saleCount: quarter.saleCount };
  const latest = findLatestDay(history, epochDay);
  return latest ? { basis: 'last_sale', valueCents: latest.lastSaleCents, saleCount: 1 } : null;
}

export function calculateStats(history: PriceHistory, epochDay: number): CardStats {
  const [month, quarter, year] = [30, 90, 365].map((dayCount) => averageWindow(history, epochDay, dayCount));
  return {
    avg30: month?.valueCents ?? null,
    avg90: quarter?.valueCents ?? null,
    avg365: year?.valueCents ?? null,
    saleCount30: month?.saleCount ?? 0,
    saleCount90: quarter?.saleCount ?? 0,
    saleCount365: year?.saleCount ?? 0,
    lastSaleCents: findLatestDay(history, epochDay)?.lastSaleCents ?? null,
  };
}
