import type { SortDirection } from "../schemas/enums";
import type { StockRow } from "../schemas/figures";
import type { MarketFilter } from "../schemas/requests";
import type { Snapshot, StockSummary } from "../schemas/snapshot";
import { memoizeByReference } from "../utils/collections";

export const getStocksByCode = memoizeByReference(
  (snapshot: Snapshot): ReadonlyMap<string, StockSummary> =>
    new Map(snapshot.stocks.map((stock) => [stock.code, stock])),
);

/** The fields that every list row has, followed by `figures`. */
export function buildRow<Figures extends object>(stock: StockSummary, figures: Figures): StockRow & Figures {
  const { code, name, market, securityType, close, changePct } = stock;
  return { code, name, market, securityType, close, changePct, ...figures };
}

/** Adds the common fields to each row of a snapshot table, and drops halted and delisted securities. */
export function joinQuotedStocks<Row extends { code: string }>(
  snapshot: Snapshot,
  table: readonly Row[],
): (StockRow & Row)[] {
  const stocksByCode = getStocksByCode(snapshot);
  return table.flatMap((row) => {
    const stock = stocksByCode.get(row.code);
    return stock?.isQuoted ? [buildRow(stock, row)] : [];
  });
}

export function matchesMarketFilter(stock: StockRow, { market, securityType }: MarketFilter): boolean {
  return (
    (market === undefined || stock.market === market) &&
    (securityType === undefined || stock.securityType === securityType)
  );
}

/** Null sorts last in both directions. The sort is stable, so ties keep the snapshot's code order. */
export function sortByValue<Row>(
  rows: readonly Row[],
  getSortValue: (row: Row) => number | null,
  direction: SortDirection,
): Row[] {
  const sign = direction === "ASC" ? 1 : -1;
  return rows
    .map((row) => {
      const value = getSortValue(row);
      return { row, key: value === null ? Number.MAX_VALUE : sign * value };
    })
    .sort((left, right) => left.key - right.key)
    .map(({ row }) => row);
}
