import type { SecurityHistory } from "../history/marketHistory";
import { buildPrefixSums, sumWindow } from "../history/prefixSums";
import { carryForward, getHistoryLength, getValue, readActivitySeries, readSeries } from "../history/series";
import { memoizeLast } from "../utils/memoize";
import { divideByPositive } from "../utils/numbers";
import { AVERAGE_DAY_COUNT, computeAverageShares } from "./shareAdjustments";

const getVolumes = memoizeLast((security: SecurityHistory) => readActivitySeries(security, "quotes", ["volume"]));

const getDayTradeShares = memoizeLast((security: SecurityHistory) =>
  readActivitySeries(security, "dayTrades", ["dayTradeShares"]),
);

const getVolumeSums = memoizeLast((security: SecurityHistory) => buildPrefixSums(getVolumes(security)));

const getTradedValueSums = memoizeLast((security: SecurityHistory) =>
  buildPrefixSums(readActivitySeries(security, "quotes", ["tradedValue"])),
);

const getLatestIssuedShares = memoizeLast((security: SecurityHistory) =>
  carryForward(readSeries(security, "issuedShares")),
);

/** The latest count reported by `dayIndex`. It lags a stock dividend by weeks. */
export function getIssuedShares(security: SecurityHistory, dayIndex: number): number {
  return getValue(getLatestIssuedShares(security), dayIndex);
}

/** As reported, without share adjustments. */
export function sumVolume(security: SecurityHistory, dayIndex: number, dayCount: number): number {
  return sumWindow(getVolumeSums(security), dayIndex, dayCount);
}

export function computeAverageVolume(security: SecurityHistory, dayIndex: number): number {
  return computeAverageShares(security, getVolumes(security), dayIndex);
}

export function computeVolumeMultiple(security: SecurityHistory, dayIndex: number): number {
  return divideByPositive(getValue(getVolumes(security), dayIndex), computeAverageVolume(security, dayIndex));
}

export function computeAverageTradedValue(security: SecurityHistory, dayIndex: number): number {
  if (getHistoryLength(security, dayIndex) < AVERAGE_DAY_COUNT) return NaN;
  return sumWindow(getTradedValueSums(security), dayIndex, AVERAGE_DAY_COUNT) / AVERAGE_DAY_COUNT;
}

export function computeDayTradePct(security: SecurityHistory, dayIndex: number): number {
  const dayTradeShares = getValue(getDayTradeShares(security), dayIndex);
  return 100 * divideByPositive(dayTradeShares, getValue(getVolumes(security), dayIndex));
}
