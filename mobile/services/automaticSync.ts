import { MarketApiError } from "@lotwise/core";
import { addNetworkStateListener, type NetworkState } from "expo-network";
import { AppState } from "react-native";
import type { AppServices } from "./appServices";
import { getShownPublicationId, type SyncState } from "./MarketSync";

const POLL_INTERVAL_MS = 30_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;
/** Also covers a device clock that is behind, and a publication between scheduled runs. */
const MAX_DELAY_MS = 15 * 60_000;

/** The time until an open app syncs again. `retryCount` is the count of scheduled syncs since the first failure. */
export function getSyncDelayMs(state: SyncState, retryCount: number, nowMs: number): number {
  const { status, meta } = state;
  if (status === "ERROR") return Math.min(POLL_INTERVAL_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
  if (!meta?.publicationId || meta.pipeline.status === "RUNNING") return POLL_INTERVAL_MS;
  // The snapshot came from a replica that had not loaded the publication yet.
  if (meta.publicationId !== getShownPublicationId(state)) return POLL_INTERVAL_MS;
  const { nextRunAt } = meta.pipeline;
  const timeToNextRunMs = nextRunAt === null ? Infinity : Math.max(Date.parse(nextRunAt) - nowMs, 0);
  return Math.min(timeToNextRunMs + POLL_INTERVAL_MS, MAX_DELAY_MS);
}

/** Android repeats an unchanged state whenever a capability changes, such as the signal strength. */
function addNetworkChangeListener(listener: (state: NetworkState) => void): { remove: () => void } {
  let previousKey: string | undefined;
  return addNetworkStateListener((state) => {
    const key = [state.type, state.isConnected, state.isInternetReachable].join();
    if (key !== previousKey) listener(state);
    previousKey = key;
  });
}

/**
 * Syncs at once, on returning to the foreground, on reconnecting, and after `getSyncDelayMs`. Returns the function
 * that stops it.
 */
export function startAutomaticSync({ marketSync, refreshMarketData }: AppServices): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;

  function runScheduledSync(): void {
    retryCount = marketSync.getState().status === "ERROR" ? retryCount + 1 : 0;
    void refreshMarketData();
  }

  function scheduleSync(): void {
    const state = marketSync.getState();
    clearTimeout(timer);
    if (!state.isSyncing) timer = setTimeout(runScheduledSync, getSyncDelayMs(state, retryCount, Date.now()));
  }

  function handleNetworkChange({ isConnected }: NetworkState): void {
    const { status, isSyncing } = marketSync.getState();
    retryCount = 0;
    if (isConnected === false) marketSync.reportFailure(new MarketApiError("NETWORK", "The device has no connection"));
    else if (status === "ERROR" || isSyncing) void refreshMarketData();
  }

  const subscriptions = [
    { remove: marketSync.subscribe(scheduleSync) },
    AppState.addEventListener("change", (state) => {
      if (state === "active") void refreshMarketData();
    }),
    addNetworkChangeListener(handleNetworkChange),
  ];
  void marketSync.sync();
  return () => {
    clearTimeout(timer);
    for (const subscription of subscriptions) subscription.remove();
  };
}
