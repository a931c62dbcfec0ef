import { listOmittedWeekdays, listTradingDates, shiftDate, type TradingCalendar } from "@lotwise/core";
import { loadCalendar, loadDates, saveDates } from "../database/calendar";
import type { ReportSource } from "../exchanges/reportSource";
import { getLastCutoffDate } from "./clock";
import type { PipelineDependencies } from "./dependencies";
import type { ReportFetcher } from "./ReportFetcher";
import { isRequiredSource } from "./ReportIndex";
import { getDayPeriod, getMonthPeriod, type ReportPeriod } from "./reportPeriods";

/** TWSE's first flows of the day appear shortly after this time. */
const EARLIEST_REPORT_TIME = "16:00";

function isCalendarSource(source: ReportSource): source is ReportSource<"tradingDays"> {
  return source.kind === "tradingDays";
}

/** The calendar of one run. It grows a month at a time and stops at a failure, so the stored days never have a gap. */
export class CalendarSync implements TradingCalendar {
  tradedDates: readonly string[] = [];
  holidays: readonly string[] = [];
  /** The days that traded, then those scheduled to trade, up to the newest that can have reports. */
  tradingDates: readonly string[] = [];

  private readonly dependencies: PipelineDependencies;
  private readonly fetcher: ReportFetcher;
  private readonly source: ReportSource<"tradingDays">;
  private readonly lastDate: string;

  constructor(dependencies: PipelineDependencies, fetcher: ReportFetcher) {
    const source = dependencies.sources.find(isCalendarSource);
    if (!source) throw new Error('sources has no report of kind "tradingDays"');
    this.dependencies = dependencies;
    this.fetcher = fetcher;
    this.source = source;
    this.lastDate = getLastCutoffDate(EARLIEST_REPORT_TIME, dependencies.clock());
  }

  getNewestDate(): string {
    return this.tradingDates.at(-1) ?? this.lastDate;
  }

  async reloadCalendar(): Promise<void> {
    const calendar = await loadCalendar(this.dependencies.database);
    this.tradedDates = calendar.tradedDates;
    this.holidays = calendar.holidays;
    this.tradingDates = listTradingDates(calendar, this.lastDate);
  }

  async extendForward(): Promise<void> {
    await this.reloadCalendar();
    if (this.tradedDates.at(-1) === this.getNewestDate()) return;
    let month = getMonthPeriod(this.tradedDates.at(-1) ?? this.lastDate);
    while (month.startDate <= this.lastDate && (await this.addMonth(month))) {
      month = getMonthPeriod(shiftDate(month.endDate, 1));
    }
  }

  /** Until `dayCount` days are stored. Also restores a day that the stored calendar lacks among them. */
  async extendBackward(dayCount: number): Promise<void> {
    let month = getMonthPeriod(this.tradedDates[0] ?? this.lastDate);
    while (this.tradedDates.filter((date) => date <= this.lastDate).length < dayCount) {
      month = getMonthPeriod(shiftDate(month.startDate, -1));
      if (!(await this.addMonth(month))) return;
    }
    await this.saveTradedDates(this.tradedDates.slice(-dayCount));
  }

  /** Returns whether the next month may be added. Only the current month can be empty and still have neighbors. */
  private async addMonth(period: ReportPeriod): Promise<boolean> {
    const report = await this.fetcher.fetchReport({ source: this.source, period });
    if (!report) return false;
    if (report.records.length === 0) return period.endDate >= this.lastDate;
    return this.saveTradedDates(report.records.map(({ date }) => date));
  }

  /**
   * A response can lack rows, so a weekday that it omits counts as a closure only if it has no reports either.
   * Returns false, and saves no day as traded, while that cannot be checked.
   */
  private async saveTradedDates(reportedDates: readonly string[]): Promise<boolean> {
    const { database } = this.dependencies;
    const closedDates = [...this.holidays, ...(await loadDates(database, "closedDays"))];
    const dates = reportedDates.toSorted();
    const previousDates = this.tradedDates.filter((date) => date < (dates[0] ?? "")).slice(-1);
    const nextDates = this.tradedDates.filter((date) => date > (dates.at(-1) ?? "")).slice(0, 1);
    for (const date of listOmittedWeekdays([...previousDates, ...dates, ...nextDates])) {
      if (closedDates.includes(date) || this.tradedDates.includes(date)) continue;
      const hasTraded = await this.checkHasTraded(date);
      if (hasTraded === null) return false;
      if (hasTraded) dates.push(date);
      else await saveDates(database, "closedDays", [date]);
    }
    await saveDates(database, "tradingDays", dates);
    await this.reloadCalendar();
    return true;
  }

  /** Null when a request fails. */
  private async checkHasTraded(date: string): Promise<boolean | null> {
    const sources = this.dependencies.sources.filter(
      (source) => isRequiredSource(source) && source.exchange === this.source.exchange,
    );
    for (const source of sources) {
      const report = await this.fetcher.fetchReport({ source, period: getDayPeriod(date) });
      if (!report) return null;
      if (report.records.length === 0) return false;
    }
    return true;
  }
}
