import { formatSlashedDate } from "../cells";
import { parseHoldingRows } from "../parsers/holdingRows";
import type { ReportDefinition } from "../reportSource";
import { buildTpexRequest, readDailyRows, TPEX_DAILY_REPORT } from "./envelope";

const HEADER = [
  "排行",
  "代號",
  "名稱",
  "發行股數(A)",
  "僑外資及陸資尚可投資股數B=A*F-C",
  "僑外資及陸資持有股數(C)",
  "僑外資及陸資尚可投資比率(D=B/A)",
  "僑外資及陸資持股比率(E=C/A)",
];
const CODE_INDEX = 1;

export const tpexHoldings: ReportDefinition<"holdings"> = {
  ...TPEX_DAILY_REPORT,
  name: "qfii",
  kind: "holdings",
  buildRequest: ({ endDate }) => buildTpexRequest("insti/qfii", { date: formatSlashedDate(endDate) }),
  parseResponse: (text, { endDate }) => parseHoldingRows(readDailyRows(text, endDate, HEADER), "OTC", CODE_INDEX),
};
