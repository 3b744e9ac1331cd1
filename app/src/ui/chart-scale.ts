import type { ValuePoint } from '@lca/contract/price-guide';

/** Keeps strokes and dots at the extremes from being clipped. */
const INSET = 6;

export interface ChartScale {
  firstDate: string;
  minCents: number;
  maxCents: number;
  getX: (point: ValuePoint) => number;
  getY: (point: ValuePoint) => number;
}

/** Fits `points` into `width` × `height`. The price axis is widened to round amounts. */
export function createChartScale(points: readonly ValuePoint[], width: number, height: number): ChartScale {
  const dates = points.map((point) => point.date).sort();
  const firstDate = dates[0] ?? '';
  const startMs = Date.parse(firstDate);
  const spanMs = Date.parse(dates.at(-1) ?? '') - startMs;

  const values = points.map((point) => point.valueCents);
  const lowestCents = Math.min(...values);
  const highestCents = Math.max(...values);
  const stepCents =
    10 ** Math.floor(Math.log10(Math.max(1, (highestCents - lowestCents) / 3, highestCents / 50)));
  const minCents = Math.max(0, Math.ceil(lowestCents / stepCents - 1) * stepCents);
  const maxCents = Math.floor(highestCents / stepCents + 1) * stepCents;

  return {
    firstDate,
    minCents,
    maxCents,
    getX: ({ date }) =>
      INSET + (width - 2 * INSET) * (spanMs > 0 ? (Date.parse(date) - startMs) / spanMs : 1),
    getY: ({ valueCents }) =>
      INSET + ((height - 2 * INSET) * (maxCents - valueCents)) / (maxCents - minCents),
  };
}

export function findNearestPoint(
  points: readonly ValuePoint[],
  scale: ChartScale,
  x: number,
): ValuePoint | undefined {
  const distances = points.map((point) => Math.abs(scale.getX(point) - x));
  return points[distances.indexOf(Math.min(...distances))];
}
