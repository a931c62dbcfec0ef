import {
  type Edition,
  type MarketApi,
  type Meta,
  metaSchema,
  type PublishedSnapshot,
  type Snapshot,
  SNAPSHOT_SCHEMA_VERSION,
} from "@lotwise/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { CACHE_PREFIX, readCacheEntry, removeCacheEntries } from "./cache";
import { loadStoredSnapshot, removeStoredSnapshot, storeSnapshot } from "./snapshotStorage";
import { Store } from "./Store";

const SYNC_META_KEY = `${CACHE_PREFIX}sync-meta`;

const syncMetaSchema = z.object({
  status: z.enum(["OK", "STALE", "ERROR"]),
  /** The time of the last sync that succeeded. */
  lastSyncAt: z.iso.datetime().nullable(),
  /** The server's last answer to `/v1/meta`, which includes `lastDataDate`. */
  meta: metaSchema.nullable(),
});
type SyncMeta = z.infer<typeof syncMetaSchema>;

export interface LocalPublication {
  publicationId: string;
  edition: Edition;
  snapshot: Snapshot;
}

export interface SyncState extends SyncMeta {
  /** Null on the first launch, after Clear cache, and while the server has another `schemaVersion`. */
  publication: LocalPublication | null;
  /** A downloaded snapshot that is in use but not on disk. Each sync tries the write again. */
  unstoredSnapshot: PublishedSnapshot | null;
  isSyncing: boolean;
}

const INITIAL_STATE: SyncState = {
  status: "OK",
  lastSyncAt: null,
  meta: null,
  publication: null,
  unstoredSnapshot: null,
  isSyncing: false,
};

function toLocalPublication(serialized: PublishedSnapshot): LocalPublication {
  const { publicationId, edition } = serialized;
  return { publicationId, edition, snapshot: serialized };
}

function isStale({ lastDataDate, expectedDataDate }: Meta, publication: LocalPublication | null): boolean {
  return (publication?.snapshot.dataDate ?? lastDataDate ?? "") < (expectedDataDate ?? "");
}

/** Keeps the device's copy of the market snapshot current. */
export class MarketSync extends Store<SyncState> {
  private readonly api: MarketApi;
  private runningSync: Promise<void> | null = null;

  constructor(api: MarketApi) {
    super(INITIAL_STATE);
    this.api = api;
  }

  async load(): Promise<void> {
    const [syncMeta, serialized] = await Promise.all([
      readCacheEntry(SYNC_META_KEY, syncMetaSchema),
      loadStoredSnapshot(),
    ]);
    this.setState({ ...syncMeta, publication: serialized && toLocalPublication(serialized) });
  }

  /**
   * Never rejects: a failure sets `status` to ERROR and keeps the current snapshot. Concurrent calls
   * share one sync.
   */
  sync(): Promise<void> {
    this.runningSync ??= this.runSync().finally(() => (this.runningSync = null));
    return this.runningSync;
  }

  /** For a lost connection, or a failed request outside a sync. */
  reportFailure(): void {
    this.setState({ status: "ERROR" });
  }

  async clearCache(): Promise<void> {
    await this.runningSync;
    await removeCacheEntries();
    this.setState(INITIAL_STATE);
  }

  private async runSync(): Promise<void> {
    this.setState({ isSyncing: true });
    try {
      const meta = await this.api.getMeta();
      this.setState({ meta });
      await this.updatePublication(meta);
      const status = isStale(meta, this.getState().publication) ? "STALE" : "OK";
      this.setState({ status, lastSyncAt: new Date().toISOString() });
    } catch {
      this.reportFailure();
    }
    // A failed write leaves `unstoredSnapshot` set, which Data Status reports.
    await Promise.allSettled([this.storeState()]);
    this.setState({ isSyncing: false });
  }

  private async updatePublication({ schemaVersion, publicationId }: Meta): Promise<void> {
    if (schemaVersion !== SNAPSHOT_SCHEMA_VERSION) {
      this.setState({ publication: null, unstoredSnapshot: null });
      await removeStoredSnapshot();
    } else if (publicationId !== null && publicationId !== this.getState().publication?.publicationId) {
      const serialized = await this.api.getSnapshot();
      this.setState({ publication: toLocalPublication(serialized), unstoredSnapshot: serialized });
    }
  }

  private async storeState(): Promise<void> {
    const { status, lastSyncAt, meta, unstoredSnapshot } = this.getState();
    if (unstoredSnapshot) {
      await storeSnapshot(unstoredSnapshot);
      this.setState({ unstoredSnapshot: null });
    }
    await AsyncStorage.setItem(SYNC_META_KEY, JSON.stringify({ status, lastSyncAt, meta }));
  }
}
