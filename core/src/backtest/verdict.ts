import type { Verdict } from "../schemas/backtest";

export const MIN_TRADE_COUNT = 30;
const MIN_SPAN_DAYS = 200;
const MIN_SPAN_HOLDING_PERIODS = 8;

/** The trading days that must lie between the first and the last trade. */
export function getRequiredSpanDays(holdingDays: number): number {
  return Math.max(MIN_SPAN_DAYS, MIN_SPAN_HOLDING_PERIODS * holdingDays);
}

/** Unrounded. */
interface Evidence {
  holdingDays: number;
  tradeCount: number;
  spanDays: number;
  excessReturnPct: number;
  excessLowPct: number;
  excessHighPct: number;
  costPct: number;
}

export function getVerdict(evidence: Evidence): Verdict {
  const { holdingDays, tradeCount, spanDays, excessReturnPct, excessLowPct, excessHighPct, costPct } = evidence;
  if (tradeCount < MIN_TRADE_COUNT || spanDays < getRequiredSpanDays(holdingDays)) return "INSUFFICIENT";
  if (excessLowPct > 0) return excessReturnPct > costPct ? "BETTER" : "BELOW_COST";
  return excessHighPct < 0 ? "WORSE" : "INCONCLUSIVE";
}
