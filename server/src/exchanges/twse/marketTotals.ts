import { formatCompactDate } from "../cells";
import { parseMarketTotalRows } from "../parsers/marketTotalRows";
import type { ReportDefinition } from "../reportSource";
import { buildTwseRequest, readDailyTable, TWSE_DAILY_REPORT } from "./envelope";

const HEADER = ["單位名稱", "買進金額", "賣出金額", "買賣差額"];
const LABELS = {
  FOREIGN: ["外資及陸資(不含外資自營商)"],
  TRUST: ["投信"],
  DEALER: ["自營商(自行買賣)", "自營商(避險)"],
};

export const twseMarketTotals: ReportDefinition<"marketTotals"> = {
  ...TWSE_DAILY_REPORT,
  name: "BFI82U",
  kind: "marketTotals",
  buildRequest: ({ endDate }) => buildTwseRequest("fund/BFI82U", { type: "day", dayDate: formatCompactDate(endDate) }),
  parseResponse(text, { endDate }) {
    const { rows, isPreliminary } = readDailyTable(text, endDate, HEADER);
    return { ...parseMarketTotalRows(rows, "LISTED", LABELS), isPreliminary };
  },
};
