import { useTranslation } from "react-i18next";
import { useServices } from "@/contexts/services-context";
import { useShowToast } from "@/contexts/toast-context";
import {
  addWatchStocks,
  insertWatchItems,
  isInGroup,
  moveWatchItem,
  type NamedStock,
  removeWatchItem,
  setGroupMembership,
  type WatchGroup,
  type WatchItem,
  type Watchlist,
} from "@/services/watchlist";
import { useReportedWrite } from "./useReportedWrite";
import { useStore } from "./useStore";
import { useUndoToast } from "./useUndoToast";

export function useWatchItems(): WatchItem[] {
  return useStore(useServices().watchlist, ({ value }) => value.items);
}

export function useWatchGroups(): WatchGroup[] {
  return useStore(useServices().watchlist, ({ value }) => value.groups);
}

/** Undefined, which means the whole watchlist, when no group has `groupId`. */
export function useWatchGroup(groupId: string | undefined): WatchGroup | undefined {
  return useWatchGroups().find(({ id }) => id === groupId);
}

export function useIsWatched(code: string, groupId?: string): boolean {
  return useStore(useServices().watchlist, ({ value }) =>
    value.items.some((item) => item.code === code && isInGroup(item, groupId)),
  );
}

/** Returns a function that stores a change, tells the user why it failed, and resolves to whether it succeeded. */
export function useWatchlistUpdate(): (getNextValue: (watchlist: Watchlist) => Watchlist) => Promise<boolean> {
  const { watchlist } = useServices();
  const awaitWrite = useReportedWrite();
  return (getNextValue) => awaitWrite(watchlist.update(getNextValue));
}

interface WatchlistActions {
  /** Resolves to whether they were stored. */
  addStocks: (stocks: readonly NamedStock[]) => Promise<boolean>;
  /** Offers Undo. A stock that is removed from a group stays in the watchlist. */
  removeStock: (code: string) => Promise<void>;
  moveStock: (code: string, toIndex: number) => Promise<boolean>;
}

/** The actions apply to `group`, or to the whole watchlist without one. */
export function useWatchlistActions(group?: WatchGroup): WatchlistActions {
  const { t } = useTranslation();
  const store = useServices().watchlist;
  const showToast = useShowToast();
  const showUndoToast = useUndoToast();
  const updateWatchlist = useWatchlistUpdate();

  async function addStocks(stocks: readonly NamedStock[]): Promise<boolean> {
    const addedAt = new Date().toISOString();
    const isStored = await updateWatchlist((watchlist) => addWatchStocks(watchlist, stocks, addedAt, group?.id));
    const name = stocks.length === 1 ? stocks[0]?.name : t("common.stockCount", { count: stocks.length });
    if (isStored) showToast({ message: t("watchlist.added", { name }) });
    return isStored;
  }

  async function removeFromGroup(item: WatchItem, { id, name }: WatchGroup): Promise<void> {
    const setMembership = (isMember: boolean): Promise<boolean> =>
      updateWatchlist((watchlist) => setGroupMembership(watchlist, id, [item], isMember));
    if (!(await setMembership(false))) return;
    showUndoToast(t("watchGroups.member", { name: item.name, group: name }), () => setMembership(true));
  }

  async function removeFromWatchlist(item: WatchItem, index: number): Promise<void> {
    if (!(await updateWatchlist((watchlist) => removeWatchItem(watchlist, item.code)))) return;
    showUndoToast(item.name, () => updateWatchlist((watchlist) => insertWatchItems(watchlist, [item], index)));
  }

  return {
    addStocks,
    removeStock: async (code) => {
      const { items } = store.getState().value;
      const item = items.find((candidate) => candidate.code === code);
      if (item) await (group ? removeFromGroup(item, group) : removeFromWatchlist(item, items.indexOf(item)));
    },
    moveStock: (code, toIndex) => updateWatchlist((watchlist) => moveWatchItem(watchlist, code, toIndex, group?.id)),
  };
}
