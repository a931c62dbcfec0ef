import { isDailyKind, REPORT_KINDS, type ReportKind } from "../datasets/definitions";
import type { DailyFigures } from "../history/dailyFigures";
import { findGap, type Timeline } from "../history/marketHistory";
import { getMetric, type MetricId } from "../metrics/registry";
import { type GapStatus, type Market, MARKETS } from "../schemas/enums";
import type { MissingReport } from "../schemas/figures";
import type { SnapshotHeader } from "../schemas/snapshot";
import { groupBy } from "../utils/collections";

function getGapStatus(timeline: Timeline, kind: ReportKind, market: Market, day: DailyFigures): GapStatus | undefined {
  const status = findGap(timeline, kind, market, day.date)?.status;
  if (!isDailyKind(kind)) return status;
  return day.missingMarkets.get(kind)?.includes(market) ? (status ?? "MISSING") : undefined;
}

export function listMissingReports(timeline: Timeline, days: readonly DailyFigures[]): MissingReport[] {
  const missingReports: MissingReport[] = [];
  for (const kind of REPORT_KINDS) {
    for (const market of MARKETS) {
      for (const [status, statusDays] of groupBy(days, (day) => getGapStatus(timeline, kind, market, day))) {
        if (status) missingReports.push({ kind, market, status, dates: statusDays.map(({ date }) => date) });
      }
    }
  }
  return missingReports;
}

/**
 * The day that a metric's column describes: the data date, the day before while its daily report has not arrived, or
 * null when that day's report is absent too.
 */
export function getMetricDate(
  { recentDates, missingReports }: Pick<SnapshotHeader, "recentDates" | "missingReports">,
  metric: MetricId,
): string | null {
  const { dataset } = getMetric(metric);
  const isStored = (date: string): boolean =>
    !isDailyKind(dataset) || !missingReports.some(({ kind, dates }) => kind === dataset && dates.includes(date));
  return recentDates.slice(-2).filter(isStored).at(-1) ?? null;
}
