import type { TradingCalendar } from "../calendar/tradingCalendar";
import type { MarketTotal } from "../schemas/figures";
import type { SecurityHistory } from "./securityHistory";

/** Every stored figure of the published window, as one set of series per security. */
export interface MarketHistory {
  dataDate: string;
  /** Consecutive trading days that end on `dataDate`. Series use the same indexes. */
  dates: readonly string[];
  /** Whether each day has both markets' margin and short-sale reports. */
  hasLending: readonly boolean[];
  /** Index of the last such day, or -1. */
  lendingIndex: number;
  calendar: TradingCalendar;
  /** The securities with at least one quote row, in code order. */
  securities: ReadonlyMap<string, SecurityHistory>;
  marketTotals: readonly MarketTotal[];
}

export function getLastDayIndex(history: MarketHistory): number {
  return history.dates.length - 1;
}

/** The index of the first trading day on or after `date`, or -1 when `date` is outside `dates`. */
export function findEffectiveIndex(dates: readonly string[], date: string): number {
  const isInside = date >= (dates[0] ?? "") && date <= (dates.at(-1) ?? "");
  return isInside ? dates.findIndex((tradingDate) => tradingDate >= date) : -1;
}
