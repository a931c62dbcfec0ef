import { listTradingDates, shiftDate } from "@lotwise/core";
import { loadCalendar, saveTradedDates } from "../database/calendar";
import type { ReportSource } from "../exchanges/reportSource";
import type { PipelineDependencies } from "./dependencies";
import type { ReportPeriod } from "./fetchPolicy";
import type { ReportFetcher } from "./ReportFetcher";

const MAX_DAYS_PER_MONTH = 31;

function getMonthStart(date: string): string {
  return date.replace(/\d\d$/, "01");
}

function getMonthPeriod(date: string): ReportPeriod {
  const startDate = getMonthStart(date);
  const nextMonthStart = getMonthStart(shiftDate(startDate, MAX_DAYS_PER_MONTH));
  return { key: startDate.replace(/-01$/, ""), startDate, endDate: shiftDate(nextMonthStart, -1) };
}

/**
 * Extends the stored trading days forward to `lastDate`, and backward until they cover the history.
 * Each direction stops at the first month that fails, so the stored days never have a gap.
 */
export async function syncCalendar(
  { database, sources, historyDays }: PipelineDependencies,
  fetcher: ReportFetcher,
  lastDate: string,
): Promise<void> {
  const source = sources.find(
    (candidate): candidate is ReportSource<"tradingDays"> => candidate.kind === "tradingDays",
  );
  if (!source) throw new Error('sources has no report of kind "tradingDays"');

  /** Returns whether the walk may continue. Only the current month can be empty and still have neighbors. */
  const syncMonth = async (month: ReportPeriod): Promise<boolean> => {
    const report = await fetcher.fetchReport(source, month);
    if (!report) return false;
    await saveTradedDates(
      database,
      report.records.map(({ date }) => date),
    );
    return report.records.length > 0 || month.endDate >= lastDate;
  };
  const countTradedDays = async (): Promise<number> =>
    (await loadCalendar(database)).tradedDates.filter((date) => date <= lastDate).length;

  const calendar = await loadCalendar(database);
  const lastTradedDate = calendar.tradedDates.at(-1);
  const isCurrent = lastTradedDate !== undefined && listTradingDates(calendar, lastDate).at(-1) === lastTradedDate;
  let month = getMonthPeriod(lastTradedDate ?? lastDate);
  while (!isCurrent && month.startDate <= lastDate) {
    if (!(await syncMonth(month))) return;
    month = getMonthPeriod(shiftDate(month.endDate, 1));
  }

  month = getMonthPeriod(calendar.tradedDates[0] ?? lastDate);
  while ((await countTradedDays()) < historyDays) {
    month = getMonthPeriod(shiftDate(month.startDate, -1));
    if (!(await syncMonth(month))) return;
  }
}
