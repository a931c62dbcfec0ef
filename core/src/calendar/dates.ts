// Each function parses and formats its ISO dates in one zone, so the process's zone has no effect.
import { addDays } from "date-fns/addDays";
import { millisecondsInDay } from "date-fns/constants";
import { formatISO } from "date-fns/formatISO";
import { isWeekend } from "date-fns/isWeekend";
import { parseISO } from "date-fns/parseISO";

export function shiftDate(date: string, dayCount: number): string {
  return formatISO(addDays(parseISO(date), dayCount), { representation: "date" });
}

/** `Date.parse` reads an ISO date as UTC, in which all days have the same length. */
export function countDaysBetween(earlierDate: string, laterDate: string): number {
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / millisecondsInDay;
}

export function isWeekday(date: string): boolean {
  return !isWeekend(parseISO(date));
}

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

/** Such as "2026Q4". */
export function getQuarterName(date: string): string {
  return `${getYear(date)}Q${Math.ceil(Number(date.slice(5, 7)) / 3)}`;
}

/** `time` is HH:mm. Taiwan has no daylight saving time. */
export function toTaipeiInstant(date: string, time: string): Date {
  return new Date(`${date}T${time}:00+08:00`);
}
