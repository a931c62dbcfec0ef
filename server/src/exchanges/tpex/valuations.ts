import { formatSlashedDate } from "../cells";
import { parseValuationRows } from "../parsers/valuationRows";
import type { ReportDefinition } from "../reportSource";
import { buildTpexRequest, readDailyRows, TPEX_DAILY_REPORT } from "./envelope";

const HEADER = ["股票代號", "公司名稱", "本益比", "每股股利", "股利年度", "殖利率(%)", "股價淨值比"];
const COLUMNS = { priceEarningsRatio: 2, priceBookRatio: 6 };

export const tpexValuations: ReportDefinition<"valuations"> = {
  ...TPEX_DAILY_REPORT,
  name: "peQryDate",
  kind: "valuations",
  buildRequest: ({ endDate }) => buildTpexRequest("afterTrading/peQryDate", { date: formatSlashedDate(endDate) }),
  parseResponse: (text, { endDate }) => parseValuationRows(readDailyRows(text, endDate, HEADER), "OTC", COLUMNS),
};
