import { formatSlashedDate } from "../cells";
import { DAY_TRADE_HEADER, parseDayTradeRows } from "../parsers/dayTradeRows";
import type { ReportDefinition } from "../reportSource";
import { buildTpexRequest, readDailyRows, TPEX_DAILY_REPORT } from "./envelope";

export const tpexDayTrades: ReportDefinition<"dayTrades"> = {
  ...TPEX_DAILY_REPORT,
  name: "intraday_stat",
  kind: "dayTrades",
  buildRequest: ({ endDate }) => buildTpexRequest("intraday/stat", { type: "Daily", date: formatSlashedDate(endDate) }),
  parseResponse: (text, { endDate }) => parseDayTradeRows(readDailyRows(text, endDate, DAY_TRADE_HEADER), "OTC"),
};
