import type { TradingCalendar } from "@lotwise/core";
import type { Database } from "./schema";

export async function saveTradedDates(database: Database, dates: readonly string[]): Promise<void> {
  if (dates.length === 0) return;
  await database
    .insertInto("tradingDays")
    .values(dates.map((date) => ({ date })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function loadCalendar(database: Database): Promise<TradingCalendar> {
  const tradingDays = await database.selectFrom("tradingDays").select("date").orderBy("date").execute();
  const holidays = await database.selectFrom("holidays").select("date").execute();
  return { tradedDates: tradingDays.map(({ date }) => date), holidays: holidays.map(({ date }) => date) };
}
