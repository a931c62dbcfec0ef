// Which periods of a report the figures of some days need.
import { getDataset, getYear, shiftDate } from "@lotwise/core";
import { addMonths } from "date-fns/addMonths";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { type DateRange, getReportPeriod, type ReportDescription } from "../exchanges/reportSource";

/** With a margin: a year has about 243 trading days. */
const MIN_TRADING_DAYS_PER_MONTH = 19;

export interface ReportPeriod extends DateRange {
  /** A date, a month, a year or "all". */
  key: string;
}

function getMonthStart(date: string, monthOffset: number): string {
  return formatISO(addMonths(parseISO(`${date.slice(0, 7)}-01`), monthOffset), { representation: "date" });
}

/** From the start of the month `firstOffset` after that of `startDate` to the end of the month `lastOffset` after that of `endDate`. */
function shiftMonths({ startDate, endDate }: DateRange, firstOffset: number, lastOffset: number): DateRange {
  return {
    startDate: getMonthStart(startDate, firstOffset),
    endDate: shiftDate(getMonthStart(endDate, lastOffset + 1), -1),
  };
}

function getMonthOffsets({ kind }: ReportDescription): { first: number; last: number } {
  return getDataset(kind).monthOffsets ?? { first: 0, last: 0 };
}

export function getDayPeriod(date: string): ReportPeriod {
  return { key: date, startDate: date, endDate: date };
}

export function getMonthPeriod(date: string): ReportPeriod {
  return { key: date.slice(0, 7), ...shiftMonths(getDayPeriod(date), 0, 0) };
}

function getYearPeriod(date: string): ReportPeriod {
  const year = getYear(date);
  return { key: String(year), startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

/** Those of `dates` that the data set is filled for, when `tradingDates` ends with the newest day. */
export function selectFilledDates(
  { kind }: ReportDescription,
  dates: readonly string[],
  tradingDates: readonly string[],
): string[] {
  const oldestDate = tradingDates.at(-(getDataset(kind).fillDayCount ?? Infinity)) ?? "";
  return dates.filter((date) => date >= oldestDate);
}

/** The periods that the figures of `dates` use. Both lists are oldest first. */
export function listPeriods(source: ReportDescription, dates: readonly string[]): ReportPeriod[] {
  const periodType = getReportPeriod(source);
  if (periodType === "DAY") return dates.map(getDayPeriod);
  const [startDate, endDate] = [dates[0], dates.at(-1)];
  if (startDate === undefined || endDate === undefined) return [];
  if (periodType === "LATEST") return [{ key: "all", startDate, endDate }];

  const { first, last } = getMonthOffsets(source);
  const range = shiftMonths({ startDate, endDate }, first, last);
  const getPeriod = periodType === "MONTH" ? getMonthPeriod : getYearPeriod;
  const periods: ReportPeriod[] = [];
  let period = getPeriod(range.startDate);
  while (period.startDate <= range.endDate) {
    periods.push(period);
    period = getPeriod(shiftDate(period.endDate, 1));
  }
  return periods;
}

/** The days whose figures use `period`: the inverse of `listPeriods`. */
export function getDependentRange(source: ReportDescription, period: ReportPeriod): DateRange {
  const { first, last } = getMonthOffsets(source);
  return getReportPeriod(source) === "DAY" ? period : shiftMonths(period, -last, -first);
}

/** The range to send. It ends today at the latest, unless the data set lists future days. */
export function getRequestRange(
  source: ReportDescription,
  period: ReportPeriod,
  today: string,
  historyDays: number,
): DateRange {
  const { first, last } = getMonthOffsets(source);
  if (getReportPeriod(source) === "LATEST") {
    // One response replaces the last, so each covers the whole history, whose calendar may not be stored yet.
    const oldestDate = getMonthStart(today, first - Math.ceil(historyDays / MIN_TRADING_DAYS_PER_MONTH));
    return { startDate: getYearPeriod(oldestDate).startDate, endDate: today };
  }
  return { startDate: period.startDate, endDate: last > 0 || period.endDate < today ? period.endDate : today };
}
