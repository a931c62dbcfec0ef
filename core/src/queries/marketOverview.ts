import type { FuturesRecord, IndexRecord } from "../datasets/records";
import { type Group, GROUPS, type Market, MARKETS } from "../schemas/enums";
import type { MarketTotal } from "../schemas/figures";
import type { MarketQuery } from "../schemas/requests";
import type { MarketOverview, MarketSummary } from "../schemas/responses";
import type { Snapshot } from "../schemas/snapshot";
import { listDatedDays } from "../snapshot/snapshotDates";
import { buildRecord } from "../utils/collections";
import { computePercent, computeSum, roundToCents } from "../utils/numbers";
import { isCommonStock } from "../utils/securityType";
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

/** From the close before the first of `dates` to the close of the last. */
function computeIndexChangePct({ indices }: Snapshot, market: Market, dates: readonly string[]): number | null {
  const first = findIndexRecord(indices, market, dates[0]);
  const last = findIndexRecord(indices, market, dates.at(-1));
  if (!first || !last) return null;
  const baseClose = first.close - first.change;
  return computePercent(last.close - baseClose, baseClose);
}

function summarizeMarket(snapshot: Snapshot, market: Market, { period }: MarketQuery): MarketSummary {
  const dates = snapshot.recentDates.slice(-period);
  const isPeriodStored = dates.length === period;
  const changes = snapshot.stocks
    .filter((stock) => stock.market === market && isCommonStock(stock.code))
    .map(({ changePct }) => changePct ?? 0);
  return {
    netAmounts: buildRecord(GROUPS, (group) =>
      isPeriodStored ? sumMarketTotals(snapshot.marketTotals, market, group, dates) : null,
    ),
    indexChangePct: isPeriodStored ? computeIndexChangePct(snapshot, market, dates) : null,
    advancerCount: changes.filter((change) => change > 0).length,
    declinerCount: changes.filter((change) => change < 0).length,
  };
}

/** `query.period` applies to `markets` and `industries`, and `query.group` to `industries` alone. */
export function queryMarketOverview(snapshot: Snapshot, query: MarketQuery): MarketOverview {
  const dates = listDatedDays(snapshot);
  const isCovered = ({ date }: { date: string }): boolean => dates.includes(date);
  return {
    dataDate: snapshot.dataDate,
    dates,
    totals: snapshot.marketTotals.filter(isCovered),
    indices: snapshot.indices.filter(isCovered),
    futures: snapshot.futures.filter(isCovered),
    markets: buildRecord(MARKETS, (market) => summarizeMarket(snapshot, market, query)),
    industries: rankIndustries(snapshot, query),
  };
}

export function findIndexRecord(
  indices: readonly IndexRecord[],
  market: Market,
  date?: string,
): IndexRecord | undefined {
  return indices.find((index) => index.market === market && index.date === date);
}

/** In contracts. Null when the report of `date` is missing. */
export function sumOpenInterest(futures: readonly FuturesRecord[], group: Group, date: string): number | null {
  const positions = futures.filter(
    (position) => position.date === date && (group === "ALL" || position.group === group),
  );
  return positions.length > 0 ? computeSum(positions.map(({ netOpenInterest }) => netOpenInterest)) : null;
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
