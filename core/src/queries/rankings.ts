import { createFlowSumGetter, GROUP_INDEX } from "../metrics/flows";
import type { RankingsQuery } from "../schemas/requests";
import type { List, RankingRow } from "../schemas/responses";
import type { Snapshot, StockSummary } from "../schemas/snapshot";
import { computePercent } from "../utils/numbers";
import { matchesMarketFilter } from "./listHelpers";

/** Zero leaves a security out of both sides. */
function createSortValueGetter({ sort, group, period }: RankingsQuery): (stock: StockSummary) => number {
  const getSum = createFlowSumGetter(group, period);
  switch (sort) {
    case "SHARES":
      return (stock) => getSum(stock.netShares);
    case "AMOUNT":
      return (stock) => getSum(stock.netAmounts);
    case "CAPITAL_PCT":
      return (stock) => (stock.issuedShares ? getSum(stock.netShares) / stock.issuedShares : 0);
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

  const getSum = createFlowSumGetter(query.group, query.period);
  const groupIndex = GROUP_INDEX[query.group];
  // One literal, not `buildRow`: an interpreter copies spread properties several times more slowly.
  const rows = matches.slice(0, query.limit).map(({ stock }, index) => ({
    code: stock.code,
    name: stock.name,
    market: stock.market,
    securityType: stock.securityType,
    close: stock.close,
    changePct: stock.changePct,
    rank: index + 1,
    netShares: getSum(stock.netShares),
    netAmount: getSum(stock.netAmounts),
    streakDays: stock.streakDays[groupIndex],
    netCapitalPct: computePercent(getSum(stock.netShares), stock.issuedShares),
  }));
  return { dataDate, rows };
}
