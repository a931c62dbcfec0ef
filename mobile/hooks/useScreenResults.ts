import { type Backtest, type Screen, type ScreenResult, screenSchema } from "@lotwise/core";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { ResultView } from "@/constants/screener";
import { useServices } from "@/contexts/services-context";
import { type DataGap, listDataGaps } from "@/utils/screenDataGaps";
import { queryKeys } from "./queryKeys";
import { useListCall } from "./useListCall";
import { usePublicationId, useShownPublication } from "./useSync";

export interface ScreenResults {
  /** Undefined until the first result arrives. */
  result: ScreenResult | undefined;
  error: Error | null;
  gaps: DataGap[];
  /** The rows of each view. Null when they are unknown. */
  rowsByView: Record<ResultView, ScreenResult["rows"] | null>;
}

const UNKNOWN_ROWS = { all: null, new: null, departed: null };

export function useScreenResults(screen: Screen): ScreenResults {
  // Drops a saved screen's name, which stays on the device.
  const request = screenSchema.parse(screen);
  const publication = useShownPublication();
  const { data: result, error } = useListCall("screen", request, (api) => api.runScreen(request));
  if (!result) return { result, error, gaps: [], rowsByView: UNKNOWN_ROWS };

  const { rows, departedRows, uncoveredMarkets } = result;
  const gaps = listDataGaps(publication, request, uncoveredMarkets);
  // No match on absent data says nothing about the market.
  if (rows.length === 0 && gaps.some(({ type }) => type !== "LATE"))
    return { result, error, gaps, rowsByView: UNKNOWN_ROWS };
  const newRows = departedRows && rows.filter(({ isNew }) => isNew);
  return { result, error, gaps, rowsByView: { all: rows, new: newRows, departed: departedRows } };
}

export function useBacktest(screen: Screen): UseQueryResult<Backtest> {
  const { api, marketSync } = useServices();
  return useQuery({
    queryKey: queryKeys.backtest(usePublicationId(), screen),
    queryFn: ({ signal }) => marketSync.requestPublished(() => api.runBacktest(screen, signal)),
  });
}
