import { getYear, isWeekday, shiftDate } from "./dates";

export interface TradingCalendar {
  /** The days known to have traded, oldest first and without gaps. */
  tradedDates: readonly string[];
  /** Planned closures. They apply only after the last of `tradedDates`. */
  holidays: readonly string[];
}

export function isTradingDate({ tradedDates, holidays }: TradingCalendar, date: string): boolean {
  const lastTradedDate = tradedDates.at(-1);
  if (lastTradedDate !== undefined && date <= lastTradedDate) return tradedDates.includes(date);
  return isWeekday(date) && !holidays.includes(date);
}

/** Null when the calendar starts after that day. */
function getPreviousTradingDate(calendar: TradingCalendar, date: string): string | null {
  const firstTradedDate = calendar.tradedDates[0];
  if (firstTradedDate === undefined || date <= firstTradedDate) return null;
  let previousDate = shiftDate(date, -1);
  while (!isTradingDate(calendar, previousDate)) previousDate = shiftDate(previousDate, -1);
  return previousDate;
}

/** The days that traded, then the days scheduled to trade, up to and including `lastDate`. */
export function listTradingDates(calendar: TradingCalendar, lastDate: string): string[] {
  const dates = calendar.tradedDates.filter((date) => date <= lastDate);
  const lastTradedDate = calendar.tradedDates.at(-1) ?? lastDate;
  for (let date = shiftDate(lastTradedDate, 1); date <= lastDate; date = shiftDate(date, 1)) {
    if (isTradingDate(calendar, date)) dates.push(date);
  }
  return dates;
}

/** The weekdays between the first and the last of `sortedDates` that it lacks. */
export function listOmittedWeekdays(sortedDates: readonly string[]): string[] {
  const omittedDates: string[] = [];
  for (const [index, listedDate] of sortedDates.entries()) {
    const nextListedDate = sortedDates[index + 1] ?? listedDate;
    for (let date = shiftDate(listedDate, 1); date < nextListedDate; date = shiftDate(date, 1)) {
      if (isWeekday(date)) omittedDates.push(date);
    }
  }
  return omittedDates;
}

/** Null when the day lies before the calendar, or in a year whose holidays are not announced yet. */
export function getLastBuyDate(calendar: TradingCalendar, exDate: string): string | null {
  const date = getPreviousTradingDate(calendar, exDate);
  if (date === null || calendar.tradedDates.includes(date)) return date;
  return calendar.holidays.some((holiday) => getYear(holiday) === getYear(date)) ? date : null;
}
