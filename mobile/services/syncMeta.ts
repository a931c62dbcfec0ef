import { MARKET_API_ERROR_KINDS, metaSchema } from "@lotwise/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { parseJson } from "@/utils/parseJson";

const CACHE_PREFIX = "cache/";
const SYNC_META_KEY = `${CACHE_PREFIX}sync-meta`;

const failureSchema = z.object({ kind: z.enum([...MARKET_API_ERROR_KINDS, "UNEXPECTED"]), message: z.string() });
export type Failure = z.infer<typeof failureSchema>;

const syncMetaSchema = z.object({
  status: z.enum(["OK", "STALE", "ERROR"]),
  /** The cause of ERROR, and null with any other status. */
  failure: failureSchema.nullable(),
  /** The time of the last sync that succeeded. */
  lastSyncAt: z.iso.datetime().nullable(),
  /** The server's last answer to `/v1/meta`, which includes `lastDataDate`. */
  meta: metaSchema.nullable(),
});
export type SyncMeta = z.infer<typeof syncMetaSchema>;

/** Null when it is absent or unreadable. */
export async function loadSyncMeta(): Promise<SyncMeta | null> {
  return parseJson(await AsyncStorage.getItem(SYNC_META_KEY).catch(() => null), syncMetaSchema);
}

export async function storeSyncMeta({ status, failure, lastSyncAt, meta }: SyncMeta): Promise<void> {
  await AsyncStorage.setItem(SYNC_META_KEY, JSON.stringify({ status, failure, lastSyncAt, meta }));
}

export async function removeSyncMeta(): Promise<void> {
  await AsyncStorage.removeItem(SYNC_META_KEY);
}

/** Version 1.0 cached snapshots and stock details in AsyncStorage, where they take up to 4 of Android's 6 MB. */
export async function removeLegacyCacheKeys(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(CACHE_PREFIX) && key !== SYNC_META_KEY);
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}
