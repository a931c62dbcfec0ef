import {
  getPreviousDataDate,
  listDatedDays,
  type MarketApi,
  parseSnapshotJson,
  type PublishedSnapshot,
} from "@lotwise/core";
import { createCallDeduplicator } from "@/utils/callDeduplicator";
import { FileCache } from "./FileCache";
import type { FileStore } from "./fileStore";
import { getSnapshotFileNames, LATEST_PREFIX } from "./snapshotFileNames";
import { Store } from "./Store";

const MAX_BYTE_COUNT = 40_000_000;
/** The previous day, a day that the user opened, and the day before that one. */
const MAX_PARSED_COUNT = 3;

function listFileNames(latest: PublishedSnapshot, dates: readonly string[]): string[] {
  return dates.flatMap((date) => Object.values(getSnapshotFileNames(latest, date)));
}

/** The snapshot files: the latest day, the previous day, and the earlier days that the user opened. */
export class SnapshotCache extends Store<{ pastDayDownloadCount: number }> {
  private readonly api: MarketApi;
  private readonly files: FileCache;
  /** Past days by file name, the least recently used first. */
  private parsedSnapshots = new Map<string, PublishedSnapshot>();
  private readonly deduplicateRead = createCallDeduplicator<PublishedSnapshot | null>();
  private readonly deduplicateDownload = createCallDeduplicator<PublishedSnapshot>();

  constructor(api: MarketApi, fileStore: FileStore) {
    super({ pastDayDownloadCount: 0 });
    this.api = api;
    this.files = new FileCache(fileStore, "snapshot-", MAX_BYTE_COUNT);
  }

  /** The newest publication that is readable. */
  async readLatest(): Promise<PublishedSnapshot | null> {
    const names = await this.files.listNames();
    return this.readFirstValid(names.filter((name) => name.startsWith(LATEST_PREFIX)));
  }

  /** False when the write fails. Outdated files are removed only after it has succeeded. */
  async storeLatest(latest: PublishedSnapshot, json: string): Promise<boolean> {
    if (!(await this.writeFile(latest, getSnapshotFileNames(latest, latest.dataDate).latest, json))) return false;
    const currentNames = listFileNames(latest, listDatedDays(latest));
    await this.files.removeFiles((await this.files.listNames()).filter((name) => !currentNames.includes(name)));
    return true;
  }

  /** Null unless the device has a copy of `date` that is as complete as the server's. */
  async readPastDay(latest: PublishedSnapshot, date: string): Promise<PublishedSnapshot | null> {
    const names = getSnapshotFileNames(latest, date);
    const snapshot =
      this.parsedSnapshots.get(names.dated) ??
      (await this.deduplicateRead(names.dated, () => this.readFirstValid(Object.values(names))));
    if (snapshot) this.retainParsed(names.dated, snapshot);
    return snapshot;
  }

  /** Concurrent calls share one download. A response from another publication than `latest` is not cached. */
  downloadPastDay(latest: PublishedSnapshot, date: string): Promise<PublishedSnapshot> {
    return this.deduplicateDownload(`${latest.publicationId} ${date}`, () => this.fetchPastDay(latest, date));
  }

  /** Parses nothing when the device already has the day. */
  async prefetchPreviousDay(latest: PublishedSnapshot): Promise<void> {
    const date = getPreviousDataDate(latest);
    if (date === null) return;
    const storedNames = await this.files.listNames();
    const isStored = listFileNames(latest, [date]).some((name) => storedNames.includes(name));
    const isInMemory = this.parsedSnapshots.has(getSnapshotFileNames(latest, date).dated);
    if (!isStored && !isInMemory) await this.downloadPastDay(latest, date);
  }

  clearMemory(): void {
    this.parsedSnapshots.clear();
  }

  private async fetchPastDay(latest: PublishedSnapshot, date: string): Promise<PublishedSnapshot> {
    const json = await this.api.getSnapshotJson({ date });
    const snapshot = parseSnapshotJson(json);
    if (snapshot.publicationId === latest.publicationId) {
      const name = getSnapshotFileNames(latest, date).dated;
      this.retainParsed(name, snapshot);
      this.setState({ pastDayDownloadCount: this.getState().pastDayDownloadCount + 1 });
      await this.writeFile(latest, name, json);
    }
    return snapshot;
  }

  private writeFile(latest: PublishedSnapshot, name: string, json: string): Promise<boolean> {
    return this.files.writeText(name, json, listFileNames(latest, latest.recentDates.slice(-2)));
  }

  /** Removes a file that is damaged or has another `schemaVersion`, but not one whose read fails. */
  private async readFirstValid(names: readonly string[]): Promise<PublishedSnapshot | null> {
    for (const name of names) {
      const json = await this.files.readText(name);
      try {
        if (json !== null) return parseSnapshotJson(json);
      } catch {
        await this.files.removeFiles([name]);
      }
    }
    return null;
  }

  private retainParsed(name: string, snapshot: PublishedSnapshot): void {
    this.parsedSnapshots.delete(name);
    this.parsedSnapshots = new Map([...this.parsedSnapshots.set(name, snapshot)].slice(-MAX_PARSED_COUNT));
  }
}
