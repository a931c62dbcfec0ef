import { Readable } from "node:stream";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import {
  buildMarketDay,
  buildUnscoredHistory,
  ColumnIndex,
  type DailyRecords,
  groupBy,
  type MarketDay,
  type MarketHistory,
  type ReferenceRecords,
  writeScores,
} from "@lotwise/core";
import { loadCalendar } from "./calendar";
import { loadRecords } from "./records";
import { listReports, type StoredReport } from "./reports";
import type { Database } from "./schema";

/** PostgreSQL reads the next days while this process computes the current one. */
const PREFETCHED_DAY_COUNT = 2;

interface LoadedDay {
  day: MarketDay;
  /** The rows of the `reports` table that `day` was built from. */
  reports: readonly StoredReport[];
}

async function loadDailyRecords(database: Database, reports: readonly StoredReport[]): Promise<DailyRecords> {
  const [quotes, flows, margins, shortSales, borrowings, holdings, marketTotals] = await Promise.all([
    loadRecords(database, "quotes", reports),
    loadRecords(database, "flows", reports),
    loadRecords(database, "margins", reports),
    loadRecords(database, "shortSales", reports),
    loadRecords(database, "borrowings", reports),
    loadRecords(database, "holdings", reports),
    loadRecords(database, "marketTotals", reports),
  ]);
  return { quotes, flows, margins, shortSales, borrowings, holdings, marketTotals };
}

async function loadReferenceRecords(database: Database, reports: readonly StoredReport[]): Promise<ReferenceRecords> {
  const [companies, dividends, priceEvents, holidays] = await Promise.all([
    loadRecords(database, "companies", reports),
    loadRecords(database, "dividends", reports),
    loadRecords(database, "priceEvents", reports),
    loadRecords(database, "holidays", reports),
  ]);
  return { companies, dividends, priceEvents, holidays };
}

/** Keeps the days of the last history, and reads a day from the database only when one of its reports has changed. */
export class MarketHistoryLoader {
  private readonly database: Database;
  private readonly columns = new ColumnIndex();
  private loadedDays: readonly LoadedDay[] = [];

  constructor(database: Database) {
    this.database = database;
  }

  /** Builds and scores one day per event loop iteration, so that requests are answered meanwhile. */
  async loadHistory(dates: readonly string[]): Promise<MarketHistory> {
    const reports = await listReports(this.database);
    const reportsByPeriod = groupBy(reports, (report) => report.period);
    const loadedDays = (await Readable.from(dates)
      .map((date: string) => this.loadDay(date, reportsByPeriod.get(date) ?? []), { concurrency: PREFETCHED_DAY_COUNT })
      .toArray()) as LoadedDay[];
    this.loadedDays = loadedDays;

    const history = buildUnscoredHistory({
      days: loadedDays.map(({ day }) => day),
      columns: this.columns,
      tradedDates: (await loadCalendar(this.database)).tradedDates,
      reference: await loadReferenceRecords(this.database, reports),
    });
    for (const dayIndex of dates.keys()) {
      await yieldToEventLoop();
      writeScores(history, dayIndex);
    }
    return history;
  }

  private async loadDay(date: string, reports: readonly StoredReport[]): Promise<LoadedDay> {
    const loaded = this.loadedDays.find(({ day }) => day.date === date);
    if (loaded && isDeepStrictEqual(loaded.reports, reports)) return loaded;
    return { day: buildMarketDay(date, await loadDailyRecords(this.database, reports), this.columns), reports };
  }
}
