import { queryPartialStockDetail } from "@lotwise/core";
import { useQueries, useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "@/contexts/services-context";
import type { AppServices } from "@/services/appServices";
import { loadStockDetail, type StockDetailResult } from "@/services/stockDetails";
import { queryKeys } from "./queryKeys";
import { usePublication } from "./useListCall";
import { usePublicationId } from "./useSync";

function buildQueryOptions(
  services: AppServices,
  publicationId: string | null,
  code: string,
): UseQueryOptions<StockDetailResult> {
  return {
    queryKey: queryKeys.stockDetail(publicationId, code),
    queryFn: () => loadStockDetail(services, code),
    staleTime: ({ state }) => (state.data?.error ? 0 : Infinity),
  };
}

/** Shows the snapshot's figures at once, and the history when it arrives. */
export function useStockDetail(code: string): UseQueryResult<StockDetailResult> {
  const publication = usePublication();
  return useQuery({
    ...buildQueryOptions(useServices(), usePublicationId(), code),
    placeholderData: (previous): StockDetailResult | undefined => {
      const detail = publication && queryPartialStockDetail(publication.snapshot, code);
      const history = previous?.history?.stock.code === code ? previous.history : null;
      return detail ? { detail, history, error: null } : undefined;
    },
  });
}

/** Loads the details and keeps them in memory while the caller is mounted, without rendering it again. */
export function usePrefetchedStockDetails(codes: readonly string[]): void {
  const services = useServices();
  const publicationId = usePublicationId();
  useQueries({
    queries: codes.map((code) => ({ ...buildQueryOptions(services, publicationId, code), notifyOnChangeProps: [] })),
  });
}
