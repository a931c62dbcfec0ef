import { formatSlashedDate } from "../cells";
import { parseFlowRows } from "../parsers/flowRows";
import type { ReportDefinition } from "../reportSource";
import { buildTpexRequest, readDailyRows, TPEX_DAILY_REPORT } from "./envelope";

/**
 * The header does not name its groups: foreign, foreign dealers, their total, trusts, own account,
 * hedging, dealers.
 */
const GROUP_HEADERS = Array.from({ length: 7 }, () => ["買進股數", "賣出股數", "買賣超股數"]);
const HEADER = ["代號", "名稱", ...GROUP_HEADERS.flat(), "三大法人買賣超股數合計"];
const COLUMNS = { foreign: 2, trust: 11, dealerOwn: 14, dealerHedge: 17, totalNet: 23 };

export const tpexFlows: ReportDefinition<"flows"> = {
  ...TPEX_DAILY_REPORT,
  name: "dailyTrade",
  kind: "flows",
  buildRequest: ({ endDate }) =>
    buildTpexRequest("insti/dailyTrade", { type: "Daily", sect: "EW", date: formatSlashedDate(endDate) }),
  parseResponse: (text, { endDate }) => parseFlowRows(readDailyRows(text, endDate, HEADER), "OTC", COLUMNS),
};
