import type { IndexRecord } from "@lotwise/core";
import { formatCompactDate, parseDecimal, parseInteger, parseRocDate } from "../cells";
import type { DateRange, ExchangeRequest, ReportDefinition } from "../reportSource";
import { assertDatesInMonth, type Header, readRows, type Row } from "../table";
import { buildTwseRequest, readEnvelope } from "./envelope";

const HEADER = ["日期", "成交股數", "成交金額", "成交筆數", "發行量加權股價指數", "漲跌點數"];
/** Publication needs the calendar, so it does not depend on the index columns. */
const CALENDAR_HEADER = HEADER.slice(0, 2);

const FMTQIK = {
  name: "FMTQIK",
  exchange: "TWSE",
  buildRequest: ({ startDate }: DateRange): ExchangeRequest =>
    buildTwseRequest("afterTrading/FMTQIK", { date: formatCompactDate(startDate) }),
} as const;

function readDatedRows(text: string, { startDate }: DateRange, header: Header): { date: string; row: Row }[] {
  const envelope = readEnvelope(text);
  const datedRows = envelope ? readRows(envelope, header).map((row) => ({ date: parseRocDate(row[0]), row })) : [];
  assertDatesInMonth(datedRows, startDate);
  return datedRows;
}

/** The days that have an index. An unplanned closure is absent here but is never added to the holiday schedule. */
export const twseTradingDays: ReportDefinition<"tradingDays"> = {
  ...FMTQIK,
  kind: "tradingDays",
  market: null,
  parseResponse: (text, range) => ({
    records: readDatedRows(text, range, CALENDAR_HEADER).map(({ date }) => ({ date })),
  }),
};

export const twseIndices: ReportDefinition<"indices"> = {
  ...FMTQIK,
  kind: "indices",
  market: "LISTED",
  parseResponse: (text, range) => ({
    records: readDatedRows(text, range, HEADER).map(({ date, row }): IndexRecord => ({
      date,
      market: "LISTED",
      close: parseDecimal(row[4]),
      change: parseDecimal(row[5]),
      tradedValue: parseInteger(row[2]),
    })),
  }),
};
