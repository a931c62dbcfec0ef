import type { ReportKind } from "@lotwise/core";
import { describeError } from "../describeError";
import { ExchangeBlockedError } from "../exchanges/errors";
import type { Report, ReportDescription, ReportSource } from "../exchanges/reportSource";
import type { PipelineDependencies } from "./dependencies";
import type { ReportPeriod } from "./fetchPolicy";

/** A report that fails this many times in a row is not requested again in the run. */
const MAX_CONSECUTIVE_FAILURES = 5;

export interface ReportFailure {
  period: ReportPeriod;
  /** Names the report, the period and the cause. */
  message: string;
}

/** Requests reports for one pipeline run, and records failures in place of throwing them. */
export class ReportFetcher {
  private readonly dependencies: Pick<PipelineDependencies, "logger" | "signal">;
  private readonly blockedExchanges = new Set<ReportDescription["exchange"]>();
  private readonly firstFailures = new Map<ReportDescription, ReportFailure>();
  private readonly consecutiveFailureCounts = new Map<ReportDescription, number>();

  constructor(dependencies: Pick<PipelineDependencies, "logger" | "signal">) {
    this.dependencies = dependencies;
  }

  /** Null when the request failed or was not sent. */
  async fetchReport<Kind extends ReportKind>(
    source: ReportSource<Kind>,
    period: ReportPeriod,
  ): Promise<Report<Kind> | null> {
    const { logger, signal } = this.dependencies;
    signal.throwIfAborted();
    const failureCount = this.consecutiveFailureCounts.get(source) ?? 0;
    if (this.blockedExchanges.has(source.exchange) || failureCount >= MAX_CONSECUTIVE_FAILURES) return null;
    try {
      const report = await source.fetchReport(period, signal);
      this.consecutiveFailureCounts.delete(source);
      if (report.inconsistentCodes?.length) {
        logger.warn(`${source.name} ${period.key}: row arithmetic fails for ${report.inconsistentCodes.join(", ")}`);
      }
      return report;
    } catch (error) {
      signal.throwIfAborted();
      if (error instanceof ExchangeBlockedError) this.blockedExchanges.add(source.exchange);
      this.consecutiveFailureCounts.set(source, failureCount + 1);
      this.recordFailure(source, period, describeError(error));
      return null;
    }
  }

  recordFailure(source: ReportDescription, period: ReportPeriod, cause: string): void {
    const message = `${source.name} ${period.key}: ${cause}`;
    this.dependencies.logger.error(message);
    if (!this.firstFailures.has(source)) this.firstFailures.set(source, { period, message });
  }

  getFailure(source: ReportDescription): ReportFailure | undefined {
    return this.firstFailures.get(source);
  }
}
