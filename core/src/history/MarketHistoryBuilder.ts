import { selectLatestAnnouncements } from "../metrics/dividendEvents";
import { buildDirections } from "../metrics/flows";
import { writeScores } from "../metrics/strengthScore";
import { type Market, MARKETS } from "../schemas/enums";
import type { MarketTotal } from "../schemas/figures";
import type { DailyRecords, ReferenceRecords, SecurityRecord } from "../schemas/records";
import { groupBy } from "../utils/collections";
import { compareText } from "../utils/text";
import type { MarketHistory } from "./marketHistory";
import { writeBorrowing, writeFlow, writeHolding, writeMargin, writeQuote, writeShortSale } from "./recordWriters";
import {
  createSecurityHistory,
  createSeriesTables,
  type SeriesTables,
  type SecurityHistory,
  type SecurityReference,
} from "./securityHistory";
import { setValue } from "./series";

export interface HistoryWindow {
  /** The consecutive trading days to cover, oldest first. */
  dates: readonly string[];
  /** Every day known to have traded. It may start before `dates`. */
  tradedDates: readonly string[];
  reference: ReferenceRecords;
}

/**
 * Builds a `MarketHistory` one day at a time, oldest first. Only one day's records are in memory at once,
 * and a day's score cannot depend on a later day.
 */
export class MarketHistoryBuilder {
  private readonly window: HistoryWindow;
  private readonly getReference: (code: string) => SecurityReference;
  private readonly tables: SeriesTables;
  private readonly securities = new Map<string, SecurityHistory>();
  private readonly marketTotals: MarketTotal[] = [];
  private dayIndex = -1;
  private lendingIndex = -1;

  constructor(window: HistoryWindow) {
    this.window = window;
    this.tables = createSeriesTables(window.dates.length);
    this.getReference = indexReferenceRecords(window.reference);
  }

  appendDay(records: DailyRecords): void {
    const { dates } = this.window;
    this.dayIndex += 1;
    const date = dates[this.dayIndex];
    if (date === undefined) throw new RangeError(`appendDay was called more than dates.length (${dates.length}) times`);

    for (const quote of records.quotes) writeQuote(this.getSecurity(quote), this.dayIndex, quote, dates);
    this.writeRecords(records.flows, writeFlow);
    this.writeRecords(records.margins, writeMargin);
    this.writeRecords(records.shortSales, writeShortSale);
    this.writeRecords(records.borrowings, writeBorrowing);
    this.writeRecords(records.holdings, writeHolding);
    this.marketTotals.push(...records.marketTotals.map((total) => ({ date, ...total })));

    const marketsWithoutMargins = listMissingMarkets(records.margins);
    const marketsWithoutShortSales = listMissingMarkets(records.shortSales);
    this.markUnknown("shortChange", marketsWithoutMargins);
    this.markUnknown("netSoldShares", marketsWithoutShortSales);
    if (marketsWithoutMargins.length === 0 && marketsWithoutShortSales.length === 0) this.lendingIndex = this.dayIndex;

    writeScores([...this.securities.values()], this.dayIndex, this.lendingIndex);
  }

  build(): MarketHistory {
    const { dates, tradedDates, reference } = this.window;
    const dataDate = dates.at(-1);
    if (dataDate === undefined || this.dayIndex !== dates.length - 1) {
      throw new RangeError(`build was called after ${this.dayIndex + 1} of ${dates.length} days`);
    }
    const securities = [...this.securities.values()]
      .filter((security) => security.isQuoted.includes(true))
      .sort((left, right) => compareText(left.code, right.code));
    for (const security of securities) security.directions = buildDirections(security);
    return {
      dataDate,
      dates,
      lendingIndex: this.lendingIndex,
      calendar: { tradedDates, holidays: reference.holidays.map((holiday) => holiday.date) },
      securities: new Map(securities.map((security) => [security.code, security])),
      marketTotals: this.marketTotals,
    };
  }

  private getSecurity(record: SecurityRecord): SecurityHistory {
    let security = this.securities.get(record.code);
    if (!security) {
      security = createSecurityHistory(record, this.getReference(record.code), this.window.dates, this.tables);
      this.securities.set(record.code, security);
    }
    return security;
  }

  /** Both markets report a security on the eve of its move between them. The market that quotes it takes precedence. */
  private writeRecords<Row extends SecurityRecord>(
    records: readonly Row[],
    writeRecord: (security: SecurityHistory, dayIndex: number, record: Row) => void,
  ): void {
    for (const record of records) {
      const security = this.getSecurity(record);
      const isSuperseded =
        record.market !== security.market &&
        records.some(({ code, market }) => code === security.code && market === security.market);
      if (!isSuperseded) writeRecord(security, this.dayIndex, record);
    }
  }

  /** Keeps a report that is not stored from counting as zero in later sums. */
  private markUnknown(seriesName: "shortChange" | "netSoldShares", markets: readonly Market[]): void {
    if (markets.length === 0) return;
    for (const security of this.securities.values()) {
      if (markets.includes(security.market)) setValue(security.series[seriesName], this.dayIndex, NaN);
    }
  }
}

function listMissingMarkets(records: readonly SecurityRecord[]): Market[] {
  return MARKETS.filter((market) => !records.some((record) => record.market === market));
}

function indexReferenceRecords(reference: ReferenceRecords): (code: string) => SecurityReference {
  const industries = new Map(reference.companies.map((company) => [company.code, company.industry]));
  const dividends = groupBy(reference.dividends, (dividend) => dividend.code);
  const sortedEvents = [...reference.priceEvents].sort((left, right) => compareText(left.date, right.date));
  const priceEvents = groupBy(sortedEvents, (event) => event.code);
  return (code) => ({
    industry: industries.get(code) ?? null,
    dividends: selectLatestAnnouncements(dividends.get(code) ?? []),
    priceEvents: priceEvents.get(code) ?? [],
  });
}
