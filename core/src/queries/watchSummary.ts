import { listFlags } from "../metrics/markers";
import type { Institution } from "../schemas/enums";
import { reasonSchema } from "../schemas/figures";
import type { WatchSummaryQuery } from "../schemas/requests";
import type { List } from "../schemas/responses";
import type { Snapshot } from "../schemas/snapshot";
import type { WatchRow } from "../schemas/watchSummary";
import { buildRow, getMetricValue, getStocksByCode, type IndexedStock } from "./listHelpers";
import { listUpcomingEvents } from "./upcomingEvents";
import { listWatchNotes } from "./watchNotes";

export * from "./dailySummary";

const NET_FIELDS = { FOREIGN: "foreignNetShares", TRUST: "trustNetShares", DEALER: "dealerNetShares" } as const;
const REASON_KINDS = new Set(reasonSchema.options.map(({ shape }) => shape.kind.value));

export function buildWatchRow(snapshot: Snapshot, entry: IndexedStock): WatchRow {
  const { stock, index } = entry;
  const getNetShares = (group: Institution): number =>
    getMetricValue(snapshot, index, { metric: "netShares", group, days: 1 }) ?? 0;
  // The snapshot of a newer server can have other kinds.
  const reasons = stock.reasons.filter(({ kind }) => REASON_KINDS.has(kind));
  return buildRow(stock, {
    isQuoted: stock.isQuoted,
    foreignNetShares: getNetShares("FOREIGN"),
    trustNetShares: getNetShares("TRUST"),
    dealerNetShares: getNetShares("DEALER"),
    score: getMetricValue(snapshot, index, { metric: "score" }),
    flags: listFlags(reasons),
    reasons,
    volume: getMetricValue(snapshot, index, { metric: "volume" }),
    averageTradedValue: getMetricValue(snapshot, index, { metric: "averageTradedValue" }),
    notes: listWatchNotes(snapshot, entry),
    upcomingEvents: listUpcomingEvents(snapshot, stock),
  });
}

/** A group's net for display: null in place of the zero of a security that did not trade on the data date. */
export function getTradedNetShares(row: WatchRow, group: Institution): number | null {
  const netShares = row[NET_FIELDS[group]];
  return netShares === 0 && !row.volume ? null : netShares;
}

/** Rows follow the order of `codes`. Halted securities are included and unknown codes are omitted. */
export function queryWatchSummary(snapshot: Snapshot, { codes, limit }: WatchSummaryQuery): List<WatchRow> {
  const stocksByCode = getStocksByCode(snapshot);
  const stocks = [...new Set(codes)].flatMap((code) => stocksByCode.get(code) ?? []);
  return { dataDate: snapshot.dataDate, rows: stocks.slice(0, limit).map((entry) => buildWatchRow(snapshot, entry)) };
}
