import { getDataset, isDailyKind, shiftDate } from "@lotwise/core";
import { addDays } from "date-fns/addDays";
import { checkDailyReport, type DailyReport, type Verdict } from "../checks/checkDailyReport";
import type { StoredReport } from "../database/reports";
import { getReportPeriod, type Report } from "../exchanges/reportSource";
import type { CalendarSync } from "./CalendarSync";
import { getTaipeiDate } from "./clock";
import type { ReportRequest } from "./fetchPolicy";
import type { ReportStore } from "./ReportStore";

/** Of the stored report's row count. A report that is not daily either grows or lists a whole market. */
const MIN_ROW_COUNT_RATIO = 0.9;
/** The same for one request over several years, whose range loses its oldest year. */
const MIN_MULTI_YEAR_ROW_COUNT_RATIO = 0.6;
/** An older stored report is not compared, so that a wrong one cannot block its successors. */
const MAX_COMPARED_REPORT_AGE_DAYS = 7;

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

function checkRowCount({ source }: ReportRequest, rowCount: number, stored: StoredReport, fetchedAt: Date): Verdict {
  const minRatio = source.period === "LATEST" ? MIN_MULTI_YEAR_ROW_COUNT_RATIO : MIN_ROW_COUNT_RATIO;
  const isComparable = fetchedAt < addDays(stored.fetchedAt, MAX_COMPARED_REPORT_AGE_DAYS);
  if (!isComparable || rowCount >= minRatio * stored.recordCount) return ACCEPTED;
  return { isAccepted: false, reason: `response has ${rowCount} rows, and the stored report ${stored.recordCount}` };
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
  const stored = store.findReport(source, period.key);
  if (records.length === 0) {
    return stored?.recordCount ? NO_ROWS : checkEmptyResponse(request, calendar, getTaipeiDate(fetchedAt));
  }
  if (isDailyKind(kind)) {
    const storedReports = { tradingDates: calendar.tradingDates, loadRecords: store.loadDailyRecords.bind(store) };
    return checkDailyReport({ kind, market, date: period.key, records } as DailyReport, storedReports);
  }
  return stored ? checkRowCount(request, records.length, stored, fetchedAt) : ACCEPTED;
}
