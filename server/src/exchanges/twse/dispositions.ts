import { parseRocDate } from "../cells";
import { parseDispositionRows } from "../parsers/dispositionRows";
import type { ReportDefinition } from "../reportSource";
import { assertResponseDate, readRows } from "../table";
import { buildRangeParameters, buildTwseRequest, readEnvelope } from "./envelope";

const HEADER = ["編號", "公布日期", "證券代號", "證券名稱", "累計", "處置條件", "處置起迄時間"];
const PERIOD_INDEX = 6;
/** Only the title echoes the range. Its first date is the start. */
const TITLE_DATE_PATTERN = /\d{3}\/\d\d\/\d\d/;

export const twseDispositions: ReportDefinition<"dispositions"> = {
  name: "punish",
  kind: "dispositions",
  exchange: "TWSE",
  market: "LISTED",
  buildRequest: (range) => buildTwseRequest("announcement/punish", buildRangeParameters(range)),
  parseResponse(text, { startDate }) {
    const envelope = readEnvelope(text);
    if (!envelope) return { records: [] };
    assertResponseDate(parseRocDate(TITLE_DATE_PATTERN.exec(envelope.title ?? "")?.[0] ?? envelope.title), startDate);
    return parseDispositionRows(readRows(envelope, HEADER), PERIOD_INDEX);
  },
};
