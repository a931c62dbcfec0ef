// Downloaded data. Everything here can be fetched again, so an unreadable entry counts as absent.
import { computeSum } from "@lotwise/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";
import { parseJson } from "@/utils/parseJson";

export const CACHE_PREFIX = "cache/";

export async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeKeys(keys: readonly string[]): Promise<void> {
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}

export async function readCacheEntry<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
  return parseJson(await AsyncStorage.getItem(key).catch(() => null), schema);
}

export async function measureCacheBytes(): Promise<number> {
  const values = await Promise.all((await listKeys(CACHE_PREFIX)).map((key) => AsyncStorage.getItem(key)));
  return computeSum(values.map((value) => new TextEncoder().encode(value ?? "").length));
}

export async function removeCacheEntries(): Promise<void> {
  await removeKeys(await listKeys(CACHE_PREFIX));
}
