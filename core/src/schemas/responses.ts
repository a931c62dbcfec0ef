import { z } from "zod";
import {
  dividendEventSchema,
  flagSchema,
  isoDateSchema,
  lendingFiguresSchema,
  marketTotalSchema,
  nullableNumberSchema,
  reasonSchema,
  stockRowSchema,
  yearlyYieldSchema,
} from "./figures";

export interface List<Row> {
  dataDate: string;
  rows: Row[];
}

export function createListSchema<Row>(rowSchema: z.ZodType<Row>): z.ZodType<List<Row>> {
  return z.object({ dataDate: isoDateSchema, rows: z.array(rowSchema) });
}

export const rankingRowSchema = stockRowSchema.extend({
  rank: z.number(),
  netShares: z.number(),
  netAmount: z.number(),
  streakDays: z.number(),
  netCapitalPct: nullableNumberSchema,
});
export type RankingRow = z.infer<typeof rankingRowSchema>;

export const lendingRowSchema = stockRowSchema.extend(lendingFiguresSchema.shape);
export type LendingRow = z.infer<typeof lendingRowSchema>;

export const yieldRowSchema = stockRowSchema.extend(yearlyYieldSchema.shape);
export type YieldRow = z.infer<typeof yieldRowSchema>;

export const scheduleRowSchema = stockRowSchema.extend(dividendEventSchema.shape);
export type ScheduleRow = z.infer<typeof scheduleRowSchema>;

export const searchRowSchema = stockRowSchema.extend({ isQuoted: z.boolean() });
export type SearchRow = z.infer<typeof searchRowSchema>;

export const watchRowSchema = stockRowSchema.extend({
  isQuoted: z.boolean(),
  foreignNetShares: z.number(),
  trustNetShares: z.number(),
  dealerNetShares: z.number(),
  score: nullableNumberSchema,
  flags: z.array(flagSchema),
  reasons: z.array(reasonSchema),
});
export type WatchRow = z.infer<typeof watchRowSchema>;

export const screenRowSchema = stockRowSchema.extend({
  score: nullableNumberSchema,
  /** Indexes into the request's `conditions`. */
  matchedConditions: z.array(z.number()),
  /** True when the security did not match on the previous trading day. */
  isNew: z.boolean(),
});
export type ScreenRow = z.infer<typeof screenRowSchema>;

export const marketOverviewSchema = z.object({
  dataDate: isoDateSchema,
  /** The trading days that `totals` covers, oldest first. A day whose report is missing has no total. */
  dates: z.array(isoDateSchema),
  totals: z.array(marketTotalSchema),
  industries: z.array(z.object({ industry: z.string(), netAmount: z.number() })),
});
export type MarketOverview = z.infer<typeof marketOverviewSchema>;

const backtestHorizonSchema = z.object({
  holdingDays: z.number(),
  signalCount: z.number(),
  meanReturnPct: nullableNumberSchema,
  medianReturnPct: nullableNumberSchema,
  marketReturnPct: nullableNumberSchema,
  outperformPct: nullableNumberSchema,
});
export type BacktestHorizon = z.infer<typeof backtestHorizonSchema>;

export const backtestSchema = z.object({
  dataDate: isoDateSchema,
  /** The first signal day. Null when the stored history is shorter than the screen needs. */
  fromDate: isoDateSchema.nullable(),
  horizons: z.array(backtestHorizonSchema),
});
export type Backtest = z.infer<typeof backtestSchema>;

export const apiErrorSchema = z.object({ statusCode: z.number(), error: z.string(), message: z.string() });
