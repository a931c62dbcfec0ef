import type { TFunction } from "i18next";
import { MISSING_VALUE } from "./formatNumber";

/** 2026/12/09 */
export function formatDate(date: string | null): string {
  return date?.replaceAll("-", "/") ?? MISSING_VALUE;
}

/** 12/09 */
export function formatMonthDay(date: string | null): string {
  return formatDate(date).replace(/^\d{4}\//, "");
}

/** 2026/12 */
export function formatMonth(date: string): string {
  return formatDate(date.slice(0, 7));
}

/** 0 for Sunday. An ISO date parses as UTC midnight, so its UTC weekday is right in every time zone. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

export function formatWithWeekday(t: TFunction, date: string, formatDay = formatDate): string {
  const weekday = t("dates.weekdays", { returnObjects: true })[getWeekday(date)];
  return t("dates.withWeekday", { date: formatDay(date), weekday });
}

/** In the device's time zone. */
export function formatTimestamp(timestamp: string | null, language: string): string {
  if (timestamp === null) return MISSING_VALUE;
  const options = { month: "2-digit", day: "2-digit", hour: "2-digit", minute: "2-digit", hourCycle: "h23" } as const;
  return new Intl.DateTimeFormat(language, options).format(new Date(timestamp));
}
