import { compareText, getTradedNetShares, INSTITUTIONS, sortByValue, type WatchRow } from "@lotwise/core";
import { z } from "zod";
import type { WatchItem } from "@/services/watchlist";

export const WATCH_SORT_KEYS = ["custom", "code", "score", "close", "changePct", ...INSTITUTIONS] as const;
export type WatchSortKey = (typeof WATCH_SORT_KEYS)[number];

export const watchSortSchema = z.object({
  key: z.enum(WATCH_SORT_KEYS).default("custom"),
  direction: z.enum(["DESC", "ASC"]).default("DESC"),
});
export type WatchSort = z.infer<typeof watchSortSchema>;

/** A key starts in its natural direction. Choosing it again reverses it, and a third time restores the user's order. */
export function getNextSort(sort: WatchSort, key: WatchSortKey): WatchSort {
  const direction = key === "code" ? "ASC" : "DESC";
  if (key !== sort.key) return { key, direction };
  if (sort.direction !== direction) return { key: "custom", direction };
  return { key, direction: direction === "ASC" ? "DESC" : "ASC" };
}

/** A stock without the figure sorts last. Ties keep the order of `items`. */
export function sortWatchItems(
  items: WatchItem[],
  rowsByCode: ReadonlyMap<string, WatchRow>,
  { key, direction }: WatchSort,
): WatchItem[] {
  if (key === "custom") return items;
  if (key === "code") {
    const ascending = [...items].sort((left, right) => compareText(left.code, right.code));
    return direction === "ASC" ? ascending : ascending.reverse();
  }
  const getSortValue = ({ code }: WatchItem): number | null => {
    const row = rowsByCode.get(code);
    if (!row) return null;
    return key === "score" || key === "close" || key === "changePct" ? row[key] : getTradedNetShares(row, key);
  };
  return sortByValue(items, getSortValue, direction);
}
