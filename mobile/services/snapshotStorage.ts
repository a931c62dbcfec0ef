import { type PublishedSnapshot, SNAPSHOT_SCHEMA_VERSION } from "@lotwise/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { CACHE_PREFIX, listKeys, readCacheEntry, removeKeys } from "./cache";

const POINTER_KEY = `${CACHE_PREFIX}snapshot-pointer`;
const CHUNK_PREFIX = `${CACHE_PREFIX}snapshot/`;
/** Android reads about 2 MB per entry at most, and a UTF-16 code unit takes up to 3 bytes in UTF-8. */
const CHUNK_LENGTH = 500_000;

const pointerSchema = z.object({ schemaVersion: z.literal(SNAPSHOT_SCHEMA_VERSION), chunkKeys: z.array(z.string()) });

/** Splits at commas, because half of a surrogate pair does not survive native storage. */
function splitIntoChunks(json: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < json.length) {
    const commaIndex = json.indexOf(",", start + CHUNK_LENGTH);
    const end = commaIndex === -1 ? json.length : commaIndex;
    chunks.push(json.slice(start, end));
    start = end;
  }
  return chunks;
}

async function removeUnreferencedChunks(): Promise<void> {
  const pointer = await readCacheEntry(POINTER_KEY, pointerSchema);
  await removeKeys((await listKeys(CHUNK_PREFIX)).filter((key) => !pointer?.chunkKeys.includes(key)));
}

/** Null when none is stored, or when it is damaged or has another `schemaVersion`. It was validated at download. */
export async function loadStoredSnapshot(): Promise<PublishedSnapshot | null> {
  const pointer = await readCacheEntry(POINTER_KEY, pointerSchema);
  if (!pointer) return null;
  try {
    const chunks = await Promise.all(pointer.chunkKeys.map((key) => AsyncStorage.getItem(key)));
    return chunks.includes(null) ? null : (JSON.parse(chunks.join("")) as PublishedSnapshot);
  } catch {
    return null;
  }
}

/** Switches the pointer last, so a failed or interrupted write leaves the previous snapshot readable. */
export async function storeSnapshot(snapshot: PublishedSnapshot): Promise<void> {
  // An interrupted write leaves chunks that would count against Android's 6 MB total.
  await removeUnreferencedChunks();
  try {
    const chunkKeys: string[] = [];
    for (const chunk of splitIntoChunks(JSON.stringify(snapshot))) {
      const key = `${CHUNK_PREFIX}${snapshot.publicationId}/${chunkKeys.length}`;
      await AsyncStorage.setItem(key, chunk);
      chunkKeys.push(key);
    }
    await AsyncStorage.setItem(POINTER_KEY, JSON.stringify({ schemaVersion: snapshot.schemaVersion, chunkKeys }));
  } finally {
    await removeUnreferencedChunks();
  }
}

export async function removeStoredSnapshot(): Promise<void> {
  await AsyncStorage.removeItem(POINTER_KEY);
  await removeUnreferencedChunks();
}
