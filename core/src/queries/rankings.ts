import { getFlowSum, GROUP_INDEX } from "../metrics/flows";
import type { RankingsQuery } from "../schemas/requests";
import type { List, RankingRow } from "../schemas/responses";
import type { Snapshot, StockSummary } from "../schemas/snapshot";
import { computePercent } from "../utils/numbers";
import { buildRow, matchesMarketFilter, sortByValue } from "./listHelpers";

/** Zero leaves a security out of both sides. */
function createSortValueGetter({ sort, group, period }: RankingsQuery): (stock: StockSummary) => number {
  switch (sort) {
    case "SHARES":
      return (stock) => getFlowSum(stock.netShares, group, period);
    case "AMOUNT":
      return (stock) => getFlowSum(stock.netAmounts, group, period);
    case "CAPITAL_PCT":
      return (stock) => (stock.issuedShares ? getFlowSum(stock.netShares, group, period) / stock.issuedShares : 0);
    case "STREAK":
      return (stock) => stock.streakDays[GROUP_INDEX[group]];
  }
}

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
  const { group, period, side } = query;
  if (period > snapshot.historyDayCount) return { dataDate, rows: [] };

  const getSortValue = createSortValueGetter(query);
  const sign = side === "BUY" ? 1 : -1;
  const stocks = snapshot.stocks.filter((stock) => sign * getSortValue(stock) > 0 && matchesFilters(stock, query));
  const rows = sortByValue(stocks, getSortValue, side === "BUY" ? "DESC" : "ASC")
    .slice(0, query.limit)
    .map((stock, index) => {
      const netShares = getFlowSum(stock.netShares, group, period);
      return buildRow(stock, {
        rank: index + 1,
        netShares,
        netAmount: getFlowSum(stock.netAmounts, group, period),
        streakDays: stock.streakDays[GROUP_INDEX[group]],
        netCapitalPct: computePercent(netShares, stock.issuedShares),
      });
    });
  return { dataDate, rows };
}
