import type { PriceEventRecord } from "@lotwise/core";
import { parseOptionalPrice, parseRocDate } from "../cells";
import type { Report } from "../reportSource";
import { mapSecurityRows, type Header, type Row } from "../table";

/** Every such report starts with the date and the code, and has the reference price after the previous close. */
export interface PriceEventLayout {
  path: string;
  type: PriceEventRecord["type"];
  header: Header;
  previousCloseIndex: number;
  basePriceIndex: number;
}

export function parsePriceEventRows(rows: readonly Row[], layout: PriceEventLayout): Report<"priceEvents"> {
  const records = mapSecurityRows(rows, 1, (row, code) => {
    const previousClose = parseOptionalPrice(row[layout.previousCloseIndex]);
    const referencePrice = parseOptionalPrice(row[layout.previousCloseIndex + 1]);
    const basePrice = parseOptionalPrice(row[layout.basePriceIndex]);
    // A future event is listed without prices.
    if (previousClose === null || referencePrice === null || basePrice === null) return null;
    return { code, date: parseRocDate(row[0]), type: layout.type, previousClose, referencePrice, basePrice };
  });
  return { records: records.filter((record) => record !== null) };
}
