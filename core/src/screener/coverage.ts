// A condition fails where its metric has no value. These functions tell that apart from a result without matches.
import { getColumn } from "../queries/listHelpers";
import { type Market, MARKETS } from "../schemas/enums";
import type { Condition, Screen } from "../schemas/screen";
import type { Snapshot } from "../schemas/snapshot";
import { getMetricDate } from "../snapshot/missingReports";
import { listBounds } from "./conditions";

function isCovered(snapshot: Snapshot, condition: Condition, market: Market): boolean {
  return listBounds(condition).every((bound) =>
    getColumn(snapshot, bound).some((value, index) => value !== null && snapshot.stocks[index]?.market === market),
  );
}

/** For each condition, the screen's markets in which no security has a value for it. */
export function listUncoveredMarkets(snapshot: Snapshot, screen: Screen): Market[][] {
  const selectedMarkets = screen.market ? [screen.market] : MARKETS;
  const markets = selectedMarkets.filter((market) => snapshot.stocks.some((stock) => stock.market === market));
  return screen.conditions.map((condition) => markets.filter((market) => !isCovered(snapshot, condition, market)));
}

/**
 * False when entries and exits would describe the reports and not the market: a condition is covered on only one of the
 * two days, or every condition repeats the previous day's values.
 */
export function canCompareMatches(snapshot: Snapshot, previousSnapshot: Snapshot, screen: Screen): boolean {
  const hasCurrentMetric = screen.conditions
    .flatMap(listBounds)
    .some(({ metric }) => getMetricDate(snapshot, metric) === snapshot.dataDate);
  const serializeCoverage = (day: Snapshot): string => JSON.stringify(listUncoveredMarkets(day, screen));
  return hasCurrentMetric && serializeCoverage(snapshot) === serializeCoverage(previousSnapshot);
}
