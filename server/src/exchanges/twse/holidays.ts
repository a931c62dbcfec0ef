import { getYear, isoDateSchema } from "@lotwise/core";
import { formatCompactDate, parseText } from "../cells";
import { ReportFormatError } from "../errors";
import type { ReportDefinition } from "../reportSource";
import { readRows } from "../table";
import { buildTwseRequest, readEnvelope } from "./envelope";

const HEADER = ["日期", "名稱"];
/** The schedule also lists the first and last trading days around a holiday. */
const TRADING_DAY_NAME_PATTERN = /(開始|最後)交易日/;

function parseHolidayDate(cell: unknown, year: number): string {
  const date = parseText(cell);
  if (isoDateSchema.safeParse(date).success && getYear(date) === year) return date;
  throw new ReportFormatError(`expected an ISO date in ${year}, received "${date}"`);
}

export const twseHolidays: ReportDefinition<"holidays"> = {
  name: "holidaySchedule",
  kind: "holidays",
  exchange: "TWSE",
  market: null,
  buildRequest: ({ startDate }) =>
    buildTwseRequest("holidaySchedule/holidaySchedule", { date: formatCompactDate(startDate) }),
  parseResponse(text, { startDate }) {
    const envelope = readEnvelope(text);
    if (!envelope) return { records: [] };
    const closures = readRows(envelope, HEADER).filter((row) => !TRADING_DAY_NAME_PATTERN.test(parseText(row[1])));
    return { records: closures.map((row) => ({ date: parseHolidayDate(row[0], getYear(startDate)) })) };
  },
};
