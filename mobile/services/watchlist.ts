import { MAX_WATCHLIST_SIZE } from "@lotwise/core";
import { z } from "zod";
import { UserDataStore } from "./UserDataStore";

/** `name` is stored so that a stock keeps it after leaving the published history. The array's order is the list's. */
const watchItemSchema = z.object({ code: z.string(), name: z.string(), addedAt: z.iso.datetime() });
export type WatchItem = z.infer<typeof watchItemSchema>;
export type Watchlist = WatchItem[];

export class WatchlistError extends Error {
  override readonly name = "WatchlistError";
  readonly reason: "duplicate" | "full";

  constructor(reason: WatchlistError["reason"], code: string) {
    super(`Cannot add code ${code} to the watchlist: ${reason}`);
    this.reason = reason;
  }
}

export function createWatchlistStore(): UserDataStore<Watchlist> {
  return new UserDataStore("user/watchlist/v1", z.array(watchItemSchema), []);
}

export function insertWatchItem(items: readonly WatchItem[], item: WatchItem, index = items.length): WatchItem[] {
  if (items.some(({ code }) => code === item.code)) throw new WatchlistError("duplicate", item.code);
  if (items.length >= MAX_WATCHLIST_SIZE) throw new WatchlistError("full", item.code);
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function removeWatchItem(items: readonly WatchItem[], code: string): WatchItem[] {
  return items.filter((item) => item.code !== code);
}

export function moveWatchItem(items: WatchItem[], code: string, toIndex: number): WatchItem[] {
  const item = items.find((candidate) => candidate.code === code);
  return item ? insertWatchItem(removeWatchItem(items, code), item, Math.max(toIndex, 0)) : items;
}
