import type { ScheduleQuery, YieldQuery } from "../schemas/requests";
import type { List, ScheduleRow, YieldRow } from "../schemas/responses";
import type { Snapshot } from "../schemas/snapshot";
import { memoizeByReference } from "../utils/collections";
import { joinQuotedStocks, matchesMarketFilter, sortByValue } from "./listHelpers";

const getYieldRows = memoizeByReference((snapshot: Snapshot) => joinQuotedStocks(snapshot, snapshot.yields));

export function queryDividendYields(snapshot: Snapshot, query: YieldQuery): List<YieldRow> {
  const rows = getYieldRows(snapshot).filter((row) => matchesMarketFilter(row, query));
  return { dataDate: snapshot.dataDate, rows: sortByValue(rows, (row) => row.yieldPct, "DESC").slice(0, query.limit) };
}

export function queryDividendSchedule(snapshot: Snapshot, query: ScheduleQuery): List<ScheduleRow> {
  const { from = snapshot.dataDate, to, limit } = query;
  const events = snapshot.dividends.filter(({ exDate }) => exDate >= from && (to === undefined || exDate <= to));
  return { dataDate: snapshot.dataDate, rows: joinQuotedStocks(snapshot, events).slice(0, limit) };
}
