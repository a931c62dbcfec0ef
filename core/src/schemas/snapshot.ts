import { z } from "zod";
import {
  dividendEventSchema,
  isoDateSchema,
  lendingFiguresSchema,
  marketTotalSchema,
  nullableNumberSchema,
  reasonSchema,
  stockRowSchema,
  strengthScoreSchema,
  yearlyYieldSchema,
} from "./figures";

/** Increment when a snapshot field is added, removed or changes meaning. */
export const SNAPSHOT_SCHEMA_VERSION = 1;

const periodSumsSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);
export type PeriodSums = z.infer<typeof periodSumsSchema>;

/** Rows follow `INSTITUTIONS` and columns follow `PERIODS`. Read it with `getFlowSum`. */
const flowSumsSchema = z.tuple([periodSumsSchema, periodSumsSchema, periodSumsSchema]);
export type FlowSums = z.infer<typeof flowSumsSchema>;

/** Items follow `GROUPS`. Index it with `GROUP_INDEX`. */
export type GroupTuple<Value> = [Value, Value, Value, Value];

const stockSummarySchema = stockRowSchema.extend({
  formerNames: z.array(z.string()),
  industry: z.string().nullable(),
  /** False for a halted or delisted security: it has no quote row on the data date. */
  isQuoted: z.boolean(),
  issuedShares: nullableNumberSchema,
  netShares: flowSumsSchema,
  netAmounts: flowSumsSchema,
  previousNetAmounts: flowSumsSchema,
  /** One character per trading day, newest first: "+" net buying, "-" net selling, "0" neither. */
  directions: z.tuple([z.string(), z.string(), z.string(), z.string()]),
  streakDays: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  score: nullableNumberSchema,
  previousScore: nullableNumberSchema,
  reasons: z.array(reasonSchema),
});
export type StockSummary = z.infer<typeof stockSummarySchema>;

const codeShape = { code: z.string() };

export const snapshotHeaderSchema = z.object({
  dataDate: isoDateSchema,
  lendingDate: isoDateSchema.nullable(),
  historyDayCount: z.number(),
  marketTotalDates: z.array(isoDateSchema),
});

/** Tables with a `code` are sorted by it, except `dividends`, which is sorted by `exDate` first. */
export const snapshotSchema = snapshotHeaderSchema.extend({
  stocks: z.array(stockSummarySchema),
  scores: z.array(strengthScoreSchema.extend(codeShape)),
  lending: z.array(lendingFiguresSchema.extend(codeShape)),
  yields: z.array(yearlyYieldSchema.extend(codeShape)),
  dividends: z.array(dividendEventSchema.extend(codeShape)),
  marketTotals: z.array(marketTotalSchema),
});
export type Snapshot = z.infer<typeof snapshotSchema>;
