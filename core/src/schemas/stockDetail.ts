import { z } from "zod";
import { editionSchema, groupSchema, institutionSchema, periodSchema, priceLimitSchema } from "./enums";
import {
  dividendEventSchema,
  isoDateSchema,
  lendingFiguresSchema,
  missingReportSchema,
  nullableNumberSchema,
  strengthScoreSchema,
  yearlyYieldSchema,
} from "./figures";
import { stockChartSchema } from "./stockChart";
import { watchRowSchema } from "./watchSummary";

export * from "./stockChart";

/** `date` is the day before the data date while the metric's report has not arrived, and null beyond that. */
const datedValueSchema = z.object({ date: isoDateSchema.nullable(), value: nullableNumberSchema });

const profileMetricsSchema = z.object({
  returnPct5d: datedValueSchema,
  returnPct20d: datedValueSchema,
  returnPct60d: datedValueSchema,
  volume: datedValueSchema,
  volumeMultiple: datedValueSchema,
  dayTradePct: datedValueSchema,
  marginChangePct5d: datedValueSchema,
  foreignHoldingPct: datedValueSchema,
  largeHolderChangePoints: datedValueSchema,
  revenueGrowthPct: datedValueSchema,
  priceEarningsRatio: datedValueSchema,
  priceBookRatio: datedValueSchema,
});
export type ProfileMetricName = keyof z.infer<typeof profileMetricsSchema>;

const stockProfileSchema = watchRowSchema.extend({
  industry: z.string().nullable(),
  /** In NT$. */
  change: nullableNumberSchema,
  priceLimit: priceLimitSchema.nullable(),
  metrics: profileMetricsSchema,
  streakDays: z.record(groupSchema, z.number()),
  /** Net shares of each period that the stored history covers. */
  periodFlows: z.array(z.object({ period: periodSchema, netShares: z.record(groupSchema, z.number()) })),
  yearlyYield: yearlyYieldSchema.nullable(),
});
export type StockProfile = z.infer<typeof stockProfileSchema>;

const dailyQuoteSchema = z.object({
  date: isoDateSchema,
  open: nullableNumberSchema,
  high: nullableNumberSchema,
  low: nullableNumberSchema,
  close: nullableNumberSchema,
  volume: z.number(),
  changePct: nullableNumberSchema,
  /** Null when a missing report leaves a later share adjustment unknown. */
  adjustmentRatio: nullableNumberSchema,
});
export type DailyQuote = z.infer<typeof dailyQuoteSchema>;

const dailyFlowSchema = z.object({
  date: isoDateSchema,
  group: institutionSchema,
  buyShares: z.number(),
  sellShares: z.number(),
  netShares: z.number(),
  netAmount: z.number(),
  /** The part of a dealer's `netShares` that is hedging. Null for the other groups. */
  hedgeNetShares: nullableNumberSchema,
});
export type DailyFlow = z.infer<typeof dailyFlowSchema>;

const stockStatisticsSchema = z.object({
  foreignHoldingDate: isoDateSchema.nullable(),
  foreignHoldingPct: nullableNumberSchema,
  /** Percentage points over 20 trading days. */
  foreignHoldingChange: nullableNumberSchema,
  estimatedCosts: z.array(
    z.object({ group: institutionSchema, cost: nullableNumberSchema, closeVersusCostPct: nullableNumberSchema }),
  ),
});
export type StockStatistics = z.infer<typeof stockStatisticsSchema>;

const shareholdingWeekSchema = z.object({
  date: isoDateSchema,
  over1000LotsPct: z.number(),
  over400LotsPct: z.number(),
  under10LotsPct: z.number(),
  holderCount: z.number(),
  /** The change in `over1000LotsPct`. Null when the week before is not stored. */
  largeHolderChangePoints: nullableNumberSchema,
});
export type ShareholdingWeek = z.infer<typeof shareholdingWeekSchema>;

const monthlyRevenueSchema = z.object({
  /** YYYY-MM. */
  month: z.string(),
  revenue: z.number(),
  /** Over the same month of the year before. */
  growthPct: nullableNumberSchema,
});
export type MonthlyRevenue = z.infer<typeof monthlyRevenueSchema>;

export const stockDetailSchema = z.object({
  dataDate: isoDateSchema,
  /** Those of the security's market among the last 10 trading days. */
  missingReports: z.array(missingReportSchema),
  stock: stockProfileSchema,
  quotes: z.array(dailyQuoteSchema),
  flows: z.array(dailyFlowSchema),
  lending: z.array(lendingFiguresSchema.extend({ date: isoDateSchema })),
  scores: z.array(strengthScoreSchema.extend({ date: isoDateSchema })),
  dividends: z.array(dividendEventSchema),
  shareholdings: z.array(shareholdingWeekSchema),
  revenues: z.array(monthlyRevenueSchema),
  // Both are null in a detail that was built from the snapshot, which has no daily history.
  statistics: stockStatisticsSchema.nullable(),
  chart: stockChartSchema.nullable(),
});
export type StockDetail = z.infer<typeof stockDetailSchema>;

/** The body of `/v1/stocks/{code}`. */
export const publishedStockDetailSchema = stockDetailSchema.extend({
  publicationId: z.string(),
  edition: editionSchema,
});
export type PublishedStockDetail = z.infer<typeof publishedStockDetailSchema>;
