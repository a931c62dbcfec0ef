import type { Group, Market } from "../schemas/enums";
import type { MarketTotal } from "../schemas/figures";
import type { MarketQuery } from "../schemas/requests";
import type { MarketOverview } from "../schemas/responses";
import type { Snapshot } from "../schemas/snapshot";
import { listDatedDays } from "../snapshot/snapshotDates";
import { computeSum, roundToCents } from "../utils/numbers";
import { getColumn, sortByValue } from "./listHelpers";

function rankIndustries(snapshot: Snapshot, { group, period }: MarketQuery): MarketOverview["industries"] {
  if (period > snapshot.historyDayCount) return [];
  const netAmounts = getColumn(snapshot, { metric: "netAmount", group, days: period });
  const amounts = new Map<string, number>();
  for (const [index, { industry, isQuoted }] of snapshot.stocks.entries()) {
    if (industry === null || !isQuoted) continue;
    amounts.set(industry, (amounts.get(industry) ?? 0) + (netAmounts[index] ?? 0));
  }
  const industries = [...amounts].map(([industry, amount]) => ({ industry, netAmount: roundToCents(amount) }));
  return sortByValue(industries, ({ netAmount }) => netAmount, "DESC");
}

/** `query` selects the industry figures. `totals` always covers every group and both markets. */
export function queryMarketOverview(snapshot: Snapshot, query: MarketQuery): MarketOverview {
  return {
    dataDate: snapshot.dataDate,
    dates: listDatedDays(snapshot),
    totals: snapshot.marketTotals,
    indices: snapshot.indices,
    futures: snapshot.futures,
    industries: rankIndustries(snapshot, query),
  };
}

/** The official net amount over `dates`. Null when the report of one of them is missing. */
export function sumMarketTotals(
  totals: readonly MarketTotal[],
  market: Market,
  group: Group,
  dates: readonly string[],
): number | null {
  const selected = totals.filter(
    (total) => total.market === market && (group === "ALL" || total.group === group) && dates.includes(total.date),
  );
  const isComplete = dates.every((date) => selected.some((total) => total.date === date));
  return isComplete ? computeSum(selected.map((total) => total.netAmount)) : null;
}
