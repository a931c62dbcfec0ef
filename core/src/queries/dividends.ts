import type { ScheduleQuery, YieldQuery } from "../schemas/requests";
import type { List, ScheduleRow, YieldRow } from "../schemas/responses";
import type { Snapshot } from "../schemas/snapshot";
import { memoizeByReference } from "../utils/memoize";
import { buildRow, getStocksByCode, matchesMarketFilter, sortByValue } from "./listHelpers";

const getYieldRows = memoizeByReference((snapshot: Snapshot) =>
  snapshot.yields.flatMap((yearlyYield) => {
    const stock = getStocksByCode(snapshot).get(yearlyYield.code)?.stock;
    return stock?.isQuoted ? [buildRow(stock, yearlyYield)] : [];
  }),
);

export function queryDividendYields(snapshot: Snapshot, query: YieldQuery): List<YieldRow> {
  const rows = getYieldRows(snapshot).filter((row) => matchesMarketFilter(row, query));
  return { dataDate: snapshot.dataDate, rows: sortByValue(rows, (row) => row.yieldPct, "DESC").slice(0, query.limit) };
}

/** Halted securities are included: one can trade again by its last day to buy. */
export function queryDividendSchedule(snapshot: Snapshot, query: ScheduleQuery): List<ScheduleRow> {
  const { from = snapshot.dataDate, to, limit } = query;
  const rows = snapshot.dividends
    .filter(({ exDate }) => exDate >= from && (to === undefined || exDate <= to))
    .flatMap((event) => {
      const stock = getStocksByCode(snapshot).get(event.code)?.stock;
      return stock && matchesMarketFilter(stock, query) ? [buildRow(stock, event)] : [];
    });
  return { dataDate: snapshot.dataDate, rows: rows.slice(0, limit) };
}
