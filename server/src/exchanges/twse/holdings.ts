import { formatCompactDate } from "../cells";
import { parseHoldingRows } from "../parsers/holdingRows";
import type { ReportDefinition } from "../reportSource";
import { buildTwseRequest, readDailyTable, TWSE_DAILY_REPORT } from "./envelope";

const HEADER = [
  "證券代號",
  "證券名稱",
  "國際證券編碼",
  "發行股數",
  "外資及陸資尚可投資股數",
  "全體外資及陸資持有股數",
  "外資及陸資尚可投資比率",
  "全體外資及陸資持股比率",
];
const CODE_INDEX = 0;

export const twseHoldings: ReportDefinition<"holdings"> = {
  ...TWSE_DAILY_REPORT,
  name: "MI_QFIIS",
  kind: "holdings",
  buildRequest: ({ endDate }) =>
    buildTwseRequest("fund/MI_QFIIS", { date: formatCompactDate(endDate), selectType: "ALLBUT0999" }),
  parseResponse: (text, { endDate }) =>
    parseHoldingRows(readDailyTable(text, endDate, HEADER).rows, "LISTED", CODE_INDEX),
};
