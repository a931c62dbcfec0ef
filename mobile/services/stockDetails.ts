import {
  type MarketApi,
  MarketApiError,
  queryPartialStockDetail,
  type StockDetail,
  stockDetailSchema,
} from "@lotwise/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { CACHE_PREFIX, listKeys, readCacheEntry, removeKeys } from "./cache";
import type { MarketSync } from "./MarketSync";

const MAX_CACHED_DETAILS = 30;
const ENTRY_PREFIX = `${CACHE_PREFIX}stock/`;
const RECENT_KEYS_KEY = `${CACHE_PREFIX}recent-stocks`;

const entrySchema = z.object({ publicationId: z.string().optional(), detail: stockDetailSchema });

export interface StockDetailResult {
  detail: StockDetail;
  /**
   * OUTDATED quotes and flows are from an earlier visit. MISSING means that only the snapshot's figures
   * are present.
   */
  dailyHistory: "CURRENT" | "OUTDATED" | "MISSING";
}

async function storeEntry(key: string, entry: z.infer<typeof entrySchema>): Promise<void> {
  const previousKeys = (await readCacheEntry(RECENT_KEYS_KEY, z.array(z.string()))) ?? [];
  const recentKeys = [...new Set([key, ...previousKeys])].slice(0, MAX_CACHED_DETAILS);
  await removeKeys((await listKeys(ENTRY_PREFIX)).filter((storedKey) => !recentKeys.includes(storedKey)));
  await AsyncStorage.setItem(key, JSON.stringify(entry));
  await AsyncStorage.setItem(RECENT_KEYS_KEY, JSON.stringify(recentKeys));
}

/** Prefers a cached detail of the current publication, then the server, then whatever the device has. */
export async function loadStockDetail(
  api: MarketApi,
  marketSync: MarketSync,
  code: string,
): Promise<StockDetailResult> {
  const { publication } = marketSync.getState();
  const key = ENTRY_PREFIX + code;
  const cached = await readCacheEntry(key, entrySchema);
  if (publication && cached?.publicationId === publication.publicationId) {
    return { detail: cached.detail, dailyHistory: "CURRENT" };
  }

  try {
    const detail = await api.getStockDetail(code);
    // A failed cache write costs only a later download.
    await Promise.allSettled([storeEntry(key, { publicationId: publication?.publicationId, detail })]);
    return { detail, dailyHistory: "CURRENT" };
  } catch (error) {
    if (error instanceof MarketApiError && error.kind === "NOT_FOUND") throw error;
    marketSync.reportFailure();
    const partial = publication && queryPartialStockDetail(publication.snapshot, code);
    if (cached) {
      const { quotes, flows } = cached.detail;
      return { detail: { ...(partial ?? cached.detail), quotes, flows }, dailyHistory: "OUTDATED" };
    }
    if (partial) return { detail: partial, dailyHistory: "MISSING" };
    throw publication ? new MarketApiError("NOT_FOUND", `The snapshot has no code ${code}`, { cause: error }) : error;
  }
}
