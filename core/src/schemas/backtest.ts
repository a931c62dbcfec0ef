import { z } from "zod";
import { isoDateSchema, nullableNumberSchema } from "./figures";

export const HOLDING_PERIODS = [5, 10, 20, 60] as const;

const verdictSchema = z.enum(["INSUFFICIENT", "BETTER", "BELOW_COST", "WORSE", "INCONCLUSIVE"]);
export type Verdict = z.infer<typeof verdictSchema>;

const backtestTradeSchema = z.object({
  code: z.string(),
  name: z.string(),
  /** The day after the match. The trade buys at its open. */
  entryDate: isoDateSchema,
  exitDate: isoDateSchema,
  /** After costs. */
  netReturnPct: z.number(),
  /** Over the market, before costs. */
  excessReturnPct: z.number(),
});
export type BacktestTrade = z.infer<typeof backtestTradeSchema>;

const backtestQuarterSchema = z.object({
  /** The calendar quarter of the matches, such as "2026Q4". */
  quarter: z.string(),
  signalCount: z.number(),
  /** Null without a trade. */
  excessReturnPct: nullableNumberSchema,
});
export type BacktestQuarter = z.infer<typeof backtestQuarterSchema>;

/** Every figure is null without a trade. */
const backtestHorizonSchema = z.object({
  holdingDays: z.number(),
  /** The count of trades. */
  signalCount: z.number(),
  /** After costs. */
  meanReturnPct: nullableNumberSchema,
  /** After costs. */
  medianReturnPct: nullableNumberSchema,
  /** This and the fields below it are before costs. */
  marketReturnPct: nullableNumberSchema,
  excessReturnPct: nullableNumberSchema,
  /** `excessReturnPct` minus two standard errors. */
  excessLowPct: nullableNumberSchema,
  excessHighPct: nullableNumberSchema,
  outperformPct: nullableNumberSchema,
  costPct: nullableNumberSchema,
  verdict: verdictSchema,
  /** Oldest first. */
  quarters: z.array(backtestQuarterSchema),
  /** Newest first. */
  latestTrades: z.array(backtestTradeSchema),
});
export type BacktestHorizon = z.infer<typeof backtestHorizonSchema>;

export const backtestSchema = z.object({
  dataDate: isoDateSchema,
  /** The 20th stored day, the first on which a security can be tradable. Null for a shorter history. */
  fromDate: isoDateSchema.nullable(),
  horizons: z.array(backtestHorizonSchema),
});
export type Backtest = z.infer<typeof backtestSchema>;
