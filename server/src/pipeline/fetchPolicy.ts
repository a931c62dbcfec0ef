// Decides when a stored report is requested again.
import { countItemsBelow, getDataset, shiftDate, toTaipeiInstant } from "@lotwise/core";
import type { StoredReport } from "../database/reports";
import { getReportPeriod, type ReportDescription } from "../exchanges/reportSource";
import { getLastCutoffDate, getTaipeiDate } from "./clock";
import type { ReportPeriod } from "./reportPeriods";

/** Both exchanges revise the afternoon's figures until about 20:00. */
const FINAL_EDITION_TIME = "20:30";
const REFERENCE_REFRESH_INTERVAL_MS = 4 * 60 * 60 * 1000;

export interface ReportRequest<Source extends ReportDescription = ReportDescription> {
  source: Source;
  period: ReportPeriod;
}

export function isFinalEdition({ fetchedAt, isPreliminary }: StoredReport, date: string): boolean {
  return !isPreliminary && fetchedAt >= toTaipeiInstant(date, FINAL_EDITION_TIME);
}

/** The last day whose events `stored` includes. */
export function getLastCoveredDate({ kind, fetchedAt, lastRecordDate }: StoredReport): string {
  const { hasRecordEveryDay, releaseTime = "00:00" } = getDataset(kind);
  return hasRecordEveryDay && lastRecordDate ? lastRecordDate : getLastCutoffDate(releaseTime, fetchedAt);
}

/** Undefined while that day is unknown. */
function findLastRevisionDate(
  { source, period }: ReportRequest,
  { lastRecordDate }: StoredReport,
  tradingDates: readonly string[],
): string | undefined {
  const { revisionDayCount = 0 } = getDataset(source.kind);
  const periodType = getReportPeriod(source);
  if (periodType === "LATEST") return undefined;
  if (periodType === "DAY") return tradingDates[countItemsBelow(tradingDates, period.endDate) + revisionDayCount];
  const endDate = lastRecordDate && lastRecordDate > period.endDate ? lastRecordDate : period.endDate;
  return shiftDate(endDate, revisionDayCount);
}

function getLastTradingDate({ endDate }: ReportPeriod, tradingDates: readonly string[]): string {
  return tradingDates.findLast((date) => date <= endDate) ?? endDate;
}

function lacksLastTradingDay(period: ReportPeriod, stored: StoredReport, tradingDates: readonly string[]): boolean {
  const { hasRecordEveryDay = false } = getDataset(stored.kind);
  return hasRecordEveryDay && getLastCoveredDate(stored) < getLastTradingDate(period, tradingDates);
}

/**
 * Whether `stored` can no longer change. That takes a fetch on a later day than its last revision, because TWT93U is
 * updated at 22:30, after the last evening run.
 */
export function isClosed(request: ReportRequest, stored: StoredReport, tradingDates: readonly string[]): boolean {
  const lastRevisionDate = findLastRevisionDate(request, stored, tradingDates);
  if (lastRevisionDate === undefined || lacksLastTradingDay(request.period, stored, tradingDates)) return false;
  return stored.fetchedAt >= toTaipeiInstant(lastRevisionDate, "24:00");
}

/** `tradingDates` ends with the newest day that can have reports. */
export function needsFetch(
  request: ReportRequest,
  stored: StoredReport | undefined,
  tradingDates: readonly string[],
  now: Date,
): boolean {
  if (!stored || stored.isStale || stored.isPreliminary) return true;
  if (isClosed(request, stored, tradingDates)) return false;
  const { source, period } = request;
  if (getTaipeiDate(stored.fetchedAt) < getTaipeiDate(now)) return true;
  if (lacksLastTradingDay(period, stored, tradingDates)) return true;
  const isReleasedAfterClose = getReportPeriod(source) === "DAY" || getDataset(source.kind).releaseTime !== undefined;
  return isReleasedAfterClose
    ? !isFinalEdition(stored, getLastTradingDate(period, tradingDates))
    : now.getTime() - stored.fetchedAt.getTime() >= REFERENCE_REFRESH_INTERVAL_MS;
}
