import { setTimeout as sleep } from "node:timers/promises";
import type { PipelineLock } from "../database/pipelineLock";
import type { PipelineState } from "../database/pipelineState";
import { isServable, loadPublicationHeader } from "../database/publication";
import { listReports, type StoredReport } from "../database/reports";
import { CalendarSync } from "./CalendarSync";
import { getTaipeiDate } from "./clock";
import type { PipelineDependencies } from "./dependencies";
import { planPublication, RECENT_DAY_COUNT } from "./publicationPlan";
import { selectPublicationDates } from "./publicationWindow";
import { ReportFetcher } from "./ReportFetcher";
import type { GapContext } from "./reportGaps";
import { isRequiredSource, isStoredSource, ReportIndex, type StoredSource } from "./ReportIndex";
import { ReportIngestor } from "./ReportIngestor";
import { getPipelineStatus, getReportStatus } from "./reportStatus";
import { ReportStore } from "./ReportStore";
import { getNextFillPublicationAt } from "./schedule";

const FILL_BATCH_DAY_COUNT = 20;
/** How long stored quotes and flows wait for the other reports, so that a fast run computes one publication. */
const OPTIONAL_REPORT_WAIT_MS = 5000;
const INTERIM_PUBLICATION_INTERVAL_MS = 120_000;

interface RunOptions {
  lock: PipelineLock;
  storedReports: readonly StoredReport[];
  retryTimes: ReadonlyMap<string, Date>;
  /** When optional reports and older days are left to the next run. Without it, the run leaves nothing for later. */
  deadline: Date | undefined;
}

/** The steps of one run. Report failures are in its status; a database failure or an aborted signal is thrown. */
export class PipelineRun {
  /** When stored older days may be published. Null when none are waiting. */
  postponedUntil: Date | null = null;

  private readonly dependencies: PipelineDependencies;
  private readonly lock: PipelineLock;
  private readonly deadline: Date | undefined;
  private readonly sources: readonly StoredSource[];
  private readonly fetcher: ReportFetcher;
  private readonly calendar: CalendarSync;
  private readonly store: ReportStore;
  private readonly ingestor: ReportIngestor;

  constructor(dependencies: PipelineDependencies, { lock, storedReports, retryTimes, deadline }: RunOptions) {
    this.dependencies = dependencies;
    this.lock = lock;
    this.deadline = deadline;
    this.sources = dependencies.sources.filter(isStoredSource);
    this.fetcher = new ReportFetcher(dependencies, retryTimes);
    this.calendar = new CalendarSync(dependencies, this.fetcher);
    this.store = new ReportStore(dependencies.database, this.sources, storedReports);
    this.ingestor = new ReportIngestor(this.fetcher, this.store, this.calendar, dependencies.clock);
  }

  async updateRecentDays(): Promise<void> {
    const { database, historyDays } = this.dependencies;
    // After an upgrade, nothing is served until the stored days are published again.
    if (!isServable(await loadPublicationHeader(database))) await this.publishStoredDays();
    const dates = await this.ingestRequiredReports(Math.min(RECENT_DAY_COUNT, historyDays));
    await this.publishWhileWaiting(this.ingestor.ingestDays(this.sources, dates, this.deadline));
    await this.publishStoredDays();
  }

  async updateWholeHistory(): Promise<void> {
    const { database, historyDays } = this.dependencies;
    // Interim publications can hold two copies of every day in memory, and only help while an older one is served.
    const isServing = isServable(await loadPublicationHeader(database));
    const ingestion = this.ingestor.ingestDays(this.sources, await this.ingestRequiredReports(historyDays));
    await (isServing ? this.publishWhileWaiting(ingestion) : ingestion);
    await this.publishStoredDays();
  }

