import {
  type BacktestHorizon,
  type BacktestQuarter,
  type BacktestTrade,
  getRequiredSpanDays,
  MIN_TRADE_COUNT,
  roundTo,
} from "@lotwise/core";
import type { TFunction } from "i18next";
import { formatDate, formatMonthDay } from "./formatDate";
import { formatDecimal, formatPercent, formatSigned } from "./formatNumber";

/** A signed difference in percentage points. */
export function formatPoints(points: number | null): string {
  return formatSigned(points, (magnitude) => formatDecimal(magnitude, 2));
}

/** The mean return before costs. It is the sum of two rounded figures, so that the three agree on screen. */
export function computeGrossReturnPct({ marketReturnPct, excessReturnPct }: BacktestHorizon): number | null {
  return marketReturnPct === null || excessReturnPct === null ? null : roundTo(marketReturnPct + excessReturnPct, 2);
}

export function explainVerdict(t: TFunction, horizon: BacktestHorizon): string {
  const { verdict, signalCount, holdingDays, excessReturnPct, costPct } = horizon;
  const trades = t("backtest.tradeCount", { count: signalCount, total: formatDecimal(signalCount) });
  if (excessReturnPct === null) return t("backtest.explanations.noTrades");
  if (verdict === "INSUFFICIENT") {
    return signalCount < MIN_TRADE_COUNT
      ? t("backtest.explanations.fewTrades", { trades, min: MIN_TRADE_COUNT })
      : t("backtest.explanations.shortSpan", { trades, days: getRequiredSpanDays(holdingDays) });
  }
  const points = formatDecimal(Math.abs(excessReturnPct), 2);
  const result = t(excessReturnPct < 0 ? "backtest.trailed" : "backtest.led", { trades, points });
  return t(`backtest.explanations.${verdict}`, { result, cost: formatPercent(costPct) });
}

/** A quarter without a trade is counted apart, because its empty slot looks like a zero. */
export function summarizeQuarters(t: TFunction, quarters: readonly BacktestQuarter[]): string {
  const excessReturns = quarters.map(({ excessReturnPct }) => excessReturnPct).filter((value) => value !== null);
  const counts = {
    ahead: excessReturns.filter((value) => value > 0).length,
    total: excessReturns.length,
    empty: quarters.length - excessReturns.length,
  };
  return t(counts.empty === 0 ? "backtest.quarterSummary" : "backtest.partialQuarterSummary", counts);
}

/** Omits the year when the trade began in that of `dataDate`. */
export function formatTradeDates(t: TFunction, { entryDate, exitDate }: BacktestTrade, dataDate: string): string {
  const formatEntryDate = entryDate.slice(0, 4) === dataDate.slice(0, 4) ? formatMonthDay : formatDate;
  return t("backtest.range", { from: formatEntryDate(entryDate), to: formatMonthDay(exitDate) });
}
