import { z } from "zod";
import { buildEtfDividendParameters, parseEtfDividendRows } from "../parsers/etfDividendRows";
import type { ReportDefinition } from "../reportSource";
import { parseJson } from "../table";

const distributionsSchema = z.array(
  z.object({ stockNo: z.string(), divDate: z.string(), inDate: z.string(), amount: z.string(), year: z.string() }),
);

export const tpexEtfDividends: ReportDefinition<"dividends"> = {
  name: "etfExDiv",
  kind: "dividends",
  exchange: "TPEx",
  market: "OTC",
  period: "LATEST",
  buildRequest: (range) => ({
    url: "https://info.tpex.org.tw/api/etfExDiv",
    form: { ...buildEtfDividendParameters(range), lang: "zh-tw" },
  }),
  parseResponse(text, range) {
    const distributions = parseJson(text, distributionsSchema);
    const rows = distributions.map(({ stockNo, divDate, inDate, amount, year }) => [
      stockNo,
      divDate,
      inDate,
      amount,
      year,
    ]);
    return parseEtfDividendRows(rows, range);
  },
};
