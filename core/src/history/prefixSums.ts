import type { Series } from "./series";

/** Item N covers the first N days of a series, so that a sum over any window is one subtraction. */
export interface PrefixSums {
  totals: Float64Array;
  unknownCounts: Uint16Array;
}

/** Sums are exact when `series` holds integers. */
export function buildPrefixSums(series: Series): PrefixSums {
  const totals = new Float64Array(series.length + 1);
  const unknownCounts = new Uint16Array(series.length + 1);
  let total = 0;
  let unknownCount = 0;
  for (let dayIndex = 0; dayIndex < series.length; dayIndex += 1) {
    const value = series[dayIndex] as number;
    if (Number.isNaN(value)) unknownCount += 1;
    else total += value;
    totals[dayIndex + 1] = total;
    unknownCounts[dayIndex + 1] = unknownCount;
  }
  return { totals, unknownCounts };
}

/** Sums the `dayCount` days that end on `dayIndex`. NaN when one of them is unknown or before the first stored day. */
export function sumWindow({ totals, unknownCounts }: PrefixSums, dayIndex: number, dayCount: number): number {
  const end = dayIndex + 1;
  const start = end - dayCount;
  if (start < 0 || unknownCounts[end] !== unknownCounts[start]) return NaN;
  return (totals[end] as number) - (totals[start] as number);
}
