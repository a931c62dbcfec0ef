// Computed figures that both the snapshot and the API responses contain.
import { z } from "zod";
import { institutionSchema, marketSchema, securityTypeSchema } from "./enums";

export const isoDateSchema = z.iso.date();
export const nullableNumberSchema = z.number().nullable();

export const stockRowSchema = z.object({
  code: z.string(),
  name: z.string(),
  market: marketSchema,
  securityType: securityTypeSchema,
  close: nullableNumberSchema,
  changePct: nullableNumberSchema,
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

const groupFlowShape = { group: institutionSchema, netShares: z.number(), netAmount: z.number() };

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
  paymentCount: z.number(),
  /** Whether a later stock dividend, split or reduction changed the cash per share. */
  isAdjusted: z.boolean(),
  yieldPct: nullableNumberSchema,
});
export type YearlyYield = z.infer<typeof yearlyYieldSchema>;

export const dividendEventSchema = z.object({
  fiscalYear: nullableNumberSchema,
  exDate: isoDateSchema,
  cashDividend: nullableNumberSchema,
  stockDividend: z.number(),
  rightsIssue: z.object({ ratioPct: nullableNumberSchema, price: nullableNumberSchema }).nullable(),
  paymentDate: isoDateSchema.nullable(),
  lastBuyDate: isoDateSchema.nullable(),
  yieldPct: nullableNumberSchema,
});
export type DividendEvent = z.infer<typeof dividendEventSchema>;

export const marketTotalSchema = z.object({
  date: isoDateSchema,
  market: marketSchema,
  group: institutionSchema,
  netAmount: z.number(),
});
export type MarketTotal = z.infer<typeof marketTotalSchema>;
