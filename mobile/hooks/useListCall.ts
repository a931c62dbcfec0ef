import type { List, ListApi } from "@lotwise/core";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "@/contexts/services-context";
import { createDeviceListApi, createServerListApi } from "@/services/listApi";
import type { LocalPublication } from "@/services/MarketSync";
import { queryKeys } from "./queryKeys";
import { useStore } from "./useStore";
import { useShownPublication } from "./useSync";

export type ListQuery<Row> = UseQueryResult<List<Row>>;

export function usePublication(): LocalPublication | null {
  return useStore(useServices().marketSync, (state) => state.publication);
}

/** Answers on the device when it has a snapshot, and from the server otherwise. */
export function useListApi(): ListApi {
  const { api, marketSync } = useServices();
  const publication = usePublication();
  return publication ? createDeviceListApi(marketSync, publication.snapshot) : createServerListApi(marketSync, api);
}

/** The previous result stays as a placeholder only while the next one is of the same day. */
export function useListCall<Result>(
  name: string,
  query: object,
  call: (api: ListApi) => Promise<Result>,
  { enabled = true }: { enabled?: boolean } = {},
): UseQueryResult<Result> {
  const listApi = useListApi();
  const { publicationId, dataDate } = useShownPublication();
  const downloadCount = useStore(useServices().marketSync.snapshots, (state) => state.pastDayDownloadCount);
  const deviceRevision = usePublication() && downloadCount;
  const date = ("date" in query ? query.date : undefined) ?? dataDate;
  return useQuery({
    queryKey: queryKeys.list(publicationId, deviceRevision, name, query),
    queryFn: () => call(listApi),
    enabled,
    meta: { date },
    placeholderData: (previousResult, previousQuery) =>
      previousQuery?.meta?.date === date ? previousResult : undefined,
  });
}
