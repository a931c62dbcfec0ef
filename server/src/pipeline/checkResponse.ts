import { getDataset, isDailyKind, shiftDate } from "@lotwise/core";
import { checkDailyReport, type DailyReport, type Verdict } from "../checks/checkDailyReport";
import { getReportPeriod, type Report } from "../exchanges/reportSource";
import type { CalendarSync } from "./CalendarSync";
import { getTaipeiDate } from "./clock";
import type { ReportRequest } from "./fetchPolicy";
import type { ReportStore } from "./ReportStore";

/** Of the stored report's row count, for a report that only grows or that lists a whole market. */
const MIN_ROW_COUNT_RATIO = 0.9;

const ACCEPTED: Verdict = { isAccepted: true, disproved: [] };
const NO_ROWS: Verdict = { isAccepted: false, reason: "response has no rows" };

function checkEmptyResponse({ source, period }: ReportRequest, calendar: CalendarSync, today: string): Verdict | null {
  const { canBeEmpty, reportingDayCount } = getDataset(source.kind);
  const { startDate, endDate } = period;
  if (canBeEmpty) return ACCEPTED;
  if (getReportPeriod(source) === "LATEST") return null;
  if (reportingDayCount !== undefined) return today <= shiftDate(endDate, reportingDayCount) ? ACCEPTED : NO_ROWS;
  const hasPastTradedDay = calendar.tradedDates.some((date) => date >= startDate && date <= endDate && date < today);
  return hasPastTradedDay ? NO_ROWS : null;
}

/** Whether a well-formed response may be stored. Null for a report that is not out yet. */
export async function checkResponse(
  request: ReportRequest,
  { records }: Report,
  store: ReportStore,
  calendar: CalendarSync,
  fetchedAt: Date,
): Promise<Verdict | null> {
  const { source, period } = request;
  const { kind, market } = source;
  const storedCount = store.findReport(source, period.key)?.recordCount ?? 0;
  if (records.length === 0) {
    return storedCount > 0 ? NO_ROWS : checkEmptyResponse(request, calendar, getTaipeiDate(fetchedAt));
  }
  if (isDailyKind(kind)) {
    const storedReports = { tradingDates: calendar.tradingDates, loadRecords: store.loadDailyRecords.bind(store) };
    return checkDailyReport({ kind, market, date: period.key, records } as DailyReport, storedReports);
  }
  if (getDataset(kind).canBeEmpty || records.length >= MIN_ROW_COUNT_RATIO * storedCount) return ACCEPTED;
  return { isAccepted: false, reason: `response has ${records.length} rows, and the stored report ${storedCount}` };
}
