import type {
  LendingQuery,
  LendingRow,
  MarketOverview,
  MarketQuery,
  RankingRow,
  RankingsQuery,
  ScheduleQuery,
  ScheduleRow,
  SearchQuery,
  SearchRow,
  WatchRow,
  YieldQuery,
  YieldRow,
} from "@lotwise/core";
import type { UseQueryResult } from "@tanstack/react-query";
import { type ListQuery, useListCall } from "./useListCall";

export function useRankings(query: RankingsQuery): ListQuery<RankingRow> {
  return useListCall("rankings", query, (api) => api.getRankings(query));
}

export function useLending(query: LendingQuery): ListQuery<LendingRow> {
  return useListCall("lending", query, (api) => api.getLending(query));
}

export function useDividendYields(query: YieldQuery): ListQuery<YieldRow> {
  return useListCall("yields", query, (api) => api.getDividendYields(query));
}

export function useDividendSchedule(query: ScheduleQuery): ListQuery<ScheduleRow> {
  return useListCall("schedule", query, (api) => api.getDividendSchedule(query));
}

export function useSearchResults(query: SearchQuery): ListQuery<SearchRow> {
  return useListCall("search", query, (api) => api.searchStocks(query));
}

export function useWatchSummary(codes: readonly string[]): ListQuery<WatchRow> {
  // Sorted, so that reordering the watchlist does not repeat the call.
  const query = { codes: [...codes].sort() };
  return useListCall("watchSummary", query, (api) => api.getWatchSummary(query));
}

export function useMarketOverview(query: MarketQuery): UseQueryResult<MarketOverview> {
  return useListCall("market", query, (api) => api.getMarketOverview(query));
}
