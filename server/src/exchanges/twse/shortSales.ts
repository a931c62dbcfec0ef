import { formatCompactDate } from "../cells";
import { parseShortSaleRows } from "../parsers/shortSaleRows";
import type { ReportDefinition } from "../reportSource";
import { buildTwseRequest, readDailyTable, TWSE_DAILY_REPORT } from "./envelope";

const HEADER = [
  "代號",
  "名稱",
  "前日餘額",
  "賣出",
  "買進",
  "現券",
  "今日餘額",
  null,
  "前日餘額",
  "當日賣出",
  "當日還券",
  "當日調整",
  "當日餘額",
];

export const twseShortSales: ReportDefinition<"shortSales"> = {
  ...TWSE_DAILY_REPORT,
  name: "TWT93U",
  kind: "shortSales",
  buildRequest: ({ endDate }) => buildTwseRequest("marginTrading/TWT93U", { date: formatCompactDate(endDate) }),
  parseResponse: (text, { endDate }) => parseShortSaleRows(readDailyTable(text, endDate, HEADER).rows, "LISTED"),
};
