import { mapInstitutions } from "../metrics/flows";
import { type Market, MARKETS } from "../schemas/enums";
import type { DailyRecords, SecurityRecord } from "../schemas/records";
import { mapValues } from "../utils/collections";
import type { ColumnIndex } from "./ColumnIndex";
import { FIGURE_DEFAULTS, FLOW_FIGURE_DEFAULTS, type MarketDay } from "./marketDay";
import { writeBorrowing, writeFlow, writeHolding, writeMargin, writeQuote, writeShortSale } from "./recordWriters";

function listMissingMarkets(records: readonly SecurityRecord[]): Market[] {
  return MARKETS.filter((market) => !records.some((record) => record.market === market));
}

function createEmptyDay(date: string, records: DailyRecords, columnCount: number): MarketDay {
  const createRow = (defaultValue: number): Float64Array => new Float64Array(columnCount).fill(defaultValue);
  return {
    date,
    names: new Array<undefined>(columnCount),
    markets: new Array<undefined>(columnCount),
    figures: mapValues(FIGURE_DEFAULTS, createRow),
    flows: mapInstitutions(() => mapValues(FLOW_FIGURE_DEFAULTS, createRow)),
    marketTotals: records.marketTotals,
    marketsWithoutMargins: listMissingMarkets(records.margins),
    marketsWithoutShortSales: listMissingMarkets(records.shortSales),
  };
}

/** Adds the codes that `columns` lacks to it. */
export function buildMarketDay(date: string, records: DailyRecords, columns: ColumnIndex): MarketDay {
  const { quotes, flows, margins, shortSales, borrowings, holdings } = records;
  for (const report of [quotes, flows, margins, shortSales, borrowings, holdings]) {
    for (const { code } of report) columns.assignColumn(code);
  }
  const day = createEmptyDay(date, records, columns.size);

  /** Both markets report a security on the eve of its move between them. The market that quotes it takes precedence. */
  function writeReport<Row extends SecurityRecord>(
    report: readonly Row[],
    writeRecord: (day: MarketDay, column: number, record: Row) => void,
  ): void {
    for (const record of report) {
      const column = columns.assignColumn(record.code);
      const quotingMarket = day.markets[column] ?? record.market;
      const isSuperseded =
        record.market !== quotingMarket &&
        report.some(({ code, market }) => code === record.code && market === quotingMarket);
      if (!isSuperseded) writeRecord(day, column, record);
    }
  }

  writeReport(quotes, writeQuote);
  writeReport(flows, writeFlow);
  writeReport(margins, writeMargin);
  writeReport(shortSales, writeShortSale);
  writeReport(borrowings, writeBorrowing);
  writeReport(holdings, writeHolding);
  return day;
}
