import type { SecurityHistory } from "../history/securityHistory";
import { findLastKnownIndex, getValue } from "../history/series";
import { findEffectiveIndex } from "../history/marketHistory";
import { getAdjustmentRatio } from "./shareAdjustments";

export interface CashFlow {
  dayIndex: number;
  cashPerShare: number;
}

/** The cash dividends whose ex-date lies inside `dates`. */
export function listCashFlows(security: SecurityHistory, dates: readonly string[]): CashFlow[] {
  return security.dividends
    .map(({ exDate, cashDividend }) => ({
      dayIndex: findEffectiveIndex(dates, exDate),
      cashPerShare: cashDividend ?? 0,
    }))
    .filter(({ dayIndex }) => dayIndex !== -1);
}

/**
 * The return of buying at the open of `entryIndex` and selling at the last close up to `plannedExitIndex`, with
 * share changes and cash dividends. NaN when the security has no opening price on `entryIndex`.
 */
export function computeHoldingReturnPct(
  security: SecurityHistory,
  cashFlows: readonly CashFlow[],
  entryIndex: number,
  plannedExitIndex: number,
): number {
  const { open, close } = security.series;
  const exitIndex = findLastKnownIndex(close, plannedExitIndex);
  let proceeds = getValue(close, exitIndex) * getAdjustmentRatio(security, entryIndex, exitIndex);
  for (const { dayIndex, cashPerShare } of cashFlows) {
    // Cash is paid on the shares held on the day before the ex-date.
    if (dayIndex > entryIndex && dayIndex <= exitIndex) {
      proceeds += cashPerShare * getAdjustmentRatio(security, entryIndex, dayIndex - 1);
    }
  }
  return (proceeds / getValue(open, entryIndex) - 1) * 100;
}
