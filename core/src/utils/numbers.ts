/** Lists sort on ratios, so they keep six decimals, enough for rounding not to create ties. */
const RATIO_SCALE = 1e6;

export function roundTo(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  // Adding zero turns -0 into 0.
  return Math.round(value * scale) / scale + 0;
}

/** Removes the binary floating-point error from a sum of NT$ amounts, each a whole number of cents. */
export function roundToCents(amount: number): number {
  return Math.round(amount * 100) / 100 + 0;
}

/** Converts an unknown value (NaN) or a division by zero (Infinity) to null. */
export function toNullable(value: number): number | null {
  return Number.isFinite(value) ? value : null;
}

/** Null when `denominator` is zero or unknown. */
export function computeRatio(numerator: number | null, denominator: number | null): number | null {
  if (numerator === null || !denominator) return null;
  return Math.round((numerator / denominator) * RATIO_SCALE) / RATIO_SCALE + 0;
}

export function computePercent(part: number | null, whole: number | null): number | null {
  return part === null ? null : computeRatio(part * 100, whole);
}

export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** NaN when `values` is empty. */
export function computeMedian(values: readonly number[]): number {
  const sorted = new Float64Array(values).sort();
  const middleIndex = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middleIndex)] ?? NaN) + (sorted[Math.ceil(middleIndex)] ?? NaN)) / 2;
}

/** NaN when `values` is empty. */
export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}

/** NaN unless `divisor` is positive. */
export function divideByPositive(dividend: number, divisor: number): number {
  return divisor > 0 ? dividend / divisor : NaN;
}

/** How far `value` is above `base`, in percent. NaN unless `base` is positive. */
export function computeGrowthPct(value: number, base: number): number {
  return (divideByPositive(value, base) - 1) * 100;
}

/** Rounds to two decimals. Null for an unknown value. */
export function roundFigure(value: number): number | null {
  return toNullable(roundToCents(value));
}
