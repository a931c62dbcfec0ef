import type { LendingQuery } from "../schemas/requests";
import type { LendingRow, List } from "../schemas/responses";
import type { Snapshot } from "../schemas/snapshot";
import { memoizeByReference } from "../utils/collections";
import { joinQuotedStocks, matchesMarketFilter, sortByValue } from "./listHelpers";

const getLendingRows = memoizeByReference((snapshot: Snapshot) => joinQuotedStocks(snapshot, snapshot.lending));

/** `dataDate` is the lending date, which trails the snapshot's data date until the evening reports arrive. */
export function queryLending(snapshot: Snapshot, query: LendingQuery): List<LendingRow> {
  const rows = getLendingRows(snapshot).filter((row) => matchesMarketFilter(row, query));
  return {
    dataDate: snapshot.lendingDate ?? snapshot.dataDate,
    rows: sortByValue(rows, (row) => row[query.sort], query.dir).slice(0, query.limit),
  };
}
