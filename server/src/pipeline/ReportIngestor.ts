import { groupBy, type ReportKind } from "@lotwise/core";
import { saveReport, type StoredReport } from "../database/reports";
import type { StoredKind } from "../database/schema";
import type { ReportDescription, ReportSource } from "../exchanges/reportSource";
import { getTaipeiDate } from "./clock";
import type { PipelineDependencies } from "./dependencies";
import { getDayPeriod, getSourceKey, listReferencePeriods, needsFetch, type ReportPeriod } from "./fetchPolicy";
import type { ReportFetcher } from "./ReportFetcher";

function getReportKey(sourceKey: string, periodKey: string): string {
  return `${sourceKey} ${periodKey}`;
}

/** Stores the reports that are missing or not final. Each report is requested at most once in a run. */
export class ReportIngestor {
  private readonly dependencies: PipelineDependencies;
  private readonly fetcher: ReportFetcher;
  private readonly tradedDates: readonly string[];
  private readonly storedReports: Map<string, StoredReport>;
  private readonly requestedKeys = new Set<string>();

  constructor(
    dependencies: PipelineDependencies,
    fetcher: ReportFetcher,
    storedReports: readonly StoredReport[],
    tradedDates: readonly string[],
  ) {
    this.dependencies = dependencies;
    this.fetcher = fetcher;
    this.tradedDates = tradedDates;
    this.storedReports = new Map(storedReports.map((report) => [getReportKey(report.source, report.period), report]));
  }

  getStoredReport(source: ReportDescription, periodKey: string): StoredReport | undefined {
    return this.storedReports.get(getReportKey(getSourceKey(source), periodKey));
  }

  /** One item for each source of `kinds`: its stored report for `date`, or undefined. */
  getDayReports(kinds: readonly ReportKind[], date: string): (StoredReport | undefined)[] {
    return this.listSources(kinds).map((source) => this.getStoredReport(source, date));
  }

  /** Returns how many reports it stored. */
  async ingestDay(kinds: readonly ReportKind[], date: string): Promise<number> {
    return this.ingestReports(kinds, () => [getDayPeriod(date)]);
  }

  async ingestReferenceReports(kinds: readonly ReportKind[]): Promise<void> {
    const today = getTaipeiDate(this.dependencies.clock());
    await this.ingestReports(kinds, (source) => listReferencePeriods(source, today));
  }

  private listSources(kinds: readonly ReportKind[]): ReportSource<StoredKind>[] {
    return this.dependencies.sources.filter((source): source is ReportSource<StoredKind> =>
      kinds.includes(source.kind),
    );
  }

  /** Exchanges proceed in parallel, and each exchange's reports in sequence. */
  private async ingestReports(
    kinds: readonly ReportKind[],
    listPeriods: (source: ReportDescription) => ReportPeriod[],
  ): Promise<number> {
    let storedCount = 0;
    const sourcesByExchange = groupBy(this.listSources(kinds), (source) => source.exchange);
    const tasks = [...sourcesByExchange.values()].map(async (sources) => {
      for (const source of sources) {
        for (const period of listPeriods(source)) {
          if (await this.ingestReport(source, period)) storedCount += 1;
        }
      }
    });
    // Every task ends before an error propagates, so that nothing writes after the pipeline lock is released.
    await Promise.allSettled(tasks);
    await Promise.all(tasks);
    return storedCount;
  }

  private async ingestReport(source: ReportSource<StoredKind>, period: ReportPeriod): Promise<boolean> {
    const fetchedAt = this.dependencies.clock();
    const key = getReportKey(getSourceKey(source), period.key);
    const stored = this.storedReports.get(key);
    if (this.requestedKeys.has(key) || !needsFetch(source, stored, fetchedAt)) return false;
    this.requestedKeys.add(key);

    const report = await this.fetcher.fetchReport(source, period);
    if (!report) return false;
    if (report.records.length === 0) {
      const isPastTradedDay = period.key < getTaipeiDate(fetchedAt) && this.tradedDates.includes(period.key);
      const isUnexpected = isPastTradedDay || (stored?.recordCount ?? 0) > 0;
      if (isUnexpected) this.fetcher.recordFailure(source, period, "response has no rows");
      // A year can really have no events. An empty daily report is not published yet.
      if (isUnexpected || source.coverage === "DAY") return false;
    }

    const { isPreliminary = false, records } = report;
    const header = { source: getSourceKey(source), kind: source.kind, period: period.key, fetchedAt, isPreliminary };
    this.storedReports.set(key, await saveReport(this.dependencies.database, header, records));
    return true;
  }
}
