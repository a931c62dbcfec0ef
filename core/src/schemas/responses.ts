import { z } from "zod";
import { futuresRecordSchema, indexRecordSchema } from "../datasets/records";
import { groupSchema, marketSchema } from "./enums";
import {
  dividendEventSchema,
  isoDateSchema,
  lendingFiguresSchema,
  marketTotalSchema,
  nullableNumberSchema,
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
  /** The net of the streak's own days. */
  streakNetShares: z.number(),
  streakNetAmount: z.number(),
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

export const screenRowSchema = stockRowSchema.extend({
  score: nullableNumberSchema,
  /** Indexes into the request's `conditions`. */
  matchedConditions: z.array(z.number()),
  /** One per condition: its metric, streak, count of buying days, amount or score. Null for the other types. */
  conditionValues: z.array(nullableNumberSchema),
  /** True when the security did not match on the previous trading day. Null without that day's snapshot. */
  isNew: z.boolean().nullable(),
});
export type ScreenRow = z.infer<typeof screenRowSchema>;

export const screenResultSchema = z.object({
  dataDate: isoDateSchema,
  rows: z.array(screenRowSchema),
  /** The previous day's matches that no longer match, with the figures of `dataDate`. Null like `isNew`. */
  departedRows: z.array(screenRowSchema).nullable(),
  /** For each condition, the markets in which no security has a value for it, so that it cannot match there. */
  uncoveredMarkets: z.array(z.array(marketSchema)),
});
export type ScreenResult = z.infer<typeof screenResultSchema>;

const marketSummarySchema = z.object({
  /** The official net amounts of the period. Null when the report of one of its days is missing. */
  netAmounts: z.record(groupSchema, nullableNumberSchema),
  /** Over the period. */
  indexChangePct: nullableNumberSchema,
  /** Of the market's common stocks on the data date. */
  advancerCount: z.number(),
  declinerCount: z.number(),
});
export type MarketSummary = z.infer<typeof marketSummarySchema>;

export const marketOverviewSchema = z.object({
  dataDate: isoDateSchema,
  /** The trading days that the next three lists cover, oldest first. A day whose report is missing has no item. */
  dates: z.array(isoDateSchema),
  totals: z.array(marketTotalSchema),
  indices: z.array(indexRecordSchema),
  futures: z.array(futuresRecordSchema),
  markets: z.record(marketSchema, marketSummarySchema),
  industries: z.array(z.object({ industry: z.string(), netAmount: z.number() })),
});
export type MarketOverview = z.infer<typeof marketOverviewSchema>;

export const apiErrorSchema = z.object({ statusCode: z.number(), error: z.string(), message: z.string() });
