import type { Market } from "@lotwise/core";
import { parseInteger } from "../cells";
import type { Report } from "../reportSource";
import { parseDailyRows, type Row } from "../table";

export const DAY_TRADE_HEADER = ["證券代號", "證券名稱", "暫停現股賣出後現款買進當沖註記", "當日沖銷交易成交股數"];

export function parseDayTradeRows(rows: readonly Row[], market: Market): Report<"dayTrades"> {
  return parseDailyRows(rows, (row, code) => ({ record: { code, market, dayTradeShares: parseInteger(row[3]) } }));
}
