import { formatCompactDate } from "../cells";
import { parseMarginRows } from "../parsers/marginRows";
import type { ReportDefinition } from "../reportSource";
import { buildTwseRequest, readDailyTable, TWSE_DAILY_REPORT } from "./envelope";

const HEADER = [
  "代號",
  "名稱",
  "買進",
  "賣出",
  "現金償還",
  "前日餘額",
  "今日餘額",
  null,
  "買進",
  "賣出",
  "現券償還",
  "前日餘額",
  "今日餘額",
];
const COLUMNS = {
  margin: { previous: 5, opened: 2, closed: 3, repaid: 4, current: 6 },
  short: { previous: 11, opened: 9, closed: 8, repaid: 10, current: 12 },
};

export const twseMargins: ReportDefinition<"margins"> = {
  ...TWSE_DAILY_REPORT,
  name: "MI_MARGN",
  kind: "margins",
  buildRequest: ({ endDate }) =>
    buildTwseRequest("marginTrading/MI_MARGN", { date: formatCompactDate(endDate), selectType: "ALL" }),
  parseResponse: (text, { endDate }) => parseMarginRows(readDailyTable(text, endDate, HEADER).rows, "LISTED", COLUMNS),
};
