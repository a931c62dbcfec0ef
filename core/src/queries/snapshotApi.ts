import type { ListApi } from "../schemas/marketApi";
import type { Snapshot } from "../schemas/snapshot";
import { queryDividendSchedule, queryDividendYields } from "./dividends";
import { queryLending } from "./lending";
import { queryMarketOverview } from "./marketOverview";
import { queryRankings } from "./rankings";
import { queryScreen } from "./screen";
import { querySearch } from "./search";
import { queryWatchSummary } from "./watchSummary";

/** Answers each list call from the snapshot that `getSnapshot` supplies. */
export function createSnapshotApi(getSnapshot: () => Snapshot | Promise<Snapshot>): ListApi {
  return {
    getRankings: async (query) => queryRankings(await getSnapshot(), query),
    getLending: async (query) => queryLending(await getSnapshot(), query),
    getDividendYields: async (query) => queryDividendYields(await getSnapshot(), query),
    getDividendSchedule: async (query) => queryDividendSchedule(await getSnapshot(), query),
    searchStocks: async (query) => querySearch(await getSnapshot(), query),
    getWatchSummary: async (query) => queryWatchSummary(await getSnapshot(), query),
    runScreen: async (screen) => queryScreen(await getSnapshot(), screen),
    getMarketOverview: async (query) => queryMarketOverview(await getSnapshot(), query),
  };
}
