import { Readable } from "node:stream";
import {
  buildDailyFigures,
  buildMarketHistory,
  buildRecord,
  DAILY_REPORT_KINDS,
  type DailyColumns,
  type DailyFigures,
  groupBy,
  interleaveDays,
  isDailyKind,
  REFERENCE_REPORT_KINDS,
  type ReferenceRecords,
  type ScoredHistory,
  scoreHistory,
  type SecurityIndexes,
} from "@lotwise/core";
import PQueue from "p-queue";
import { runInSlices } from "../runInSlices";
import { hashInputs } from "./publication";
import { loadColumns, loadRecords } from "./records";
import { listReports, type StoredReport } from "./reports";
import type { Database, PublicationInputs } from "./schema";

/** PostgreSQL reads the next item while this process computes the current one. */
const LOAD_CONCURRENCY = 2;

/** The value of each of `items`, in their order. */
function loadConcurrently<Item, Value>(
  items: Iterable<Item>,
  loadValue: (item: Item) => Promise<Value>,
): Promise<Value[]> {
  return Readable.from(items).map(loadValue, { concurrency: LOAD_CONCURRENCY }).toArray() as Promise<Value[]>;
}

function getContentKey({ source, period, contentHash }: StoredReport): string {
  return `${source} ${period} ${contentHash}`;
}

/** Keeps the parts of the last history, and reads only the days and reference reports whose content has changed. */
export class MarketHistoryLoader {
  private readonly database: Database;
  private readonly signal: AbortSignal;
  private readonly queue = new PQueue({ concurrency: 1 });
  private readonly securityIndexes: SecurityIndexes = new Map();
  private days = new Map<string, DailyFigures>();
  private referenceRecords = new Map<string, object[]>();
  private last: { inputHash: string; history: ScoredHistory } | undefined;

  constructor(database: Database, signal: AbortSignal) {
    this.database = database;
    this.signal = signal;
  }

  /** Rejects unless the database has every row of the reports that `inputHash` was computed from. */
  loadHistory(inputs: PublicationInputs, inputHash: string): Promise<ScoredHistory> {
    return this.queue.add(async () => {
      if (this.last?.inputHash === inputHash) return this.last.history;
      const reports = await listReports(this.database, inputs.reportIds);
      if (hashInputs(inputs, reports) !== inputHash) {
        throw new Error(`The stored reports do not match inputHash ${inputHash}`);
      }
      this.last = { inputHash, history: await this.buildHistory(inputs, reports) };
      return this.last.history;
    });
  }

  private async buildHistory(inputs: PublicationInputs, reports: readonly StoredReport[]): Promise<ScoredHistory> {
    const { dates, tradedDates, gaps } = inputs;
    const { securityIndexes, signal } = this;
    const dailyReports = reports.filter(({ kind }) => isDailyKind(kind));
    const days = await this.loadDays(dates, dailyReports);
    const reference = {
      ...(await this.loadReferenceRecords(reports.filter(({ kind }) => !isDailyKind(kind)))),
      tradingDays: tradedDates.map((date) => ({ date })),
    };
    const history = await runInSlices(buildMarketHistory({ days, securityIndexes, reference, gaps }), signal);
    return runInSlices(scoreHistory(history), signal);
  }

  private async loadDays(dates: readonly string[], reports: readonly StoredReport[]): Promise<DailyFigures[]> {
    const reportsByDate = groupBy(reports, ({ period }) => period);
    const listDayReports = (date: string): StoredReport[] => reportsByDate.get(date) ?? [];
    const getDayKey = (date: string): string => listDayReports(date).map(getContentKey).join();
    const loadMonth = async (monthDates: string[]): Promise<DailyFigures[]> => {
      const days: DailyFigures[] = [];
      for (const date of monthDates) {
        days.push(this.days.get(getDayKey(date)) ?? (await this.loadDay(date, listDayReports(date))));
      }
      const isUnchanged = monthDates.every((date) => this.days.has(getDayKey(date)));
      return isUnchanged ? days : interleaveDays(days);
    };
    const datesByMonth = groupBy(dates, (date) => date.slice(0, "YYYY-MM".length));
    const days = (await loadConcurrently(datesByMonth.values(), loadMonth)).flat();
    this.days = new Map(days.map((day) => [getDayKey(day.date), day]));
    return days;
  }

  private async loadDay(date: string, reports: readonly StoredReport[]): Promise<DailyFigures> {
    this.signal.throwIfAborted();
    const reportsByKind = groupBy(reports, ({ kind }) => kind);
    const entries = DAILY_REPORT_KINDS.map(
      async (kind) => [kind, await loadColumns(this.database, kind, reportsByKind.get(kind) ?? [])] as const,
    );
    const columns = Object.fromEntries(await Promise.all(entries)) as DailyColumns;
    return buildDailyFigures(date, columns, this.securityIndexes);
  }

  private async loadReferenceRecords(reports: readonly StoredReport[]): Promise<ReferenceRecords> {
    const entries = await loadConcurrently(reports, async (report) => {
      const key = getContentKey(report);
      return [key, this.referenceRecords.get(key) ?? (await loadRecords(this.database, report))] as const;
    });
    this.referenceRecords = new Map(entries);
    return buildRecord(REFERENCE_REPORT_KINDS, (kind) =>
      reports
        .filter((report) => report.kind === kind)
        .flatMap((report) => this.referenceRecords.get(getContentKey(report)) ?? []),
    ) as ReferenceRecords;
  }
}
