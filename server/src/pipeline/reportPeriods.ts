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

function getMonthEnd(date: string, monthOffset: number): string {
  return shiftDate(getMonthStart(date, monthOffset + 1), -1);
}

/** `newestDayFirst` replaces `first` for the newest day. */
function getMonthOffsets({ kind }: ReportDescription): Record<"first" | "newestDayFirst" | "last", number> {
  const { monthOffsets = { first: 0, last: 0 }, lookbackMonthCount = 0 } = getDataset(kind);
  return { ...monthOffsets, newestDayFirst: Math.min(monthOffsets.first, -lookbackMonthCount) };
}

export function getDayPeriod(date: string): ReportPeriod {
  return { key: date, startDate: date, endDate: date };
}

export function getMonthPeriod(date: string): ReportPeriod {
  return { key: date.slice(0, 7), startDate: getMonthStart(date, 0), endDate: getMonthEnd(date, 0) };
}

function getYearPeriod(date: string): ReportPeriod {
  const year = getYear(date);
  return { key: String(year), startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

/** The periods to store for `dates`, which are among `historyDates`. All three lists are oldest first. */
export function listPeriods(
  source: ReportDescription,
  dates: readonly string[],
  historyDates: readonly string[] = dates,
): ReportPeriod[] {
  const oldestFilledDate = historyDates.at(-(getDataset(source.kind).fillDayCount ?? Infinity)) ?? "";
  const filledDates = dates.filter((date) => date >= oldestFilledDate);
  const [firstDate, lastDate] = [filledDates[0], filledDates.at(-1)];
  if (firstDate === undefined || lastDate === undefined) return [];
  const periodType = getReportPeriod(source);
  if (periodType === "DAY") return filledDates.map(getDayPeriod);
  if (periodType === "LATEST") return [{ key: "all", startDate: firstDate, endDate: lastDate }];

  const { first, newestDayFirst, last } = getMonthOffsets(source);
  const startDate = getMonthStart(firstDate, first);
  const lookbackDate = lastDate === historyDates.at(-1) ? getMonthStart(lastDate, newestDayFirst) : startDate;
  const getPeriod = periodType === "MONTH" ? getMonthPeriod : getYearPeriod;
  const periods: ReportPeriod[] = [];
  let period = getPeriod(lookbackDate < startDate ? lookbackDate : startDate);
  while (period.startDate <= getMonthEnd(lastDate, last)) {
    periods.push(period);
    period = getPeriod(shiftDate(period.endDate, 1));
  }
  return periods;
}

/** The days whose figures can use `period`: the inverse of `listPeriods`. */
export function getDependentRange(source: ReportDescription, period: ReportPeriod): DateRange {
  if (getReportPeriod(source) === "DAY") return period;
  const { newestDayFirst, last } = getMonthOffsets(source);
  return { startDate: getMonthStart(period.startDate, -last), endDate: getMonthEnd(period.endDate, -newestDayFirst) };
}

/** The range to send. It ends today at the latest, unless the data set lists future days. */
export function getRequestRange(
  source: ReportDescription,
  period: ReportPeriod,
  today: string,
  historyDays: number,
): DateRange {
  const { first, newestDayFirst, last } = getMonthOffsets(source);
  if (getReportPeriod(source) === "LATEST") {
    // One response replaces the last, so each covers the whole history, whose calendar may not be stored yet.
    const historyMonthCount = Math.ceil(historyDays / MIN_TRADING_DAYS_PER_MONTH);
    const oldestDate = getMonthStart(today, Math.min(first - historyMonthCount, newestDayFirst));
    return { startDate: getYearPeriod(oldestDate).startDate, endDate: today };
  }
  return { startDate: period.startDate, endDate: last > 0 || period.endDate < today ? period.endDate : today };
}
