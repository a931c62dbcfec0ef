import { useTranslation } from "react-i18next";
import { useServices } from "@/contexts/services-context";
import { useShowToast } from "@/contexts/toast-context";
import { insertWatchItem, moveWatchItem, removeWatchItem, type WatchItem } from "@/services/watchlist";
import { useReportedWrite } from "./useReportedWrite";
import { useStore } from "./useStore";
import { useUndoToast } from "./useUndoToast";

export function useWatchItems(): WatchItem[] {
  return useStore(useServices().watchlist, (state) => state.value);
}

export function useIsWatched(code: string): boolean {
  return useStore(useServices().watchlist, (state) => state.value.some((item) => item.code === code));
}

interface WatchlistActions {
  addStock: (stock: { code: string; name: string }) => Promise<void>;
  /** Offers Undo. */
  removeStock: (code: string) => Promise<void>;
  moveStock: (code: string, toIndex: number) => Promise<void>;
}

export function useWatchlistActions(): WatchlistActions {
  const { t } = useTranslation();
  const { watchlist } = useServices();
  const showToast = useShowToast();
  const showUndoToast = useUndoToast();
  const awaitWrite = useReportedWrite();

  const insertItem = (item: WatchItem, index?: number): Promise<boolean> =>
    awaitWrite(watchlist.update((items) => insertWatchItem(items, item, index)));

  return {
    addStock: async ({ code, name }) => {
      const isStored = await insertItem({ code, name, addedAt: new Date().toISOString() });
      if (isStored) showToast({ message: t("watchlist.added", { name }) });
    },
    removeStock: async (code) => {
      const index = watchlist.getState().value.findIndex((item) => item.code === code);
      const item = watchlist.getState().value[index];
      const isStored = await awaitWrite(watchlist.update((items) => removeWatchItem(items, code)));
      if (isStored && item) showUndoToast(item.name, () => insertItem(item, index));
    },
    moveStock: async (code, toIndex) => {
      await awaitWrite(watchlist.update((items) => moveWatchItem(items, code, toIndex)));
    },
  };
}
