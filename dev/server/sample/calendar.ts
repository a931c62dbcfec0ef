import { countDaysBetween, isWeekday, shiftDate } from "@lotwise/core";

export const HOLIDAY_MONTH_DAYS = ["01-01", "02-28", "05-01", "10-10", "12-25"];

export function isSampleTradingDate(date: string): boolean {
  return isWeekday(date) && !HOLIDAY_MONTH_DAYS.some((monthDay) => date.endsWith(monthDay));
}

export function getPreviousSampleDate(date: string): string {
  const previousDate = shiftDate(date, -1);
  return isSampleTradingDate(previousDate) ? previousDate : getPreviousSampleDate(previousDate);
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
