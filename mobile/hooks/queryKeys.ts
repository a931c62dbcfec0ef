import type { Screen, StockDetailQuery } from "@lotwise/core";

/** `publicationId` is null until the server has answered once. */
export const queryKeys = {
  /** A result can compare the latest day with the previous one, so it changes when `prefetchedDate` does. */
  list: (publicationId: string | null, prefetchedDate: string | null, name: string, query: object) =>
    ["list", name, query, publicationId, prefetchedDate] as const,
  stockDetail: (publicationId: string | null, code: string, query?: StockDetailQuery) =>
    ["stockDetail", code, query, publicationId] as const,
  backtest: (publicationId: string | null, screen: Screen) => ["backtest", screen, publicationId] as const,
  cacheSize: (lastSyncAt: string | null, isSyncing: boolean) => ["cacheSize", lastSyncAt, isSyncing] as const,
};
