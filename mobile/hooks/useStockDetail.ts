import { queryPartialStockDetail } from "@lotwise/core";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "@/contexts/services-context";
import { loadStockDetail, type StockDetailResult } from "@/services/stockDetails";
import { queryKeys } from "./queryKeys";
import { usePublication } from "./useListCall";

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
