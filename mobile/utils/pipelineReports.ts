import { getDataset, type Meta, REPORT_KINDS, type ReportStatus } from "@lotwise/core";
import type { TFunction } from "i18next";
import { getDatasetName } from "./missingReports";

export function isRequiredReport(report: ReportStatus): boolean {
  return REPORT_KINDS.some((kind) => kind === report.kind && getDataset(kind).isRequired);
}

/** The failed reports that keep the server from publishing a later day. */
export function listBlockingReports({ lastDataDate, pipeline }: Meta): ReportStatus[] {
  return pipeline.reports
    .filter(isRequiredReport)
    .filter(({ status, dataDate }) => status === "ERROR" && (dataDate ?? "") > (lastDataDate ?? ""));
}

/** Names the data sets, not the exchanges' report codes. */
export function joinDatasetNames(t: TFunction, reports: readonly ReportStatus[]): string {
  return [...new Set(reports.map(({ kind }) => getDatasetName(t, kind)))].join(t("missingData.listSeparator"));
}
