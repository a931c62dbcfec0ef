import { getMetricKey, type MetricReference } from "../metrics/registry";
import type { Market, SecurityType, SortDirection } from "../schemas/enums";
import type { StockRow } from "../schemas/figures";
import type { Column, Snapshot, StockSummary } from "../schemas/snapshot";
import { memoizeByReference } from "../utils/memoize";

/** A stock with its index in the snapshot's columns. */
export interface IndexedStock {
  stock: StockSummary;
  index: number;
}

export const listIndexedStocks = memoizeByReference((snapshot: Snapshot): readonly IndexedStock[] =>
  snapshot.stocks.map((stock, index) => ({ stock, index })),
);

export const getStocksByCode = memoizeByReference(
  (snapshot: Snapshot): ReadonlyMap<string, IndexedStock> =>
    new Map(listIndexedStocks(snapshot).map((entry) => [entry.stock.code, entry])),
);

/** Empty for a metric that the server does not have yet. */
export function getColumn(snapshot: Snapshot, reference: MetricReference): Column {
  return snapshot.metrics[getMetricKey(reference)] ?? [];
}

export function getMetricValue(snapshot: Snapshot, stockIndex: number, reference: MetricReference): number | null {
  return getColumn(snapshot, reference)[stockIndex] ?? null;
}

/** The fields that every list row has, followed by `figures`. */
export function buildRow<Figures extends object>(stock: StockSummary, figures: Figures): StockRow & Figures {
  const { code, name, market, securityType, close, closeDate, changePct, restriction } = stock;
  return { code, name, market, securityType, close, closeDate, changePct, restriction, ...figures };
}

export function matchesMarketFilter(
  stock: Pick<StockRow, "market" | "securityType">,
  { market, securityType }: { market?: Market | null; securityType?: SecurityType | null },
): boolean {
  return (!market || stock.market === market) && (!securityType || stock.securityType === securityType);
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
