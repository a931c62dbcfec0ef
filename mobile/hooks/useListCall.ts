import { createSnapshotApi, type List, type ListApi } from "@lotwise/core";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "@/contexts/services-context";
import type { LocalPublication } from "@/services/MarketSync";
import { queryKeys } from "./queryKeys";
import { useStore } from "./useStore";

export type ListQuery<Row> = UseQueryResult<List<Row>>;

export function usePublication(): LocalPublication | null {
  return useStore(useServices().marketSync, (state) => state.publication);
}

/** Answers on the device when it has a snapshot, and from the server otherwise. */
export function useListApi(): ListApi {
  const { api } = useServices();
  const publication = usePublication();
  return publication
    ? createSnapshotApi({ getSnapshot: () => publication.snapshot, getPreviousSnapshot: () => null })
    : api;
}

export function useListCall<Result>(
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
