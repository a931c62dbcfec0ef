const INITIAL_COLUMN_CAPACITY = 64;
const GROWTH_FACTOR = 1.5;

/**
 * One value per trading day, oldest first. NaN means unknown: it propagates through sums and ratios,
 * and `toNullable` converts it to null in results.
 */
export interface Series {
  table: SeriesTable;
  column: number;
}

/** One figure of every security, with a row per day. A pass over the whole market then reads adjacent memory. */
export class SeriesTable {
  rows: Float64Array[];
  private readonly initialValue: number;
  private columnCount = 0;

  constructor(dayCount: number, initialValue: number) {
    this.initialValue = initialValue;
    this.rows = Array.from({ length: dayCount }, () => new Float64Array(INITIAL_COLUMN_CAPACITY).fill(initialValue));
  }

  addSeries(): Series {
    if (this.columnCount === this.rows[0]?.length) {
      this.rows = this.rows.map((row) => {
        const widerRow = new Float64Array(Math.ceil(row.length * GROWTH_FACTOR)).fill(this.initialValue);
        widerRow.set(row);
        return widerRow;
      });
    }
    return { table: this, column: this.columnCount++ };
  }
}

/** NaN outside the series. */
export function getValue({ table, column }: Series, dayIndex: number): number {
  return dayIndex < 0 ? NaN : (table.rows[dayIndex]?.[column] ?? NaN);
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
