import { computeSum } from "@lotwise/core";
import type { FileStore, StoredFile } from "./fileStore";

/**
 * The downloaded files whose names share a prefix. No method rejects: every file can be downloaded again, so an
 * unreadable one counts as absent.
 */
export class FileCache {
  private readonly store: FileStore;
  private readonly prefix: string;
  private readonly maxByteCount: number;

  constructor(store: FileStore, prefix: string, maxByteCount: number) {
    this.store = store;
    this.prefix = prefix;
    this.maxByteCount = maxByteCount;
  }

  /** The most recently written first. */
  async listNames(): Promise<string[]> {
    return (await this.listFiles()).map(({ name }) => name);
  }

  readText(name: string): Promise<string | null> {
    return this.store.readText(this.prefix + name).catch(() => null);
  }

  /** False when the write fails. Above `maxByteCount`, removes the oldest files other than `name` and `pinnedNames`. */
  async writeText(name: string, text: string, pinnedNames: readonly string[] = []): Promise<boolean> {
    try {
      await this.store.writeText(this.prefix + name, text);
    } catch {
      return false;
    }
    await this.evictOldestFiles([name, ...pinnedNames]);
    return true;
  }

  async removeFiles(names: readonly string[]): Promise<void> {
    await Promise.allSettled(names.map(async (name) => this.store.removeFile(this.prefix + name)));
  }

  private async listFiles(): Promise<StoredFile[]> {
    try {
      return (await this.store.listFiles())
        .filter(({ name }) => name.startsWith(this.prefix))
        .map((file) => ({ ...file, name: file.name.slice(this.prefix.length) }))
        .sort((left, right) => right.modifiedAt - left.modifiedAt);
    } catch {
      return [];
    }
  }

  private async evictOldestFiles(pinnedNames: readonly string[]): Promise<void> {
    const files = await this.listFiles();
    let excessByteCount = computeSum(files.map(({ byteCount }) => byteCount)) - this.maxByteCount;
    for (const { name, byteCount } of files.reverse()) {
      if (excessByteCount <= 0) return;
      if (pinnedNames.includes(name)) continue;
      await this.removeFiles([name]);
      excessByteCount -= byteCount;
    }
  }
}
