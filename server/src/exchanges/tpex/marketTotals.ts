import { formatSlashedDate } from "../cells";
import { parseMarketTotalRows } from "../parsers/marketTotalRows";
import type { ReportDefinition } from "../reportSource";
import { buildTpexRequest, readDailyRows, TPEX_DAILY_REPORT } from "./envelope";

const HEADER = ["單位名稱", "買進金額(元)", "賣出金額(元)", "買賣超(元)"];
const LABELS = { FOREIGN: ["外資及陸資(不含自營商)"], TRUST: ["投信"], DEALER: ["自營商合計"] };

export const tpexMarketTotals: ReportDefinition<"marketTotals"> = {
  ...TPEX_DAILY_REPORT,
  name: "insti_summary",
  kind: "marketTotals",
  buildRequest: ({ endDate }) =>
    buildTpexRequest("insti/summary", { type: "Daily", prod: "1", date: formatSlashedDate(endDate) }),
  parseResponse: (text, { endDate }) => parseMarketTotalRows(readDailyRows(text, endDate, HEADER), "OTC", LABELS),
};
