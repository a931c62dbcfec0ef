import { formatSlashedDate, parseInteger, parseOptionalDecimal, parseOptionalPrice, parseText } from "../cells";
import { parseQuoteRows } from "../parsers/quoteRows";
import type { ReportDefinition } from "../reportSource";
import { buildTpexRequest, readDailyRows, TPEX_DAILY_REPORT } from "./envelope";

const HEADER = [
  "代號",
  "名稱",
  "收盤",
  "漲跌",
  "開盤",
  "最高",
  "最低",
  "均價",
  "成交股數",
  "成交金額(元)",
  "成交筆數",
  "最後買價",
  null,
  "最後賣價",
  null,
  "發行股數",
];

export const tpexQuotes: ReportDefinition<"quotes"> = {
  ...TPEX_DAILY_REPORT,
  name: "dailyQuotes",
  kind: "quotes",
  buildRequest: ({ endDate }) => buildTpexRequest("afterTrading/dailyQuotes", { date: formatSlashedDate(endDate) }),
  parseResponse: (text, { endDate }) =>
    parseQuoteRows(readDailyRows(text, endDate, HEADER), (row, code) => ({
      code,
      market: "OTC",
      name: parseText(row[1]),
      open: parseOptionalPrice(row[4]),
      high: parseOptionalPrice(row[5]),
      low: parseOptionalPrice(row[6]),
      close: parseOptionalPrice(row[2]),
      change: parseOptionalDecimal(row[3]),
      volume: parseInteger(row[8]),
      tradedValue: parseInteger(row[9]),
      issuedShares: parseInteger(row[15]),
    })),
};
