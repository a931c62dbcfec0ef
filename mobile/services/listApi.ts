import {
  createSnapshotApi,
  getPreviousDataDate,
  type ListApi,
  type MarketApi,
  type PublishedSnapshot,
} from "@lotwise/core";
import type { MarketSync } from "./MarketSync";

/** Answers from `latest`, and a query with an earlier `date` from that day's snapshot, downloading it if necessary. */
export function createDeviceListApi(marketSync: MarketSync, latest: PublishedSnapshot): ListApi {
  const { snapshots } = marketSync;
  const previousDate = getPreviousDataDate(latest);
  return createSnapshotApi({
    async getSnapshot(date = latest.dataDate) {
      if (date === latest.dataDate) return latest;
      const stored = await snapshots.readPastDay(latest, date);
      return stored ?? marketSync.requestPublished(() => snapshots.downloadPastDay(latest, date));
    },
    // A screen does not wait for a download. The sync fetches this day, and the query then runs again.
    getPreviousSnapshot: () => (previousDate === null ? null : snapshots.readPastDay(latest, previousDate)),
  });
}

/** Answers from the server, with bodies of the shown publication only. */
export function createServerListApi(marketSync: MarketSync, api: MarketApi): ListApi {
  return {
    getRankings: (query) => marketSync.requestPublished(() => api.getRankings(query)),
    getLending: (query) => marketSync.requestPublished(() => api.getLending(query)),
    getDividendYields: (query) => marketSync.requestPublished(() => api.getDividendYields(query)),
    getDividendSchedule: (query) => marketSync.requestPublished(() => api.getDividendSchedule(query)),
    searchStocks: (query) => marketSync.requestPublished(() => api.searchStocks(query)),
    getWatchSummary: (query) => marketSync.requestPublished(() => api.getWatchSummary(query)),
    runScreen: (screen) => marketSync.requestPublished(() => api.runScreen(screen)),
    getMarketOverview: (query) => marketSync.requestPublished(() => api.getMarketOverview(query)),
  };
}
