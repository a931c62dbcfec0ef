import { shiftDate } from "../calendar/dates";
import { DAYS_PER_YEAR } from "../metrics/dividendYield";
import { DATED_DAY_COUNT, type SnapshotHeader } from "../schemas/snapshot";

type HasRecentDates = Pick<SnapshotHeader, "recentDates">;

/** The days that a `date` parameter accepts and that the market figures cover, oldest first. */
export function listDatedDays({ recentDates }: HasRecentDates): string[] {
  return recentDates.slice(-DATED_DAY_COUNT);
}

/** Null on the first stored day. */
export function getPreviousDataDate({ recentDates }: HasRecentDates): string | null {
  return recentDates.at(-2) ?? null;
}

/** The first ex-date that a snapshot contains. */
export function getScheduleStartDate(dataDate: string): string {
  return shiftDate(dataDate, -DAYS_PER_YEAR);
}
