import { compareText, getDataset, groupBy, isDailyKind, REPORT_KINDS } from "@lotwise/core";
import type { Verdict } from "../checks/checkDailyReport";
import { isInvalidRecordError } from "../database/reports";
import type { StoredKind } from "../database/schema";
import { describeError } from "../describeError";
import type { Report } from "../exchanges/reportSource";
import type { CalendarSync } from "./CalendarSync";
import { checkResponse } from "./checkResponse";
import type { Clock } from "./clock";
import { needsFetch, type ReportRequest } from "./fetchPolicy";
import type { ReportFetcher } from "./ReportFetcher";
import { getSourceKey, type StoredSource } from "./ReportIndex";
import { getDayPeriod, listPeriods } from "./reportPeriods";
import type { ReportStore } from "./ReportStore";

type Request = ReportRequest<StoredSource>;

/** By priority, then newest first, then in the order of the definitions. */
function compareRequests(left: Request, right: Request): number {
  return (
    getDataset(left.source.kind).priority - getDataset(right.source.kind).priority ||
    compareText(right.period.endDate, left.period.endDate) ||
    REPORT_KINDS.indexOf(left.source.kind) - REPORT_KINDS.indexOf(right.source.kind)
  );
}

/** Stores the reports that are missing or can still change. */
export class ReportIngestor {
  private readonly fetcher: ReportFetcher;
  private readonly store: ReportStore;
  private readonly calendar: CalendarSync;
  private readonly clock: Clock;
  private readonly requestedKeys = new Set<string>();
  /** Requests whose stored report was disproved, or whose day had no quotes. */
  private readonly deferredRequests: Request[] = [];

  constructor(fetcher: ReportFetcher, store: ReportStore, calendar: CalendarSync, clock: Clock) {
    this.fetcher = fetcher;
    this.store = store;
    this.calendar = calendar;
    this.clock = clock;
  }

  /** Requests what the figures of `dates` need and this run has not requested yet. No request starts after `deadline`. */
  async ingestDays(sources: readonly StoredSource[], dates: readonly string[], deadline?: Date): Promise<void> {
    const requests = sources.flatMap((source) =>
      listPeriods(source, dates, this.calendar.tradingDates).map((period) => ({ source, period })),
    );
    await this.ingestReports(
      requests.filter((request) => this.claimRequest(request)),
      deadline,
    );
    // A true report that nothing had confirmed can be disproved by a wrong one, so each is requested once more.
    await this.ingestReports(this.deferredRequests.splice(0), deadline);
  }

  countRequests(): number {
    return this.requestedKeys.size;
  }

  private claimRequest(request: Request): boolean {
    const { source, period } = request;
    const key = `${getSourceKey(source)} ${period.key}`;
    const stored = this.store.findReport(source, period.key);
    if (this.requestedKeys.has(key) || !needsFetch(request, stored, this.calendar.tradingDates, this.clock())) {
      return false;
    }
    this.requestedKeys.add(key);
    return true;
  }

  /** Exchanges proceed in parallel, and each exchange's reports in sequence. */
  private async ingestReports(requests: readonly Request[], deadline: Date | undefined): Promise<void> {
    const requestsByExchange = groupBy(requests.toSorted(compareRequests), ({ source }) => source.exchange);
    const tasks = [...requestsByExchange.values()].map(async (exchangeRequests) => {
      for (const request of exchangeRequests) {
        if (deadline && this.clock() >= deadline) return;
        if (this.canBeChecked(request)) await this.ingestReport(request);
        else this.deferredRequests.push(request);
      }
    });
    // Every task ends before an error propagates, so that nothing writes after the pipeline lock is released.
    await Promise.allSettled(tasks);
    await Promise.all(tasks);
  }

  /** A daily report is checked against its day's quotes. */
  private canBeChecked({ source: { kind, market }, period }: Request): boolean {
    if (!isDailyKind(kind) || kind === "quotes") return true;
    return this.store.listSources("quotes", market).every((source) => this.store.findReport(source, period.key));
  }

  private async ingestReport(request: Request): Promise<void> {
    const fetchedAt = this.clock();
    const report = await this.fetcher.fetchReport(request);
    const verdict = report && (await checkResponse(request, report, this.store, this.calendar, fetchedAt));
    if (!verdict) return;
    if (!verdict.isAccepted) {
      this.fetcher.recordFailure(request, verdict.reason);
      await this.discardReports(verdict.disproved);
    } else if (await this.saveReport(request, report, fetchedAt)) {
      this.deferredRequests.push(...(await this.discardReports(verdict.disproved)));
    }
  }

  /** False when the database rejects the records. */
  private async saveReport(request: Request, report: Report<StoredKind>, fetchedAt: Date): Promise<boolean> {
    try {
      await this.store.saveReport(request, report, fetchedAt);
      this.fetcher.clearFailure(request);
      return true;
    } catch (error) {
      if (!isInvalidRecordError(error)) throw error;
      this.fetcher.recordFailure(request, describeError(error));
      return false;
    }
  }

  /** Returns the requests that would replace them. */
  private async discardReports(reports: Verdict["disproved"] = []): Promise<Request[]> {
    const requests: Request[] = [];
    for (const { kind, market, date, reason } of reports) {
      for (const source of this.store.listSources(kind, market)) {
        const request = { source, period: getDayPeriod(date) };
        await this.store.discardReport(request);
        this.fetcher.recordFailure(request, reason);
        requests.push(request);
      }
    }
    return requests;
  }
}
