import type { ReportKind } from "@lotwise/core";
import { saveRetryTime } from "../database/exchangeBlocks";
import { describeError } from "../describeError";
import { ExchangeBlockedError } from "../exchanges/errors";
import type { Report, ReportDescription, ReportSource } from "../exchanges/reportSource";
import { getTaipeiDate } from "./clock";
import type { PipelineDependencies } from "./dependencies";
import type { ReportRequest } from "./fetchPolicy";
import { getRequestRange } from "./reportPeriods";

/** A report that fails this many times in a row is not requested again in the run. */
const MAX_CONSECUTIVE_FAILURES = 5;

export interface ReportFailure extends ReportRequest {
  /** Names the report, the period and the cause. */
  message: string;
}

function isSameRequest(left: ReportRequest, right: ReportRequest): boolean {
  return left.source === right.source && left.period.key === right.period.key;
}

/** Requests reports for one pipeline run, and records failures in place of throwing them. */
export class ReportFetcher {
  private readonly dependencies: PipelineDependencies;
  private readonly retryTimes: ReadonlyMap<string, Date>;
  private readonly blockedExchanges = new Set<ReportDescription["exchange"]>();
  private readonly consecutiveFailureCounts = new Map<ReportDescription, number>();
  private failures: ReportFailure[] = [];

  /** `retryTimes` has the Retry-After that each exchange sent to an earlier run. */
  constructor(dependencies: PipelineDependencies, retryTimes: ReadonlyMap<string, Date>) {
    this.dependencies = dependencies;
    this.retryTimes = retryTimes;
  }

  /** Null when the request failed or was not sent. */
  async fetchReport<Kind extends ReportKind>(request: ReportRequest<ReportSource<Kind>>): Promise<Report<Kind> | null> {
    const { clock, historyDays, logger, signal } = this.dependencies;
    const { source, period } = request;
    signal.throwIfAborted();
    if (!this.isAvailable(source)) return null;
    try {
      this.assertRetryTimePassed(source);
      const range = getRequestRange(source, period, getTaipeiDate(clock()), historyDays);
      const report = await source.fetchReport(range, signal);
      signal.throwIfAborted();
      this.consecutiveFailureCounts.delete(source);
      if (report.inconsistentCodes?.length) {
        logger.warn(`${source.name} ${period.key}: row arithmetic fails for ${report.inconsistentCodes.join(", ")}`);
      }
      return report;
    } catch (error) {
      if (error instanceof ExchangeBlockedError) await this.blockExchange(source, error);
      signal.throwIfAborted();
      this.consecutiveFailureCounts.set(source, this.countConsecutiveFailures(source) + 1);
      this.recordFailure(request, describeError(error));
      return null;
    }
  }

  recordFailure(request: ReportRequest, cause: string): void {
    const message = `${request.source.name} ${request.period.key}: ${cause}`;
    this.dependencies.logger.error(message);
    this.failures.push({ ...request, message });
  }

  clearFailure(request: ReportRequest): void {
    this.failures = this.failures.filter((failure) => !isSameRequest(failure, request));
  }

  getFirstFailure(source: ReportDescription): ReportFailure | undefined {
    return this.failures.find((failure) => failure.source === source);
  }

  /** Whether `request` has failed or cannot be sent in this run. */
  hasFailed(request: ReportRequest): boolean {
    return !this.isAvailable(request.source) || this.failures.some((failure) => isSameRequest(failure, request));
  }

  private countConsecutiveFailures(source: ReportDescription): number {
    return this.consecutiveFailureCounts.get(source) ?? 0;
  }

  private isAvailable(source: ReportDescription): boolean {
    return (
      !this.blockedExchanges.has(source.exchange) && this.countConsecutiveFailures(source) < MAX_CONSECUTIVE_FAILURES
    );
  }

  private assertRetryTimePassed({ exchange }: ReportDescription): void {
    const retryAt = this.retryTimes.get(exchange);
    if (retryAt && retryAt > this.dependencies.clock()) {
      throw new ExchangeBlockedError(`${exchange} refuses requests until ${retryAt.toISOString()}`);
    }
  }

  private async blockExchange({ exchange }: ReportDescription, { retryAfterMs }: ExchangeBlockedError): Promise<void> {
    const { database, clock } = this.dependencies;
    this.blockedExchanges.add(exchange);
    if (retryAfterMs) await saveRetryTime(database, exchange, new Date(clock().getTime() + retryAfterMs));
  }
}
