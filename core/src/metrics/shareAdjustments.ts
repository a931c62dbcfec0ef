import { findEffectiveIndex, getDate, type SecurityHistory, type Timeline } from "../history/marketHistory";
import { getValue, type Series } from "../history/series";
import { countItemsBelow } from "../utils/collections";
import { memoizeLast } from "../utils/memoize";
import { hasUnknownAdjustment } from "./unknownAdjustments";

const DEFAULT_PAR_VALUE = 10;

/** The length of the averages of volume, traded value and net shares, in trading days. */
export const AVERAGE_DAY_COUNT = 20;

export interface Adjustment {
  date: string;
  ratio: number;
}

/** Each ratio is the shares after the event divided by the shares before it. */
export function listShareAdjustments({ records }: SecurityHistory): Adjustment[] {
  const stockDividends = records.dividends
    .filter((dividend) => dividend.stockDividend > 0)
    .map(({ exDate, stockDividend, parValue }) => ({
      date: exDate,
      ratio: 1 + stockDividend / (parValue ?? DEFAULT_PAR_VALUE),
    }));
  const shareChanges = records.priceEvents
    .filter((event) => event.type === "SHARE_CHANGE")
    .map(({ date, previousClose, referencePrice }) => ({ date, ratio: previousClose / referencePrice }));
  return [...stockDividends, ...shareChanges];
}

/** For each day, the product of the ratios that took effect from the first stored day to that day. */
export function buildFactors(timeline: Timeline, adjustments: readonly Adjustment[]): Series {
  const factors = new Float64Array(timeline.dates.length).fill(1);
  for (const { date, ratio } of adjustments) {
    const dayIndex = findEffectiveIndex(timeline, date);
    if (dayIndex !== -1) factors[dayIndex] = getValue(factors, dayIndex) * ratio;
  }
  for (let dayIndex = 1; dayIndex < factors.length; dayIndex += 1) {
    factors[dayIndex] = getValue(factors, dayIndex) * getValue(factors, dayIndex - 1);
  }
  return factors;
}

/** How many shares one share held before the first stored day has become on each day. */
export const getShareFactors = memoizeLast((security: SecurityHistory) =>
  buildFactors(security, listShareAdjustments(security)),
);

/** The product of the ratios dated after `dayIndex`, up to `asOfIndex`. NaN when one of them is unknown. */
export function getAdjustmentRatio(security: SecurityHistory, dayIndex: number, asOfIndex: number): number {
  if (hasUnknownAdjustment(security, "shares", dayIndex, asOfIndex)) return NaN;
  const factors = getShareFactors(security);
  return getValue(factors, asOfIndex) / getValue(factors, dayIndex);
}

/** The same for the ratios dated from `firstDate`, which may lie before the first stored day. */
export function getAdjustmentRatioSince(security: SecurityHistory, firstDate: string, asOfIndex: number): number {
  if (hasUnknownAdjustment(security, "shares", countItemsBelow(security.dates, firstDate) - 1, asOfIndex)) return NaN;
  const lastDate = getDate(security, asOfIndex);
  return listShareAdjustments(security)
    .filter(({ date }) => date >= firstDate && date <= lastDate)
    .reduce((product, { ratio }) => product * ratio, 1);
}

/** The mean absolute value of the 20 days that end on `endIndex`, in the shares of `asOfIndex`. */
export function computeAverageShares(
  security: SecurityHistory,
  shares: Series,
  endIndex: number,
  asOfIndex = endIndex,
): number {
  const startIndex = endIndex - AVERAGE_DAY_COUNT + 1;
  if (startIndex < security.firstDayIndex || hasUnknownAdjustment(security, "shares", startIndex, asOfIndex))
    return NaN;
  const factors = getShareFactors(security);
  const currentFactor = getValue(factors, asOfIndex);
  let sum = 0;
  for (let dayIndex = startIndex; dayIndex <= endIndex; dayIndex += 1) {
    sum += Math.abs(getValue(shares, dayIndex)) * (currentFactor / getValue(factors, dayIndex));
  }
  return sum / AVERAGE_DAY_COUNT;
}
