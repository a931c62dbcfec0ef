import type { Market } from "@lotwise/core";
import { parseInteger } from "../cells";
import type { Report } from "../reportSource";
import { parseDailyRows, type Row } from "../table";

/** The 借券賣出 group. Columns 2 to 7 have similar names but hold margin short sales. */
const COLUMNS = { previous: 8, sold: 9, returned: 10, adjustment: 11, current: 12 };

export function parseShortSaleRows(rows: readonly Row[], market: Market): Report<"shortSales"> {
  return parseDailyRows(rows, (row, code) => {
    const soldShares = parseInteger(row[COLUMNS.sold]);
    const returnedShares = parseInteger(row[COLUMNS.returned]);
    const outstandingShares = parseInteger(row[COLUMNS.current]);
    const change = soldShares - returnedShares + parseInteger(row[COLUMNS.adjustment]);
    return {
      record: { code, market, soldShares, returnedShares, outstandingShares },
      isConsistent: outstandingShares === parseInteger(row[COLUMNS.previous]) + change,
    };
  });
}
