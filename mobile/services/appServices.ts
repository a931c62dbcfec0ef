import type { MarketApi } from "@lotwise/core";
import { QueryClient } from "@tanstack/react-query";
import type { Device } from "./device";
import { FileCache } from "./FileCache";
import type { FileStore } from "./fileStore";
import { MarketSync } from "./MarketSync";
import { createPreferenceStore, type PreferenceStore } from "./preferences";
import { createSavedScreenStore, type SavedScreen } from "./savedScreens";
import { createSettingsStore, type Settings } from "./settings";
import type { UserDataStore } from "./UserDataStore";
import { createWatchlistStore, type Watchlist } from "./watchlist";

const UNUSED_RESULT_LIFETIME_MS = 60_000;
const MAX_STOCK_FILES_BYTE_COUNT = 8_000_000;

export interface AppDependencies {
  api: MarketApi;
  device: Device;
  fileStore: FileStore;
}

export interface AppServices extends AppDependencies {
  queryClient: QueryClient;
  marketSync: MarketSync;
  stockFiles: FileCache;
  settings: UserDataStore<Settings>;
  preferences: PreferenceStore;
  watchlist: UserDataStore<Watchlist>;
  savedScreens: UserDataStore<SavedScreen[]>;
  /** Reads everything stored on the device. Never rejects. */
  loadStoredData: () => Promise<void>;
  /** Syncs, and repeats the queries that a sync alone does not renew. Never rejects. */
  refreshMarketData: () => Promise<void>;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // A result changes only with the publication, which is part of its key.
        staleTime: Infinity,
        gcTime: UNUSED_RESULT_LIFETIME_MS,
        networkMode: "always",
        retry: false,
        // Comparing thousands of rows costs more than rendering the few that are visible.
        structuralSharing: false,
      },
    },
  });
}

export function createAppServices(dependencies: AppDependencies): AppServices {
  const queryClient = createQueryClient();
  const stores = {
    marketSync: new MarketSync(dependencies.api, dependencies.fileStore),
    settings: createSettingsStore(),
    preferences: createPreferenceStore(),
    watchlist: createWatchlistStore(),
    savedScreens: createSavedScreenStore(),
  };
  return {
    ...dependencies,
    ...stores,
    queryClient,
    stockFiles: new FileCache(dependencies.fileStore, "stock-", MAX_STOCK_FILES_BYTE_COUNT),
    async loadStoredData() {
      await Promise.all(Object.values(stores).map((store) => store.load()));
    },
    async refreshMarketData() {
      // A new publication changes every key, so only failed and incomplete results need repeating.
      await Promise.all([
        stores.marketSync.sync(),
        queryClient.invalidateQueries({ stale: true }, { cancelRefetch: false }),
      ]);
    },
  };
}