  /** Stores the rest of the history, newest batch first, and calls `onProgress` after each batch with a request. */
  async fillOlderDays(onProgress: () => Promise<void>): Promise<void> {
    const { clock, historyDays, logger } = this.dependencies;
    const { calendar, ingestor, sources, deadline } = this;
    for (let offset = RECENT_DAY_COUNT; offset < historyDays; offset += FILL_BATCH_DAY_COUNT) {
      if (deadline && clock() >= deadline) return;
      const dayCount = Math.min(offset + FILL_BATCH_DAY_COUNT, historyDays);
      await calendar.extendBackward(dayCount);
      const dates = calendar.tradingDates.slice(-dayCount, -offset);
      if (dates.length === 0) return;
      const requestCount = ingestor.countRequests();
      await ingestor.ingestDays(sources.filter(isRequiredSource), dates, deadline);
      await ingestor.ingestDays(sources, dates, deadline);
      if (ingestor.countRequests() === requestCount) continue;
      logger.info(`Finished the batch from ${dates[0]} (day ${dayCount} of ${historyDays})`);
      await this.publishStoredDays();
      await onProgress();
    }
  }

  getStatus(): Pick<PipelineState, "status" | "reports"> {
    const context = this.createGapContext(this.store);
    const reports = this.dependencies.sources.map((source) =>
      getReportStatus(source, this.fetcher.getFirstFailure(source), this.calendar.getNewestDate(), context),
    );
    return { status: getPipelineStatus(reports), reports };
  }

  private createGapContext(reports: ReportIndex): GapContext {
    const today = getTaipeiDate(this.dependencies.clock());
    return { reports, today, hasFailed: (request) => this.fetcher.hasFailed(request) };
  }

  /** Of the newest `dayCount` days, which it returns, and of every day since the publication. */
  private async ingestRequiredReports(dayCount: number): Promise<string[]> {
    const { database, historyDays } = this.dependencies;
    const { calendar } = this;
    await calendar.extendForward();
    await calendar.extendBackward(dayCount);
    const dates = calendar.tradingDates.slice(-dayCount);
    const publishedDate = (await loadPublicationHeader(database))?.dates.at(-1) ?? calendar.getNewestDate();
    const requiredDates = calendar.tradingDates
      .slice(-historyDays)
      .filter((date) => date > publishedDate || dates.includes(date));
    await this.ingestor.ingestDays(this.sources.filter(isRequiredSource), requiredDates);
    return dates;
  }

  private async publishWhileWaiting(ingestion: Promise<void>): Promise<void> {
    const settled = Promise.allSettled([ingestion]);
    let delayMs = OPTIONAL_REPORT_WAIT_MS;
    try {
      while ((await Promise.race([settled, sleep(delayMs, "TIMEOUT", { ref: false })])) === "TIMEOUT") {
        await this.publishStoredDays();
        delayMs = INTERIM_PUBLICATION_INTERVAL_MS;
      }
    } finally {
      await ingestion;
    }
  }

  private async publishStoredDays(): Promise<void> {
    const { database, publisher, clock, historyDays } = this.dependencies;
    const { sources, calendar } = this;
    await calendar.reloadCalendar();
    const current = await loadPublicationHeader(database);
    // Read again, because a backup may have been restored since the run started.
    const storedReports = await listReports(database);
    const reports = new ReportIndex(storedReports);
    const requiredSources = sources.filter(isRequiredSource);
    const dates = selectPublicationDates({
      tradingDates: calendar.tradingDates,
      isComplete: (date) => requiredSources.every((source) => reports.findReport(source, date)),
      publishedDate: current?.dates.at(-1),
      historyDays,
    });
    if (!dates) return;

    const context = { ...this.createGapContext(reports), sources, tradedDates: calendar.tradedDates };
    const plan = planPublication(dates, storedReports, context);
    const isFillOnly = current?.recentInputHash === plan.recentInputHash && current.inputHash !== plan.inputHash;
    this.postponedUntil =
      this.deadline && isFillOnly ? getNextFillPublicationAt(storedReports, current.publishedAt, clock()) : null;
    if (!this.postponedUntil) await publisher.publishPlan(plan, current, this.lock);
  }
}
