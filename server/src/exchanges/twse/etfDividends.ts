import { z } from "zod";
import { buildEtfDividendParameters, parseEtfDividendRows } from "../parsers/etfDividendRows";
import type { ReportDefinition } from "../reportSource";
import { parseJson, readRows, tableSchema } from "../table";
import { buildTwseRequest } from "./envelope";

const HEADER = [
  "證券代號",
  "證券簡稱",
  "除息交易日",
  "收益分配基準日",
  "收益分配發放日",
  "收益分配金額(每1受益權益單位)",
  null,
  "公告年度",
];

/** This is the only TWSE report with `status` in place of `stat`. */
const envelopeSchema = tableSchema.extend({ status: z.literal("ok") });

export const twseEtfDividends: ReportDefinition<"dividends"> = {
  name: "etfDiv",
  kind: "dividends",
  exchange: "TWSE",
  market: "LISTED",
  period: "LATEST",
  buildRequest: (range) => buildTwseRequest("ETF/etfDiv", buildEtfDividendParameters(range)),
  parseResponse(text, range) {
    const rows = readRows(parseJson(text, envelopeSchema), HEADER);
    return parseEtfDividendRows(
      rows.map((row) => [row[0], row[2], row[4], row[5], row[7]]),
      range,
    );
  },
};
