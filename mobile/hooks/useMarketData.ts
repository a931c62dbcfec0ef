import {
  type Backtest,
  createSnapshotApi,
  type LendingQuery,
  type LendingRow,
  type List,
  type ListApi,
  type MarketOverview,
  type MarketQuery,
  queryPartialStockDetail,
  type RankingRow,
  type RankingsQuery,
  type ScheduleQuery,
  type ScheduleRow,
  type Screen,
  type ScreenRow,
  type SearchQuery,
  type SearchRow,
  type WatchRow,
  type YieldQuery,
  type YieldRow,
} from "@lotwise/core";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "@/contexts/services-context";
import type { LocalPublication } from "@/services/MarketSync";
import { loadStockDetail, type StockDetailResult } from "@/services/stockDetails";
import { queryKeys } from "./queryKeys";
import { useStore } from "./useStore";

export type ListQuery<Row> = UseQueryResult<List<Row>>;

function usePublication(): LocalPublication | null {
  return useStore(useServices().marketSync, (state) => state.publication);
}

/** Answers on the device when it has a snapshot, and from the server otherwise. */
export function useListApi(): ListApi {
  const { api } = useServices();
  const publication = usePublication();
  return publication ? createSnapshotApi(() => publication.snapshot) : api;
}

function useListCall<Result>(
  name: string,
  query: object,
  call: (api: ListApi) => Promise<Result>,
): UseQueryResult<Result> {
  const listApi = useListApi();
  const publication = usePublication();
  return useQuery({
    queryKey: queryKeys.list(publication?.publicationId, name, query),
    queryFn: () => call(listApi),
    placeholderData: keepPreviousData,
  });
}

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

export function useScreenResults({ logic, conditions }: Screen): ListQuery<ScreenRow> {
  // A saved screen also has a name, which stays on the device.
  const screen = { logic, conditions };
  return useListCall("screen", screen, (api) => api.runScreen(screen));
}

export function useMarketOverview(query: MarketQuery): UseQueryResult<MarketOverview> {
  return useListCall("market", query, (api) => api.getMarketOverview(query));
}

/** Shows the snapshot's figures at once, and the daily history when it arrives. */
export function useStockDetail(code: string): UseQueryResult<StockDetailResult> {
  const { api, marketSync } = useServices();
  const publication = usePublication();
  return useQuery({
    queryKey: queryKeys.stockDetail(publication?.publicationId, code),
    queryFn: () => loadStockDetail(api, marketSync, code),
    staleTime: ({ state }) => (state.data?.dailyHistory === "CURRENT" ? Infinity : 0),
    placeholderData: (previous): StockDetailResult | undefined => {
      if (previous?.detail.stock.code === code) return previous;
      const detail = publication && queryPartialStockDetail(publication.snapshot, code);
      return detail ? { detail, dailyHistory: "MISSING" } : undefined;
    },
  });
}

export function useBacktest(screen: Screen): UseQueryResult<Backtest> {
  const { api } = useServices();
  const publication = usePublication();
  return useQuery({
    queryKey: queryKeys.backtest(publication?.publicationId, screen),
    queryFn: () => api.runBacktest(screen),
  });
}
