import { getDataset, type PipelineStatus, type ReportKind, type ReportStatus } from "@lotwise/core";
import { getReportPeriod, type ReportSource } from "../exchanges/reportSource";
import type { ReportFailure } from "./ReportFetcher";
import { type GapContext, listReportGaps } from "./reportGaps";
import { isStoredSource } from "./ReportIndex";

type SourceStatus = ReportStatus & { kind: ReportKind };

/** `newestDate` is the newest trading day that the run tried to fetch. */
export function getReportStatus(
  source: ReportSource,
  failure: ReportFailure | undefined,
  newestDate: string,
  context: GapContext,
): SourceStatus {
  const { name, kind, market } = source;
  const dataDate = getReportPeriod(source) === "DAY" ? (failure?.period.key ?? newestDate) : null;
  if (failure) return { name, kind, market, status: "ERROR", dataDate, message: failure.message };
  const isPending = isStoredSource(source) && listReportGaps(source, [newestDate], context).length > 0;
  return { name, kind, market, status: isPending ? "PENDING" : "OK", dataDate, message: null };
}

export function getPipelineStatus(reports: readonly SourceStatus[]): PipelineStatus {
  const failed = reports.filter(({ status }) => status === "ERROR");
  if (failed.length === 0) return "OK";
  const requiredStatuses = reports.filter(({ kind }) => getDataset(kind).isRequired).map(({ status }) => status);
  if (requiredStatuses.includes("ERROR")) return "ERROR";
  // The calendar is requested first, so its failure can keep quotes and flows from being requested at all.
  const hasCalendarFailed = failed.some(({ kind }) => kind === "tradingDays");
  return hasCalendarFailed && requiredStatuses.includes("PENDING") ? "ERROR" : "DEGRADED";
}
