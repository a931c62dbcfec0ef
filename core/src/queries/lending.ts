import type { LendingFigures } from "../schemas/figures";
import type { LendingQuery } from "../schemas/requests";
import type { LendingRow, List } from "../schemas/responses";
import type { Snapshot } from "../schemas/snapshot";
import { mapValues } from "../utils/collections";
import { memoizeByReference } from "../utils/memoize";
import { buildRow, matchesMarketFilter, sortByValue } from "./listHelpers";

/** Null when the stock is in none of the reports of the lending date. */
export function getLendingFigures(snapshot: Snapshot, stockIndex: number): LendingFigures | null {
  const figures = mapValues(snapshot.lending, (column) => column[stockIndex] ?? null);
  return Object.values(figures).some((value) => value !== null) ? figures : null;
}

const getLendingRows = memoizeByReference((snapshot: Snapshot) =>
  snapshot.stocks.flatMap((stock, index) => {
    const figures = getLendingFigures(snapshot, index);
    return stock.isQuoted && figures ? [buildRow(stock, figures)] : [];
  }),
);

/** `dataDate` is the lending date, which trails the snapshot's data date until the evening reports arrive. */
export function queryLending(snapshot: Snapshot, query: LendingQuery): List<LendingRow> {
  const rows = getLendingRows(snapshot).filter((row) => matchesMarketFilter(row, query));
  return {
    dataDate: snapshot.lendingDate ?? snapshot.dataDate,
    rows: sortByValue(rows, (row) => row[query.sort], query.dir).slice(0, query.limit),
  };
}
