// Reads one security's figures out of the days of its history.
import type { FigureName, SecurityKind } from "./dailyFigures";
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

export function isQuoted({ days, index }: SecurityHistory, dayIndex: number): boolean {
  return days[dayIndex]?.markets[index] !== undefined;
}

/** Trading days from the security's first quote record to `dayIndex`, inclusive. */
export function getHistoryLength(security: SecurityHistory, dayIndex: number): number {
  return dayIndex - security.firstDayIndex + 1;
}

/** As reported. NaN without a record. */
export function getFigure({ days, index }: SecurityHistory, name: FigureName, dayIndex: number): number {
  const day = days[dayIndex];
  return day ? getValue(day.figures[name], index) : NaN;
}

function isReportMissing({ days, index, market }: SecurityHistory, kind: SecurityKind, dayIndex: number): boolean {
  const day = days[dayIndex];
  return !day || (day.missingMarkets.get(kind)?.includes(day.markets[index] ?? market) ?? false);
}

/** For a figure that counts a day's activity: zero without a record, and NaN only when its report is not stored. */
export function getActivity(security: SecurityHistory, kind: SecurityKind, name: FigureName, dayIndex: number): number {
  const value = getFigure(security, name, dayIndex);
  return Number.isNaN(value) && !isReportMissing(security, kind, dayIndex) ? 0 : value;
}

/** `getFigure` for every day. */
export function readSeries(security: SecurityHistory, name: FigureName): Series {
  const series = new Float64Array(security.days.length);
  for (let dayIndex = 0; dayIndex < series.length; dayIndex += 1)
    series[dayIndex] = getFigure(security, name, dayIndex);
  return series;
}

/** For every day, `getActivity` of the `added` figures minus that of the `subtracted` ones. */
export function readActivitySeries(
  security: SecurityHistory,
  kind: SecurityKind,
  added: readonly FigureName[],
  subtracted: readonly FigureName[] = [],
): Series {
  const series = new Float64Array(security.days.length);
  for (let dayIndex = 0; dayIndex < series.length; dayIndex += 1) {
    let total = 0;
    for (const name of added) total += getActivity(security, kind, name, dayIndex);
    for (const name of subtracted) total -= getActivity(security, kind, name, dayIndex);
    series[dayIndex] = total;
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
