import { buildRecord, type ChartColumn, type ChartEvent, groupBy, listKeys, type StockChart } from "@lotwise/core";

/** One day of a stock's chart, as reported. */
export interface ChartDay extends Record<ChartColumn, number | null> {
  date: string;
  events: ChartEvent[];
}

/** In NT$ per current share. */
export interface Candle {
  date: string;
  open: number;
  high: number;
  low: number;
  close: number;
  /** -1, 0 or 1. A candle without a body, such as a day locked at its price limit, takes the sign of its change. */
  sign: number;
}

export const PRICE_COLUMNS = ["open", "high", "low", "close"] as const;

export const MOVING_AVERAGES = [
  { dayCount: 5, column: "movingAverage5", color: "shortAverage" },
  { dayCount: 20, column: "movingAverage20", color: "mediumAverage" },
  { dayCount: 60, column: "movingAverage60", color: "longAverage" },
] as const;

/** The last `dayCount` days, oldest first. */
export function listChartDays({ dates, columns, events }: StockChart, dayCount: number): ChartDay[] {
  const names = listKeys(columns);
  const eventsByDate = groupBy(events, ({ date }) => date);
  return [...dates.entries()].slice(-dayCount).map(([index, date]) => ({
    ...buildRecord(names, (name) => columns[name][index] ?? null),
    date,
    events: eventsByDate.get(date) ?? [],
  }));
}

/** The exchanges omit a halted security from the day's quotes. */
export function isHalted({ volume }: ChartDay): boolean {
  return volume === null;
}

/** Per current share. Null when a missing report leaves a later share adjustment unknown. */
export function getAdjustedPrice(day: ChartDay, column: ChartColumn): number | null {
  const price = day[column];
  return price === null || day.adjustmentRatio === null ? null : price / day.adjustmentRatio;
}

/** In current shares. Null like `getAdjustedPrice`. */
export function getAdjustedShares(day: ChartDay, column: ChartColumn): number | null {
  const shares = day[column];
  return shares === null || day.adjustmentRatio === null ? null : shares * day.adjustmentRatio;
}

export function buildCandle(day: ChartDay): Candle | null {
  const [open, high, low, close] = PRICE_COLUMNS.map((column) => getAdjustedPrice(day, column));
  if (!open || !high || !low || !close) return null;
  return { date: day.date, open, high, low, close, sign: Math.sign(close - open || (day.changePct ?? 0)) };
}

/** The candles with the highest and the lowest price. Null when `days` has no candle. */
export function findPriceExtremes(days: readonly ChartDay[]): { highest: Candle; lowest: Candle } | null {
  const candles = days.map(buildCandle).filter((candle) => candle !== null);
  if (candles.length === 0) return null;
  return {
    highest: candles.reduce((highest, candle) => (candle.high >= highest.high ? candle : highest)),
    lowest: candles.reduce((lowest, candle) => (candle.low <= lowest.low ? candle : lowest)),
  };
}
