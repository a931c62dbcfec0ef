import { isTradingDate, listTradingDates, type TradingCalendar } from "@lotwise/core";
import { Cron } from "croner";
import { addHours } from "date-fns/addHours";
import type { PipelineState } from "../database/pipelineState";
import type { StoredReport } from "../database/reports";
import { getLastCutoffDate, getTaipeiDate, TAIPEI_TIME_ZONE } from "./clock";

const SCHEDULE = [
  { pattern: "30 16 * * *", isTradingDayOnly: true },
  { pattern: "0 17-22 * * *", isTradingDayOnly: true },
  { pattern: "0 7 * * *", isTradingDayOnly: false },
];
const LAST_EVENING_RUN_TIME = "22:00";

function isScheduled(
  { isTradingDayOnly }: (typeof SCHEDULE)[number],
  calendar: TradingCalendar,
  instant: Date,
): boolean {
  return !isTradingDayOnly || isTradingDate(calendar, getTaipeiDate(instant));
}

/** Only each pattern's next time matters, because the daily run comes before any later one. */
export function getNextRunAt(calendar: TradingCalendar, now: Date): Date {
  const runTimes = SCHEDULE.flatMap((entry) => {
    const runAt = new Cron(entry.pattern, { timezone: TAIPEI_TIME_ZONE }).nextRun(now);
    return runAt && isScheduled(entry, calendar, runAt) ? [runAt.getTime()] : [];
  });
  return new Date(Math.min(...runTimes));
}

/** The latest trading day whose data should be published by `now`. */
export function getExpectedDataDate(calendar: TradingCalendar, now: Date): string | null {
  return listTradingDates(calendar, getLastCutoffDate(LAST_EVENING_RUN_TIME, now)).at(-1) ?? null;
}

export function isRunDue({ dueAt }: PipelineState, now: Date): boolean {
  return dueAt === null || dueAt <= now;
}

/**
 * The time until which a publication that only adds older days waits, because every phone downloads it. Null when it
 * need not wait, as in a database's first hour.
 */
export function getNextFillPublicationAt(
  reports: readonly Pick<StoredReport, "fetchedAt">[],
  publishedAt: Date,
  now: Date,
): Date | null {
  const isFirstHour = reports.every(({ fetchedAt }) => now < addHours(fetchedAt, 1));
  const nextPublicationAt = addHours(publishedAt, 1);
  return isFirstHour || nextPublicationAt <= now ? null : nextPublicationAt;
}
