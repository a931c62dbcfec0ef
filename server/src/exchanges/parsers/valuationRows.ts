import type { Market } from "@lotwise/core";
import { parseOptionalPrice } from "../cells";
import type { Report } from "../reportSource";
import { parseDailyRows, type Row } from "../table";

/** The reports' yield is not read: it includes stock dividends and follows the fiscal year, unlike the yield ranking. */
export function parseValuationRows(
  rows: readonly Row[],
  market: Market,
  columns: { priceEarningsRatio: number; priceBookRatio: number },
): Report<"valuations"> {
  return parseDailyRows(rows, (row, code) => ({
    record: {
      code,
      market,
      priceEarningsRatio: parseOptionalPrice(row[columns.priceEarningsRatio]),
      priceBookRatio: parseOptionalPrice(row[columns.priceBookRatio]),
    },
  }));
}
