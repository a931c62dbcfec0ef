// Reads one security's figures out of the days of its history.
import { memoizeByReference, memoizeLastByKey } from "../utils/memoize";
import { buildRecord } from "../utils/collections";
import { type DailyFigures, type FigureName, getFigureOffset, SECURITY_KINDS, type SecurityKind } from "./dailyFigures";
import type { SecurityHistory } from "./marketHistory";

/**
 * One value per `dayIndex`. NaN means unknown: it propagates through sums and ratios, and becomes null in results.
 *
 * Every calculation goes through the market one security at a time, so a function that builds a series is wrapped in
 * `memoizeLast`. Keeping the series of every security would double the memory that a history takes.
 */
export type Series = Float64Array;

/** NaN outside the series. */
export function getValue(series: Series, dayIndex: number): number {
  return dayIndex >= 0 && dayIndex < series.length ? (series[dayIndex] as number) : NaN;
}

/** Trading days from the security's first quote record to `dayIndex`, inclusive. */
export function getHistoryLength(security: SecurityHistory, dayIndex: number): number {
  return dayIndex - security.firstDayIndex + 1;
}

/** As reported. NaN without a record. */
export function getFigure({ days, index }: SecurityHistory, name: FigureName, dayIndex: number): number {
  const day = days[dayIndex];
  return day ? getValue(day.figures, getFigureOffset(index, name) * day.stride) : NaN;
}

/** Every quote record has a volume. */
export function isQuoted(security: SecurityHistory, dayIndex: number): boolean {
  return !Number.isNaN(getFigure(security, "volume", dayIndex));
}

/** `getFigure` for every day. Callers share the result and must not change it. */
export const readSeries = memoizeLastByKey(({ days, index }: SecurityHistory, name: FigureName): Series => {
  const offset = getFigureOffset(index, name);
  const series = new Float64Array(days.length);
  for (let dayIndex = 0; dayIndex < days.length; dayIndex += 1) {
    const { figures, stride } = days[dayIndex] as DailyFigures;
    series[dayIndex] = getValue(figures, offset * stride);
  }
  return series;
});

function addKnownValues(totals: Series, series: Series, sign: number): void {
  for (let dayIndex = 0; dayIndex < totals.length; dayIndex += 1) {
    totals[dayIndex] = (totals[dayIndex] as number) + sign * (series[dayIndex] || 0);
  }
}

const listIncompleteDays = memoizeByReference((days: readonly DailyFigures[]) =>
  buildRecord(SECURITY_KINDS, (kind) => [...days.entries()].filter(([, day]) => day.missingMarkets.has(kind))),
);

/**
 * The `added` figures minus the `subtracted` ones, for figures that count a day's activity: a day without a record is
 * zero, and unknown only when the report of `kind` is not stored.
 */
export function readActivitySeries(
  security: SecurityHistory,
  kind: SecurityKind,
  added: readonly FigureName[],
  subtracted: readonly FigureName[] = [],
): Series {
  const series = new Float64Array(security.days.length);
  for (const name of added) addKnownValues(series, readSeries(security, name), 1);
  for (const name of subtracted) addKnownValues(series, readSeries(security, name), -1);
  for (const [dayIndex, { markets, missingMarkets }] of listIncompleteDays(security.days)[kind]) {
    if (missingMarkets.get(kind)?.includes(markets[security.index] ?? security.market)) series[dayIndex] = NaN;
  }
  return series;
}

/** Replaces each unknown value with the latest known one. */
export function carryForward(series: Series): Series {
  const result = series.slice();
  for (let dayIndex = 1; dayIndex < result.length; dayIndex += 1) {
    if (Number.isNaN(result[dayIndex])) result[dayIndex] = getValue(result, dayIndex - 1);
  }
  return result;
}

/** The last day up to `endIndex` on which the figure is reported, or -1. */
export function findLastReportedIndex(security: SecurityHistory, name: FigureName, endIndex: number): number {
  let dayIndex = endIndex;
  while (dayIndex >= 0 && Number.isNaN(getFigure(security, name, dayIndex))) dayIndex -= 1;
  return dayIndex;
}

export function getLatestFigure(security: SecurityHistory, name: FigureName, endIndex: number): number {
  return getFigure(security, name, findLastReportedIndex(security, name, endIndex));
}
