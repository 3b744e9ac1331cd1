import * as z from 'zod';
import { categorySchema } from './categories';
import { createPageSchema, pageQuerySchema, timestampSchema } from './common';
import { defineEndpoints } from './endpoint';
import { gradeSchema } from './grades';
import type { ChannelName } from './socket';

const INVALID_CARD_ID = 'That is not a valid card id.';
export const cardIdSchema = z
  .string(INVALID_CARD_ID)
  .trim()
  .min(1, INVALID_CARD_ID)
  .max(240, INVALID_CARD_ID);
const cardParamsSchema = z.object({ id: cardIdSchema });

export const cardSchema = z.object({
  id: z.string(),
  category: categorySchema,
  sport: z.string().nullable(),
  name: z.string(),
  set: z.string(),
  year: z.int().nullable(),
  number: z.string().describe('Empty for an unnumbered card.'),
  variant: z.string().nullable(),
  imageUrl: z.string().nullable(),
});
export type Card = z.infer<typeof cardSchema>;

/** "1989 Upper Deck Ken Griffey Jr. #1". */
export function formatCardTitle({ year, set, name, number, variant }: Card): string {
  return [year, set, name, number && `#${number}`, variant].filter(Boolean).join(' ');
}

/** "1989 Upper Deck · #1": the line under a card's name. */
export function formatCardDetails({ year, set, number, variant }: Card): string {
  return [[year, set].filter(Boolean).join(' '), number && `#${number}`, variant].filter(Boolean).join(' · ');
}

/** Statistics are kept per grade key: a grade in standard spelling, or one of these two. */
export const UNGRADED_KEY = 'Ungraded';
export const ALL_GRADES_KEY = 'All';
const gradeKeySchema = z.union(
  [
    z.literal(ALL_GRADES_KEY),
    z
      .string()
      .transform((text): string | null | undefined => text)
      .pipe(gradeSchema)
      .transform((grade) => grade ?? UNGRADED_KEY),
  ],
  'Write the grade like PSA 9, Ungraded or All.',
);

export const estimateSchema = z.object({
  valueCents: z.int(),
  previousCents: z.int().nullable().describe('The value 30 days ago; null when there was no sale by then.'),
  basis: z.enum(['avg30', 'avg90', 'last_sale']),
  saleCount: z.int().describe('The number of sales that `valueCents` rests on.'),
  isAllGrades: z.boolean().describe('The grade has no sale, so the sales of all grades were used.'),
  isSample: z.boolean().describe('The sales include invented ones. Show "Sample data".'),
});
export type Estimate = z.infer<typeof estimateSchema>;

/** The relative change, such as 0.064. Null when there is no earlier value to compare with. */
export function calculateChangeRatio(valueCents: number, previousCents: number | null): number | null {
  return previousCents ? (valueCents - previousCents) / previousCents : null;
}

export const chartRangeSchema = z.enum(['30d', '90d', '1y', 'all']);
export type ChartRange = z.infer<typeof chartRangeSchema>;

export function isVipRange(range: ChartRange): boolean {
  return range === '1y' || range === 'all';
}

export const valuePointSchema = z.object({
  date: z.string().describe('A UTC day, as YYYY-MM-DD.'),
  valueCents: z.number(),
});
export type ValuePoint = z.infer<typeof valuePointSchema>;

const saleRecordSchema = z.object({
  id: z.int(),
  priceCents: z.int(),
  grade: z.string().nullable(),
  source: z.enum(['internal', 'external_market']),
  isSample: z.boolean(),
  soldAt: timestampSchema,
});
export type SaleRecord = z.infer<typeof saleRecordSchema>;

const cardStatsSchema = z.object({
  avg30: z.int().nullable(),
  avg90: z.int().nullable(),
  avg365: z.int().nullable(),
  saleCount30: z.int(),
  saleCount90: z.int(),
  saleCount365: z.int(),
  lastSaleCents: z.int().nullable(),
});
export type CardStats = z.infer<typeof cardStatsSchema>;

const valuedCardSchema = cardSchema.extend({ gradeKey: z.string(), estimate: estimateSchema.nullable() });
export type ValuedCard = z.infer<typeof valuedCardSchema>;

