import { Readable } from "node:stream";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { type DailyRecords, groupBy, type MarketHistory, MarketHistoryBuilder } from "@lotwise/core";
import { loadCalendar } from "./calendar";
import { loadRecords } from "./records";
import { listReports, type StoredReport } from "./reports";
import type { Database } from "./schema";

/** PostgreSQL reads the next days while this process computes the current one. */
const PREFETCHED_DAY_COUNT = 2;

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

/** Loads one day at a time, so the event loop is never blocked for longer than one day's calculation. */
export async function loadMarketHistory(database: Database, dates: readonly string[]): Promise<MarketHistory> {
  const reports = await listReports(database);
  const builder = new MarketHistoryBuilder({
    dates,
    tradedDates: (await loadCalendar(database)).tradedDates,
    reference: {
      companies: await loadRecords(database, "companies", reports),
      dividends: await loadRecords(database, "dividends", reports),
      priceEvents: await loadRecords(database, "priceEvents", reports),
      holidays: await loadRecords(database, "holidays", reports),
    },
  });
  const reportsByPeriod = groupBy(reports, (report) => report.period);
  const loadDay = (date: string): Promise<DailyRecords> => loadDailyRecords(database, reportsByPeriod.get(date) ?? []);
  for await (const records of Readable.from(dates).map(loadDay, { concurrency: PREFETCHED_DAY_COUNT })) {
    builder.appendDay(records as DailyRecords);
    await yieldToEventLoop();
  }
  return builder.build();
}
