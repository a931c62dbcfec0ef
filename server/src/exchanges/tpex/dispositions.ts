import { parseDispositionRows } from "../parsers/dispositionRows";
import type { ReportDefinition } from "../reportSource";
import { buildRangeParameters, buildTpexRequest, readRangeRows } from "./envelope";

const HEADER = ["編號", "公布日期", "證券代號", "證券名稱", "累計", "處置起訖時間"];
const PERIOD_INDEX = 5;

export const tpexDispositions: ReportDefinition<"dispositions"> = {
  name: "disposal",
  kind: "dispositions",
  exchange: "TPEx",
  market: "OTC",
  buildRequest: (range) => buildTpexRequest("bulletin/disposal", buildRangeParameters(range)),
  parseResponse: (text, range) => parseDispositionRows(readRangeRows(text, range, HEADER), PERIOD_INDEX),
};
