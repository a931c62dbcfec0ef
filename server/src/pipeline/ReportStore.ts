import type { DailyKind, Market, RecordOf } from "@lotwise/core";
import { LRUCache } from "lru-cache";
import { loadRecords } from "../database/records";
import { findLastRecordDate, saveReport, type StoredReport, supersedeReport } from "../database/reports";
import type { Database, StoredKind } from "../database/schema";
import { getReportPeriod, type Report } from "../exchanges/reportSource";
import type { ReportRequest } from "./fetchPolicy";
import { getSourceKey, ReportIndex, type StoredSource } from "./ReportIndex";

/** The checks of one day read the reports of a few neighboring days. */
const CACHED_REPORT_COUNT = 100;

/** The stored reports, as one run reads and writes them. */
export class ReportStore extends ReportIndex {
  private readonly database: Database;
  private readonly sources: readonly StoredSource[];
  private readonly recordsById = new LRUCache<number, RecordOf<StoredKind>[]>({ max: CACHED_REPORT_COUNT });

  constructor(database: Database, sources: readonly StoredSource[], reports: readonly StoredReport[]) {
    super(reports);
    this.database = database;
    this.sources = sources;
  }

  /** The sources of `kind` that cover `market`. Null stands for both markets. */
  listSources(kind: DailyKind, market: Market | null): StoredSource[] {
    return this.sources.filter(
      (source) => source.kind === kind && (market === null || (source.market ?? market) === market),
    );
  }

  /** Empty when the report is not stored. */
  async loadDailyRecords<Kind extends DailyKind>(
    kind: Kind,
    market: Market | null,
    date: string,
  ): Promise<RecordOf<Kind>[]> {
    const reports = this.listSources(kind, market).flatMap((source) => this.findReport(source, date) ?? []);
    const recordLists = await Promise.all(reports.map((report) => this.loadCachedRecords(report)));
    return recordLists.flat() as RecordOf<Kind>[];
  }

  async saveReport(
    { source, period }: ReportRequest<StoredSource>,
    { records, isPreliminary = false }: Report<StoredKind>,
    fetchedAt: Date,
  ): Promise<void> {
    const { kind } = source;
    const recordDate = getReportPeriod(source) === "LATEST" ? findLastRecordDate(kind, records) : null;
    const header = { source: getSourceKey(source), kind, period: recordDate ?? period.key, fetchedAt, isPreliminary };
    const stored = await saveReport(this.database, header, records);
    this.addReport(stored);
    this.recordsById.set(stored.id, records);
  }

  async discardReport({ source, period }: ReportRequest): Promise<void> {
    const stored = this.findReport(source, period.key);
    if (!stored) return;
    this.removeReport(stored);
    await supersedeReport(this.database, stored);
  }

  private async loadCachedRecords(report: StoredReport): Promise<RecordOf<StoredKind>[]> {
    const records = this.recordsById.get(report.id) ?? (await loadRecords(this.database, report));
    this.recordsById.set(report.id, records);
    return records;
  }
}
