/**
 * One value per trading day, oldest first. NaN means unknown: it propagates through sums and ratios,
 * and `toNullable` converts it to null in results.
 */
export type Series = Float64Array;

export function createSeries(dayCount: number, initialValue: number): Series {
  return new Float64Array(dayCount).fill(initialValue);
}

/** NaN outside the series. */
export function getValue(series: Series, dayIndex: number): number {
  return dayIndex < 0 ? NaN : (series[dayIndex] ?? NaN);
}

/** Sums the `dayCount` days that end on `endIndex`. NaN when the series starts after the first of them. */
export function sumWindow(series: Series, endIndex: number, dayCount: number): number {
  let sum = 0;
  for (let dayIndex = endIndex - dayCount + 1; dayIndex <= endIndex; dayIndex += 1) sum += getValue(series, dayIndex);
  return sum;
}

/** The last index up to `endIndex` whose value is known, or -1. */
export function findLastKnownIndex(series: Series, endIndex: number): number {
  let dayIndex = endIndex;
  while (dayIndex >= 0 && Number.isNaN(series[dayIndex])) dayIndex -= 1;
  return dayIndex;
}

export function getLastKnownValue(series: Series, endIndex: number): number {
  return getValue(series, findLastKnownIndex(series, endIndex));
}
