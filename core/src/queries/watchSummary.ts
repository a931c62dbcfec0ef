import { getFlowSum } from "../metrics/flows";
import { compareReasons, listFlags } from "../metrics/markers";
import type { Reason } from "../schemas/figures";
import type { WatchSummaryQuery } from "../schemas/requests";
import type { List, WatchRow } from "../schemas/responses";
import type { Snapshot, StockSummary } from "../schemas/snapshot";
import { compareText } from "../utils/text";
import { buildRow, getStocksByCode } from "./listHelpers";

export function buildWatchRow(stock: StockSummary): WatchRow {
  return buildRow(stock, {
    isQuoted: stock.isQuoted,
    foreignNetShares: getFlowSum(stock.netShares, "FOREIGN", 1),
    trustNetShares: getFlowSum(stock.netShares, "TRUST", 1),
    dealerNetShares: getFlowSum(stock.netShares, "DEALER", 1),
    score: stock.score,
    flags: listFlags(stock.reasons),
    reasons: stock.reasons,
  });
}

/** Rows follow the order of `codes`. Halted securities are included and unknown codes are omitted. */
export function queryWatchSummary(snapshot: Snapshot, { codes, limit }: WatchSummaryQuery): List<WatchRow> {
  const stocksByCode = getStocksByCode(snapshot);
  const stocks = [...new Set(codes)].flatMap((code) => stocksByCode.get(code) ?? []);
  return { dataDate: snapshot.dataDate, rows: stocks.slice(0, limit).map(buildWatchRow) };
}

export interface SummaryItem {
  row: WatchRow;
  reason: Reason;
}

/** The flagged rows, each with its most significant reason, most significant first. */
export function listSummaryItems(rows: readonly WatchRow[]): SummaryItem[] {
  return rows
    .flatMap((row) => (row.reasons[0] ? [{ row, reason: row.reasons[0] }] : []))
    .sort((left, right) => compareReasons(left.reason, right.reason) || compareText(left.row.code, right.row.code));
}
