import { Readable } from "node:stream";
import { isDeepStrictEqual } from "node:util";
import {
  buildDailyFigures,
  buildMarketHistory,
  DAILY_REPORT_KINDS,
  type DailyColumns,
  type DailyFigures,
  groupBy,
  REFERENCE_REPORT_KINDS,
  type ReferenceRecords,
  type ScoredHistory,
  scoreHistory,
  type SecurityIndexes,
} from "@lotwise/core";
import { runInSlices } from "../runInSlices";
import { loadCalendar } from "./calendar";
import { loadColumns, loadRecords } from "./records";
import { listReports, type StoredReport } from "./reports";
import type { Database } from "./schema";

/** PostgreSQL reads the next days while this process computes the current one. */
const PREFETCHED_DAY_COUNT = 2;

interface LoadedDay {
  day: DailyFigures;
  /** The rows of the `reports` table that `day` was built from. */
  reports: readonly StoredReport[];
}

async function loadDailyColumns(database: Database, reports: readonly StoredReport[]): Promise<DailyColumns> {
  const entries = DAILY_REPORT_KINDS.map(async (kind) => [kind, await loadColumns(database, kind, reports)] as const);
  return Object.fromEntries(await Promise.all(entries)) as DailyColumns;
}

async function loadReferenceRecords(database: Database, reports: readonly StoredReport[]): Promise<ReferenceRecords> {
  const tradingDays = (await loadCalendar(database)).tradedDates.map((date) => ({ date }));
  const entries = REFERENCE_REPORT_KINDS.map(
    async (kind) => [kind, kind === "tradingDays" ? tradingDays : await loadRecords(database, kind, reports)] as const,
  );
  return Object.fromEntries(await Promise.all(entries)) as ReferenceRecords;
}

/** Keeps the days of the last history, and reads a day from the database only when one of its reports has changed. */
export class MarketHistoryLoader {
  private readonly database: Database;
  private readonly securityIndexes: SecurityIndexes = new Map();
  private loadedDays: readonly LoadedDay[] = [];

  constructor(database: Database) {
    this.database = database;
  }

  /** Builds and scores one day per event loop iteration, so that requests are answered meanwhile. */
  async loadHistory(dates: readonly string[]): Promise<ScoredHistory> {
    const reports = await listReports(this.database);
    const reportsByPeriod = groupBy(reports, (report) => report.period);
    const loadedDays = (await Readable.from(dates)
      .map((date: string) => this.loadDay(date, reportsByPeriod.get(date) ?? []), { concurrency: PREFETCHED_DAY_COUNT })
      .toArray()) as LoadedDay[];
    this.loadedDays = loadedDays;

    const inputs = {
      days: loadedDays.map(({ day }) => day),
      securityIndexes: this.securityIndexes,
      reference: await loadReferenceRecords(this.database, reports),
      gaps: [],
    };
    return runInSlices(scoreHistory(await runInSlices(buildMarketHistory(inputs))));
  }

  private async loadDay(date: string, reports: readonly StoredReport[]): Promise<LoadedDay> {
    const loaded = this.loadedDays.find(({ day }) => day.date === date);
    if (loaded && isDeepStrictEqual(loaded.reports, reports)) return loaded;
    return {
      day: buildDailyFigures(date, await loadDailyColumns(this.database, reports), this.securityIndexes),
      reports,
    };
  }
}
