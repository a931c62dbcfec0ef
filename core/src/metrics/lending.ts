import { getLastDayIndex, type MarketHistory } from "../history/marketHistory";
import { getHistoryLength, type SecurityHistory } from "../history/securityHistory";
import { getLastKnownValue, getValue, type Series, sumWindow } from "../history/series";
import type { LendingFigures } from "../schemas/figures";
import { computePercent, computeRatio, toNullable } from "../utils/numbers";
import { AVERAGE_DAY_COUNT, computeAverageShares } from "./shareAdjustments";

/** Null when the security is in none of the margin, short-sale and borrowing reports of that day. */
export function computeLendingFigures(
  history: MarketHistory,
  security: SecurityHistory,
  dayIndex: number,
): LendingFigures | null {
  const { series } = security;
  const getFigure = (values: Series): number | null => toNullable(getValue(values, dayIndex));
  const outstandingShares = getFigure(series.outstandingShares);
  const marginBalance = getFigure(series.marginBalance);
  const borrowBalance = getFigure(series.borrowBalance);
  if (outstandingShares === null && marginBalance === null && borrowBalance === null) return null;

  const sumNetSold = (dayCount: number): number | null =>
    outstandingShares === null ? null : toNullable(sumWindow(series.netSoldShares, dayIndex, dayCount));
  // Earlier days use the share count of their time, so that a later split does not shrink their ratios.
  const issuedSharesIndex = dayIndex === history.lendingIndex ? getLastDayIndex(history) : dayIndex;
  const issuedShares = getLastKnownValue(series.issuedShares, issuedSharesIndex);
  const volume = security.isQuoted[dayIndex] ? getFigure(series.volume) : null;
  const hasAverage = getHistoryLength(security, dayIndex) >= AVERAGE_DAY_COUNT;
  const averageVolume = hasAverage ? computeAverageShares(security, series.volume, dayIndex) : null;

  return {
    outstandingShares,
    capitalRatio: computePercent(outstandingShares, issuedShares),
    shortSellShares: getFigure(series.shortSellShares),
    net1d: sumNetSold(1),
    net3d: sumNetSold(3),
    net5d: sumNetSold(5),
    net10d: sumNetSold(10),
    volumeRatio: computePercent(getFigure(series.shortSellShares), volume),
    daysToCover: computeRatio(outstandingShares, averageVolume),
    borrowBalance,
    borrowNew: getFigure(series.borrowNew),
    borrowReturn: getFigure(series.borrowReturn),
    change1d: toNullable(getValue(series.borrowNew, dayIndex) - getValue(series.borrowReturn, dayIndex)),
    marginBalance,
    marginChange: getFigure(series.marginChange),
    shortBalance: getFigure(series.shortBalance),
    shortMarginRatio: computePercent(getFigure(series.shortBalance), marginBalance),
    turnoverPct: computePercent(volume, issuedShares),
  };
}
