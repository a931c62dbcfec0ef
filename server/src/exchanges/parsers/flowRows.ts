import type { FlowRecord, Market, SecurityRecord } from "@lotwise/core";
import { parseInteger } from "../cells";
import type { Report } from "../reportSource";
import { parseDailyRows, type Row } from "../table";

/** Each group has a buy column at this index, followed by its sell and net columns. */
interface FlowColumns {
  foreign: number;
  trust: number;
  dealerOwn: number;
  dealerHedge: number;
  /** The net of all three groups. */
  totalNet: number;
}

function parseGroupCells(row: Row, buyIndex: number): { buy: number; sell: number; net: number } {
  return {
    buy: parseInteger(row[buyIndex]),
    sell: parseInteger(row[buyIndex + 1]),
    net: parseInteger(row[buyIndex + 2]),
  };
}

export function parseFlowRow(
  row: Row,
  columns: FlowColumns,
): { shares: Omit<FlowRecord, keyof SecurityRecord>; isConsistent: boolean } {
  const foreign = parseGroupCells(row, columns.foreign);
  const trust = parseGroupCells(row, columns.trust);
  const dealerOwn = parseGroupCells(row, columns.dealerOwn);
  const dealerHedge = parseGroupCells(row, columns.dealerHedge);
  return {
    shares: {
      foreignBuy: foreign.buy,
      foreignSell: foreign.sell,
      trustBuy: trust.buy,
      trustSell: trust.sell,
      dealerOwnBuy: dealerOwn.buy,
      dealerOwnSell: dealerOwn.sell,
      dealerHedgeBuy: dealerHedge.buy,
      dealerHedgeSell: dealerHedge.sell,
    },
    isConsistent:
      [foreign, trust, dealerOwn, dealerHedge].every(({ buy, sell, net }) => buy - sell === net) &&
      foreign.net + trust.net + dealerOwn.net + dealerHedge.net === parseInteger(row[columns.totalNet]),
  };
}

export function parseFlowRows(rows: readonly Row[], market: Market, columns: FlowColumns): Report<"flows"> {
  return parseDailyRows(rows, (row, code) => {
    const { shares, isConsistent } = parseFlowRow(row, columns);
    return { record: { code, market, ...shares }, isConsistent };
  });
}
