import { keepLastByKey, MAX_WATCHLIST_SIZE } from "@lotwise/core";
import { z } from "zod";
import { UserDataStore } from "./UserDataStore";

export const MAX_GROUP_NAME_LENGTH = 20;

export const groupNameSchema = z.string().trim().min(1).max(MAX_GROUP_NAME_LENGTH);

const watchGroupSchema = z.object({ id: z.string().min(1), name: groupNameSchema });
export type WatchGroup = z.infer<typeof watchGroupSchema>;

const watchItemSchema = z.object({
  code: z.string().regex(/^[0-9A-Z]{4,6}$/),
  /** Stored so that a stock keeps its name after leaving the published history. */
  name: z.string(),
  addedAt: z.iso.datetime(),
  groupIds: z.array(z.string()),
});
export type WatchItem = z.infer<typeof watchItemSchema>;
export type NamedStock = Pick<WatchItem, "code" | "name">;

function areDistinct(keys: readonly string[]): boolean {
  return new Set(keys).size === keys.length;
}

/** `items` is in the user's order. A group shows its members in that order too. */
export const watchlistSchema = z.object({
  items: z
    .array(watchItemSchema)
    .max(MAX_WATCHLIST_SIZE)
    .refine((items) => areDistinct(items.map(({ code }) => code)), "Codes must be distinct"),
  groups: z.array(watchGroupSchema).refine((groups) => areDistinct(groups.map(({ id }) => id)), "Ids must be distinct"),
});
export type Watchlist = z.infer<typeof watchlistSchema>;

const version1Schema = z
  .array(watchItemSchema.omit({ groupIds: true }))
  .transform((items): Watchlist => ({ items: items.map((item) => ({ ...item, groupIds: [] })), groups: [] }));

export class WatchlistError extends Error {
  override readonly name = "WatchlistError";
  readonly reason: "duplicate" | "full";

  constructor(reason: WatchlistError["reason"], stocks: readonly NamedStock[]) {
    super(`Cannot add codes ${stocks.map(({ code }) => code).join(", ")} to the watchlist: ${reason}`);
    this.reason = reason;
  }
}

export function createWatchlistStore(): UserDataStore<Watchlist> {
  return new UserDataStore("user/watchlist/v2", watchlistSchema, { items: [], groups: [] }, [
    { key: "user/watchlist/v1", schema: version1Schema },
  ]);
}

/** An undefined `groupId` means the whole watchlist, here and in the other functions. */
export function isInGroup(item: WatchItem, groupId: string | undefined): boolean {
  return groupId === undefined || item.groupIds.includes(groupId);
}

/** Skips the items whose code is listed. */
export function insertWatchItems(watchlist: Watchlist, items: readonly WatchItem[], index: number): Watchlist {
  const listedCodes = new Set(watchlist.items.map(({ code }) => code));
  const newItems = items.filter(({ code }) => !listedCodes.has(code));
  if (listedCodes.size + newItems.length > MAX_WATCHLIST_SIZE) throw new WatchlistError("full", newItems);
  return { ...watchlist, items: [...watchlist.items.slice(0, index), ...newItems, ...watchlist.items.slice(index)] };
}

export function setGroupMembership(
  watchlist: Watchlist,
  groupId: string,
  stocks: readonly NamedStock[],
  isMember: boolean,
): Watchlist {
  const codes = new Set(stocks.map(({ code }) => code));
  const items = watchlist.items.map((item) => {
    if (!codes.has(item.code)) return item;
    const otherIds = item.groupIds.filter((id) => id !== groupId);
    return { ...item, groupIds: isMember ? [...otherIds, groupId] : otherIds };
  });
  return { ...watchlist, items };
}

/** Adds all of `stocks` or none. One that is listed but not in the group joins the group and keeps its index. */
export function addWatchStocks(
  watchlist: Watchlist,
  stocks: readonly NamedStock[],
  addedAt: string,
  groupId?: string,
): Watchlist {
  const memberCodes = new Set(watchlist.items.filter((item) => isInGroup(item, groupId)).map(({ code }) => code));
  if (stocks.every(({ code }) => memberCodes.has(code))) throw new WatchlistError("duplicate", stocks);
  const items = stocks.map(({ code, name }) => ({ code, name, addedAt, groupIds: [] }));
  const extended = insertWatchItems(watchlist, items, watchlist.items.length);
  return groupId === undefined ? extended : setGroupMembership(extended, groupId, stocks, true);
}

export function removeWatchItem(watchlist: Watchlist, code: string): Watchlist {
  return { ...watchlist, items: watchlist.items.filter((item) => item.code !== code) };
}

/** `toIndex` counts the members of the group. Repeating a move changes nothing. */
export function moveWatchItem(watchlist: Watchlist, code: string, toIndex: number, groupId?: string): Watchlist {
  const movedItem = watchlist.items.find((item) => item.code === code);
  const targetItem = watchlist.items.filter((item) => isInGroup(item, groupId))[toIndex];
  if (!movedItem || !targetItem) return watchlist;
  return insertWatchItems(removeWatchItem(watchlist, code), [movedItem], watchlist.items.indexOf(targetItem));
}

/** Renames the group with the same `id`, or appends `group`. */
export function upsertWatchGroup(watchlist: Watchlist, group: WatchGroup): Watchlist {
  return { ...watchlist, groups: keepLastByKey([...watchlist.groups, group], ({ id }) => id) };
}

/** Its members stay in the watchlist. */
export function deleteWatchGroup(watchlist: Watchlist, groupId: string): Watchlist {
  const { items } = setGroupMembership(watchlist, groupId, watchlist.items, false);
  return { items, groups: watchlist.groups.filter(({ id }) => id !== groupId) };
}
