import type { Market } from "@lotwise/core";
import { parseDecimal, parseInteger, parseText } from "../cells";
import type { Report } from "../reportSource";
import { parseDailyRows, type Row } from "../table";

const COLUMNS = { issuedShares: 3, heldShares: 5, holdingPct: 7 };
/** The exchanges truncate the percentage to two decimals. */
const PERCENT_TOLERANCE = 0.02;

export function parseHoldingRows(rows: readonly Row[], market: Market, codeIndex: number): Report<"holdings"> {
  return parseDailyRows(
    rows,
    (row, code) => {
      const issuedShares = parseInteger(row[COLUMNS.issuedShares]);
      const foreignHoldingPct = parseDecimal(parseText(row[COLUMNS.holdingPct]).replace("%", ""));
      const computedPct = (parseInteger(row[COLUMNS.heldShares]) / issuedShares) * 100;
      return {
        record: { code, market, foreignHoldingPct, issuedShares },
        isConsistent: Math.abs(computedPct - foreignHoldingPct) <= PERCENT_TOLERANCE,
      };
    },
    codeIndex,
  );
}
