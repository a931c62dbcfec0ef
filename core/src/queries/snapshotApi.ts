import type { ListApi } from "../schemas/marketApi";
import type { Snapshot } from "../schemas/snapshot";
import { queryDividendSchedule, queryDividendYields } from "./dividends";
import { queryLending } from "./lending";
import { queryMarketOverview } from "./marketOverview";
import { queryRankings } from "./rankings";
import { queryScreen } from "./screen";
import { querySearch } from "./search";
import { queryWatchSummary } from "./watchSummary";

export interface SnapshotSource {
  /** Without `date`, the latest. */
  getSnapshot: (date?: string) => Snapshot | Promise<Snapshot>;
  /** Of the trading day before the latest. Null when the source does not have it. */
  getPreviousSnapshot: () => Snapshot | null | Promise<Snapshot | null>;
}

/** Answers each list call from snapshots. */
export function createSnapshotApi({ getSnapshot, getPreviousSnapshot }: SnapshotSource): ListApi {
  return {
    getRankings: async (query) => queryRankings(await getSnapshot(query.date), query),
    getLending: async (query) => queryLending(await getSnapshot(query.date), query),
    getDividendYields: async (query) => queryDividendYields(await getSnapshot(), query),
    getDividendSchedule: async (query) => queryDividendSchedule(await getSnapshot(), query),
    searchStocks: async (query) => querySearch(await getSnapshot(), query),
    getWatchSummary: async (query) => queryWatchSummary(await getSnapshot(), query),
    runScreen: async (screen) => queryScreen(await getSnapshot(), await getPreviousSnapshot(), screen),
    getMarketOverview: async (query) => queryMarketOverview(await getSnapshot(query.date), query),
  };
}
