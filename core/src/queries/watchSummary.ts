import { compareReasons, listFlags } from "../metrics/markers";
import type { Institution } from "../schemas/enums";
import type { Reason } from "../schemas/figures";
import type { WatchSummaryQuery } from "../schemas/requests";
import type { List } from "../schemas/responses";
import type { Snapshot } from "../schemas/snapshot";
import type { WatchRow } from "../schemas/watchSummary";
import { compareText } from "../utils/text";
import { buildRow, getMetricValue, getStocksByCode, type IndexedStock } from "./listHelpers";

export function buildWatchRow(snapshot: Snapshot, { stock, index }: IndexedStock): WatchRow {
  const getNetShares = (group: Institution): number =>
    getMetricValue(snapshot, index, { metric: "netShares", group, days: 1 }) ?? 0;
  return buildRow(stock, {
    isQuoted: stock.isQuoted,
    foreignNetShares: getNetShares("FOREIGN"),
    trustNetShares: getNetShares("TRUST"),
    dealerNetShares: getNetShares("DEALER"),
    score: getMetricValue(snapshot, index, { metric: "score" }),
    flags: listFlags(stock.reasons),
    reasons: stock.reasons,
  });
}

/** Rows follow the order of `codes`. Halted securities are included and unknown codes are omitted. */
export function queryWatchSummary(snapshot: Snapshot, { codes, limit }: WatchSummaryQuery): List<WatchRow> {
  const stocksByCode = getStocksByCode(snapshot);
  const stocks = [...new Set(codes)].flatMap((code) => stocksByCode.get(code) ?? []);
  return { dataDate: snapshot.dataDate, rows: stocks.slice(0, limit).map((entry) => buildWatchRow(snapshot, entry)) };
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
