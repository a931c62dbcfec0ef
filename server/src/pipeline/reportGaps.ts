import type { ReportGap } from "@lotwise/core";
import { getReportPeriod, type ReportDescription } from "../exchanges/reportSource";
import { getLastCoveredDate, isClosed, type ReportRequest } from "./fetchPolicy";
import type { ReportIndex } from "./ReportIndex";
import { getDependentRange, listPeriods } from "./reportPeriods";

export interface GapContext {
  reports: ReportIndex;
  hasFailed: (request: ReportRequest) => boolean;
  today: string;
}

/** Those of `dates` whose figures use the report: all when it is not stored, else those since its last refresh. */
function listUncoveredDates(request: ReportRequest, dates: readonly string[], reports: ReportIndex): string[] {
  const { source, period } = request;
  const stored = reports.findReport(source, period.key);
  if (stored && (getReportPeriod(source) === "DAY" || isClosed(request, stored, dates))) return [];
  const range = getDependentRange(source, period);
  const lastCoveredDate = stored ? getLastCoveredDate(stored) : "";
  return dates.filter((date) => date >= range.startDate && date <= range.endDate && date > lastCoveredDate);
}

/**
 * What the stored reports of `source` lack among `dates`, which end with the newest day. A history finds its missing
 * daily reports by itself, so those are listed for the newest day only, on which they may be late.
 */
export function listReportGaps(source: ReportDescription, dates: readonly string[], context: GapContext): ReportGap[] {
  const { kind, market } = source;
  const checkedDates = getReportPeriod(source) === "DAY" ? dates.slice(-1) : dates;
  return listPeriods(source, checkedDates).flatMap((period) => {
    const request = { source, period };
    const uncoveredDates = listUncoveredDates(request, checkedDates, context.reports);
    const [startDate, endDate] = [uncoveredDates[0], uncoveredDates.at(-1)];
    if (startDate === undefined || endDate === undefined) return [];
    const isLate = startDate === context.today && !context.hasFailed(request);
    return { kind, market, startDate, endDate, status: isLate ? "LATE" : "MISSING" };
  });
}
