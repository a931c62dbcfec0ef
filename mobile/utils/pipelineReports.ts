import { getDataset, type Meta, REPORT_KINDS, type ReportStatus } from "@lotwise/core";
import type { TFunction } from "i18next";
import { getDatasetName } from "./missingReports";

const REQUIRED_KINDS: readonly string[] = REPORT_KINDS.filter((kind) => getDataset(kind).isRequired);

/** The failed reports that keep the server from publishing a later day. */
export function listBlockingReports({ lastDataDate, pipeline }: Meta): ReportStatus[] {
  return pipeline.reports.filter(
    ({ kind, status, dataDate }) =>
      status === "ERROR" && REQUIRED_KINDS.includes(kind) && (dataDate ?? "") > (lastDataDate ?? ""),
  );
}

/** Names the data sets, not the exchanges' report codes. */
export function joinDatasetNames(t: TFunction, reports: readonly ReportStatus[]): string {
  return [...new Set(reports.map(({ kind }) => getDatasetName(t, kind)))].join(t("missingData.listSeparator"));
}
