import { z } from "zod";
import { groupSchema, institutionSchema, periodSchema } from "./enums";
import {
  dividendEventSchema,
  isoDateSchema,
  lendingFiguresSchema,
  nullableNumberSchema,
  strengthScoreSchema,
  yearlyYieldSchema,
} from "./figures";
import { watchRowSchema } from "./watchSummary";

const stockProfileSchema = watchRowSchema.extend({
  industry: z.string().nullable(),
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

export const stockDetailSchema = z.object({
  dataDate: isoDateSchema,
  stock: stockProfileSchema,
  quotes: z.array(dailyQuoteSchema),
  flows: z.array(dailyFlowSchema),
  lending: z.array(lendingFiguresSchema.extend({ date: isoDateSchema })),
  scores: z.array(strengthScoreSchema.extend({ date: isoDateSchema })),
  dividends: z.array(dividendEventSchema),
  /** Null in a detail that was built from the snapshot, which has no daily history. */
  statistics: stockStatisticsSchema.nullable(),
});
export type StockDetail = z.infer<typeof stockDetailSchema>;
