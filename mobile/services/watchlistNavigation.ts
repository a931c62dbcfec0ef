import { router } from "expo-router";
import type { WatchGroup } from "./watchlist";

export function openAddSearch(group: WatchGroup | undefined): void {
  router.navigate({ pathname: "/search", params: { mode: "add", groupId: group?.id } });
}

export function openWatchlistImport(group: WatchGroup | undefined): void {
  router.navigate({ pathname: "/watchlist-import", params: { groupId: group?.id } });
}

export function openGroupMembers(group: WatchGroup): void {
  router.navigate({ pathname: "/watchlist-group", params: { groupId: group.id } });
}
