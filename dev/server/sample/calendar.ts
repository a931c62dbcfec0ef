import { countDaysBetween, getYear, isWeekday, shiftDate } from "@lotwise/core";
import type { DateRange } from "@lotwise/server/exchanges/reportSource";

export const HOLIDAY_MONTH_DAYS = ["01-01", "02-28", "05-01", "10-10", "12-25"];

export function isSampleTradingDate(date: string): boolean {
  return isWeekday(date) && !HOLIDAY_MONTH_DAYS.some((monthDay) => date.endsWith(monthDay));
}

export function getPreviousSampleDate(date: string): string {
  const previousDate = shiftDate(date, -1);
  return isSampleTradingDate(previousDate) ? previousDate : getPreviousSampleDate(previousDate);
}

export function getNextSampleDate(date: string): string {
  const nextDate = shiftDate(date, 1);
  return isSampleTradingDate(nextDate) ? nextDate : getNextSampleDate(nextDate);
}

export function isLastTradingDateOfWeek(date: string): boolean {
  return new Date(getNextSampleDate(date)).getUTCDay() < new Date(date).getUTCDay();
}

/** The latest day before `date` that is the last trading day of its week. */
export function getPreviousWeekEndDate(date: string): string {
  const previousDate = getPreviousSampleDate(date);
  return isLastTradingDateOfWeek(previousDate) ? previousDate : getPreviousWeekEndDate(previousDate);
}

export function isInRange(date: string, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

export function listCalendarDates({ startDate, endDate }: DateRange): string[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, offset) => shiftDate(startDate, offset));
}

export function listSampleDatesInRange(range: DateRange): string[] {
  return listCalendarDates(range).filter(isSampleTradingDate);
}

export function listYears({ startDate, endDate }: DateRange): number[] {
  return Array.from({ length: getYear(endDate) - getYear(startDate) + 1 }, (_, offset) => getYear(startDate) + offset);
}

/** The last `dayCount` trading days up to and including `lastDate`, oldest first. */
export function listSampleDates(lastDate: string, dayCount: number): string[] {
  const dates: string[] = [];
  while (dates.length < dayCount) dates.unshift(getPreviousSampleDate(dates[0] ?? shiftDate(lastDate, 1)));
  return dates;
}

/** A date with its position in the noise sequences. */
export interface SampleDay {
  date: string;
  index: number;
}

export function toSampleDay(date: string): SampleDay {
  return { date, index: countDaysBetween("2020-01-01", date) };
}

/** A trading day and the one before it. */
export interface SampleDayPair {
  today: SampleDay;
  previous: SampleDay;
}

export function toSampleDayPair(date: string): SampleDayPair {
  return { today: toSampleDay(date), previous: toSampleDay(getPreviousSampleDate(date)) };
}
