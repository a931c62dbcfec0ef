import type { DailyFigures, FigureName } from "../history/dailyFigures";
import type { SecurityHistory, Timeline } from "../history/marketHistory";
import { buildPrefixSums, sumWindow } from "../history/prefixSums";
import { getFigure, readActivitySeries } from "../history/series";
import type { LendingFigures } from "../schemas/figures";
import { memoizeLast } from "../utils/memoize";
import { computePercent, computeRatio, toNullable } from "../utils/numbers";
import { computeAverageVolume, getIssuedShares } from "./volume";

/** Whether both markets' margin and short-sale reports are stored. */
export function hasLendingReports({ missingMarkets }: DailyFigures): boolean {
  return !missingMarkets.has("margins") && !missingMarkets.has("shortSales");
}

/** The last such day up to `dayIndex`, or -1. */
export function findLendingIndex({ days }: Timeline, dayIndex: number): number {
  return days.slice(0, dayIndex + 1).findLastIndex(hasLendingReports);
}

/** Borrowed shares sold minus those returned. */
export const getNetSoldShares = memoizeLast((security: SecurityHistory) =>
  readActivitySeries(security, "shortSales", ["soldShares"], ["returnedShares"]),
);

const getNetSoldSums = memoizeLast((security: SecurityHistory) => buildPrefixSums(getNetSoldShares(security)));

const getMarginChangeSums = memoizeLast((security: SecurityHistory) =>
  buildPrefixSums(readActivitySeries(security, "margins", ["marginChange"])),
);

/** NaN without a short-sale record on `dayIndex`. */
export function sumNetSoldShares(security: SecurityHistory, dayIndex: number, dayCount: number): number {
  if (Number.isNaN(getFigure(security, "outstandingShares", dayIndex))) return NaN;
  return sumWindow(getNetSoldSums(security), dayIndex, dayCount);
}

/** NaN without a margin record on `dayIndex`. */
export function sumMarginChange(security: SecurityHistory, dayIndex: number, dayCount: number): number {
  if (Number.isNaN(getFigure(security, "marginBalance", dayIndex))) return NaN;
  return sumWindow(getMarginChangeSums(security), dayIndex, dayCount);
}

export function computeShortMarginRatio(security: SecurityHistory, dayIndex: number): number | null {
  return computePercent(getFigure(security, "shortBalance", dayIndex), getFigure(security, "marginBalance", dayIndex));
}

/**
 * Null when the security is in none of the margin, short-sale and borrowing reports of `dayIndex`. Ratios use the
 * issued shares known on `asOfIndex`.
 */
export function computeLendingFigures(
  security: SecurityHistory,
  dayIndex: number,
  asOfIndex: number,
): LendingFigures | null {
  const getReported = (name: FigureName): number | null => toNullable(getFigure(security, name, dayIndex));
  const outstandingShares = getReported("outstandingShares");
  const marginBalance = getReported("marginBalance");
  const borrowBalance = getReported("borrowBalance");
  if (outstandingShares === null && marginBalance === null && borrowBalance === null) return null;

  const issuedShares = getIssuedShares(security, asOfIndex);
  return {
    outstandingShares,
    capitalRatio: computePercent(outstandingShares, issuedShares),
    shortSellShares: getReported("soldShares"),
    net1d: toNullable(sumNetSoldShares(security, dayIndex, 1)),
    net3d: toNullable(sumNetSoldShares(security, dayIndex, 3)),
    net5d: toNullable(sumNetSoldShares(security, dayIndex, 5)),
    net10d: toNullable(sumNetSoldShares(security, dayIndex, 10)),
    volumeRatio: computePercent(getReported("soldShares"), getReported("volume")),
    daysToCover: computeRatio(outstandingShares, computeAverageVolume(security, dayIndex)),
    borrowBalance,
    borrowNew: getReported("borrowNew"),
    borrowReturn: getReported("borrowReturn"),
    change1d: toNullable(getFigure(security, "borrowNew", dayIndex) - getFigure(security, "borrowReturn", dayIndex)),
    marginBalance,
    marginChange: getReported("marginChange"),
    shortBalance: getReported("shortBalance"),
    shortMarginRatio: computeShortMarginRatio(security, dayIndex),
    turnoverPct: computePercent(getReported("volume"), issuedShares),
  };
}
