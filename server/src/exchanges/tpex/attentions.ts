import { parseAttentionRows } from "../parsers/attentionRows";
import type { ReportDefinition } from "../reportSource";
import { buildRangeParameters, buildTpexRequest, readRangeRows } from "./envelope";

const HEADER = ["編號", "證券代號", "證券名稱", "累計", "注意交易資訊", "公告日期"];

export const tpexAttentions: ReportDefinition<"attentions"> = {
  name: "attention",
  kind: "attentions",
  exchange: "TPEx",
  market: "OTC",
  buildRequest: (range) => buildTpexRequest("bulletin/attention", buildRangeParameters(range)),
  parseResponse: (text, range) => parseAttentionRows(readRangeRows(text, range, HEADER), range),
};
