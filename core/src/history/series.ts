/** One figure of every security, with a row per trading day and a column per security. */
export interface SeriesTable {
  rows: readonly Float64Array[];
  /** The value of a column that was assigned after its row was built. */
  defaultValue: number;
}

/**
 * One value per trading day, oldest first. NaN means unknown: it propagates through sums and ratios,
 * and `toNullable` converts it to null in results.
 */
export interface Series {
  table: SeriesTable;
  column: number;
}

/** NaN outside the series. */
export function getValue({ table, column }: Series, dayIndex: number): number {
  const row = dayIndex < 0 ? undefined : table.rows[dayIndex];
  if (!row) return NaN;
  return column < row.length ? (row[column] as number) : table.defaultValue;
}

export function setValue({ table, column }: Series, dayIndex: number, value: number): void {
  const row = table.rows[dayIndex];
  if (!row) throw new RangeError(`dayIndex ${dayIndex} is outside a series of ${table.rows.length} days`);
  row[column] = value;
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
  while (dayIndex >= 0 && Number.isNaN(getValue(series, dayIndex))) dayIndex -= 1;
  return dayIndex;
}

export function getLastKnownValue(series: Series, endIndex: number): number {
  return getValue(series, findLastKnownIndex(series, endIndex));
}