const cardProfileSchema = valuedCardSchema.extend({
  gradeKeys: z.array(z.string()).describe('The grade tabs, in display order.'),
  stats: cardStatsSchema,
  recentSales: z.array(saleRecordSchema),
});
export type CardProfile = z.infer<typeof cardProfileSchema>;

const cardChartSchema = z.object({ points: z.array(valuePointSchema), sales: z.array(valuePointSchema) });
export type CardChart = z.infer<typeof cardChartSchema>;

const gradeSeriesSchema = z.object({ gradeKey: z.string(), points: z.array(valuePointSchema) });
export type GradeSeries = z.infer<typeof gradeSeriesSchema>;

const trendSchema = z.object({
  card: cardSchema,
  gradeKey: z.string(),
  medianCents: z.int().describe('The median price of the last 30 days.'),
  changeRatio: z
    .number()
    .nullable()
    .describe('Against the median of the 30 days before; null with too few sales.'),
  saleCount: z.int(),
  isSample: z.boolean(),
});
export type Trend = z.infer<typeof trendSchema>;

const marketTrendsSchema = z.object({
  risers: z.array(trendSchema),
  fallers: z.array(trendSchema),
  mostTraded: z.array(trendSchema),
});
export type MarketTrends = z.infer<typeof marketTrendsSchema>;

/** Carries the events of every card, for screens that total many cards. */
export const ALL_CARDS_CHANNEL: ChannelName = 'card:*';
/** Published on `card:ID` and on `ALL_CARDS_CHANNEL`. It holds no figures: the app refetches. */
export interface CardEvent {
  type: 'card_sales_changed';
  cardId: string;
}

/** An import can change every card, so it publishes one event here in place of one per card. */
export const MARKET_IMPORTS_CHANNEL: ChannelName = 'card:*imports';
export interface MarketImportEvent {
  type: 'market_sales_imported';
}

export const priceGuideEndpoints = defineEndpoints({
  searchCards: {
    method: 'GET',
    path: '/api/cards',
    summary: 'Search cards by player, set, year and number, each valued in its most traded grade',
    access: 'public',
    query: pageQuerySchema.extend({
      q: z.string().max(100, 'Use at most 100 characters.').default(''),
      category: categorySchema.optional(),
    }),
    response: createPageSchema(valuedCardSchema),
  },
  getCard: {
    method: 'GET',
    path: '/api/cards/:id',
    summary: "Get a card's profile in one grade, by default its most traded",
    access: 'public',
    params: cardParamsSchema,
    query: z.object({ grade: gradeKeySchema.optional() }),
    response: cardProfileSchema,
  },
  getEstimate: {
    method: 'GET',
    path: '/api/cards/:id/estimate',
    summary: 'Get the guide value of a card in a grade, by default ungraded',
    access: 'public',
    params: cardParamsSchema,
    query: z.object({ grade: gradeSchema }),
    response: z.object({ grade: z.string().nullable(), estimate: estimateSchema.nullable() }),
  },
  getChart: {
    method: 'GET',
    path: '/api/cards/:id/chart',
    summary: "Get a card's value over time. Ranges past 90 days need VIP",
    access: 'public',
    params: cardParamsSchema,
    query: z.object({
      grade: gradeKeySchema.default(ALL_GRADES_KEY),
      range: chartRangeSchema.default('90d'),
    }),
    response: cardChartSchema,
  },
  compareGrades: {
    method: 'GET',
    path: '/api/cards/:id/grade-comparison',
    summary: "Get the value over time of a card's most traded grades. Needs VIP",
    access: 'user',
    params: cardParamsSchema,
    query: z.object({ range: chartRangeSchema.default('90d') }),
    response: z.object({ series: z.array(gradeSeriesSchema) }),
  },
  getTrends: {
    method: 'GET',
    path: '/api/market-trends',
    summary: 'List the risers, fallers and most traded cards of the last 30 days',
    access: 'public',
    query: z.object({ category: categorySchema.optional() }),
    response: marketTrendsSchema,
  },
});
