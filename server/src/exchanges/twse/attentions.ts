import { parseAttentionRows } from "../parsers/attentionRows";
import type { ReportDefinition } from "../reportSource";
import { buildRangeParameters, buildTwseRequest, readRangeRows } from "./envelope";

const HEADER = ["編號", "證券代號", "證券名稱", "累計次數", "注意交易資訊", "日期"];

export const twseAttentions: ReportDefinition<"attentions"> = {
  name: "notice",
  kind: "attentions",
  exchange: "TWSE",
  market: "LISTED",
  buildRequest: (range) => buildTwseRequest("announcement/notice", { querytype: "1", ...buildRangeParameters(range) }),
  parseResponse: (text, range) => parseAttentionRows(readRangeRows(text, range, HEADER), range),
};
