import type { SecurityHistory } from "../history/marketHistory";
import { buildPrefixSums, sumWindow } from "../history/prefixSums";
import { carryForward, getValue, readSeries, type Series } from "../history/series";
import { memoizeLast } from "../utils/memoize";
import { computeGrowthPct } from "../utils/numbers";
import { buildFactors, getShareFactors } from "./shareAdjustments";
import { hasUnknownAdjustment } from "./unknownAdjustments";

function readAdjustedPrices(security: SecurityHistory, name: "open" | "close", factors: Series): Series {
  const prices = readSeries(security, name).slice();
  for (let dayIndex = 0; dayIndex < prices.length; dayIndex += 1) {
    prices[dayIndex] = getValue(prices, dayIndex) * getValue(factors, dayIndex);
  }
  return prices;
}

/** The latest known close of each day, as reported. */
export const getLatestCloses = memoizeLast((security: SecurityHistory) => carryForward(readSeries(security, "close")));

/** Closes adjusted for share changes, like the candles. Only the ratio of two of them has a meaning. */
const getChartCloses = memoizeLast((security: SecurityHistory) =>
  carryForward(readAdjustedPrices(security, "close", getShareFactors(security))),
);

const getChartCloseSums = memoizeLast((security: SecurityHistory) => buildPrefixSums(getChartCloses(security)));

/** The exchange's reference price covers cash, stock dividends and rights, so these need no announcement. */
const getReturnFactors = memoizeLast((security: SecurityHistory) =>
  buildFactors(
    security,
    security.records.priceEvents.map((event) => ({
      date: event.date,
      ratio: event.previousClose / event.referencePrice,
    })),
  ),
);

/** Closes adjusted for every price event. The ratio of two of them is a holder's return. */
export const getReturnCloses = memoizeLast((security: SecurityHistory) =>
  carryForward(readAdjustedPrices(security, "close", getReturnFactors(security))),
);

export function getReturnOpens(security: SecurityHistory): Series {
  return readAdjustedPrices(security, "open", getReturnFactors(security));
}

export function computeReturnPct(security: SecurityHistory, dayIndex: number, dayCount: number): number {
  if (hasUnknownAdjustment(security, "returns", dayIndex - dayCount, dayIndex)) return NaN;
  const closes = getReturnCloses(security);
  return computeGrowthPct(getValue(closes, dayIndex), getValue(closes, dayIndex - dayCount));
}

/** The mean chart close of the `dayCount` days that end on `dayIndex`. */
function computeMeanChartClose(security: SecurityHistory, dayIndex: number, dayCount: number): number {
  if (hasUnknownAdjustment(security, "shares", dayIndex - dayCount + 1, dayIndex)) return NaN;
  return sumWindow(getChartCloseSums(security), dayIndex, dayCount) / dayCount;
}

/** In NT$ per share of `dayIndex`, like the close of that day. */
export function computeMovingAverage(security: SecurityHistory, dayIndex: number, dayCount: number): number {
  return computeMeanChartClose(security, dayIndex, dayCount) / getValue(getShareFactors(security), dayIndex);
}

export function computeMovingAverageGapPct(security: SecurityHistory, dayIndex: number, dayCount: number): number {
  return computeGrowthPct(
    getValue(getChartCloses(security), dayIndex),
    computeMeanChartClose(security, dayIndex, dayCount),
  );
}

/** Zero is a new high. */
export function computeHighGapPct(security: SecurityHistory, dayIndex: number, dayCount: number): number {
  const startIndex = dayIndex - dayCount + 1;
  if (hasUnknownAdjustment(security, "shares", startIndex, dayIndex)) return NaN;
  const closes = getChartCloses(security);
  let highestClose = getValue(closes, startIndex);
  for (let index = startIndex + 1; index <= dayIndex; index += 1) {
    if (getValue(closes, index) > highestClose) highestClose = getValue(closes, index);
  }
  return computeGrowthPct(getValue(closes, dayIndex), highestClose);
}
