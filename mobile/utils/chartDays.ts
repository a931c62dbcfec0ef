import { type ChartColumn, type ChartEvent, computeSum, mapValues, type StockChart, toNullable } from "@lotwise/core";

export const BALANCE_CHANGE_DAY_COUNT = 5;

type BalanceColumn = "marginBalance" | "shortBalance" | "outstandingShares";

/** A column of the chart, or a figure derived from its columns. A balance's change is over five days. */
export type ChartFigure = ChartColumn | "allNetShares" | `${BalanceColumn}Change`;

/** One day of a stock's chart, in that day's shares. */
export interface ChartDay extends Record<ChartFigure, number | null> {
  date: string;
  events: ChartEvent[];
  /** Like `adjustmentRatio` without stock dividends, which do not change a balance on their ex-date. */
  balanceRatio: number;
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

function buildChartDay({ dates, columns, events }: StockChart, index: number, date: string): ChartDay {
  const figures = mapValues(columns, (column) => column[index] ?? null);
  const nets = [figures.foreignNetShares, figures.trustNetShares, figures.dealerNetShares];
  const shareChanges = events.filter((event) => event.kind === "SHARE_CHANGE");
  const earlierIndex = index - BALANCE_CHANGE_DAY_COUNT;
  const hasComparableShares =
    columns.adjustmentRatio[earlierIndex] !== null &&
    !shareChanges.some((event) => event.date > (dates[earlierIndex] ?? "") && event.date <= date);

  function computeChange(name: BalanceColumn): number | null {
    return hasComparableShares ? toNullable((figures[name] ?? NaN) - (columns[name][earlierIndex] ?? NaN)) : null;
  }

  return {
    ...figures,
    date,
    events: events.filter((event) => event.date === date),
    balanceRatio: shareChanges.filter((event) => event.date > date).reduce((product, { ratio }) => product * ratio, 1),
    allNetShares: nets.every((net) => net !== null) ? computeSum(nets) : null,
    marginBalanceChange: computeChange("marginBalance"),
    shortBalanceChange: computeChange("shortBalance"),
    outstandingSharesChange: computeChange("outstandingShares"),
  };
}

/** The last `dayCount` days, oldest first. */
export function listChartDays(chart: StockChart, dayCount: number): ChartDay[] {
  return [...chart.dates.entries()].slice(-dayCount).map(([index, date]) => buildChartDay(chart, index, date));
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
