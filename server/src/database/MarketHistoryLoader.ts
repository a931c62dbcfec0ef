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

/** The value of each of `items`, in their order. Only a key that `cache` lacks is loaded. */
async function loadThroughCache<Item, Value>(
  items: readonly Item[],
  cache: ReadonlyMap<string, Value>,
  getKey: (item: Item) => string,
  loadValue: (item: Item) => Promise<Value>,
): Promise<Map<string, Value>> {
  const loadEntry = async (item: Item): Promise<[string, Value]> => {
    const key = getKey(item);
    return [key, cache.get(key) ?? (await loadValue(item))];
  };
  const entries = await Readable.from(items).map(loadEntry, { concurrency: LOAD_CONCURRENCY }).toArray();
  return new Map(entries as [string, Value][]);
}

function getContentKey({ source, period, contentHash }: StoredReport): string {
  return `${source} ${period} ${contentHash}`;
}

/** Keeps the parts of the last history, and reads only the months and reference reports whose content has changed. */
export class MarketHistoryLoader {
  private readonly database: Database;
  private readonly signal: AbortSignal;
  private readonly queue = new PQueue({ concurrency: 1 });
  private readonly securityIndexes: SecurityIndexes = new Map();
  private months = new Map<string, DailyFigures[]>();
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
    this.months = await loadThroughCache(
      [...groupBy(dates, (date) => date.slice(0, "YYYY-MM".length)).values()],
      this.months,
      (monthDates) => monthDates.flatMap(listDayReports).map(getContentKey).join(),
      async (monthDates) => {
        const days: DailyFigures[] = [];
        for (const date of monthDates) days.push(await this.loadDay(date, listDayReports(date)));
        return interleaveDays(days);
      },
    );
    return [...this.months.values()].flat();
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
    this.referenceRecords = await loadThroughCache(reports, this.referenceRecords, getContentKey, (report) =>
      loadRecords(this.database, report),
    );
    return buildRecord(REFERENCE_REPORT_KINDS, (kind) =>
      reports
        .filter((report) => report.kind === kind)
        .flatMap((report) => this.referenceRecords.get(getContentKey(report)) ?? []),
    ) as ReferenceRecords;
  }
}
