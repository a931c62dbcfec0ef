import { formatCompactDate } from "../cells";
import { DAY_TRADE_HEADER, parseDayTradeRows } from "../parsers/dayTradeRows";
import type { ReportDefinition } from "../reportSource";
import { buildTwseRequest, readDailyTable, TWSE_DAILY_REPORT } from "./envelope";

export const twseDayTrades: ReportDefinition<"dayTrades"> = {
  ...TWSE_DAILY_REPORT,
  name: "TWTB4U",
  kind: "dayTrades",
  buildRequest: ({ endDate }) =>
    buildTwseRequest("dayTrading/TWTB4U", { date: formatCompactDate(endDate), selectType: "All" }),
  parseResponse: (text, { endDate }) =>
    parseDayTradeRows(readDailyTable(text, endDate, DAY_TRADE_HEADER).rows, "LISTED"),
};
