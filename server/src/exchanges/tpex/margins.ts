import { formatSlashedDate } from "../cells";
import { parseMarginRows } from "../parsers/marginRows";
import type { ReportDefinition } from "../reportSource";
import { buildTpexRequest, readDailyRows, TPEX_DAILY_REPORT } from "./envelope";

const HEADER = [
  "代號",
  "名稱",
  "前資餘額(張)",
  "資買",
  "資賣",
  "現償",
  "資餘額",
  "資屬證金",
  "資使用率(%)",
  "資限額",
  "前券餘額(張)",
  "券賣",
  "券買",
  "券償",
  "券餘額",
];
const COLUMNS = {
  margin: { previous: 2, opened: 3, closed: 4, repaid: 5, current: 6 },
  short: { previous: 10, opened: 11, closed: 12, repaid: 13, current: 14 },
};

export const tpexMargins: ReportDefinition<"margins"> = {
  ...TPEX_DAILY_REPORT,
  name: "margin_balance",
  kind: "margins",
  buildRequest: ({ endDate }) => buildTpexRequest("margin/balance", { date: formatSlashedDate(endDate) }),
  parseResponse: (text, { endDate }) => parseMarginRows(readDailyRows(text, endDate, HEADER), "OTC", COLUMNS),
};
