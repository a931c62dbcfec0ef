import { formatCompactDate, parseDecimal, parseInteger, parseOptionalPrice, parseText } from "../cells";
import { ReportFormatError } from "../errors";
import { parseQuoteRows } from "../parsers/quoteRows";
import type { ReportDefinition } from "../reportSource";
import { buildTwseRequest, readDailyTable, TWSE_DAILY_REPORT } from "./envelope";

const HEADER = [
  "證券代號",
  "證券名稱",
  "成交股數",
  "成交筆數",
  "成交金額",
  "開盤價",
  "最高價",
  "最低價",
  "收盤價",
  "漲跌(+/-)",
  "漲跌價差",
];

/** The sign is markup such as `<p style= color:red>+</p>`. X means "not compared" and comes with a false 0.00. */
function parseChange(signCell: unknown, amountCell: unknown): number | null {
  const sign = parseText(signCell).replace(/<[^>]*>|\s/g, "");
  if (sign === "X") return null;
  if (sign === "-") return -parseDecimal(amountCell);
  if (sign === "+" || sign === "") return parseDecimal(amountCell);
  throw new ReportFormatError(`expected a change sign, received "${sign}"`);
}

export const twseQuotes: ReportDefinition<"quotes"> = {
  ...TWSE_DAILY_REPORT,
  name: "MI_INDEX",
  kind: "quotes",
  buildRequest: ({ endDate }) =>
    buildTwseRequest("afterTrading/MI_INDEX", { date: formatCompactDate(endDate), type: "ALLBUT0999" }),
  parseResponse: (text, { endDate }) =>
    parseQuoteRows(readDailyTable(text, endDate, HEADER).rows, (row, code) => ({
      code,
      market: "LISTED",
      name: parseText(row[1]),
      open: parseOptionalPrice(row[5]),
      high: parseOptionalPrice(row[6]),
      low: parseOptionalPrice(row[7]),
      close: parseOptionalPrice(row[8]),
      change: parseChange(row[9], row[10]),
      volume: parseInteger(row[2]),
      tradedValue: parseInteger(row[4]),
      issuedShares: null,
    })),
};
