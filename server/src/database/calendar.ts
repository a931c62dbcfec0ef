import type { TradingCalendar } from "@lotwise/core";
import type { Database } from "./schema";

type DateTable = "tradingDays" | "closedDays";

export async function saveDates(database: Database, table: DateTable, dates: readonly string[]): Promise<void> {
  if (dates.length === 0) return;
  await database
    .insertInto(table)
    .values(dates.map((date) => ({ date })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function loadDates(database: Database, table: DateTable): Promise<string[]> {
  const rows = await database.selectFrom(table).select("date").orderBy("date").execute();
  return rows.map(({ date }) => date);
}

export async function loadCalendar(database: Database): Promise<TradingCalendar> {
  // pg_restore locks these tables in the same order, so the two cannot deadlock.
  const holidays = await database
    .selectFrom("reports")
    .innerJoin("holidays", "holidays.reportId", "reports.id")
    .where("isSuperseded", "=", false)
    .select("date")
    .execute();
  return { tradedDates: await loadDates(database, "tradingDays"), holidays: holidays.map(({ date }) => date) };
}
