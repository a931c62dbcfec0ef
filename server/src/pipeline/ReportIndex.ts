import { getDataset } from "@lotwise/core";
import type { StoredReport } from "../database/reports";
import type { StoredKind } from "../database/schema";
import { getReportPeriod, type ReportDescription, type ReportSource } from "../exchanges/reportSource";

export type StoredSource = ReportSource<StoredKind>;

export function isStoredSource(source: ReportSource): source is StoredSource {
  return source.kind !== "tradingDays";
}

export function isRequiredSource({ kind }: ReportDescription): boolean {
  return getDataset(kind).isRequired ?? false;
}

export function getSourceKey({ name, market }: ReportDescription): string {
  return market === null ? name : `${name}/${market}`;
}

/** The current editions, by source and period. */
export class ReportIndex {
  private readonly reportsBySource = new Map<string, Map<string, StoredReport>>();

  constructor(reports: readonly StoredReport[]) {
    for (const report of reports) this.addReport(report);
  }

  /** For a `LATEST` source, its newest report, whatever the period that it is stored under. */
  findReport(source: ReportDescription, periodKey: string): StoredReport | undefined {
    const reports = this.reportsBySource.get(getSourceKey(source));
    if (!reports) return undefined;
    const newestKey = getReportPeriod(source) === "LATEST" ? [...reports.keys()].sort().at(-1) : undefined;
    return reports.get(periodKey) ?? reports.get(newestKey ?? periodKey);
  }

  addReport(report: StoredReport): void {
    const reports = this.reportsBySource.get(report.source) ?? new Map<string, StoredReport>();
    this.reportsBySource.set(report.source, reports.set(report.period, report));
  }

  removeReport({ source, period }: StoredReport): void {
    this.reportsBySource.get(source)?.delete(period);
  }
}
