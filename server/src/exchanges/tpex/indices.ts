import type { IndexRecord } from "@lotwise/core";
import { formatSlashedDate, parseDecimal, parseWesternDate } from "../cells";
import type { ReportDefinition } from "../reportSource";
import { assertDatesInMonth, type Row } from "../table";
import { buildTpexRequest, readEnvelope } from "./envelope";

const HEADER = ["日期", "開市", "最高", "最低", "收市", "漲/跌"];

function parseIndexRow(row: Row): IndexRecord {
  return {
    date: parseWesternDate(row[0]),
    market: "OTC",
    close: parseDecimal(row[4]),
    change: parseDecimal(row[5]),
    tradedValue: null,
  };
}

export const tpexIndices: ReportDefinition<"indices"> = {
  name: "inx",
  kind: "indices",
  exchange: "TPEx",
  market: "OTC",
  buildRequest: ({ startDate }) => buildTpexRequest("indexInfo/inx", { date: formatSlashedDate(startDate) }),
  parseResponse(text, { startDate }) {
    const records = readEnvelope(text, HEADER).rows.map(parseIndexRow);
    assertDatesInMonth(records, startDate);
    return { records };
  },
};
