import { createSnapshotApi, type ListApi, type MarketApi, type PublishedSnapshot } from "@lotwise/core";
import type { MarketSync } from "./MarketSync";

/** Answers from `latest`, and a query with an earlier `date` from that day's snapshot. */
export function createDeviceListApi(marketSync: MarketSync, latest: PublishedSnapshot): ListApi {
  return createSnapshotApi({
    getSnapshot: (date = latest.dataDate) => (date === latest.dataDate ? latest : marketSync.loadPastDay(latest, date)),
    getPreviousSnapshot: () => marketSync.readPreviousDay(latest),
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
