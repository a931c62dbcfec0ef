import { formatCompactDate } from "../cells";
import { parseValuationRows } from "../parsers/valuationRows";
import type { ReportDefinition } from "../reportSource";
import { buildTwseRequest, readDailyTable, TWSE_DAILY_REPORT } from "./envelope";

const HEADER = ["證券代號", "證券名稱", "收盤價", "殖利率(%)", "股利年度", "本益比", "股價淨值比"];
const COLUMNS = { priceEarningsRatio: 5, priceBookRatio: 6 };

export const twseValuations: ReportDefinition<"valuations"> = {
  ...TWSE_DAILY_REPORT,
  name: "BWIBBU_d",
  kind: "valuations",
  buildRequest: ({ endDate }) =>
    buildTwseRequest("afterTrading/BWIBBU_d", { date: formatCompactDate(endDate), selectType: "ALL" }),
  parseResponse: (text, { endDate }) =>
    parseValuationRows(readDailyTable(text, endDate, HEADER).rows, "LISTED", COLUMNS),
};
