import { type Market, type SnapshotHeader } from "@lotwise/core";

type ReportCoverage = Pick<SnapshotHeader, "recentDates" | "missingReports">;

/**
 * The markets, of `market` or both, whose issued shares are unknown. TPEx has them in its quotes. TWSE has them in its
 * foreign holdings report, of which any recent day is enough.
 */
export function listMarketsWithoutIssuedShares(
  { recentDates, missingReports }: ReportCoverage,
  market?: Market,
): Market[] {
  const missingDates = missingReports
    .filter((report) => report.kind === "holdings" && report.market === "LISTED")
    .flatMap(({ dates }) => dates);
  const isUnknown = missingDates.length > 0 && missingDates.length === recentDates.length;
  return isUnknown && market !== "OTC" ? ["LISTED"] : [];
}

/** How many trading days are stored up to `date`, or up to the data date without it. */
export function countStoredDays(
  { recentDates, historyDayCount }: { recentDates: readonly string[]; historyDayCount: number | null },
  date?: string,
): number {
  return (historyDayCount ?? 0) - (date === undefined ? 0 : countLaterDays(recentDates, date));
}

export function countLaterDays(dates: readonly string[], date: string): number {
  return dates.filter((laterDate) => laterDate > date).length;
}
