import {
  type MarketApi,
  MarketApiError,
  type Meta,
  parseSnapshotJson,
  type Published,
  type PublishedSnapshot,
  SNAPSHOT_SCHEMA_VERSION,
} from "@lotwise/core";
import { convertToFailure, isOfflineFailure } from "@/utils/failureText";
import type { FileStore } from "./fileStore";
import { SnapshotCache } from "./SnapshotCache";
import { Store } from "./Store";
import { loadSyncMeta, removeLegacyCacheKeys, removeSyncMeta, storeSyncMeta, type SyncMeta } from "./syncMeta";

export interface LocalPublication extends Pick<PublishedSnapshot, "publicationId" | "edition"> {
  snapshot: PublishedSnapshot;
}

export interface SyncState extends SyncMeta {
  /** Null on the first launch, after Clear cache, and while the server has another `schemaVersion`. */
  publication: LocalPublication | null;
  /** The body of `publication` while it is not on disk. Each sync tries the write again. */
  unstoredJson: string | null;
  isSyncing: boolean;
}

const INITIAL_STATE: SyncState = {
  status: "OK",
  failure: null,
  lastSyncAt: null,
  meta: null,
  publication: null,
  unstoredJson: null,
  isSyncing: false,
};

function createLocalPublication(snapshot: PublishedSnapshot): LocalPublication {
  return { publicationId: snapshot.publicationId, edition: snapshot.edition, snapshot };
}

function isStale({ lastDataDate, expectedDataDate }: Meta, publication: LocalPublication | null): boolean {
  return (publication?.snapshot.dataDate ?? lastDataDate ?? "") < (expectedDataDate ?? "");
}

/** The publication that every screen shows: the device's or, without one, the server's. */
export function getShownPublicationId({ publication, meta }: SyncState): string | null {
  return (publication ?? meta)?.publicationId ?? null;
}

/** Keeps the device's copy of the market current, and keeps responses from other publications off the screen. */
export class MarketSync extends Store<SyncState> {
  readonly snapshots: SnapshotCache;
  private readonly api: MarketApi;
  private readonly fileStore: FileStore;
  private lastSync: Promise<void> = Promise.resolve();
  private isSyncQueued = false;

  constructor(api: MarketApi, fileStore: FileStore) {
    super(INITIAL_STATE);
    this.api = api;
    this.fileStore = fileStore;
    this.snapshots = new SnapshotCache(api, fileStore);
  }

  async load(): Promise<void> {
    void Promise.allSettled([removeLegacyCacheKeys()]);
    const [syncMeta, snapshot] = await Promise.all([loadSyncMeta(), this.snapshots.readLatest()]);
    this.setState({ ...syncMeta, publication: snapshot && createLocalPublication(snapshot) });
  }

  /**
   * Never rejects: a failure sets `status` to ERROR and keeps the current snapshot. Calls during a sync share one
   * further sync, because the running one may have started before the event that they react to.
   */
  sync(): Promise<void> {
    if (!this.isSyncQueued) {
      this.isSyncQueued = true;
      this.lastSync = this.lastSync.then(() => {
        this.isSyncQueued = false;
        return this.runSync();
      });
    }
    return this.lastSync;
  }

  /** Resolves only with a body of the publication that was shown at the call. Any other body starts a sync. */
  async requestPublished<Body extends Published<object>>(sendRequest: () => Promise<Body>): Promise<Body> {
    const expectedId = getShownPublicationId(this.getState());
    const body = await sendRequest().catch((error: unknown) => {
      if (isOfflineFailure(convertToFailure(error))) this.reportFailure(error);
      throw error;
    });
    if (expectedId !== null && body.publicationId !== expectedId) {
      await this.sync();
      const { failure } = this.getState();
      const kind = failure && isOfflineFailure(failure) ? failure.kind : "OTHER_PUBLICATION";
      throw new MarketApiError(kind, `publicationId is ${body.publicationId}, expected ${expectedId}`);
    }
    // The server is reachable again, and only a sync can tell whether the snapshot is current.
    if (this.getState().status === "ERROR") void this.sync();
    return body;
  }

  reportFailure(error: unknown): void {
    this.setState({ status: "ERROR", failure: convertToFailure(error) });
  }

  async clearCache(): Promise<void> {
    await this.lastSync;
    for (const { name } of await this.fileStore.listFiles()) await this.fileStore.removeFile(name);
    await removeSyncMeta();
    this.snapshots.clearMemory();
    this.setState(INITIAL_STATE);
  }

  private async runSync(): Promise<void> {
    this.setState({ isSyncing: true });
    try {
      const meta = await this.api.getMeta();
      this.setState({ meta });
      await this.updatePublication(meta);
      const status = isStale(meta, this.getState().publication) ? "STALE" : "OK";
      this.setState({ status, failure: null, lastSyncAt: new Date().toISOString() });
    } catch (error) {
      this.reportFailure(error);
    }
    // The latest day stays usable when either fails, and the next sync repeats both.
    await Promise.allSettled([storeSyncMeta(this.getState()), this.storeOfflineDays()]);
    this.setState({ isSyncing: false });
  }

  private async updatePublication({ schemaVersion, publicationId }: Meta): Promise<void> {
    if (schemaVersion !== SNAPSHOT_SCHEMA_VERSION) {
      this.setState({ publication: null, unstoredJson: null });
    } else if (publicationId !== null && publicationId !== this.getState().publication?.publicationId) {
      const json = await this.api.getSnapshotJson({});
      this.setState({ publication: createLocalPublication(parseSnapshotJson(json)), unstoredJson: json });
    }
  }

  private async storeOfflineDays(): Promise<void> {
    const { status, publication, unstoredJson } = this.getState();
    if (!publication) return;
    if (unstoredJson !== null && (await this.snapshots.storeLatest(publication.snapshot, unstoredJson))) {
      this.setState({ unstoredJson: null });
    }
    if (status !== "ERROR") await this.snapshots.prefetchPreviousDay(publication.snapshot);
  }
}
