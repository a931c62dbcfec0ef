import { formatSlashedDate } from "../cells";
import { parseShortSaleRows } from "../parsers/shortSaleRows";
import type { ReportDefinition } from "../reportSource";
import { buildTpexRequest, readDailyRows, TPEX_DAILY_REPORT } from "./envelope";

const HEADER = [
  "股票代號",
  "股票名稱",
  "前日餘額",
  "賣出",
  "買進",
  "現券",
  "當日餘額",
  null,
  "前日餘額",
  "當日賣出",
  "當日還券",
  "當日調整數額",
  "當日餘額",
];

export const tpexShortSales: ReportDefinition<"shortSales"> = {
  ...TPEX_DAILY_REPORT,
  name: "margin_sbl",
  kind: "shortSales",
  buildRequest: ({ endDate }) => buildTpexRequest("margin/sbl", { date: formatSlashedDate(endDate) }),
  parseResponse: (text, { endDate }) => parseShortSaleRows(readDailyRows(text, endDate, HEADER), "OTC"),
};
