import { compareText, getDataset, groupBy, isDailyKind } from "@lotwise/core";
import { isInvalidRecordError } from "../database/reports";
import { describeError } from "../describeError";
import type { CalendarSync } from "./CalendarSync";
import { checkResponse } from "./checkResponse";
import type { Clock } from "./clock";
import { needsFetch, type ReportRequest } from "./fetchPolicy";
import type { ReportFetcher } from "./ReportFetcher";
import { getSourceKey, type StoredSource } from "./ReportIndex";
import { getDayPeriod, listPeriods } from "./reportPeriods";
import type { ReportStore } from "./ReportStore";

type Request = ReportRequest<StoredSource>;

/** By priority, then newest first. */
function compareRequests(left: Request, right: Request): number {
  return (
    getDataset(left.source.kind).priority - getDataset(right.source.kind).priority ||
    compareText(right.period.endDate, left.period.endDate)
  );
}

/** Stores the reports that are missing or can still change. */
export class ReportIngestor {
  private readonly fetcher: ReportFetcher;
  private readonly store: ReportStore;
  private readonly calendar: CalendarSync;
  private readonly clock: Clock;
  private readonly requestedKeys = new Set<string>();
  private readonly disprovedRequests: Request[] = [];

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
    await this.ingestReports(this.disprovedRequests.splice(0), deadline);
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
    if (!verdict.isAccepted) return this.fetcher.recordFailure(request, verdict.reason);
    try {
      await this.store.saveReport(request, report, fetchedAt);
    } catch (error) {
      if (!isInvalidRecordError(error)) throw error;
      return this.fetcher.recordFailure(request, describeError(error));
    }
    this.fetcher.clearFailure(request);
    for (const { kind, market, date, reason } of verdict.disproved) {
      for (const source of this.store.listSources(kind, market)) {
        await this.discardReport({ source, period: getDayPeriod(date) }, reason);
      }
    }
  }

  private async discardReport(request: Request, reason: string): Promise<void> {
    await this.store.discardReport(request);
    this.fetcher.recordFailure(request, reason);
    this.disprovedRequests.push(request);
  }
}
