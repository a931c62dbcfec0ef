import type { QuoteRecord } from "@lotwise/core";
import type { Report } from "../reportSource";
import { parseDailyRows, type Row } from "../table";

function hasConsistentPrices({ open, high, low, close }: QuoteRecord): boolean {
  if (open === null || high === null || low === null || close === null) return (open ?? high ?? low ?? close) === null;
  return low <= Math.min(open, close) && high >= Math.max(open, close);
}

export function parseQuoteRows(
  rows: readonly Row[],
  parseQuote: (row: Row, code: string) => QuoteRecord,
): Report<"quotes"> {
  return parseDailyRows(rows, (row, code) => {
    const record = parseQuote(row, code);
    return { record, isConsistent: hasConsistentPrices(record) };
  });
}
