import type { PipelineStatus, ReportStatus } from "@lotwise/core";
import type { ReportDescription } from "../exchanges/reportSource";
import { listReferencePeriods, REQUIRED_KINDS } from "./fetchPolicy";
import type { ReportFetcher } from "./ReportFetcher";
import type { ReportIngestor } from "./ReportIngestor";

/** `newestDate` is the newest trading day that the run tried to fetch. */
export function getReportStatus(
  source: ReportDescription,
  fetcher: ReportFetcher,
  ingestor: ReportIngestor,
  newestDate: string,
): ReportStatus {
  const { name, kind, market, coverage } = source;
  const isDaily = coverage === "DAY";
  const failure = fetcher.getFailure(source);
  if (failure) {
    return {
      name,
      kind,
      market,
      status: "ERROR",
      dataDate: isDaily ? failure.period.key : null,
      message: failure.message,
    };
  }
  const periodKeys = isDaily ? [newestDate] : listReferencePeriods(source, newestDate).map(({ key }) => key);
  const isStored = kind === "tradingDays" || periodKeys.some((key) => ingestor.getStoredReport(source, key));
  return {
    name,
    kind,
    market,
    status: isStored ? "OK" : "PENDING",
    dataDate: isDaily ? newestDate : null,
    message: null,
  };
}

export function getPipelineStatus(reports: readonly ReportStatus[]): PipelineStatus {
  const failed = reports.filter(({ status }) => status === "ERROR");
  if (failed.length === 0) return "OK";
  const required = reports.filter(({ kind }) => REQUIRED_KINDS.some((requiredKind) => requiredKind === kind));
  // The calendar is requested first, so its failure can keep quotes and flows from being requested at all.
  const isHeldByCalendar =
    failed.some(({ kind }) => kind === "tradingDays") && required.some(({ status }) => status === "PENDING");
  return isHeldByCalendar || required.some(({ status }) => status === "ERROR") ? "ERROR" : "DEGRADED";
}
