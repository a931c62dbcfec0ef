import type { SecurityHistory } from "../history/securityHistory";
import { getValue, type Series } from "../history/series";
import type { DividendRecord, PriceEventRecord } from "../schemas/records";

const DEFAULT_PAR_VALUE = 10;

/** The length of every moving average, in trading days. */
export const AVERAGE_DAY_COUNT = 20;

export interface ShareAdjustment {
  date: string;
  /** Shares after the event divided by shares before it. */
  ratio: number;
}

export function listShareAdjustments(
  dividends: readonly DividendRecord[],
  priceEvents: readonly PriceEventRecord[],
): ShareAdjustment[] {
  const stockDividends = dividends
    .filter((dividend) => dividend.stockDividend > 0)
    .map(({ exDate, stockDividend, parValue }) => ({
      date: exDate,
      ratio: 1 + stockDividend / (parValue ?? DEFAULT_PAR_VALUE),
    }));
  // Keyed by date, because an exchange can list one event in several rows.
  const shareChanges = new Map(
    priceEvents
      .filter((event) => event.type === "SHARE_CHANGE")
      .map(({ date, previousClose, referencePrice }) => [date, { date, ratio: previousClose / referencePrice }]),
  );
  return [...stockDividends, ...shareChanges.values()];
}

/** The product of the ratios dated from `firstDate` to `lastDate`, inclusive. */
export function multiplyRatios(adjustments: readonly ShareAdjustment[], firstDate: string, lastDate: string): number {
  let product = 1;
  for (const { date, ratio } of adjustments) {
    if (date >= firstDate && date <= lastDate) product *= ratio;
  }
  return product;
}

export function buildShareFactors(adjustments: readonly ShareAdjustment[], dates: readonly string[]): number[] | null {
  const factors = dates.map((date) => multiplyRatios(adjustments, dates[0] ?? date, date));
  return factors.every((factor) => factor === 1) ? null : factors;
}

/** The product of the ratios dated after `dayIndex`, up to `asOfIndex`. */
export function getAdjustmentRatio({ shareFactors }: SecurityHistory, dayIndex: number, asOfIndex: number): number {
  return shareFactors === null ? 1 : (shareFactors[asOfIndex] ?? NaN) / (shareFactors[dayIndex] ?? NaN);
}

/** The mean absolute value of the 20 days that end on `endIndex`, in the shares of `asOfIndex`. */
export function computeAverageShares(
  security: SecurityHistory,
  shares: Series,
  endIndex: number,
  asOfIndex = endIndex,
): number {
  let sum = 0;
  for (let dayIndex = endIndex - AVERAGE_DAY_COUNT + 1; dayIndex <= endIndex; dayIndex += 1) {
    sum += Math.abs(getValue(shares, dayIndex)) * getAdjustmentRatio(security, dayIndex, asOfIndex);
  }
  return sum / AVERAGE_DAY_COUNT;
}
