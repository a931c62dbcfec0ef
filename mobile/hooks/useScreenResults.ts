import type { Backtest, Screen, ScreenResult } from "@lotwise/core";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "@/contexts/services-context";
import { queryKeys } from "./queryKeys";
import { useListCall, usePublication } from "./useListCall";

export function useScreenResults({ logic, conditions }: Screen): UseQueryResult<ScreenResult> {
  // A saved screen also has a name, which stays on the device.
  const screen = { logic, conditions };
  return useListCall("screen", screen, (api) => api.runScreen(screen));
}

export function useBacktest(screen: Screen): UseQueryResult<Backtest> {
  const { api } = useServices();
  const publication = usePublication();
  return useQuery({
    queryKey: queryKeys.backtest(publication?.publicationId, screen),
    queryFn: () => api.runBacktest(screen),
  });
}
