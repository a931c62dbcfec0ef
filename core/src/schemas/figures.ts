// Computed figures that both the snapshot and the API responses contain.
import { z } from "zod";
import { gapStatusSchema, institutionSchema, marketSchema, securityTypeSchema } from "./enums";

export const isoDateSchema = z.iso.date();
export const nullableNumberSchema = z.number().nullable();

const restrictionSchema = z.object({
  kind: z.enum(["DISPOSITION", "ATTENTION"]),
  startDate: isoDateSchema,
  endDate: isoDateSchema,
});
export type Restriction = z.infer<typeof restrictionSchema>;

export const stockRowSchema = z.object({
  code: z.string(),
  name: z.string(),
  market: marketSchema,
  securityType: securityTypeSchema,
  /** The latest known close. */
  close: nullableNumberSchema,
  /** The day of `close`. It is before the data date when the security is halted or had no board-lot trade. */
  closeDate: isoDateSchema.nullable(),
  changePct: nullableNumberSchema,
  restriction: restrictionSchema.nullable(),
});
export type StockRow = z.infer<typeof stockRowSchema>;

export const lendingFiguresSchema = z.object({
  outstandingShares: nullableNumberSchema,
  capitalRatio: nullableNumberSchema,
  shortSellShares: nullableNumberSchema,
  net1d: nullableNumberSchema,
  net3d: nullableNumberSchema,
  net5d: nullableNumberSchema,
  net10d: nullableNumberSchema,
  volumeRatio: nullableNumberSchema,
  daysToCover: nullableNumberSchema,
  borrowBalance: nullableNumberSchema,
  borrowNew: nullableNumberSchema,
  borrowReturn: nullableNumberSchema,
  change1d: nullableNumberSchema,
  marginBalance: nullableNumberSchema,
  marginChange: nullableNumberSchema,
  shortBalance: nullableNumberSchema,
  shortMarginRatio: nullableNumberSchema,
  turnoverPct: nullableNumberSchema,
});
export type LendingFigures = z.infer<typeof lendingFiguresSchema>;

export const lendingKeySchema = lendingFiguresSchema.keyof();
export const LENDING_KEYS = lendingKeySchema.options;
export type LendingKey = keyof LendingFigures;

export const strengthScoreSchema = z.object({
  score: z.number(),
  flowPart: z.number(),
  lendingPart: z.number(),
  volumePart: z.number(),
});
export type StrengthScore = z.infer<typeof strengthScoreSchema>;

export const flagSchema = z.enum(["UNUSUAL", "STRONG"]);
export type Flag = z.infer<typeof flagSchema>;

const groupFlowShape = {
  group: institutionSchema,
  netShares: z.number(),
  netAmount: z.number(),
  /** The absolute `netAmount` over the security's 20-day average traded value. */
  tradedValuePct: nullableNumberSchema,
};

export const reasonSchema = z.discriminatedUnion("kind", [
  // `multiple` is null when the group had no net trades in the 20 days before.
  z.object({ kind: z.literal("SPIKE"), ...groupFlowShape, multiple: nullableNumberSchema }),
  z.object({ kind: z.literal("REVERSAL"), ...groupFlowShape }),
  z.object({ kind: z.literal("HIGH_SCORE"), score: z.number() }),
  z.object({ kind: z.literal("ALL_THREE_BUYING"), changePct: z.number() }),
]);
export type Reason = z.infer<typeof reasonSchema>;

export const yearlyYieldSchema = z.object({
  cashDividend: z.number(),
  /** The part of `cashDividend` whose ex-date is after the data date. */
  upcomingCashDividend: z.number(),
  paymentCount: z.number(),
  /** Of the latest payment counted, which may be upcoming. */
  lastExDate: isoDateSchema,
  /** Whether a later stock dividend, split or reduction changed the cash per share. */
  isAdjusted: z.boolean(),
  yieldPct: nullableNumberSchema,
});
export type YearlyYield = z.infer<typeof yearlyYieldSchema>;

const dividendRecoverySchema = z.object({
  isRecovered: z.boolean(),
  /** Trading days until the close regained its pre-ex-date level, or elapsed so far. The ex-date is day 1. */
  dayCount: z.number(),
});
export type DividendRecovery = z.infer<typeof dividendRecoverySchema>;

export const dividendEventSchema = z.object({
  fiscalYear: nullableNumberSchema,
  exDate: isoDateSchema,
  cashDividend: nullableNumberSchema,
  stockDividend: z.number(),
  rightsIssue: z.object({ ratioPct: nullableNumberSchema, price: nullableNumberSchema }).nullable(),
  paymentDate: isoDateSchema.nullable(),
  lastBuyDate: isoDateSchema.nullable(),
  yieldPct: nullableNumberSchema,
  /** Whether the one-year yield counts this payment. */
  isInYearlyYield: z.boolean(),
  recovery: dividendRecoverySchema.nullable(),
});
export type DividendEvent = z.infer<typeof dividendEventSchema>;

export const marketTotalSchema = z.object({
  date: isoDateSchema,
  market: marketSchema,
  group: institutionSchema,
  netAmount: z.number(),
});
export type MarketTotal = z.infer<typeof marketTotalSchema>;

/** Recent trading days that a data set lacks for one market. */
export const missingReportSchema = z.object({
  /** A `ReportKind`, or one that a newer server added. */
  kind: z.string(),
  market: marketSchema,
  status: gapStatusSchema,
  dates: z.array(isoDateSchema),
});
export type MissingReport = z.infer<typeof missingReportSchema>;
