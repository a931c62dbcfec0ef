import type { Screen } from "@lotwise/core";

/** `publicationId` is undefined while the device has no snapshot. */
export const queryKeys = {
  list: (publicationId: string | undefined, name: string, query: object) =>
    ["list", name, query, publicationId] as const,
  stockDetail: (publicationId: string | undefined, code: string) => ["stockDetail", code, publicationId] as const,
  backtest: (publicationId: string | undefined, screen: Screen) => ["backtest", screen, publicationId] as const,
  cacheSize: (lastSyncAt: string | null, isSyncing: boolean) => ["cacheSize", lastSyncAt, isSyncing] as const,
};
