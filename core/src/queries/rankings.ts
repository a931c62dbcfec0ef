import { getFlowSum, GROUP_INDEX } from "../metrics/flows";
import type { RankingsQuery } from "../schemas/requests";
import type { List, RankingRow } from "../schemas/responses";
import type { Snapshot, StockSummary } from "../schemas/snapshot";
import { computePercent } from "../utils/numbers";
import { matchesMarketFilter } from "./listHelpers";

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

/** One literal, not `buildRow`: an interpreter copies spread properties several times more slowly. */
function buildRankingRow(stock: StockSummary, rank: number, { group, period }: RankingsQuery): RankingRow {
  const { code, name, market, securityType, close, changePct } = stock;
  const netShares = getFlowSum(stock.netShares, group, period);
  const netAmount = getFlowSum(stock.netAmounts, group, period);
  const streakDays = stock.streakDays[GROUP_INDEX[group]];
  const netCapitalPct = computePercent(netShares, stock.issuedShares);
  return { code, name, market, securityType, close, changePct, rank, netShares, netAmount, streakDays, netCapitalPct };
}

export function queryRankings(snapshot: Snapshot, query: RankingsQuery): List<RankingRow> {
  const { dataDate } = snapshot;
  if (query.period > snapshot.historyDayCount) return { dataDate, rows: [] };

  const getSortValue = createSortValueGetter(query);
  const sign = query.side === "BUY" ? 1 : -1;
  const matches: { stock: StockSummary; magnitude: number }[] = [];
  for (const stock of snapshot.stocks) {
    const magnitude = sign * getSortValue(stock);
    if (magnitude > 0 && matchesFilters(stock, query)) matches.push({ stock, magnitude });
  }
  // The sort is stable, so ties keep the snapshot's code order.
  matches.sort((left, right) => right.magnitude - left.magnitude);
  const rows = matches.slice(0, query.limit).map(({ stock }, index) => buildRankingRow(stock, index + 1, query));
  return { dataDate, rows };
}
