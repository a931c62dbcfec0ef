import { formatCompactDate, parseRocDate } from "../cells";
import type { ReportDefinition } from "../reportSource";
import { assertResponseDate, readRows } from "../table";
import { buildTwseRequest, readEnvelope } from "./envelope";

const HEADER = ["日期", "成交股數"];
const MONTH_LENGTH = "2026-10".length;

/** An unplanned closure is absent here but is never added to the holiday schedule. */
export const twseTradingDays: ReportDefinition<"tradingDays"> = {
  name: "FMTQIK",
  kind: "tradingDays",
  exchange: "TWSE",
  market: null,
  coverage: "MONTH",
  buildRequest: ({ startDate }) => buildTwseRequest("afterTrading/FMTQIK", { date: formatCompactDate(startDate) }),
  parseResponse(text, { startDate }) {
    const envelope = readEnvelope(text);
    if (!envelope) return { records: [] };
    const records = readRows(envelope, HEADER).map((row) => ({ date: parseRocDate(row[0]) }));
    for (const { date } of records) assertResponseDate(date.slice(0, MONTH_LENGTH), startDate.slice(0, MONTH_LENGTH));
    return { records };
  },
};
