import type { Screen } from "@lotwise/core";

/** `publicationId` is null until the server has answered once. */
export const queryKeys = {
  /** `deviceRevision` changes when the device gains a snapshot, which can complete or repair a result. */
  list: (publicationId: string | null, deviceRevision: number | null, name: string, query: object) =>
    ["list", name, query, publicationId, deviceRevision] as const,
  stockDetail: (publicationId: string | null, code: string) => ["stockDetail", code, publicationId] as const,
  backtest: (publicationId: string | null, screen: Screen) => ["backtest", screen, publicationId] as const,
  cacheSize: (lastSyncAt: string | null, isSyncing: boolean) => ["cacheSize", lastSyncAt, isSyncing] as const,
};
