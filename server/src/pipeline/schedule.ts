import { isTradingDate, listTradingDates, type TradingCalendar } from "@lotwise/core";
import { Cron } from "croner";
import { getLatestDateReaching, getTaipeiDate, TAIPEI_TIME_ZONE } from "./clock";

const SCHEDULE = [
  { pattern: "30 16 * * *", isTradingDayOnly: true },
  { pattern: "0 17-22 * * *", isTradingDayOnly: true },
  { pattern: "0 7 * * *", isTradingDayOnly: false },
];
const LAST_EVENING_RUN_TIME = "22:00";

function isDue({ isTradingDayOnly }: (typeof SCHEDULE)[number], calendar: TradingCalendar, instant: Date): boolean {
  return !isTradingDayOnly || isTradingDate(calendar, getTaipeiDate(instant));
}

/** Only each pattern's next time matters, because the daily run comes before any later one. */
export function getNextRunAt(calendar: TradingCalendar, now: Date): Date {
  const runTimes = SCHEDULE.flatMap((entry) => {
    const runAt = new Cron(entry.pattern, { timezone: TAIPEI_TIME_ZONE }).nextRun(now);
    return runAt && isDue(entry, calendar, runAt) ? [runAt.getTime()] : [];
  });
  return new Date(Math.min(...runTimes));
}

/** The latest trading day whose data should be published by `now`. */
export function getExpectedDataDate(calendar: TradingCalendar, now: Date): string | null {
  return listTradingDates(calendar, getLatestDateReaching(LAST_EVENING_RUN_TIME, now)).at(-1) ?? null;
}

/** Calls `run` at each scheduled time until `signal` is aborted. */
export function scheduleRuns(getCalendar: () => TradingCalendar, run: () => Promise<void>, signal: AbortSignal): void {
  for (const entry of SCHEDULE) {
    const job = new Cron(entry.pattern, { timezone: TAIPEI_TIME_ZONE, protect: true }, async () => {
      if (isDue(entry, getCalendar(), new Date())) await run();
    });
    signal.addEventListener("abort", () => job.stop());
  }
}
