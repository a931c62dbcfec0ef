import { z } from "zod";
import { parseJson } from "@/utils/parseJson";
import type { AppServices } from "./appServices";
import { savedScreenSchema } from "./savedScreens";
import { settingsSchema } from "./settings";
import { UnreadableDataError, type UserDataStore } from "./UserDataStore";
import { watchlistSchema } from "./watchlist";

const BACKUP_FORMAT = "lotwise-backup";
/** Increment when a part gains a value that installed apps reject or drop, such as a new screener metric. */
const BACKUP_VERSION = 1;

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

const backupSchema = headerSchema.extend({
  createdAt: z.iso.datetime(),
  watchlist: watchlistSchema,
  savedScreens: z.array(savedScreenSchema),
  settings: settingsSchema,
});
export type Backup = z.infer<typeof backupSchema>;

type UserDataStores = Pick<AppServices, "watchlist" | "savedScreens" | "settings">;

export class BackupError extends Error {
  override readonly name = "BackupError";
  readonly reason: "notBackup" | "invalidJson" | "newerVersion" | "invalidValue";
  /** Of the first invalid value, such as "watchlist.items.3.code". */
  readonly path: string;

  constructor(reason: BackupError["reason"], path = "") {
    super(`Cannot parse the backup: ${reason} ${path}`.trim());
    this.reason = reason;
    this.path = path;
  }
}

/** An unreadable store holds its default value, which would make an empty backup look complete. */
function getReadableValue<Value>(store: UserDataStore<Value>): Value {
  const { value, isUnreadable } = store.getState();
  if (isUnreadable) throw new UnreadableDataError("Cannot back up a store whose isUnreadable is true");
  return value;
}

/** The ISO date of `createdAt` in the device's time zone. */
export function getBackupDate({ createdAt }: Backup): string {
  const time = new Date(createdAt);
  return [time.getFullYear(), time.getMonth() + 1, time.getDate()]
    .map((part) => String(part).padStart(2, "0"))
    .join("-");
}

export function buildBackupFile(stores: UserDataStores, now: Date): { name: string; content: string } {
  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: now.toISOString(),
    watchlist: getReadableValue(stores.watchlist),
    savedScreens: getReadableValue(stores.savedScreens),
    settings: getReadableValue(stores.settings),
  };
  return { name: `${BACKUP_FORMAT}-${getBackupDate(backup)}.json`, content: JSON.stringify(backup, null, 2) };
}

export function parseBackup(text: string): Backup {
  if (!text.includes(BACKUP_FORMAT)) throw new BackupError("notBackup");
  const json = parseJson(text, z.unknown());
  if (json === null) throw new BackupError("invalidJson");
  const header = headerSchema.safeParse(json).data;
  if (header && header.version > BACKUP_VERSION) throw new BackupError("newerVersion");
  const { data, error } = backupSchema.safeParse(json);
  if (error) throw new BackupError("invalidValue", error.issues[0]?.path.join("."));
  return data;
}

/** Returns a function that writes the replaced value back. Unreadable text is archived, not overwritten. */
async function replaceValue<Value>(store: UserDataStore<Value>, value: Value): Promise<() => Promise<void>> {
  if (store.getState().isUnreadable) await store.archiveUnreadableValue();
  const previousValue = store.getState().value;
  await store.update(() => value);
  return () => store.update(() => previousValue);
}

/** Replaces all three parts. When one write fails, the earlier ones are rolled back. */
export async function restoreBackup(stores: UserDataStores, backup: Backup): Promise<void> {
  const rollbacks: (() => Promise<void>)[] = [];
  try {
    rollbacks.push(await replaceValue(stores.settings, backup.settings));
    rollbacks.push(await replaceValue(stores.savedScreens, backup.savedScreens));
    await replaceValue(stores.watchlist, backup.watchlist);
  } catch (error) {
    await Promise.allSettled(rollbacks.reverse().map((rollBack) => rollBack()));
    throw error;
  }
}
