import type { Market } from "@lotwise/core";
import { parseLotsAsShares } from "../cells";
import type { Report } from "../reportSource";
import { parseDailyRows, type Row } from "../table";

interface BalanceColumns {
  previous: number;
  opened: number;
  closed: number;
  repaid: number;
  current: number;
}

function parseBalance(row: Row, columns: BalanceColumns): { balance: number; change: number; isConsistent: boolean } {
  const parseColumn = (name: keyof BalanceColumns): number => parseLotsAsShares(row[columns[name]]);
  const balance = parseColumn("current");
  // The previous balance comes from the same row, because it need not equal the previous day's report.
  const change = balance - parseColumn("previous");
  const isConsistent = change === parseColumn("opened") - parseColumn("closed") - parseColumn("repaid");
  return { balance, change, isConsistent };
}

/** These are the only reports whose quantities are lots. */
export function parseMarginRows(
  rows: readonly Row[],
  market: Market,
  columns: { margin: BalanceColumns; short: BalanceColumns },
): Report<"margins"> {
  return parseDailyRows(rows, (row, code) => {
    const margin = parseBalance(row, columns.margin);
    const short = parseBalance(row, columns.short);
    return {
      record: {
        code,
        market,
        marginBalance: margin.balance,
        marginChange: margin.change,
        shortBalance: short.balance,
        shortChange: short.change,
      },
      isConsistent: margin.isConsistent && short.isConsistent,
    };
  });
}
