import type { Edition } from "@lotwise/core";
import { addNetworkStateListener } from "expo-network";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useServices } from "@/contexts/services-context";
import type { SyncState } from "@/services/MarketSync";
import { useStore } from "./useStore";

export function useSyncState(): SyncState {
  return useStore(useServices().marketSync, (state) => state);
}

interface ShownPublication {
  dataDate: string | null;
  lendingDate: string | null;
  edition: Edition | null;
  historyDayCount: number | null;
}

/** Describes the data that lists show: the device's snapshot or, without one, the server's. */
export function useShownPublication(): ShownPublication {
  const { publication, meta } = useSyncState();
  const figures = publication?.snapshot ?? meta;
  return {
    dataDate: publication?.snapshot.dataDate ?? meta?.lastDataDate ?? null,
    lendingDate: figures?.lendingDate ?? null,
    edition: (publication ?? meta)?.edition ?? null,
    historyDayCount: figures?.historyDayCount ?? null,
  };
}

/** Syncs at launch, on returning to the foreground and on reconnecting. */
export function useAutomaticSync(): void {
  const { marketSync, refreshMarketData } = useServices();
  useEffect(() => {
    void marketSync.sync();
    const subscriptions = [
      AppState.addEventListener("change", (state) => {
        if (state === "active") void refreshMarketData();
      }),
      addNetworkStateListener(({ isConnected }) => {
        if (isConnected === false) marketSync.reportFailure();
        else if (marketSync.getState().status === "ERROR") void refreshMarketData();
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [marketSync, refreshMarketData]);
}
