import type { RankingSort } from "../schemas/enums";
import type { RankingsQuery } from "../schemas/requests";
import type { List, RankingRow } from "../schemas/responses";
import type { Snapshot, StockSummary } from "../schemas/snapshot";
import { computePercent } from "../utils/numbers";
import {
  buildRow,
  getColumn,
  type IndexedStock,
  listIndexedStocks,
  matchesMarketFilter,
  sortByValue,
} from "./listHelpers";

function matchesFilters(stock: StockSummary, query: RankingsQuery): boolean {
  const { close } = stock;
  const { industry, priceMin, priceMax } = query;
  return (
    stock.isQuoted &&
    matchesMarketFilter(stock, query) &&
    (industry === undefined || stock.industry === industry) &&
    (priceMin === undefined || (close !== null && close >= priceMin)) &&
    (priceMax === undefined || (close !== null && close <= priceMax))
  );
}

export function queryRankings(snapshot: Snapshot, query: RankingsQuery): List<RankingRow> {
  const { dataDate } = snapshot;
  const { group, period: days } = query;
  // Flows are stored for every published day, so only a longer period makes the columns below null.
  if (days > snapshot.historyDayCount) return { dataDate, rows: [] };

  const netShares = getColumn(snapshot, { metric: "netShares", group, days });
  const netAmounts = getColumn(snapshot, { metric: "netAmount", group, days });
  const streakDays = getColumn(snapshot, { metric: "streakDays", group });
  const streakNetShares = getColumn(snapshot, { metric: "streakNetShares", group });
  const streakNetAmounts = getColumn(snapshot, { metric: "streakNetAmount", group });
  const sortValueGetters: Record<RankingSort, (entry: IndexedStock) => number> = {
    SHARES: ({ index }) => netShares[index] ?? 0,
    AMOUNT: ({ index }) => netAmounts[index] ?? 0,
    CAPITAL_PCT: ({ stock, index }) => (stock.issuedShares ? (netShares[index] ?? 0) / stock.issuedShares : 0),
    STREAK: ({ index }) => streakDays[index] ?? 0,
  };

  const getSortValue = sortValueGetters[query.sort];
  const sign = query.side === "BUY" ? 1 : -1;
  const matches = listIndexedStocks(snapshot).filter(
    (entry) => sign * getSortValue(entry) > 0 && matchesFilters(entry.stock, query),
  );
  const rows = sortByValue(matches, getSortValue, query.side === "BUY" ? "DESC" : "ASC")
    .slice(0, query.limit)
    .map(({ stock, index }, rowIndex) =>
      buildRow(stock, {
        rank: rowIndex + 1,
        netShares: netShares[index] ?? 0,
        netAmount: netAmounts[index] ?? 0,
        streakDays: streakDays[index] ?? 0,
        streakNetShares: streakNetShares[index] ?? 0,
        streakNetAmount: streakNetAmounts[index] ?? 0,
        netCapitalPct: computePercent(netShares[index] ?? null, stock.issuedShares),
      }),
    );
  return { dataDate, rows };
}
