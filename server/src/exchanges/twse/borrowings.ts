import type { Market } from "@lotwise/core";
import { formatCompactDate, parseInteger, parseText } from "../cells";
import { ReportFormatError } from "../errors";
import type { ReportDefinition } from "../reportSource";
import { parseDailyRows } from "../table";
import { buildTwseRequest, readDailyTable, TWSE_DAILY_REPORT } from "./envelope";

const HEADER = [
  "證券代號",
  "證券名稱",
  "前日借券餘額(1)股",
  "本日異動股借券(2)",
  "本日異動股還券(3)",
  "本日借券餘額股(4)=(1)+(2)-(3)",
  null,
  null,
  "市場別",
];

function parseMarket(cell: unknown): Market {
  const label = parseText(cell);
  if (label === "集中市場") return "LISTED";
  if (label === "櫃檯買賣中心") return "OTC";
  throw new ReportFormatError(`expected a market name, received "${label}"`);
}

/** TWSE publishes borrowing balances for both markets. */
export const twseBorrowings: ReportDefinition<"borrowings"> = {
  ...TWSE_DAILY_REPORT,
  name: "TWT72U",
  kind: "borrowings",
  market: null,
  buildRequest: ({ endDate }) =>
    buildTwseRequest("lending/TWT72U", { date: formatCompactDate(endDate), selectType: "SLBNLB" }),
  parseResponse: (text, { endDate }) =>
    parseDailyRows(readDailyTable(text, endDate, HEADER).rows, (row, code) => {
      const borrowNew = parseInteger(row[3]);
      const borrowReturn = parseInteger(row[4]);
      const borrowBalance = parseInteger(row[5]);
      return {
        record: { code, market: parseMarket(row[8]), borrowNew, borrowReturn, borrowBalance },
        isConsistent: borrowBalance === parseInteger(row[2]) + borrowNew - borrowReturn,
      };
    }),
};
